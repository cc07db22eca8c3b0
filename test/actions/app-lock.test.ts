import { waitForever } from "@/dev/fakes/fake-state";
import { setAppLockEnabled, unlockApp } from "@/src/actions/app-lock";
import { exportData } from "@/src/actions/export-data";
import { importData } from "@/src/actions/import-data";
import { enableReminders } from "@/src/actions/reminders";
import { getSettings } from "@/src/actions/settings";
import { shareMessage } from "@/src/actions/share-message";
import { purchaseSubscription, restorePurchases } from "@/src/actions/subscription";
import { installVoiceLanguage, prepareVoiceInput } from "@/src/actions/voice";
import { app, restartApp } from "./test-app";

async function isLockEnabled() {
	return (await getSettings(app.context)).appLockEnabled;
}

test("the lock is off by default", async () => {
	expect(await isLockEnabled()).toBe(false);
});

test("the lock stays on after a restart", async () => {
	await setAppLockEnabled(app.context, true);
	await restartApp();
	expect(await isLockEnabled()).toBe(true);
});

test("turning the lock on requires a passcode", async () => {
	app.store.setState({ authenticationResult: "passcode_missing" });
	await expect(setAppLockEnabled(app.context, true)).rejects.toMatchObject({
		kind: "passcode_missing",
	});
	expect(await isLockEnabled()).toBe(false);
});

test("turning the lock off requires authentication", async () => {
	await setAppLockEnabled(app.context, true);
	app.store.setState({ authenticationResult: "rejected" });
	await setAppLockEnabled(app.context, false);
	expect(await isLockEnabled()).toBe(true);
});

test("removing the passcode turns the lock off", async () => {
	await setAppLockEnabled(app.context, true);
	app.store.setState({ authenticationResult: "passcode_missing" });
	await unlockApp(app.context);
	expect(await isLockEnabled()).toBe(false);
});

test("leaving Android during a language download locks the app", async () => {
	app.services.appLifecycle.reportsPromptsAsBackground = true;
	jest.spyOn(app.services.transcriber, "installLanguage").mockImplementation(waitForever);
	await unlockApp(app.context);
	installVoiceLanguage(app.context);
	app.store.setState({ appState: "background" });
	expect(app.context.appLock.store.getState().isAuthenticated).toBe(false);
});

test("Android's share sheet does not lock the app", async () => {
	app.services.appLifecycle.reportsPromptsAsBackground = true;
	jest.spyOn(app.context, "shareText").mockImplementation(waitForever);
	await unlockApp(app.context);
	shareMessage(app.context, "No.");
	app.store.setState({ appState: "background" });
	expect(app.context.appLock.store.getState().isAuthenticated).toBe(true);
});

test.each([
	["billing", "purchase", purchaseSubscription],
	["billing", "restore", restorePurchases],
	["files", "shareJsonFile", exportData],
	["files", "pickFile", importData],
	["reminders", "requestPermission", enableReminders],
	["microphone", "requestPermission", prepareVoiceInput],
])("the Android prompt of %s.%s does not lock the app", async (serviceName, methodName, action) => {
	app.services.appLifecycle.reportsPromptsAsBackground = true;
	const service = app.services[serviceName];
	const originalMethod = service[methodName];
	const prompt = jest.spyOn(service, methodName).mockImplementation((...parameters) => {
		app.store.setState({ appState: "background" });
		app.store.setState({ appState: "active" });
		return originalMethod(...parameters);
	});
	await unlockApp(app.context);
	await action(app.context);
	expect(prompt).toHaveBeenCalled();
	expect(app.context.appLock.store.getState().isAuthenticated).toBe(true);
});
