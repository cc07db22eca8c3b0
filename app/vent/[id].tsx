import { useLocalSearchParams } from "expo-router";
import Lock from "lucide-react-native/icons/lock";
import type { ReactNode } from "react";
import { SavedVentDetail } from "@/components/history/saved-vent-detail";
import { TabRedirect } from "@/components/navigation/tab-redirect";
import { Button } from "@/components/ui/button";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { StatusMessage } from "@/components/ui/status-message";
import { useSavedVent } from "@/hooks/screen-queries";
import { FREE_HISTORY_LIMIT } from "@/src/domain/plan";
import { openPaywall } from "@/src/navigation/navigate";

export default function SavedVentScreen(): ReactNode {
	const { id } = useLocalSearchParams<{ id: string }>();
	const savedVent = useSavedVent(id);

	if (!savedVent) return null;
	if (savedVent.access === "readable") return <SavedVentDetail {...savedVent} />;
	if (savedVent.access === "missing") return <TabRedirect path="/history" />;
	return (
		<Screen
			header={<ScreenHeader title="Older entry" />}
			footer={<Button label="See Pro" onPress={openPaywall} />}
		>
			<StatusMessage
				icon={Lock}
				title="This one is locked"
				description={`It’s still here. The free plan opens your latest ${FREE_HISTORY_LIMIT} entries, and Pro opens them all.`}
			/>
		</Screen>
	);
}
