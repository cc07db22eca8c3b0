import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { TabBar } from "@/components/navigation/tab-bar";
import { useReminderNavigation } from "@/hooks/use-reminder-navigation";

export default function TabLayout(): ReactNode {
	useReminderNavigation();
	return <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />} />;
}
