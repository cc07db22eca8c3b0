import AlarmClock from "lucide-react-native/icons/alarm-clock";
import Check from "lucide-react-native/icons/check";
import Feather from "lucide-react-native/icons/feather";
import { type ReactNode, useState } from "react";
import { Button, ButtonRow } from "@/components/ui/button";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { useShowSnackbar } from "@/contexts/snackbar-context";
import { useAction } from "@/hooks/use-action";
import { useIsKeyboardCompact } from "@/hooks/use-is-keyboard-compact";
import { markSealSent, releaseSeal } from "@/src/actions/seals";
import type { Seal } from "@/src/domain/seal";
import { SnoozeSheet } from "./snooze-sheet";

export function SealActions({ seal }: { seal: Seal }): ReactNode {
	const showSnackbar = useShowSnackbar();
	const isCompact = useIsKeyboardCompact();
	const [overlay, setOverlay] = useState<"snooze" | "release" | null>(null);
	const markSent = useAction(markSealSent, {
		onSuccess: () => showSnackbar({ message: "Marked as sent. It’s in your Vault." }),
	});
	const release = useAction(releaseSeal);

	return (
		<>
			{!isCompact && (
				<ButtonRow>
					<Button
						label="Snooze"
						icon={AlarmClock}
						variant="secondary"
						onPress={() => setOverlay("snooze")}
					/>
					<Button
						label="Release"
						icon={Feather}
						variant="secondary"
						onPress={() => setOverlay("release")}
					/>
				</ButtonRow>
			)}
			<Button label="Mark sent" icon={Check} onPress={() => markSent.run(seal.id)} />
			{overlay === "snooze" && <SnoozeSheet seal={seal} onClose={() => setOverlay(null)} />}
			{overlay === "release" && (
				<ConfirmDialog
					title="Let this one go?"
					description="It leaves Orbit unsent, and the reminder is cancelled. The vent stays in your Vault."
					confirmLabel="Release"
					onConfirm={() => release.run(seal.id)}
					onClose={() => setOverlay(null)}
				/>
			)}
		</>
	);
}
