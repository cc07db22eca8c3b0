import fc from "fast-check";
import { anonymizeText } from "@/src/anonymization/anonymize-text";
import {
	hasUnknownPlaceholder,
	restorePlaceholders,
} from "@/src/anonymization/restore-placeholders";

function anonymizeVent(text, label = "Dana") {
	return anonymizeText({ text, label, region: "US" });
}

test("numbers distinct values and reuses the placeholder of a repeated one", () => {
	const { anonymizedText } = anonymizeVent("a@x.com, b@x.com, a@x.com, 555-1234, 555-9876");
	expect(anonymizedText).toBe("[EMAIL], [EMAIL_2], [EMAIL], [PHONE], [PHONE_2]");
});

test("restores each spelling of the label as it was typed", () => {
	const { placeholders } = anonymizeVent("dana, DANA");
	expect(restorePlaceholders("[PERSON_2] and [PERSON]", placeholders)).toBe("DANA and dana");
});

test("an email that contains the label is one placeholder", () => {
	expect(anonymizeVent("dana@dana.com").anonymizedText).toBe("[EMAIL]");
});

test("does not issue a placeholder that the user typed", () => {
	expect(anonymizeVent("Dana wrote [PERSON]").anonymizedText).toBe("[PERSON_2] wrote [PERSON]");
});

test("a label that equals a placeholder name leaves the issued placeholders intact", () => {
	expect(anonymizeVent("Email a@x.com", "email").anonymizedText).toBe("[PERSON] [EMAIL]");
});

test.each(["[PERSON_2]", "[EMAIL]", "[person]", "[Your name]"])(
	"%s is unknown when only [PERSON] was issued",
	(placeholder) => {
		expect(hasUnknownPlaceholder(placeholder, anonymizeVent("Dana").placeholders)).toBe(true);
	},
);

describe("properties", () => {
	const parameters = { seed: 7, numRuns: 1000 };
	const name = fc.constantFrom("Dana", "José", "O'Brien", "Даша", "דנה", "王伟");
	const phoneNumber = fc.stringMatching(/^(\+[1-9]\d? )?(\(\d{3}\) |\d{3}[ .-]?)\d{3}[ .-]?\d{4}$/);
	const emailAddress = fc.stringMatching(
		/^\w{1,8}([.+'-]\w{1,8}){0,2}@([a-z\d]{1,8}[.-])?[a-z\d]{1,8}\.[a-z]{2,6}$/,
	);
	const fragment = fc.oneof(
		name,
		phoneNumber,
		fc.emailAddress(),
		fc.constantFrom(
			"[PERSON]",
			"[PERSON_2]",
			"[EMAIL]",
			"[PHONE]",
			"[",
			"]",
			"_2]",
			"$&",
			"'s",
			" ",
		),
		fc.string(),
		fc.string({ unit: "binary" }),
		fc.string({ unit: "grapheme" }),
	);
	const vent = fc
		.record({
			fragments: fc.array(fc.option(fragment), { maxLength: 30 }),
			label: fc.oneof(name, fc.constantFrom("Person", "[PERSON]", "2"), fc.string()),
		})
		.map(({ fragments, label }) => ({
			text: fragments.map((part) => part ?? label).join(""),
			label,
		}));

	test("restoring the anonymized text returns the original text", () => {
		const property = fc.property(vent, ({ text, label }) => {
			const { anonymizedText, placeholders } = anonymizeVent(text, label);
			expect(restorePlaceholders(anonymizedText, placeholders)).toBe(text);
		});
		fc.assert(property, parameters);
	});

	test("the anonymized text has no unknown placeholder", () => {
		const property = fc.property(vent, ({ text, label }) => {
			const { anonymizedText, placeholders } = anonymizeVent(text, label);
			expect(hasUnknownPlaceholder(anonymizedText, placeholders)).toBe(false);
		});
		fc.assert(property, parameters);
	});

	test("no part of an email, phone number or label remains", () => {
		const property = fc.property(name, emailAddress, phoneNumber, (label, email, number) => {
			const { anonymizedText } = anonymizeVent(`${label} uses ${email} and ${number}!`, label);
			expect(anonymizedText).toBe("[PERSON] uses [EMAIL] and [PHONE]!");
		});
		fc.assert(property, parameters);
	});
});
