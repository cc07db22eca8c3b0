import { deviceSecureStorage } from "@/src/services/secure-storage";
import { nativeModules } from "@/test/support/native-modules";

const { ExpoSecureStore } = nativeModules;

test("a secret is stored for this device only", async () => {
	await deviceSecureStorage.setSecret("database-key", "value");
	expect(ExpoSecureStore.setValueWithKeyAsync).toHaveBeenCalledWith("value", "database-key", {
		keychainAccessible: ExpoSecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
	});
});

test("an unreadable secret rejects instead of appearing absent", async () => {
	ExpoSecureStore.getValueWithKeyAsync.mockRejectedValueOnce(new Error("The keychain is locked"));
	await expect(deviceSecureStorage.getSecret("database-key")).rejects.toThrow("locked");
});
