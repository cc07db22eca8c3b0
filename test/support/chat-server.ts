import { once } from "node:events";
import { createServer, type IncomingHttpHeaders, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";
import { text as readText } from "node:stream/consumers";
import { MAX_REPLY_LENGTH, type ReplySet } from "@/src/domain/tier";
import type { RewriteErrorKind } from "@/src/rewrite/rewrite-error";
import type { ServerConfig } from "@/src/rewrite/server/server-config";

type Responder = (response: ServerResponse) => void;

export type ChatServer = {
	config: ServerConfig;
	requests: { method?: string; path?: string; headers: IncomingHttpHeaders; body: string }[];
	/** Resolves once the server has read the next request. Call it before that request is sent. */
	waitForRequest(): Promise<unknown>;
	close(): Promise<void>;
};

export const VALID_REPLIES: ReplySet = {
	cold: "I won't be lending you money.",
	neutral: "Thanks for asking. I'm not able to lend you money.",
	warm: "I know it's hard to ask. I can't lend you money, and I hope things ease up soon.",
};

/** Responds with a chat completion whose content is output as JSON. */
function createOutputResponder(output: unknown): Responder {
	return createMessageResponder({ content: JSON.stringify(output) });
}

/** Keeps the request open. Its kind is "timeout", which a test reaches with fake timers. */
export function withholdResponse(): void {}

/** Each of these makes generateReplies reject at once with expectedKind. */
export const FAULTY_RESPONSES: {
	name: string;
	respond: Responder;
	expectedKind: RewriteErrorKind;
}[] = [
	{ name: "status 401", respond: createStatusResponder(401), expectedKind: "unauthorized" },
	{ name: "status 403", respond: createStatusResponder(403), expectedKind: "unauthorized" },
	{ name: "status 404", respond: createStatusResponder(404), expectedKind: "not_found" },
	{ name: "status 429", respond: createStatusResponder(429), expectedKind: "rate_limited" },
	{ name: "status 500", respond: createStatusResponder(500), expectedKind: "server_error" },
	{
		name: "a reset connection",
		respond: (response) => response.destroy(),
		expectedKind: "unreachable",
	},
	{
		name: "a redirect",
		respond: (response) => response.writeHead(307, { Location: "/moved" }).end(),
		expectedKind: "unreachable",
	},
	{
		name: "an HTML page",
		respond: (response) =>
			response.writeHead(200, { "Content-Type": "text/html" }).end("<h1>Sign in</h1>"),
		expectedKind: "malformed",
	},
	{
		name: "no choices",
		respond: (response) => response.end('{"choices":[]}'),
		expectedKind: "malformed",
	},
	{
		name: "a truncated answer",
		respond: createMessageResponder(
			{ content: JSON.stringify(VALID_REPLIES).slice(0, -20) },
			"length",
		),
		expectedKind: "malformed",
	},
	{
		name: "JSON in a code fence",
		respond: createMessageResponder({
			content: ["```json", JSON.stringify(VALID_REPLIES), "```"].join("\n"),
		}),
		expectedKind: "malformed",
	},
	{
		name: "a refusal field",
		respond: createMessageResponder({ content: null, refusal: "Request declined." }),
		expectedKind: "refused",
	},
	{
		name: "a refusal in prose",
		respond: createMessageResponder({ content: "I'm sorry, but I can't help with that." }),
		expectedKind: "refused",
	},
	{
		name: "a content filter",
		respond: createMessageResponder({ content: "" }, "content_filter"),
		expectedKind: "refused",
	},
	{
		name: "a missing tier",
		respond: createOutputResponder({ ...VALID_REPLIES, warm: undefined }),
		expectedKind: "malformed",
	},
	{
		name: "an extra tier",
		respond: createOutputResponder({ ...VALID_REPLIES, hot: "No." }),
		expectedKind: "malformed",
	},
	{
		name: "a blank tier",
		respond: createOutputResponder({ ...VALID_REPLIES, cold: " \n" }),
		expectedKind: "malformed",
	},
	{
		name: "601 characters",
		respond: createOutputResponder({ ...VALID_REPLIES, warm: "a".repeat(MAX_REPLY_LENGTH + 1) }),
		expectedKind: "malformed",
	},
	{
		name: "an invented placeholder",
		respond: createOutputResponder({ ...VALID_REPLIES, cold: "Call [PHONE_9] instead." }),
		expectedKind: "malformed",
	},
];

/** Starts a chat-completions server on a free loopback port. It records each request. */
export async function startChatServer(
	respond: Responder = createOutputResponder(VALID_REPLIES),
): Promise<ChatServer> {
	const requests: ChatServer["requests"] = [];
	const server = createServer(async (request, response) => {
		const { method, url: path, headers } = request;
		requests.push({ method, path, headers, body: await readText(request) });
		server.emit("requestRecorded");
		respond(response);
	});
	await once(server.listen(0, "127.0.0.1"), "listening");
	const { port } = server.address() as AddressInfo;
	return {
		config: {
			url: `http://127.0.0.1:${port}/v1/chat/completions`,
			model: "test-model",
			apiKey: null,
		},
		requests,
		waitForRequest: () => once(server, "requestRecorded"),
		async close() {
			server.close().closeAllConnections();
			await once(server, "close");
		},
	};
}

function createStatusResponder(status: number): Responder {
	return (response) => response.writeHead(status).end('{"error":{"message":"Request failed"}}');
}

function createMessageResponder(message: object, finishReason = "stop"): Responder {
	const choice = {
		index: 0,
		message: { role: "assistant", ...message },
		finish_reason: finishReason,
	};
	return (response) => {
		response.writeHead(200, { "Content-Type": "application/json" });
		response.end(JSON.stringify({ object: "chat.completion", choices: [choice] }));
	};
}
