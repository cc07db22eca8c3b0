import type { Situation } from "../catalog-entry";
import { BELONGING } from "./belongings";

const LENDING_SLOTS = {
	empathy: "it’d be a big help",
	wish: "you find something that works",
};

/** A request to borrow a thing can be ranked as a loan or as a favor. */
export const LENDING_SITUATIONS: readonly Situation[] = [
	{
		cues: [
			`(?:borrow(?:ing)?|use|take|wants?|needs?|(?:lend|loan)(?:ing)?(?: \\w+)?) (?:my|our) ${BELONGING}`,
		],
		slots: { ...LENDING_SLOTS, action: "lend you my {capture}" },
	},
	{
		cues: [
			"(?:borrow(?:ing)?|lend(?:ing)? (?:her|him|them|you|out)) (?:my|our) (?!money|savings|cash|last|rent|hard)[a-z]+",
		],
		slots: { ...LENDING_SLOTS, action: "lend that out" },
	},
];
