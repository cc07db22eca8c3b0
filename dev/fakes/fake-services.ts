import { RewriteError } from "@/src/rewrite/rewrite-error";
import type { Services } from "@/src/services/services";
import { createFakeReminders } from "@/test/support/fake-reminders";
import { createFakeBilling } from "./fake-billing";
import { createFakePermission } from "./fake-permission";
import { createFakeRewriteService } from "./fake-rewrite-service";
import { type FakeStore, subscribeToKey } from "./fake-state";
import { createFakeTranscriber } from "./fake-transcriber";

type FakeServices = Omit<
	Services,
	"databaseFile" | "files" | "generateId" | "getRegion" | "secureStorage"
>;

/** Creates every fake that store controls. The dev entry point and Jest share them. */
export function createFakeServices(store: FakeStore): FakeServices {
	return {
		appleEngine: {
			getAvailability: () => "unsupported_platform",
			rewrite: () =>
				Promise.reject(new RewriteError("unreachable", "The fake Apple engine is unavailable")),
		},
		appLifecycle: {
			reportsPromptsAsBackground: false,
			subscribeToState: (listener) => subscribeToKey(store, "appState", listener),
		},
		authenticator: { authenticateUser: async () => store.getState().authenticationResult },
		billing: createFakeBilling(store),
		connectivity: {
			isOnline: async () => store.getState().isOnline,
			subscribeToChanges: (listener) => subscribeToKey(store, "isOnline", listener),
		},
		defaultServer: {
			url: "https://replies.example",
			service: createFakeRewriteService({
				getMode: () => store.getState().rewriteMode,
				onRequest: (text) =>
					store.setState(({ rewriteRequests }) => ({
						rewriteRequests: [...rewriteRequests, text],
					})),
			}),
		},
		display: { setAppearance() {}, async protectAppSwitcher() {} },
		flags: { getDailyRewriteLimit: () => 5 },
		microphone: createFakePermission(store, "microphonePermission"),
		reminders: createFakeReminders(store),
		transcriber: createFakeTranscriber(store),
		getCurrentTime: () => new Date(Date.now() + store.getState().clockOffsetMs),
		// Acts as a user who allows everything in system settings and comes back.
		async openSystemSettings() {
			store.setState({
				appState: "background",
				microphonePermission: "granted",
				notificationPermission: "granted",
			});
			store.setState({ appState: "active" });
		},
		async shareText(sharedText) {
			store.setState({ sharedText });
		},
	};
}
