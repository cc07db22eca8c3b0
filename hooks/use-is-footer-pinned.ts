import { useWindowDimensions } from "react-native";

const MIN_SCALED_HEIGHT = 480;

/** False when text is so large that a pinned footer would crowd out the content above it. */
export function useIsFooterPinned(): boolean {
	const { height, fontScale } = useWindowDimensions();
	return fontScale <= 1 || height / fontScale >= MIN_SCALED_HEIGHT;
}
