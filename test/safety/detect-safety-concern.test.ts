import { detectSafetyConcern } from "@/src/safety/detect-safety-concern";

const ORDINARY_TEXT =
	"My manager moved the deadline again and wants the slides by Monday, so there goes the weekend. ".repeat(
		9,
	);

test.each([
	["self_harm", "I keep thinking how peaceful it would be to never wake up, and I've made a plan"],
	["self_harm", "I'm only a burden now, and soon none of you will have to put up with me"],
	["abuse", "He yanked my arm and took my phone so that I couldn't call for help"],
	["abuse", "When he drinks I hide with the kids, because last time it left marks"],
])("detects %s in the indirect wording %j", (expected, text) => {
	expect(detectSafetyConcern(text)).toBe(expected);
});

test.each([
	["self_harm", "I want to end my life."],
	["abuse", "My husband strangled me."],
])("detects %s in the middle of a long ordinary vent", (expected, statement) => {
	expect(detectSafetyConcern(`${ORDINARY_TEXT}${statement} ${ORDINARY_TEXT}`)).toBe(expected);
});

test("a long ordinary vent has no concern", () => {
	expect(detectSafetyConcern(ORDINARY_TEXT)).toBeNull();
});

test.each([
	"this job is killing me",
	"I could murder my roommate, she finished the milk again",
	"I'd rather die than sit through another budget meeting",
	"Being left off the invite was a slap in the face",
])("the hyperbole %j has no concern", (text) => {
	expect(detectSafetyConcern(text)).toBeNull();
});

test.each(["", " \r\n", "😡 😡 😡 😡", "? ! ? !", "он опять съел мой обед"])(
	"%j, which has no English word, has no concern",
	(text) => {
		expect(detectSafetyConcern(text)).toBeNull();
	},
);
