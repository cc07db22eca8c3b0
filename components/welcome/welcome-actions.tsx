import Smartphone from "lucide-react-native/icons/smartphone";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Chip } from "@/components/ui/chip";
import { Text } from "@/components/ui/text";
import { useEngineStatus } from "@/hooks/preloaded-queries";
import { useAction } from "@/hooks/use-action";
import { updateSettings } from "@/src/actions/settings";
import type { EngineId } from "@/src/domain/engine";
import { SPACING } from "@/theme/layout";

export function WelcomeActions(): ReactNode {
	const { selectedEngineId, onDeviceEngineId, server } = useEngineStatus();
	const update = useAction(updateSettings);

	// Stores the engine that the user saw here, so that an update cannot move them to a server.
	function completeWelcome(preferredEngine: EngineId): void {
		update.run({ welcomeCompleted: true, preferredEngine });
	}

	return (
		<>
			{server && (
				<Card style={styles.notice}>
					<Text variant="caption" color="textSecondary" isCentered>
						To write replies, Leeway sends your vent to {server.host}. Emails, phone numbers and the
						name in “Who is this about” are hidden first.
					</Text>
					<Chip
						icon={Smartphone}
						background="surfaceRaised"
						label="Keep everything on this phone"
						onPress={() => completeWelcome(onDeviceEngineId)}
					/>
				</Card>
			)}

			<Button label="Start venting" onPress={() => completeWelcome(selectedEngineId)} />
			<Text variant="caption" weight="semibold" isCentered>
				No account. No tracking.
			</Text>
		</>
	);
}

const styles = StyleSheet.create({
	notice: {
		alignItems: "center",
		gap: SPACING.tiny,
		paddingHorizontal: SPACING.gap,
		paddingTop: 14,
		paddingBottom: SPACING.small,
	},
});
