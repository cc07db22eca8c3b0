import type { ReplySet } from "@/src/domain/tier";
import { buildPromptMessages, REPLY_SET_JSON_SCHEMA, SAMPLING } from "../model-prompt";
import { RewriteError, type RewriteErrorKind } from "../rewrite-error";
import type { RewriteOptions, RewriteService } from "../rewrite-service";
import { parseCompletion } from "./parse-completion";
import { parseServerUrl, type ServerConfig } from "./server-config";

type HttpResponse = { ok: boolean; status: number; body: string };

const ERROR_KINDS_BY_STATUS: Record<number, RewriteErrorKind> = {
	401: "unauthorized",
	403: "unauthorized",
	404: "not_found",
	405: "not_found",
	429: "rate_limited",
};

/** Creates a chat-completions client. The caller enforces the timeout through options.signal. */
export function createServerEngine(config: ServerConfig): RewriteService {
	return {
		async rewrite(anonymizedText: string, options: RewriteOptions = {}): Promise<ReplySet> {
			const payload = {
				model: config.model,
				messages: buildPromptMessages(anonymizedText, options),
				temperature: SAMPLING.temperature,
				top_p: SAMPLING.topP,
				response_format: {
					type: "json_schema",
					json_schema: { name: "replies", strict: true, schema: REPLY_SET_JSON_SCHEMA },
				},
			};
			const { ok, status, body } = await postJson(config, payload, options.signal);
			if (!ok) {
				const kind = ERROR_KINDS_BY_STATUS[status] ?? "server_error";
				throw new RewriteError(kind, `The server responded with HTTP status ${status}`);
			}
			return parseCompletion(body);
		},
	};
}

async function postJson(
	{ url, apiKey }: ServerConfig,
	payload: object,
	signal?: AbortSignal,
): Promise<HttpResponse> {
	const endpoint = parseServerUrl(url);
	if ("error" in endpoint) {
		throw new RewriteError("unreachable", `The server url is ${endpoint.error}`);
	}
	const headers: Record<string, string> = { "Content-Type": "application/json" };
	if (apiKey) headers.Authorization = `Bearer ${apiKey}`;
	// On iOS, expo/fetch uses URLSessionConfiguration.default, whose URL cache is stored on disk.
	if (process.env.EXPO_OS === "ios") headers["Cache-Control"] = "no-store";
	try {
		const response = await fetch(endpoint.url, {
			method: "POST",
			headers,
			body: JSON.stringify(payload),
			// By default, expo/fetch sends cookies and follows redirects.
			credentials: "omit",
			redirect: "error",
			signal,
		});
		return { ok: response.ok, status: response.status, body: await response.text() };
	} catch {
		// expo/fetch throws the same error class for an abort and for a network failure.
		if (signal?.aborted) throw new RewriteError("aborted", "The request was aborted");
		throw new RewriteError("unreachable", "The connection failed or the server sent a redirect");
	}
}
