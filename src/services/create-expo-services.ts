import { getLocales } from "expo-localization";
import { Linking } from "react-native";
import { createServerEngine } from "@/src/rewrite/server/create-server-engine";
import { getBuildServerConfig } from "@/src/rewrite/server/server-config";
import { deviceAppLifecycle } from "./app-lifecycle";
import { deviceAuthenticator } from "./authenticator";
import { deviceConnectivity } from "./connectivity";
import { deviceDisplay } from "./display";
import { deviceFiles } from "./files";
import { appConfigFlags } from "./flags";
import { generateId } from "./random";
import { createDeviceReminders } from "./reminders";
import { deviceSecureStorage } from "./secure-storage";
import type { Services } from "./services";
import { shareText } from "./share-text";
import { deviceMicrophone } from "./voice/microphone";

type ExpoServices = Omit<Services, "appleEngine" | "billing" | "databaseFile" | "transcriber">;

/** Creates the real services that need no native code beyond the Expo SDK. */
export function createExpoServices(): ExpoServices {
	const serverConfig = getBuildServerConfig();
	return {
		appLifecycle: deviceAppLifecycle,
		authenticator: deviceAuthenticator,
		connectivity: deviceConnectivity,
		defaultServer: serverConfig && {
			url: serverConfig.url,
			service: createServerEngine(serverConfig),
		},
		display: deviceDisplay,
		files: deviceFiles,
		flags: appConfigFlags,
		microphone: deviceMicrophone,
		reminders: createDeviceReminders(),
		secureStorage: deviceSecureStorage,
		generateId,
		getCurrentTime: () => new Date(),
		getRegion: () => getLocales()[0].regionCode,
		openSystemSettings: () => Linking.openSettings(),
		shareText,
	};
}
