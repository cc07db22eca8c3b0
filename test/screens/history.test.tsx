import { fireEvent, screen } from "@testing-library/react-native";
import {
	dispatchEvent,
	enterText,
	getButton,
	pressButton,
	queryButton,
	queryHeading,
	renderApp,
} from "@/test/support/render-app";
import { openTab, PRO_STATE, seedHistory, seedSeal, submitVent } from "./flows";

function renderHistory(fakeState = {}) {
	return renderApp({ url: "/history", seed: seedHistory, fakeState });
}

function runDeleteAction(rowName) {
	return dispatchEvent(() =>
		fireEvent(getButton(rowName), "accessibilityAction", { nativeEvent: { actionName: "delete" } }),
	);
}

test("a vent that is finished after the list was opened appears in it", async () => {
	await renderApp({ url: "/history" });
	await pressButton("Start a vent");
	await submitVent();
	await pressButton("Done");
	await openTab("Vault");
	expect(queryButton(/borrow money/)).toBeOnTheScreen();
});

test("a row opens its vent and replies", async () => {
	await renderHistory();
	await pressButton(/^Person 3,/);
	expect(screen.getByText("Complaint 3.")).toBeOnTheScreen();
	expect(queryButton("Copy Warm reply")).toBeOnTheScreen();
});

test("Seal again adds a second seal", async () => {
	await renderApp({ url: "/history", seed: seedSeal });
	await pressButton(/^Dana/);
	await pressButton("Seal again");
	await pressButton(/^Seal until/);
	expect(screen.getAllByRole("button", { name: /^Dana, \w+, Sealed/ })).toHaveLength(2);
});

describe("search", () => {
	test("keeps only the matching rows", async () => {
		await renderHistory();
		await enterText("Search your history", "COMPLAINT 7");
		expect(getButton(/^Person/)).toHaveAccessibleName(/^Person 7,/);
	});

	test("does not match a locked entry", async () => {
		await renderHistory();
		await enterText("Search your history", "complaint 11");
		expect(queryHeading("No matches")).toBeOnTheScreen();
	});

	test("restores the list when cleared", async () => {
		await renderHistory();
		await enterText("Search your history", "%");
		await pressButton("Clear search");
		expect(screen.getAllByRole("button", { name: /^Person/ })).toHaveLength(10);
	});
});

describe("a locked row", () => {
	test("has its text in no view or label", async () => {
		await renderHistory();
		const lockedText = /(Complaint|Person) 11/;
		expect(queryButton(/^Locked entry/)).toBeOnTheScreen();
		expect(screen.queryByText(lockedText, { hidden: true })).not.toBeOnTheScreen();
		expect(screen.queryByLabelText(lockedText, { hidden: true })).not.toBeOnTheScreen();
	});

	test("unlocks as soon as Pro starts", async () => {
		const { setFakeState } = await renderHistory();
		await setFakeState(PRO_STATE);
		expect(queryButton(/^Person 11,/)).toBeOnTheScreen();
	});

	test("locks again as soon as Pro lapses", async () => {
		const { setFakeState } = await renderHistory(PRO_STATE);
		await setFakeState({ entitlementMode: "free" });
		expect(queryButton(/^Locked entry/)).toBeOnTheScreen();
	});
});

describe("deletion", () => {
	test.each([/^Person 3,/, /^Locked entry/])(
		"a screen reader action deletes row %p",
		async (rowName) => {
			await renderHistory();
			await runDeleteAction(rowName);
			await pressButton("Delete");
			expect(queryButton(rowName)).not.toBeOnTheScreen();
			expect(screen.getAllByRole("button", { name: /^Person/ })).toHaveLength(10);
		},
	);

	test("Cancel keeps the row", async () => {
		await renderHistory();
		await runDeleteAction(/^Person 3,/);
		await pressButton("Cancel");
		expect(queryButton(/^Person 3,/)).toBeOnTheScreen();
	});

	test("deleting from the detail screen returns to the updated list", async () => {
		await renderApp({ url: "/history", seed: seedSeal });
		await pressButton(/^Dana/);
		await pressButton("Delete vent");
		await pressButton("Delete");
		expect(queryHeading("No history yet.")).toBeOnTheScreen();
	});
});
