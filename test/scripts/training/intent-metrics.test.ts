import { formatIntentReport } from "@/scripts/training/intent-metrics";

const topIntents = ["decline_loan", "decline_favor", "decline_hosting"];
const report = formatIntentReport(
	[
		{ intents: ["request_repayment", "decline_loan"], selectedIntent: "decline_loan" },
		{ intents: ["decline_favor"], selectedIntent: "decline_loan" },
		{ intents: ["decline_hosting"], selectedIntent: "general" },
		{ intents: ["end_contact"], selectedIntent: "general" },
	].map((vent) => ({ ...vent, text: "x".repeat(100), label: null, topIntents })),
);

test.each([
	"Top-1 accuracy: 25.0% (1/4)",
	"Top-3 accuracy: 75.0% (3/4)",
	"Specific intent selected: 50.0% (2/4)",
	"Precision when selected: 50.0% (1/2)",
])("reports %s", (expectedLine) => {
	expect(report).toContain(expectedLine);
});

test("reports n/a for a section without vents", () => {
	expect(report).toContain("80 characters\nTop-1 accuracy: n/a");
});
