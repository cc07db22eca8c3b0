import { ActionError } from "@/src/domain/action-error";
import type { AuthenticationResult } from "@/src/services/authenticator";
import type { ActionContext } from "./action-context";
import { updateSettings } from "./settings";

/** Turns the lock off if the device no longer has a passcode. */
export async function unlockApp(context: ActionContext): Promise<AuthenticationResult> {
	const result = await context.appLock.authenticateUser();
	if (result === "passcode_missing") await updateSettings(context, { appLockEnabled: false });
	return result;
}

/** Requires authentication in both directions, and changes nothing if it is rejected. */
export async function setAppLockEnabled(
	context: ActionContext,
	appLockEnabled: boolean,
): Promise<void> {
	const result = await context.appLock.authenticateUser();
	if (result === "rejected") return;
	if (result === "passcode_missing" && appLockEnabled) {
		throw new ActionError("passcode_missing", "appLockEnabled requires a device passcode");
	}
	await updateSettings(context, { appLockEnabled });
}
