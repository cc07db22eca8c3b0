/** "requestable": the OS prompt can be shown. "blocked": only system settings can grant it. */
export type PermissionStatus = "granted" | "requestable" | "blocked";

export interface PermissionService {
	getPermission(): Promise<PermissionStatus>;
	requestPermission(): Promise<PermissionStatus>;
}

export function getPermissionStatus(response: {
	granted: boolean;
	canAskAgain: boolean;
}): PermissionStatus {
	if (response.granted) return "granted";
	return response.canAskAgain ? "requestable" : "blocked";
}
