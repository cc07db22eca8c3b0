import DatabaseZap from "lucide-react-native/icons/database-zap";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { type ReactNode, useState } from "react";
import { Button } from "@/components/ui/button";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { OverlayHost } from "@/components/ui/overlay-host";
import { Screen } from "@/components/ui/screen";
import { StatusMessage } from "@/components/ui/status-message";
import { useServices } from "@/contexts/services-context";
import { deleteUnreadableDatabase } from "@/src/actions/delete-data";
import { ThemeProvider } from "@/theme/theme-provider";

/** Shown when the database fails to open or migrate. A failed attempt returns here. */
export function RecoveryScreen({ onRestart }: { onRestart: () => void }): ReactNode {
	const services = useServices();
	const [isConfirming, setIsConfirming] = useState(false);

	return (
		<ThemeProvider appearance="system">
			<OverlayHost>
				<Screen
					footer={
						<>
							<Button
								label="Start fresh"
								variant="secondary"
								onPress={() => setIsConfirming(true)}
							/>
							<Button label="Retry" icon={RefreshCw} onPress={onRestart} />
						</>
					}
				>
					<StatusMessage
						icon={DatabaseZap}
						title="Your history won’t open"
						description="Nothing has been changed or deleted. If this phone was restored from a backup, the key stayed on the old one: start fresh, then import an export."
					/>
				</Screen>
				{isConfirming && (
					<ConfirmDialog
						title="Start fresh?"
						description="This erases every vent, reply and seal stored on this phone. It can’t be undone."
						confirmLabel="Erase"
						isDestructive
						onConfirm={() => deleteUnreadableDatabase(services).then(onRestart, onRestart)}
						onClose={() => setIsConfirming(false)}
					/>
				)}
			</OverlayHost>
		</ThemeProvider>
	);
}
