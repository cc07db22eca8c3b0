import Constants from "expo-constants";
import type { ReactNode } from "react";
import { DataSection } from "@/components/settings/data-section";
import { PlanCard } from "@/components/settings/plan-card";
import { PreferencesSection } from "@/components/settings/preferences-section";
import { PrivacySection } from "@/components/settings/privacy-section";
import { SupportSection } from "@/components/settings/support-section";
import { ScrollContent } from "@/components/ui/scroll-content";
import { TabScreen } from "@/components/ui/tab-screen";
import { Text } from "@/components/ui/text";

export default function SettingsScreen(): ReactNode {
	return (
		<TabScreen title="Settings">
			<ScrollContent>
				<PlanCard />
				<PreferencesSection />
				<PrivacySection />
				<SupportSection />
				<DataSection />
				<Text variant="caption" color="textSecondary" isCentered>
					Leeway {Constants.expoConfig?.version}
				</Text>
			</ScrollContent>
		</TabScreen>
	);
}
