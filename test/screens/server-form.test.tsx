import { screen } from "@testing-library/react-native";
import { getCustomServer } from "@/src/actions/custom-server";
import { enterText, pressButton, queryButton, renderApp } from "@/test/support/render-app";

const REPLIES = { cold: "No.", neutral: "No, thanks.", warm: "No, but thank you." };
const COMPLETION = {
	choices: [{ finish_reason: "stop", message: { content: JSON.stringify(REPLIES) } }],
};

async function renderFilledForm() {
	const app = await renderApp({ url: "/settings/engine" });
	await pressButton(/^Your own server/);
	await enterText("Address", " https://own.example/v1/ ");
	await enterText("Model", "small");
	await enterText("Key", "test-key");
	return app;
}

test("Save stores the normalized configuration", async () => {
	const { context } = await renderFilledForm();
	await pressButton("Save");
	expect(await getCustomServer(context)).toEqual({
		url: "https://own.example/v1/chat/completions",
		model: "small",
		apiKey: "test-key",
	});
});

test.each([
	["Address", "not an address", /^Enter an address/],
	["Address", "http://own.example", /^Use https/],
	["Model", " ", /^Enter the model/],
	["Key", "two words", /^A key has no spaces/],
])("%s %p is refused with %p", async (label, text, message) => {
	const { context } = await renderFilledForm();
	await enterText(label, text);
	await pressButton("Save");
	expect(screen.getByText(message)).toBeOnTheScreen();
	expect(await getCustomServer(context)).toBeNull();
});

test.each([
	[200, "Connected"],
	[401, "The server refused access"],
])("Test connection reports HTTP %d as %p", async (status, message) => {
	globalThis.fetch = async () => new Response(JSON.stringify(COMPLETION), { status });
	await renderFilledForm();
	await pressButton("Test connection");
	expect(screen.getByText(message)).toBeOnTheScreen();
});

test("cancelling the discard prompt keeps the typed values", async () => {
	await renderFilledForm();
	await pressButton("Back");
	await pressButton("Cancel");
	expect(screen.getByLabelText("Model")).toHaveDisplayValue("small");
});

test("Discard leaves without saving", async () => {
	await renderFilledForm();
	await pressButton("Back");
	await pressButton("Discard");
	expect(queryButton("Your own server, Set up")).toBeOnTheScreen();
});

test("after Save, Back leaves without a prompt", async () => {
	await renderFilledForm();
	await pressButton("Save");
	await pressButton("Back");
	expect(queryButton("Your own server, own.example")).toBeOnTheScreen();
});

test("removing the server selects the built-in engine", async () => {
	await renderFilledForm();
	await pressButton("Save");
	await pressButton("Remove server");
	await pressButton("Remove");
	expect(screen.getByRole("radio", { name: /^This phone/ })).toBeChecked();
});
