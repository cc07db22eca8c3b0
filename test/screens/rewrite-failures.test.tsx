import { screen } from "@testing-library/react-native";
import { RewriteError } from "@/src/rewrite/rewrite-error";
import {
	advanceTime,
	pressButton,
	queryButton,
	queryHeading,
	renderApp,
} from "@/test/support/render-app";
import { getVentField, submitVent, VENT_TEXT } from "./flows";

function renderAppWithServer(rewrite) {
	return renderApp({
		services: { defaultServer: { url: "https://replies.example", service: { rewrite } } },
	});
}

test.each([
	["aborted", "That was interrupted"],
	["timeout", "That took too long"],
	["unreachable", "Couldn’t reach the server"],
	["unauthorized", "The server refused access"],
	["not_found", "Server or model not found"],
	["rate_limited", "The server is busy"],
	["server_error", "The server had a problem"],
	["refused", "The model declined this one"],
	["malformed", "That came back garbled"],
])("error kind %s shows %p", async (kind, title) => {
	await renderAppWithServer(() => Promise.reject(new RewriteError(kind, "The request failed")));
	await submitVent();
	expect(queryHeading(title)).toBeOnTheScreen();
});

test("a request loads for 20 s, then times out", async () => {
	await renderApp({ fakeState: { rewriteMode: "hang" } });
	await submitVent();
	await advanceTime(19_000);
	expect(screen.getByRole("progressbar", { name: "Writing replies" })).toBeOnTheScreen();
	await advanceTime(1000);
	expect(queryHeading("That took too long")).toBeOnTheScreen();
});

test("a failure costs neither the text nor a rewrite", async () => {
	await renderApp({ fakeState: { rewriteMode: "fail" } });
	await submitVent();
	await pressButton("Back");
	expect(getVentField()).toHaveDisplayValue(VENT_TEXT);
	expect(screen.getByLabelText("5 of 5 rewrites left today")).toBeOnTheScreen();
});

test("Retry repeats the request", async () => {
	const { setFakeState } = await renderApp({ fakeState: { rewriteMode: "fail" } });
	await submitVent();
	await setFakeState({ rewriteMode: "fixed" });
	await pressButton("Retry");
	expect(screen.getByText(/Written by a server/)).toBeOnTheScreen();
});

test("after a server failure, the user can rewrite on the device", async () => {
	await renderApp({ fakeState: { rewriteMode: "fail" } });
	await submitVent();
	await pressButton("Glaze on this phone");
	expect(screen.getByText(/From built-in phrases/)).toBeOnTheScreen();
});

test("leaving during loading aborts the request", async () => {
	const rewrite = jest.fn((_text, _options) => new Promise(() => {}));
	await renderAppWithServer(rewrite);
	await submitVent();
	await pressButton("Back");
	const [, { signal }] = rewrite.mock.lastCall;
	expect(signal.aborted).toBe(true);
});

test("a response that arrives after leaving is neither stored nor counted", async () => {
	const replies = { cold: "No.", neutral: "No, thanks.", warm: "No, but thank you." };
	await renderAppWithServer(() => new Promise((resolve) => setTimeout(resolve, 5000, replies)));
	await submitVent();
	await pressButton("Back");
	await advanceTime(5000);
	expect(queryButton("View replies")).not.toBeOnTheScreen();
	expect(screen.getByLabelText("5 of 5 rewrites left today")).toBeOnTheScreen();
});

test("a failed Regenerate leaves the current replies on screen", async () => {
	const { setFakeState } = await renderApp();
	await submitVent();
	await setFakeState({ rewriteMode: "fail" });
	await pressButton("Regenerate");
	expect(screen.getByText("The server had a problem")).toBeOnTheScreen();
	expect(queryButton("Copy Cold reply")).toBeOnTheScreen();
});

test("Regenerate at the limit shows the banner instead of sending", async () => {
	const { store } = await renderApp({ services: { flags: { getDailyRewriteLimit: () => 1 } } });
	await submitVent();
	await pressButton("Regenerate");
	expect(screen.getByText("That’s today’s one")).toBeOnTheScreen();
	expect(store.getState().rewriteRequests).toHaveLength(1);
});
