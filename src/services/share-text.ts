import { Share } from "react-native";

const SHEET_OPEN_DELAY_MS = 1500;

/**
 * Resolves once the share sheet has had time to open, or rejects if it fails to. Share.share
 * resolves before the chooser opens on Android, and may never settle on iOS.
 */
export function shareText(text: string): Promise<void> {
	return new Promise((resolve, reject) => {
		Share.share({ message: text }).catch(reject);
		setTimeout(resolve, SHEET_OPEN_DELAY_MS);
	});
}
