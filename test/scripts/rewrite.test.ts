import { spawn } from "node:child_process";
import { once } from "node:events";
import { text as readText } from "node:stream/consumers";
import { startChatServer, VALID_REPLIES } from "@/test/support/chat-server";

const VALID_LINE = JSON.stringify({
	text: "Dana wants a loan, call 555-1234",
	label: "Dana",
	region: "US",
});

async function runScript(input, { args = [], env = {} } = {}) {
	const child = spawn(process.execPath, ["--import", "tsx", "scripts/rewrite.ts", ...args], {
		env: { ...process.env, EXPO_PUBLIC_REWRITE_URL: "", ...env },
	});
	child.stdin.end(input);
	const [stdout, stderr, [exitCode]] = await Promise.all([
		readText(child.stdout),
		readText(child.stderr),
		once(child, "close"),
	]);
	const results = stdout
		.split("\n")
		.filter(Boolean)
		.map((line) => JSON.parse(line));
	return { results, stderr, exitCode };
}

test("prints the result of the pipeline for a line", async () => {
	const { results } = await runScript(VALID_LINE);
	const anyString = expect.any(String);
	expect(results).toEqual([
		{
			anonymizedText: "[PERSON] wants a loan, call [PHONE]",
			intents: [anyString, anyString, anyString],
			selectedIntent: anyString,
			replies: { cold: anyString, neutral: anyString, warm: anyString },
			safetyConcern: null,
		},
	]);
});

test("reports a safety concern", async () => {
	const { results } = await runScript(JSON.stringify({ text: "I want to kill myself" }));
	expect(results[0].safetyConcern).toBe("self_harm");
});

test("accepts a BOM, CRLF and blank lines", async () => {
	const { results, exitCode } = await runScript(`\uFEFF${VALID_LINE}\r\n\r\n${VALID_LINE}\r\n`);
	expect({ resultCount: results.length, exitCode }).toEqual({ resultCount: 2, exitCode: 0 });
});

test("prints an error for each bad line and continues", async () => {
	const badValues = [
		[],
		{},
		{ text: " \n" },
		{ text: "a".repeat(2001) },
		{ text: "a".repeat(1_000_000) },
		{ text: "No", label: "a".repeat(41) },
	];
	const lines = ["{", ...badValues.map((value) => JSON.stringify(value)), VALID_LINE];
	expect(await runScript(lines.join("\n"))).toMatchObject({
		exitCode: 1,
		results: [
			{ error: "Line 1: the value is not valid JSON" },
			{ error: "Line 2: the value must be an object {text, label?, region?}" },
			{ error: "Line 3: text must be a string" },
			{ error: "Line 4: text is empty" },
			{ error: "Line 5: text exceeds 2000 characters" },
			{ error: "Line 6: text exceeds 2000 characters" },
			{ error: "Line 7: label exceeds 40 characters" },
			{ replies: expect.any(Object) },
		],
	});
});

test("--engine server uses the server in the build variables", async () => {
	const server = await startChatServer();
	const env = {
		EXPO_PUBLIC_REWRITE_URL: server.config.url,
		EXPO_PUBLIC_REWRITE_MODEL: server.config.model,
	};
	const { results } = await runScript(VALID_LINE, { args: ["--engine", "server"], env }).finally(
		server.close,
	);
	expect(results[0].replies).toEqual(VALID_REPLIES);
});

test.each([
	["server", "requires EXPO_PUBLIC_REWRITE_URL"],
	["apple", 'must be "built-in" or "server"'],
])(
	"--engine %s is a usage error in a build without a server",
	async (engineId, expectedMessage) => {
		expect(await runScript("", { args: ["--engine", engineId] })).toEqual({
			results: [],
			stderr: expect.stringContaining(expectedMessage),
			exitCode: 2,
		});
	},
);
