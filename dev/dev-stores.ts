// Provides localStorage on a phone. It does nothing in a browser.
import "expo-sqlite/localStorage/install";
import { createJSONStorage, persist } from "zustand/middleware";
import { createStore, type StoreApi } from "zustand/vanilla";
import { INITIAL_FAKE_STATE } from "./fakes/fake-state";
import type { SampleDataName } from "./sample-data/sample-data";

/** Options that take effect when the app starts. */
export type LaunchOptions = {
	hasDefaultServer: boolean;
	databaseMode: "working" | "open_fails" | "queries_fail";
	/** Inserted once, at the next launch. */
	pendingSampleData: SampleDataName | null;
};

function createPersistentStore<State>(name: string, initialState: State): StoreApi<State> {
	return createStore(
		persist(() => initialState, { name, storage: createJSONStorage(() => localStorage) }),
	);
}

export const fakeStore = createPersistentStore("leeway-fakes", INITIAL_FAKE_STATE);

export const launchStore = createPersistentStore<LaunchOptions>("leeway-launch", {
	hasDefaultServer: true,
	databaseMode: "working",
	pendingSampleData: null,
});
