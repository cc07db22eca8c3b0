import { INTENTS } from "@/src/domain/intent";
import { MAX_REPLY_LENGTH, TIERS } from "@/src/domain/tier";
import { CATALOG } from "@/src/rewrite/built-in/catalog/catalog";
import { composeReplies } from "@/src/rewrite/built-in/compose-replies";
import { extractDetails } from "@/src/rewrite/built-in/extract-details";

const VARIANT_COUNT = 7;
const RELATIONSHIPS = ["personal", "work"];
const NO_INVITATION_INTENTS = [
	"end_contact",
	"refuse_physical_contact",
	"decline_romantic_interest",
];
const LONGEST_CAPTURE = "maid of honor";
const LONGEST_DAY = "next Wednesday afternoon";

function listDetails(intent) {
	const situationDetails = (CATALOG[intent].situations ?? []).flatMap((situation) =>
		[null, LONGEST_DAY].map((day) => ({ situation, capture: LONGEST_CAPTURE, day })),
	);
	return [null, ...situationDetails];
}

function composeVariants(request) {
	const replySets = Array.from({ length: VARIANT_COUNT }, (_, variantIndex) =>
		composeReplies({ ...request, variantIndex }),
	);
	return TIERS.map((tier) => ({ ...request, tier, texts: replySets.map((set) => set[tier]) }));
}

const variantGroups = INTENTS.flatMap((intent) =>
	listDetails(intent).flatMap((details) =>
		RELATIONSHIPS.flatMap((relationship) => composeVariants({ intent, relationship, details })),
	),
);

function listReplies(filter = {}) {
	const groups = variantGroups.filter((group) =>
		Object.entries(filter).every(([key, value]) => group[key] === value),
	);
	return [...new Set(groups.flatMap(({ texts }) => texts))];
}

function findReplies(pattern, filter) {
	return listReplies(filter).filter((text) => pattern.test(text));
}

describe("every reply in the catalog", () => {
	test("differs from the other six variants of its tier", () => {
		expect(variantGroups.filter(({ texts }) => new Set(texts).size < VARIANT_COUNT)).toEqual([]);
	});

	test.each([
		["cold", 20],
		["neutral", 45],
		["warm", 70],
	])("in the %s tier has at most %d words", (tier, maxWordCount) => {
		expect(listReplies({ tier }).filter((text) => text.split(" ").length > maxWordCount)).toEqual(
			[],
		);
	});

	test.each([
		["neutral", 25],
		["warm", 35],
	])("in the %s tier has at most %d words without details", (tier, maxWordCount) => {
		const replies = listReplies({ tier, details: null });
		expect(replies.filter((text) => text.split(" ").length > maxWordCount)).toEqual([]);
	});

	test.each(["neutral", "warm"])(
		"in the %s tier has a default final sentence unique to its intent",
		(tier) => {
			const finalSentences = INTENTS.flatMap((intent) => [
				...new Set(
					listReplies({ intent, tier, details: null }).map((text) => text.split(/[.?] /).at(-1)),
				),
			]);
			expect(
				finalSentences.filter((sentence, index) => finalSentences.indexOf(sentence) !== index),
			).toEqual([]);
		},
	);

	test("fits the reply length limit", () => {
		expect(listReplies().filter((text) => text.length > MAX_REPLY_LENGTH)).toEqual([]);
	});

	test.each([
		["slot reference or placeholder", /[{}[\]]/],
		["straight apostrophe", /'/],
		["stray space", /^ | $| [ .,?]/],
		["lowercase sentence start", /(?:^|[.?] )[a-z]/],
		["unterminated sentence", /[^.?]$/],
		["doubled word", /\b(\w+) \1\b(?!’)/i],
		["greeting", /^(?:hi|hey|hello|dear)\b/i],
		[
			"jargon",
			/capacity|hold(?:ing)? space|bandwidth|boundar|trigger|self-care|circle back|going forward|touch base|emotional labor/i,
		],
		["diagnosis", /toxic|narcissis|gaslight|manipulat|abusive|codependen/i],
		[
			"promise",
			/promise|rain check|make it up|another time|I(?:’ll| will) (?!make up my own mind)/i,
		],
		[
			"invented excuse",
			/I(?:’m| am) (?:busy|sick|ill|away|broke)|other plans already|prior commitment|can’t afford/i,
		],
		[
			"remark about the message itself",
			/(?:hard|easy) to say|telling you|hearing me out|real thought/i,
		],
		[
			"promised benefit",
			/you(?:’ll)? get (?:my|better)|better (?:job|company|answers)|trust me to (?:reply|answer|pick up)|get back to you|not going anywhere|still here for|we’ll be fine|glad to help/i,
		],
		[
			"invented circumstance",
			/been a long day|in the middle of something|running low|worn out|out of (?:energy|steam)|not always (?:free|on my phone)|too quickly/i,
		],
		["awkward phrase", /just please|when it comes to|having my back/i],
		["declaration of love", /love you|miss you/i],
	])("has no %s", (_description, pattern) => {
		expect(findReplies(pattern)).toEqual([]);
	});

	test("names no date without details", () => {
		const date = /(?:mon|tues|wednes|thurs|fri|satur|sun)day|tomorrow|tonight|next week|\d/i;
		expect(findReplies(date, { details: null })).toEqual([]);
	});

	test.each([
		["reason", /\b(?:because|since|due to|so that)\b/i],
		[
			"justifying sentence",
			/too much|matters|isn’t (?:working|sitting)|can’t (?:always|keep up)|It’s not okay\.|done for the day/i,
		],
		["apology", /sorry|apolog|unfortunately|afraid|regret/i],
		["question", /\?/],
	])("in the cold tier has no %s", (_description, pattern) => {
		expect(findReplies(pattern, { tier: "cold" })).toEqual([]);
	});

	test("in the neutral tier assigns no blame", () => {
		expect(findReplies(/you always|you never|your fault/i, { tier: "neutral" })).toEqual([]);
	});

	test("for work says nothing intimate", () => {
		const intimacy = /care about you\b|you matter to me|intimate|our time together|seeing you/i;
		expect(findReplies(intimacy, { relationship: "work" })).toEqual([]);
	});

	test("for a personal relationship assumes no shared work", () => {
		const replies = INTENTS.filter((intent) => intent !== "decline_after_hours_work").flatMap(
			(intent) =>
				findReplies(/working with you|professional/i, { intent, relationship: "personal" }),
		);
		expect(replies).toEqual([]);
	});

	test.each(NO_INVITATION_INTENTS)("in the warm tier of %s invites nothing", (intent) => {
		const invitation =
			/\?|friend|let’s|let me know|keep in touch|talk|someday|maybe|for now|right now|\byet\b/i;
		expect(findReplies(invitation, { intent, tier: "warm" })).toEqual([]);
	});
});

describe("every reply for muting a chat", () => {
	const details = extractDetails("I need to mute this chat", "leave_group");
	const replies = RELATIONSHIPS.flatMap((relationship) =>
		composeVariants({ intent: "leave_group", relationship, details }),
	).flatMap(({ texts }) => texts);

	test("names muting", () => {
		expect(replies.filter((text) => !/\bmut(?:e|ed|ing)\b/.test(text))).toEqual([]);
	});

	test("has no farewell", () => {
		const farewell = /leav|step|bow|without me|having me|the best|take care/i;
		expect(replies.filter((text) => farewell.test(text))).toEqual([]);
	});
});

test("rejects a negative variantIndex", () => {
	const request = { intent: "general", relationship: "personal", details: null, variantIndex: -1 };
	expect(() => composeReplies(request)).toThrow(RangeError);
});
