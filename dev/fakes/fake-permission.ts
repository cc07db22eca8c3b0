import type { PermissionService } from "@/src/services/permission";
import type { FakeStore } from "./fake-state";

/** A request grants a "requestable" permission and leaves a "blocked" one unchanged. */
export function createFakePermission(
	store: FakeStore,
	key: "microphonePermission" | "notificationPermission",
): PermissionService {
	return {
		getPermission: async () => store.getState()[key],
		async requestPermission() {
			if (store.getState()[key] === "requestable") store.setState({ [key]: "granted" });
			return store.getState()[key];
		},
	};
}
