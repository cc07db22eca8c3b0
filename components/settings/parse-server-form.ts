import { parseServerUrl, type ServerConfig } from "@/src/rewrite/server/server-config";

export type ServerFormValues = { address: string; model: string; apiKey: string };

type ServerFormResult = { config: ServerConfig | null; errors: Partial<ServerFormValues> };

const ADDRESS_ERRORS = {
	invalid: "Enter an address like https://example.com/v1.",
	insecure: "Use https, so that your vent is encrypted on the way.",
};
/** The characters that an HTTP bearer token can carry. */
const API_KEY_PATTERN = /^[!-~]*$/;

/** Returns config only if errors is empty. */
export function parseServerForm(values: ServerFormValues): ServerFormResult {
	const address = parseServerUrl(values.address);
	const model = values.model.trim();
	const apiKey = values.apiKey.trim();

	const errors: Partial<ServerFormValues> = {};
	if ("error" in address) errors.address = ADDRESS_ERRORS[address.error];
	if (model === "") errors.model = "Enter the model’s name.";
	if (!API_KEY_PATTERN.test(apiKey)) errors.apiKey = "A key has no spaces or accented letters.";

	const isValid = "url" in address && Object.keys(errors).length === 0;
	return { config: isValid ? { url: address.url, model, apiKey: apiKey || null } : null, errors };
}
