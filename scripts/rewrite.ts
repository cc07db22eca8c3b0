import { text as readText } from "node:stream/consumers";
import { parseArgs } from "node:util";
import { z } from "zod";
import type { AnonymizationInput } from "@/src/anonymization/anonymize-text";
import {
	findVentInputError,
	MAX_LABEL_LENGTH,
	MAX_VENT_LENGTH,
	type VentInputError,
} from "@/src/domain/vent-input";
import { createBuiltInEngine } from "@/src/rewrite/built-in/create-built-in-engine";
import { type Engine, generateReplies } from "@/src/rewrite/generate-replies";
import { createServerEngine } from "@/src/rewrite/server/create-server-engine";
import { getBuildServerConfig } from "@/src/rewrite/server/server-config";
import { detectSafetyConcern } from "@/src/safety/detect-safety-concern";

const USAGE = `Usage: npm run --silent rewrite -- [--engine built-in|server] < vents.jsonl

Reads UTF-8 JSON Lines {text, label?, region?} and prints, for each line that is not blank,
{anonymizedText, intents, selectedIntent, replies, safetyConcern} or {error}.
Exit status: 0 if every line got replies, 1 if any got an error, 2 for a usage error.`;

const INPUT_ERROR_MESSAGES: Record<VentInputError, string> = {
	empty: "text is empty",
	text_too_long: `text exceeds ${MAX_VENT_LENGTH} characters`,
	label_too_long: `label exceeds ${MAX_LABEL_LENGTH} characters`,
};

const lineSchema = z.object(
	{
		text: z.string("text must be a string"),
		label: z.string("label must be a string or null").nullable().default(null),
		region: z.string("region must be a string or null").nullable().default(null),
	},
	"the value must be an object {text, label?, region?}",
);

function createEngine(engineId: string): Engine {
	if (engineId === "built-in") return { id: engineId, service: createBuiltInEngine() };
	if (engineId !== "server") {
		throw new Error(`--engine must be "built-in" or "server", received "${engineId}"`);
	}
	const config = getBuildServerConfig();
	if (config === null) {
		throw new Error(
			"--engine server requires EXPO_PUBLIC_REWRITE_URL (HTTPS, or HTTP on loopback) and EXPO_PUBLIC_REWRITE_MODEL",
		);
	}
	return { id: engineId, service: createServerEngine(config) };
}

/** Replaces the SyntaxError, whose message would quote the vent in line. */
function parseJsonLine(line: string): unknown {
	try {
		return JSON.parse(line.trim());
	} catch {
		throw new Error("the value is not valid JSON");
	}
}

function parseLine(line: string): AnonymizationInput {
	const result = lineSchema.safeParse(parseJsonLine(line));
	if (!result.success)
		throw new Error(result.error.issues.map((issue) => issue.message).join("; "));
	const inputError = findVentInputError(result.data);
	if (inputError !== null) throw new Error(INPUT_ERROR_MESSAGES[inputError]);
	return result.data;
}

async function rewriteLine(line: string, engine: Engine): Promise<object> {
	const input = parseLine(line);
	const result = await generateReplies({ ...input, engine, generation: 1 });
	return {
		anonymizedText: result.anonymizedText,
		intents: result.topIntents,
		selectedIntent: result.intent,
		replies: result.replies,
		safetyConcern: detectSafetyConcern(input.text),
	};
}

function getErrorMessage(error: unknown): string {
	return error instanceof Error ? error.message : String(error);
}

async function main(): Promise<void> {
	const { values } = parseArgs({
		options: { engine: { type: "string", default: "built-in" }, help: { type: "boolean" } },
	});
	if (values.help) {
		console.log(USAGE);
		return;
	}
	const engine = createEngine(values.engine);
	const lines = (await readText(process.stdin)).split(/\r\n?|\n/);
	for (const [index, line] of lines.entries()) {
		if (line.trim() === "") continue;
		try {
			console.log(JSON.stringify(await rewriteLine(line, engine)));
		} catch (error) {
			console.log(JSON.stringify({ error: `Line ${index + 1}: ${getErrorMessage(error)}` }));
			process.exitCode = 1;
		}
	}
}

main().catch((error: unknown) => {
	console.error(`${getErrorMessage(error)}\n\n${USAGE}`);
	process.exitCode = 2;
});
