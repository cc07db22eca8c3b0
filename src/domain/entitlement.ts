export type Entitlement = {
	id: "pro";
	active: boolean;
	/** ISO datetime, or null where the store does not report it (Google Play). */
	expiresAt: string | null;
};
