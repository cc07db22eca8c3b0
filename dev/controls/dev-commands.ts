import { reloadAppAsync } from "expo";
import { Platform } from "react-native";
import { deliverDueNotifications } from "@/test/support/fake-reminders";
import { fakeStore, type LaunchOptions, launchStore } from "../dev-stores";
import type { FakeState } from "../fakes/fake-state";

/** Applies changes between two lifecycle events, because the app rereads the device on foreground. */
export function changeDeviceState(changes: Partial<FakeState>): void {
	fakeStore.setState({ appState: "inactive", ...changes });
	deliverDueNotifications(fakeStore);
	fakeStore.setState({ appState: "active" });
}

export function restartApp(options: Partial<LaunchOptions> = {}): void {
	launchStore.setState(options);
	if (Platform.OS === "web") window.location.reload();
	else reloadAppAsync();
}
