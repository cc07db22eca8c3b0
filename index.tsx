import { registerRootComponent } from "expo";
import type { ReactNode } from "react";
import { AppRoot } from "@/components/root/app-root";
import { NativeDateTimePicker } from "@/components/seals/native-date-time-picker";
import type { AppServices } from "@/contexts/services-context";
import { storeBillingModule } from "@/modules/store-billing";
import { createEncryptedDatabaseFile } from "@/src/database/encrypted-database-file";
import { createAppleEngine } from "@/src/rewrite/apple/create-apple-engine";
import { getAppConfig } from "@/src/services/app-config";
import { createStoreBilling } from "@/src/services/billing/create-store-billing";
import { createExpoServices } from "@/src/services/create-expo-services";
import { generateDatabaseKey } from "@/src/services/random";
import { createSqliteFile } from "@/src/services/sqlite-file";
import { createDeviceTranscriber } from "@/src/services/voice/create-device-transcriber";

const expoServices = createExpoServices();

const services: AppServices = {
	...expoServices,
	appleEngine: createAppleEngine(),
	billing: createStoreBilling({
		nativeModule: storeBillingModule,
		productId: getAppConfig().proProductId,
		isOnline: expoServices.connectivity.isOnline,
	}),
	databaseFile: createEncryptedDatabaseFile(createSqliteFile("leeway.db"), {
		secureStorage: expoServices.secureStorage,
		generateKey: generateDatabaseKey,
	}),
	transcriber: createDeviceTranscriber(),
	DateTimePicker: NativeDateTimePicker,
};

function App(): ReactNode {
	return <AppRoot services={services} />;
}

registerRootComponent(App);
