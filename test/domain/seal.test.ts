import {
	getSealProgress,
	getSealState,
	type Seal,
	type SealEvent,
	transitionSeal,
} from "@/src/domain/seal";

const SEAL: Seal = {
	id: "seal",
	ventId: "vent",
	replyId: "reply",
	heldText: "I won't be there.",
	label: null,
	recallAt: "2026-06-11T12:00:00.000Z",
	notificationId: "notification",
	state: "sealed",
	createdAt: "2026-06-10T12:00:00.000Z",
	updatedAt: "2026-06-10T12:00:00.000Z",
};
const BEFORE_RECALL = new Date("2026-06-11T11:59:59.999Z");
const AT_RECALL = new Date(SEAL.recallAt);
const EVENTS: SealEvent[] = [
	{ type: "edit", heldText: "No." },
	{ type: "snooze", recallAt: new Date("2026-06-12T12:00:00Z") },
	{ type: "mark_sent" },
	{ type: "release" },
];

describe.each(["sealed", "snoozed"] as const)("a %s seal", (state) => {
	test("keeps its state before recallAt", () => {
		expect(getSealState({ ...SEAL, state }, BEFORE_RECALL)).toBe(state);
	});

	test("is due at recallAt", () => {
		expect(getSealState({ ...SEAL, state }, AT_RECALL)).toBe("due");
	});
});

describe.each(["sent", "released"] as const)("a %s seal", (state) => {
	test("never becomes due", () => {
		expect(getSealState({ ...SEAL, state }, AT_RECALL)).toBe(state);
	});

	test.each(EVENTS)("rejects $type", (event) => {
		expect(() => transitionSeal({ ...SEAL, state }, event, AT_RECALL)).toThrow("is invalid");
	});
});

test.each(EVENTS)("$type sets updatedAt", (event) => {
	expect(transitionSeal(SEAL, event, BEFORE_RECALL).updatedAt).toBe(BEFORE_RECALL.toISOString());
});

test.each([
	["2026-06-01T00:00:00Z", 0],
	["2026-06-10T18:00:00Z", 0.25],
	["2026-07-01T00:00:00Z", 1],
])("the progress at %s is %d", (now, expectedProgress) => {
	expect(getSealProgress(SEAL, new Date(now))).toBe(expectedProgress);
});
