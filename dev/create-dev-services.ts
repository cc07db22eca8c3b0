import { Platform } from "react-native";
import { NativeDateTimePicker } from "@/components/seals/native-date-time-picker";
import type { AppServices } from "@/contexts/services-context";
import { createExpoServices } from "@/src/services/create-expo-services";
import { BrowserDateTimePicker } from "./browser/browser-date-time-picker";
import { browserFiles } from "./browser/browser-files";
import { browserSecureStorage } from "./browser/browser-secure-storage";
import { devDatabaseFile } from "./dev-database-file";
import { fakeStore, launchStore } from "./dev-stores";
import { createFakeServices } from "./fakes/fake-services";

export function createDevServices(): AppServices {
	const expoServices = createExpoServices();
	const fakeServices = createFakeServices(fakeStore);

	// Real network and lifecycle events reach the app through the fakes, like the dev controls do.
	fakeStore.setState({ appState: "active" });
	expoServices.connectivity.subscribeToChanges((isOnline) => fakeStore.setState({ isOnline }));
	expoServices.appLifecycle.subscribeToState((state) => {
		if (state === "active" || state === "inactive" || state === "background")
			fakeStore.setState({ appState: state });
	});

	const sharedServices = {
		...expoServices,
		...fakeServices,
		databaseFile: devDatabaseFile,
		defaultServer:
			expoServices.defaultServer ??
			(launchStore.getState().hasDefaultServer ? fakeServices.defaultServer : null),
	};
	if (Platform.OS === "web") {
		return {
			...sharedServices,
			files: browserFiles,
			secureStorage: browserSecureStorage,
			DateTimePicker: BrowserDateTimePicker,
		};
	}
	const { authenticator, display, microphone, reminders, openSystemSettings, shareText } =
		expoServices;
	return {
		...sharedServices,
		authenticator,
		display,
		microphone,
		reminders,
		openSystemSettings,
		shareText,
		DateTimePicker: NativeDateTimePicker,
	};
}
