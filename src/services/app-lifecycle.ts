import { AppState, type AppStateStatus, Platform } from "react-native";

export interface AppLifecycle {
	/** Android reports "background" while a system prompt is open. iOS reports "inactive". */
	reportsPromptsAsBackground: boolean;
	/** Returns the unsubscribe function. */
	subscribeToState(listener: (state: AppStateStatus) => void): () => void;
}

export const deviceAppLifecycle: AppLifecycle = {
	reportsPromptsAsBackground: Platform.OS === "android",
	subscribeToState(listener) {
		const subscription = AppState.addEventListener("change", listener);
		return () => subscription.remove();
	},
};
