import { createPlaceholderPattern, formatPlaceholder } from "@/src/anonymization/placeholder";

test("the pattern matches the placeholders of the given kinds only", () => {
	const text = [
		formatPlaceholder("EMAIL", 1),
		formatPlaceholder("PERSON", 1),
		formatPlaceholder("PHONE", 12),
	].join(" ");
	expect(text.match(createPlaceholderPattern(["EMAIL", "PHONE"]))).toEqual([
		"[EMAIL]",
		"[PHONE_12]",
	]);
});
