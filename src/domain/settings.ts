import type { EngineId } from "./engine";
import type { RecallPresetHours } from "./recall";

export const APPEARANCES = ["system", "light", "dark"] as const;

export type AppearancePreference = (typeof APPEARANCES)[number];

export type Settings = {
	defaultRecallHours: RecallPresetHours;
	notificationsAsked: boolean;
	proCached: boolean;
	proCheckedAt: string | null;
	proExpiresAt: string | null;
	welcomeCompleted: boolean;
	appearance: AppearancePreference;
	appLockEnabled: boolean;
	preferredEngine: EngineId | null;
	/** The user's own server. Its API key is in secure storage. */
	serverUrl: string | null;
	serverModel: string | null;
};

export const DEFAULT_SETTINGS: Settings = {
	defaultRecallHours: 24,
	notificationsAsked: false,
	proCached: false,
	proCheckedAt: null,
	proExpiresAt: null,
	welcomeCompleted: false,
	appearance: "system",
	appLockEnabled: false,
	preferredEngine: null,
	serverUrl: null,
	serverModel: null,
};
