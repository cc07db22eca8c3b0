import { findVentInputError } from "@/src/domain/vent-input";

test("2,000 emoji are within the length limit", () => {
	expect(findVentInputError({ text: "😤".repeat(2000), label: null })).toBeNull();
});

test("2,001 characters are too long", () => {
	expect(findVentInputError({ text: "a".repeat(2001), label: null })).toBe("text_too_long");
});

test("a label of 40 emoji is within the length limit", () => {
	expect(findVentInputError({ text: "No.", label: "😤".repeat(40) })).toBeNull();
});

test("Unicode whitespace alone is empty", () => {
	expect(findVentInputError({ text: " \n\t\u00A0\u3000\u200B", label: null })).toBe("empty");
});
