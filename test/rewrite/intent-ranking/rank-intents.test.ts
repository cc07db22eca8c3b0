import fc from "fast-check";
import { rankIntents } from "@/src/rewrite/intent-ranking/rank-intents";

test.each([
	["I really don't want to go to this, but they keep expecting me to come.", "decline_invitation"],
	["Work keeps messaging me after hours and I can't switch off.", "decline_after_hours_work"],
	["They want to borrow money again and I don't want to lend it.", "decline_loan"],
	["I'm drained and I need some time to myself.", "request_time_alone"],
])("the composer starter %s selects %s", (text, expected) => {
	expect(rankIntents({ text, label: null }).selectedIntent).toBe(expected);
});

test.each([
	["My cousin wants me to lend her $300.", "decline_loan"],
	["My cousin still owes me the $300 I lent her.", "request_repayment"],
])("the direction of the money in %s selects %s", (text, expected) => {
	expect(rankIntents({ text, label: null }).selectedIntent).toBe(expected);
});

test("a new loan request outranks an unpaid debt", () => {
	const text = "wants to borrow AGAIN and still hasn't paid me back";

	expect(rankIntents({ text, label: null }).selectedIntent).toBe("decline_loan");
});

test("emotional sentences do not dilute a request", () => {
	const text =
		"Dana just ASSUMED I'd help her move on Saturday. Didn't even ask. It's my first day off in three weeks and I'm so tired I could cry. Why am I always the one who says yes??";

	expect(rankIntents({ text, label: null }).selectedIntent).toBe("decline_favor");
});

test.each([
	["my boss", "decline_after_hours_work"],
	["Mom", "limit_message_frequency"],
])("the label %s ranks %s first for the same text", (label, expected) => {
	expect(rankIntents({ text: "stop texting me at night", label }).topIntents[0]).toBe(expected);
});

test.each([
	["emoji", "😡😡😡"],
	["gibberish", "asdkjh qwpoe zxmnb"],
	["non-English text", "mera boss weekend pe bhi email karta hai"],
	["a vent without a request", "I am so angry"],
])("%s selects general despite a suggestive label", (_, text) => {
	expect(rankIntents({ text, label: "my boss" }).selectedIntent).toBe("general");
});

test("any text gets three distinct intents", () => {
	fc.assert(
		fc.property(fc.string({ unit: "grapheme" }), (text) => {
			expect(new Set(rankIntents({ text, label: null }).topIntents).size).toBe(3);
		}),
		{ seed: 1 },
	);
});
