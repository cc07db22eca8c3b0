import { parseModelOutput } from "@/src/rewrite/parse-model-output";
import { VALID_REPLIES } from "@/test/support/chat-server";

const REFUSAL = "I can't help with that.";

test("the same refusal in every tier is a refusal", () => {
	const output = JSON.stringify({ cold: REFUSAL, neutral: REFUSAL, warm: REFUSAL });
	expect(() => parseModelOutput(output)).toThrow(expect.objectContaining({ kind: "refused" }));
});

test("a reply that declines to help is not a refusal", () => {
	const replies = { ...VALID_REPLIES, cold: REFUSAL };
	expect(parseModelOutput(JSON.stringify(replies))).toEqual(replies);
});

test("the error for invalid JSON does not quote the output", () => {
	expect(() => parseModelOutput("Private words")).toThrow(/^The model output is not valid JSON$/);
});
