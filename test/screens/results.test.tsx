import { fireEvent, screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import {
	advanceTime,
	dispatchEvent,
	enterText,
	getButton,
	pressButton,
	pressControl,
	queryButton,
	renderApp,
} from "@/test/support/render-app";
import { DOUBLE_TAP_INTERVAL_MS } from "@/theme/motion";
import { getVentField, openTab, submitVent, VENT_TEXT } from "./flows";

const COLD_REPLY = "I’m not available for this.";
const EDITED_REPLY = "No, and please don't ask again.";

async function regenerateReplies() {
	await pressButton("Regenerate");
	await advanceTime(DOUBLE_TAP_INTERVAL_MS);
}

async function renderResults() {
	const app = await renderApp({ fakeState: { rewriteMode: "fixed" } });
	await submitVent();
	return app;
}

async function editColdReply(text) {
	await pressButton("Edit Cold reply");
	await enterText("Cold reply text", text);
}

test("Copy puts the edited text on the clipboard", async () => {
	await renderResults();
	await editColdReply(EDITED_REPLY);
	await pressButton("Copy Cold reply");
	expect(setStringAsync).toHaveBeenCalledWith(EDITED_REPLY);
});

test("Copy reads Copied for two seconds", async () => {
	await renderResults();
	await pressButton("Copy Cold reply");
	expect(queryButton("Copied")).toBeOnTheScreen();
	await advanceTime(2000);
	expect(queryButton("Copied")).not.toBeOnTheScreen();
});

test("Share passes the reply to the share sheet", async () => {
	const { store } = await renderResults();
	await pressButton("Share Cold reply");
	expect(store.getState().sharedText).toBe(COLD_REPLY);
});

test.each(["Copy", "Share"])("%s saves the vent to history", async (verb) => {
	await renderResults();
	await pressButton(`${verb} Cold reply`);
	await pressButton("Back");
	await openTab("Vault");
	expect(queryButton(/borrow money/)).toBeOnTheScreen();
});

test("an unfinished edit survives a restart", async () => {
	const { restartApp } = await renderResults();
	await editColdReply(EDITED_REPLY);
	await restartApp();
	await pressButton("View replies");
	expect(screen.getByText(EDITED_REPLY)).toBeOnTheScreen();
});

test("a reply that is edited to blank returns to its previous text", async () => {
	await renderResults();
	await editColdReply(" ");
	await pressButton("Finish editing Cold reply");
	expect(screen.getByText(COLD_REPLY)).toBeOnTheScreen();
});

test("Done returns to an empty composer", async () => {
	await renderResults();
	await pressButton("Done");
	expect(getVentField()).toHaveDisplayValue("");
});

test("a second tap just after a fast Regenerate costs no further rewrite", async () => {
	await renderResults();
	await pressButton("Regenerate");
	await advanceTime(200);
	await regenerateReplies();
	expect(screen.getByText(/3 left today/)).toBeOnTheScreen();
});

test("Regenerate shows the new generation", async () => {
	await renderResults();
	await regenerateReplies();
	expect(screen.getByLabelText("Set 2 of 2")).toBeOnTheScreen();
	expect(getButton("Later replies")).toBeDisabled();
});

test("the pager returns to an earlier generation with its edits", async () => {
	await renderResults();
	await editColdReply(EDITED_REPLY);
	await regenerateReplies();
	await pressButton("Earlier replies");
	expect(screen.getByText(EDITED_REPLY)).toBeOnTheScreen();
});

test("an intent chip adds a generation without using a rewrite", async () => {
	await renderResults();
	await dispatchEvent(() => fireEvent.press(screen.getAllByRole("radio", { checked: false })[0]));
	expect(screen.getByLabelText("Set 2 of 2")).toBeOnTheScreen();
	expect(screen.getByText(/4 left today/)).toBeOnTheScreen();
});

test("an intent from the full list becomes the selected chip", async () => {
	await renderResults();
	await pressButton("Choose what to say");
	await pressControl("radio", "Don’t touch me");
	expect(screen.getByRole("radio", { checked: true })).toHaveAccessibleName("Don’t touch me");
});

describe("the English-only notice", () => {
	const SPANISH_TEXT = "No quiero ir a la fiesta de mi hermana, pero ella no me deja en paz.";

	test("appears for built-in replies to another language", async () => {
		await renderApp({ settings: { preferredEngine: "built-in" } });
		await submitVent(SPANISH_TEXT);
		expect(screen.getByText(/English only/)).toBeOnTheScreen();
	});

	test.each([
		["built-in", VENT_TEXT],
		["server", SPANISH_TEXT],
	])("is absent for engine %s and text %p", async (preferredEngine, text) => {
		await renderApp({ settings: { preferredEngine } });
		await submitVent(text);
		expect(queryButton("Copy Cold reply")).toBeOnTheScreen();
		expect(screen.queryByText(/English only/)).not.toBeOnTheScreen();
	});
});
