/** In order of preference: the default engine is the first available one. */
export const ENGINE_IDS = ["server", "apple", "built-in"] as const;

export type EngineId = (typeof ENGINE_IDS)[number];

/**
 * Returns preferredEngine if it is available. An unavailable preference resolves to the built-in
 * engine, so that a user who chose an on-device engine is never moved to a server.
 */
export function selectEngine(
	preferredEngine: EngineId | null,
	availability: Record<EngineId, boolean>,
): EngineId {
	const candidates = preferredEngine === null ? ENGINE_IDS : [preferredEngine];
	return candidates.find((engineId) => availability[engineId]) ?? "built-in";
}
