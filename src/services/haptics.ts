import * as Haptics from "expo-haptics";
import { ignoreError } from "@/src/domain/ignore-error";

const HAPTIC_EFFECTS = {
	selection: () => Haptics.selectionAsync(),
	impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
	success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

/** Never fails: a phone without a vibration motor needs no error. */
export function playHaptic(effect: keyof typeof HAPTIC_EFFECTS): void {
	HAPTIC_EFFECTS[effect]().catch(ignoreError);
}
