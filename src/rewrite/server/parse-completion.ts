import * as z from "zod/v4";
import type { ReplySet } from "@/src/domain/tier";
import { parseJson, parseModelOutput } from "../parse-model-output";
import { RewriteError } from "../rewrite-error";

const completionSchema = z.object({
	choices: z.array(
		z.object({
			finish_reason: z.string().nullish(),
			message: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }),
		}),
	),
});

/** Parses the body of a chat-completions response. Throws a "refused" or "malformed" error. */
export function parseCompletion(body: string): ReplySet {
	const choice = completionSchema.safeParse(parseJson(body, "The response body")).data?.choices[0];
	if (choice === undefined) {
		throw new RewriteError("malformed", "The response body has no choices[0].message");
	}
	if (choice.message.refusal || choice.finish_reason === "content_filter") {
		throw new RewriteError("refused", "The server reported a refusal");
	}
	return parseModelOutput(choice.message.content ?? "");
}
