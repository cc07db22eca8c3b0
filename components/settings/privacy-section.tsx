import { router } from "expo-router";
import Download from "lucide-react-native/icons/download";
import ScanFace from "lucide-react-native/icons/scan-face";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactNode } from "react";
import { ListGroup } from "@/components/ui/list-group";
import { ButtonListRow, SwitchListRow } from "@/components/ui/list-row";
import { Note } from "@/components/ui/note";
import { SectionTitle } from "@/components/ui/section-title";
import { useSettings } from "@/hooks/preloaded-queries";
import { useAction } from "@/hooks/use-action";
import { setAppLockEnabled } from "@/src/actions/app-lock";

export function PrivacySection(): ReactNode {
	const { appLockEnabled } = useSettings();
	const setAppLock = useAction(setAppLockEnabled);
	return (
		<>
			<SectionTitle>Privacy</SectionTitle>
			<ListGroup>
				<SwitchListRow
					icon={ScanFace}
					title="App lock"
					isOn={appLockEnabled}
					onChange={setAppLock.run}
				/>
				<ButtonListRow
					icon={ShieldCheck}
					title="How your words stay private"
					onPress={() => router.navigate("/privacy")}
				/>
				<ButtonListRow
					icon={Download}
					title="Export and import"
					onPress={() => router.navigate("/settings/transfer")}
				/>
			</ListGroup>
			<Note>Only an export moves your history to a new phone.</Note>
		</>
	);
}
