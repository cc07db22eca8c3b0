import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPACING } from "@/theme/layout";

const MIN_EDGE_PADDING = 16;

/** Returns the padding that keeps content clear of the status bar and the home indicator. */
export function useScreenPadding(): { paddingTop: number; paddingBottom: number } {
	const { top, bottom } = useSafeAreaInsets();
	return {
		paddingTop: Math.max(top + SPACING.small, MIN_EDGE_PADDING),
		paddingBottom: Math.max(bottom + SPACING.tiny, MIN_EDGE_PADDING),
	};
}
