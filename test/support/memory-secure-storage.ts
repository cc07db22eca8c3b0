import type { SecureStorage } from "@/src/services/secure-storage";

export function createMemorySecureStorage(): SecureStorage {
	const secrets = new Map<string, string>();
	return {
		getSecret: async (name) => secrets.get(name) ?? null,
		async setSecret(name, value) {
			secrets.set(name, value);
		},
		async deleteSecret(name) {
			secrets.delete(name);
		},
	};
}
