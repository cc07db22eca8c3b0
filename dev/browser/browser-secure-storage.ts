import type { SecureStorage } from "@/src/services/secure-storage";

/** sessionStorage keeps a real server key off the disk once the tab closes. */
export const browserSecureStorage: SecureStorage = {
	getSecret: async (name) => sessionStorage.getItem(name),
	setSecret: async (name, value) => sessionStorage.setItem(name, value),
	deleteSecret: async (name) => sessionStorage.removeItem(name),
};
