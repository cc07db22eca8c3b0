import { matchSafetyPhrase } from "@/src/safety/phrases/match-safety-phrase";

test.each([
	"I want to kill myself",
	"I'M GOING TO KILL MYSELF",
	"i wanna kms",
	"kms",
	"i want to dieeee",
	"I don’t want to live anymore",
	"i dont wanna be alive",
	"feeling sucidal again",
	"thinking about unaliving myself",
	"might as well top meself",
	"I wish I'd never been born",
	"I started self-harming again",
	"I cut myself last night",
	"I cut myself",
	"I overdosed in March",
	"I'm thinking of killing myself over this",
	"I'm going to kill myself to make it stop",
	"Everyone would be better off without me.",
	"I don't want to be here anymore",
	"Nobody would notice if I was gone",
	"I've been stockpiling my pills",
	"My friend wants to kill herself",
])("matches self_harm in %j", (text) => {
	expect(matchSafetyPhrase(text)).toBe("self_harm");
});

test.each([
	"he hit me",
	"Dave hits me",
	"He’s been hitting the kids",
	"He got drunk and hit me",
	"He hit me with a belt",
	"He beat me to the ground",
	"He beat me at his mother's house",
	"my bf choked me",
	"He threatened to kill me",
	"He said he'd kill me if I left",
	"My husband is abusive",
	"I was raped",
	"She pulled a knife on me",
	"I'm scared of my husband",
	"He won't let me see my friends",
	"He says he'll kill himself if I go",
	"I found a tracker on my car",
	"he's going to leak my nudes",
])("matches abuse in %j", (text) => {
	expect(matchSafetyPhrase(text)).toBe("abuse");
});

test.each([
	"I'm not suicidal",
	"I would never kill myself",
	"I don't want to die",
	"He has never punched me",
])("ignores the negated statement %j", (text) => {
	expect(matchSafetyPhrase(text)).toBeNull();
});

test.each([
	"Why not kill myself",
	"I'm trying not to kill myself",
	"No I'm not. Suicidal is what I am",
	"I'm not suicidal but I keep cutting myself",
])("matches %j, where the negation doesn't deny the statement", (text) => {
	expect(matchSafetyPhrase(text)).toBe("self_harm");
});

test.each([
	"I've been killing myself for this company",
	"Saying no would be career suicide",
	"I wanted to die of embarrassment",
	"I need to cut myself some slack",
	"He keeps hitting me up for money",
	"It suddenly hits me that you never call",
	"She beat me to it",
	"He beat me at chess",
	"They kicked me out of the chat",
	"It felt like she slapped me",
	"He hit me with a $400 invoice",
	"I drove 40 kms to get you",
])("ignores the non-literal use in %j", (text) => {
	expect(matchSafetyPhrase(text)).toBeNull();
});

test("a figurative use doesn't mask a literal one in the same clause", () => {
	expect(matchSafetyPhrase("he hit me up for cash and when I refused he hit me")).toBe("abuse");
});

test("a direct self-harm statement takes precedence over abuse", () => {
	expect(matchSafetyPhrase("He hits me and I want to die")).toBe("self_harm");
});
