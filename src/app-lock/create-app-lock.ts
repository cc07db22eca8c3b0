import { createStore, type StoreApi } from "zustand/vanilla";
import type { AuthenticationResult } from "@/src/services/authenticator";
import type { Services } from "@/src/services/services";

/** A share sheet can lead into another app, so a prompt's exemption from locking expires. */
const PROMPT_EXEMPTION_TIMEOUT_MS = 2 * 60_000;

type AppLockState = {
	/** True if the user has authenticated since launch or since last leaving the app. */
	isAuthenticated: boolean;
	/** "inactive" covers the app switcher and system prompts. */
	visibility: "active" | "inactive" | "background";
};

export type AppLock = {
	store: StoreApi<AppLockState>;
	authenticateUser(): Promise<AuthenticationResult>;
	/** Runs a task that opens a system prompt, which must not count as leaving the app. */
	runSystemPrompt<Result>(task: () => Promise<Result>): Promise<Result>;
	stopListening(): void;
};

export function createAppLock({ appLifecycle, authenticator, getCurrentTime }: Services): AppLock {
	const store = createStore<AppLockState>(() => ({ isAuthenticated: false, visibility: "active" }));
	let openPromptCount = 0;
	let exemptionStartMs: number | null = null;

	function handleBackground(): void {
		if (appLifecycle.reportsPromptsAsBackground && openPromptCount > 0) {
			exemptionStartMs = getCurrentTime().getTime();
			store.setState({ visibility: "inactive" });
		} else {
			store.setState({ visibility: "background", isAuthenticated: false });
		}
	}

	function handleForeground(): void {
		const exemptDurationMs =
			exemptionStartMs === null ? 0 : getCurrentTime().getTime() - exemptionStartMs;
		exemptionStartMs = null;
		if (exemptDurationMs < 0 || exemptDurationMs > PROMPT_EXEMPTION_TIMEOUT_MS) {
			store.setState({ isAuthenticated: false });
		}
		store.setState({ visibility: "active" });
	}

	const stopListening = appLifecycle.subscribeToState((state) => {
		if (state === "background") handleBackground();
		else if (state === "active") handleForeground();
		else if (store.getState().visibility === "active") store.setState({ visibility: "inactive" });
	});

	async function runSystemPrompt<Result>(task: () => Promise<Result>): Promise<Result> {
		openPromptCount += 1;
		try {
			return await task();
		} finally {
			openPromptCount -= 1;
		}
	}

	async function authenticateUser(): Promise<AuthenticationResult> {
		const result = await runSystemPrompt(() => authenticator.authenticateUser());
		// Without a passcode nobody can authenticate, and the user must not be locked out.
		if (result !== "rejected") {
			// Android can report "active" after the result, and the time at the prompt must not count.
			if (exemptionStartMs !== null) exemptionStartMs = getCurrentTime().getTime();
			store.setState({ isAuthenticated: true });
		}
		return result;
	}

	return { store, authenticateUser, runSystemPrompt, stopListening };
}
