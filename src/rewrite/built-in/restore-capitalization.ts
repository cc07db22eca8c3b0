const CAPITALIZED_WORDS = [
	"Monday Tuesday Wednesday Thursday Friday Saturday Sunday",
	"Christmas Eve Thanksgiving Easter Halloween Hanukkah Passover Eid Diwali",
	"AirPods BBQ iPad Kindle MacBook PlayStation PS4 PS5 PTA HOA Switch TikToks TV Xbox",
].flatMap((line) => line.split(" "));
const WORDS_BY_LOWERCASE = new Map(CAPITALIZED_WORDS.map((word) => [word.toLowerCase(), word]));

/** Restores the lexicons' proper nouns in a phrase taken from a normalized vent. */
export function restoreCapitalization(phrase: string): string {
	return phrase.replace(/\w+/g, (word) => WORDS_BY_LOWERCASE.get(word) ?? word);
}
