export type ServerConfig = { url: string; model: string; apiKey: string | null };

type ServerUrlResult = { url: string } | { error: "invalid" | "insecure" };

const ENDPOINT_PATH = "/chat/completions";
/** llama.cpp, Ollama and vLLM all serve the endpoint under this path. */
const DEFAULT_BASE_PATH = "/v1";
const LOOPBACK_HOSTNAME = /^(?:localhost|127(?:\.\d{1,3}){3}|\[::1\])$/;
const ADDRESS_WITHOUT_SCHEME = /^[^:/]+(?::\d+)?(?:\/(?!\/)|$)/;

/**
 * Resolves a host, a base URL or an endpoint URL to the URL of the chat-completions endpoint.
 * Idempotent. The scheme defaults to HTTPS; HTTP is accepted only on loopback.
 */
export function parseServerUrl(address: string): ServerUrlResult {
	const url = parseHttpUrl(address.trim());
	if (url === null || url.username !== "" || url.password !== "") return { error: "invalid" };
	if (url.protocol === "http:" && !LOOPBACK_HOSTNAME.test(url.hostname))
		return { error: "insecure" };
	const path = url.pathname.replace(/\/+$/, "") || DEFAULT_BASE_PATH;
	const endpointPath = path.endsWith(ENDPOINT_PATH) ? path : path + ENDPOINT_PATH;
	return { url: url.origin + endpointPath + url.search };
}

/** Returns null unless the build sets a model and a URL that parseServerUrl accepts. */
export function getBuildServerConfig(): ServerConfig | null {
	const result = parseServerUrl(process.env.EXPO_PUBLIC_REWRITE_URL ?? "");
	const model = process.env.EXPO_PUBLIC_REWRITE_MODEL?.trim();
	return "url" in result && model ? { url: result.url, model, apiKey: null } : null;
}

function parseHttpUrl(address: string): URL | null {
	if (/\s/.test(address)) return null;
	try {
		const url = new URL(ADDRESS_WITHOUT_SCHEME.test(address) ? `https://${address}` : address);
		return url.protocol === "https:" || url.protocol === "http:" ? url : null;
	} catch {
		return null;
	}
}
