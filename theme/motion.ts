// Reanimated skips these animations when the OS's Reduce Motion setting is on.
export const MOTION = {
	pressedScale: 0.97,
	fast: { duration: 110 },
	standard: { duration: 220 },
	pulse: { duration: 800 },
	sheetSpring: { duration: 380, dampingRatio: 0.9, overshootClamping: true },
	cardStaggerMs: 60,
};

export const DOUBLE_TAP_INTERVAL_MS = 350;
