import type { StoreApi } from "zustand/vanilla";
import type { AuthenticationResult } from "@/src/services/authenticator";
import type { PermissionStatus } from "@/src/services/permission";
import type { FakeRewriteMode } from "./fake-rewrite-service";

export const PURCHASE_MODES = ["purchased", "pending", "cancelled", "fail", "hang"] as const;
export const STORE_MODES = ["reachable", "unreachable", "hang"] as const;
/** "restorable" is a subscription that the store reports only after Restore. */
export const ENTITLEMENT_MODES = ["free", "pro", "restorable"] as const;
export const TRANSCRIBER_MODES = [
	"canned",
	"silent",
	"fail",
	"hang",
	"unsupported",
	"language_missing",
] as const;

export type FakeNotification = { id: string; sealId: string; at: string; body: string };

/** The settings that the fakes read and the calls that they record. Dev controls and tests change it. */
export type FakeState = {
	rewriteMode: FakeRewriteMode;
	/** The anonymized text of each request to the fake server. */
	rewriteRequests: string[];
	isOnline: boolean;
	clockOffsetMs: number;
	appState: "active" | "inactive" | "background";
	entitlementMode: (typeof ENTITLEMENT_MODES)[number];
	storeMode: (typeof STORE_MODES)[number];
	purchaseMode: (typeof PURCHASE_MODES)[number];
	transcriberMode: (typeof TRANSCRIBER_MODES)[number];
	microphonePermission: PermissionStatus;
	notificationPermission: PermissionStatus;
	isSchedulingFailing: boolean;
	scheduledNotifications: FakeNotification[];
	deliveredNotifications: FakeNotification[];
	/** A tap that the app has not handled yet. */
	tappedSealId: string | null;
	authenticationResult: AuthenticationResult;
	sharedText: string | null;
};

export type FakeStore = StoreApi<FakeState>;

export const INITIAL_FAKE_STATE: FakeState = {
	rewriteMode: "composed",
	rewriteRequests: [],
	isOnline: true,
	clockOffsetMs: 0,
	appState: "active",
	entitlementMode: "free",
	storeMode: "reachable",
	purchaseMode: "purchased",
	transcriberMode: "canned",
	microphonePermission: "requestable",
	notificationPermission: "requestable",
	isSchedulingFailing: false,
	scheduledNotifications: [],
	deliveredNotifications: [],
	tappedSealId: null,
	authenticationResult: "authenticated",
	sharedText: null,
};

/** Calls listener when the value of key changes. Returns the unsubscribe function. */
export function subscribeToKey<Key extends keyof FakeState>(
	store: FakeStore,
	key: Key,
	listener: (value: FakeState[Key]) => void,
): () => void {
	return store.subscribe((state, previousState) => {
		if (state[key] !== previousState[key]) listener(state[key]);
	});
}

export function waitForever(): Promise<never> {
	return new Promise(() => {});
}
