import { SecurityLevel } from "expo-local-authentication";
import { deviceAuthenticator } from "@/src/services/authenticator";
import { nativeModules } from "@/test/support/native-modules";

const { authenticateAsync, getEnrolledLevelAsync } = nativeModules.ExpoLocalAuthentication;

test.each([
	[{ success: true }, "authenticated"],
	[{ success: false, error: "user_cancel" }, "rejected"],
	[{ success: false, error: "lockout" }, "rejected"],
	[{ success: false, error: "passcode_not_set" }, "passcode_missing"],
])("native result %j is %s", async (nativeResult, expectedResult) => {
	authenticateAsync.mockResolvedValueOnce(nativeResult);
	expect(await deviceAuthenticator.authenticateUser()).toBe(expectedResult);
});

test("a phone with a passcode but no biometrics can authenticate", async () => {
	getEnrolledLevelAsync.mockResolvedValueOnce(SecurityLevel.SECRET);
	expect(await deviceAuthenticator.authenticateUser()).toBe("authenticated");
});

test("a phone without a passcode is not prompted", async () => {
	getEnrolledLevelAsync.mockResolvedValueOnce(SecurityLevel.NONE);
	expect(await deviceAuthenticator.authenticateUser()).toBe("passcode_missing");
	expect(authenticateAsync).not.toHaveBeenCalled();
});
