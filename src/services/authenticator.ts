import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from "expo-local-authentication";

export type AuthenticationResult = "authenticated" | "rejected" | "passcode_missing";

export interface Authenticator {
	/** Prompts for biometrics, with the device passcode as the fallback. */
	authenticateUser(): Promise<AuthenticationResult>;
}

export const deviceAuthenticator: Authenticator = {
	async authenticateUser() {
		if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return "passcode_missing";
		const result = await authenticateAsync({ promptMessage: "Unlock Leeway" });
		if (result.success) return "authenticated";
		return result.error === "passcode_not_set" ? "passcode_missing" : "rejected";
	},
};
