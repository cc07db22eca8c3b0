import { useWindowDimensions } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

const MIN_FULL_LAYOUT_HEIGHT = 440;

/** True while the keyboard leaves room only for the focused field and the primary button. */
export function useIsKeyboardCompact(): boolean {
	const { height, fontScale } = useWindowDimensions();
	return useKeyboardState(
		(keyboard) =>
			keyboard.isVisible && height - keyboard.height < MIN_FULL_LAYOUT_HEIGHT * fontScale,
	);
}
