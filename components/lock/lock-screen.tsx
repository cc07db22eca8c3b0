import ScanFace from "lucide-react-native/icons/scan-face";
import { type ReactNode, useEffect, useEffectEvent } from "react";
import { Keyboard } from "react-native";
import { Button } from "@/components/ui/button";
import { Logo } from "@/components/ui/logo";
import { Screen } from "@/components/ui/screen";
import { StatusMessage } from "@/components/ui/status-message";
import { useShowSnackbar } from "@/contexts/snackbar-context";
import { useAction } from "@/hooks/use-action";
import { useExitOnBackButton } from "@/hooks/use-back-button";
import { unlockApp } from "@/src/actions/app-lock";

export function LockScreen({ isInBackground }: { isInBackground: boolean }): ReactNode {
	const showSnackbar = useShowSnackbar();
	const unlock = useAction(unlockApp, {
		onSuccess(result) {
			if (result === "passcode_missing")
				showSnackbar({ message: "App lock is off, because this phone no longer has a passcode." });
		},
	});
	useExitOnBackButton();
	const promptForUnlock = useEffectEvent(() => unlock.run());

	useEffect(() => {
		Keyboard.dismiss();
		if (!isInBackground) promptForUnlock();
	}, [isInBackground]);

	return (
		<Screen
			gradient="bottom"
			footer={<Button label="Unlock" icon={ScanFace} onPress={unlock.run} />}
		>
			<StatusMessage
				illustration={<Logo width={84} />}
				title="Leeway is locked"
				description="Your words are waiting, just for you."
			/>
		</Screen>
	);
}
