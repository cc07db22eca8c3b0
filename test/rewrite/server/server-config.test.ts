import { getBuildServerConfig, parseServerUrl } from "@/src/rewrite/server/server-config";

const ENDPOINT_URL = "https://example.com/v1/chat/completions";

describe("parseServerUrl", () => {
	test.each([
		"example.com",
		"https://example.com/",
		"HTTPS://Example.com:443/v1",
		"  https://example.com/v1/ \n",
		"https://example.com/v1/chat/completions/",
		"https://example.com/v1#docs",
	])("resolves %j to the endpoint", (address) => {
		expect(parseServerUrl(address)).toEqual({ url: ENDPOINT_URL });
	});

	test("reads a host with a port as an HTTPS address", () => {
		expect(parseServerUrl("server:8443/api")).toEqual({
			url: "https://server:8443/api/chat/completions",
		});
	});

	test.each([
		ENDPOINT_URL,
		"https://example.com/chat/completions",
		"https://example.com/api/chat/completions?version=2",
		"http://localhost:11434/v1/chat/completions",
		"http://127.0.0.1:8080/v1/chat/completions",
		"http://[::1]:8080/v1/chat/completions",
	])("returns the endpoint %s unchanged", (url) => {
		expect(parseServerUrl(url)).toEqual({ url });
	});

	test.each([
		"http://example.com",
		"http://192.0.2.1:8080",
		"http://localhost.example.com",
		"http://127.0.0.1.example.com",
	])("rejects %s as insecure", (address) => {
		expect(parseServerUrl(address)).toEqual({ error: "insecure" });
	});

	test.each([
		"",
		"https://",
		"my server",
		"/v1",
		"ftp://example.com",
		"s3://bucket",
		"https//example.com",
		"javascript:void(0)",
		"https://user:key@example.com",
		"https://example.com:port",
	])("rejects %j as invalid", (address) => {
		expect(parseServerUrl(address)).toEqual({ error: "invalid" });
	});
});

describe("getBuildServerConfig", () => {
	function setBuildVariables(url, model) {
		Object.assign(process.env, { EXPO_PUBLIC_REWRITE_URL: url, EXPO_PUBLIC_REWRITE_MODEL: model });
	}

	test("reads both variables and has no key", () => {
		setBuildVariables("https://example.com/v1/", " test-model ");
		expect(getBuildServerConfig()).toEqual({
			url: ENDPOINT_URL,
			model: "test-model",
			apiKey: null,
		});
	});

	test.each([
		["", "test-model"],
		[ENDPOINT_URL, " "],
		["http://example.com", "test-model"],
	])("returns null for the url %j and the model %j", (url, model) => {
		setBuildVariables(url, model);
		expect(getBuildServerConfig()).toBeNull();
	});
});
