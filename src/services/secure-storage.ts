import * as SecureStore from "expo-secure-store";

type SecretName = "database-key" | "server-api-key";

export interface SecureStorage {
	/** Resolves with null if the secret is absent, and rejects if it cannot be read. */
	getSecret(name: SecretName): Promise<string | null>;
	setSecret(name: SecretName, value: string): Promise<void>;
	deleteSecret(name: SecretName): Promise<void>;
}

const STORE_OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const deviceSecureStorage: SecureStorage = {
	getSecret: (name) => SecureStore.getItemAsync(name, STORE_OPTIONS),
	setSecret: (name, value) => SecureStore.setItemAsync(name, value, STORE_OPTIONS),
	deleteSecret: (name) => SecureStore.deleteItemAsync(name, STORE_OPTIONS),
};
