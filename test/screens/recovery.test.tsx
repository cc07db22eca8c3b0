import { readFileSync, writeFileSync } from "node:fs";
import { screen } from "@testing-library/react-native";
import {
	enterText,
	pressButton,
	queryButton,
	queryHeading,
	renderApp,
} from "@/test/support/render-app";
import { getVentField, openTab, seedSeal, VENT_TEXT } from "./flows";

const CORRUPT_CONTENT = "This is not a database. ".repeat(100);

async function renderRecovery() {
	const { databasePath, restartApp } = await renderApp({ seed: seedSeal });
	const intactContent = readFileSync(databasePath);
	writeFileSync(databasePath, CORRUPT_CONTENT);
	await restartApp();
	return { databasePath, intactContent };
}

describe("an unreadable database", () => {
	test("is left unchanged by a failed Retry", async () => {
		const { databasePath } = await renderRecovery();
		await pressButton("Retry");
		expect(queryHeading("Your history won’t open")).toBeOnTheScreen();
		expect(readFileSync(databasePath, "utf8")).toBe(CORRUPT_CONTENT);
	});

	test("opens on Retry once it is readable again", async () => {
		const { databasePath, intactContent } = await renderRecovery();
		writeFileSync(databasePath, intactContent);
		await pressButton("Retry");
		await openTab("Vault");
		expect(queryButton(/^Dana/)).toBeOnTheScreen();
	});

	test("is left unchanged by a cancelled fresh start", async () => {
		const { databasePath } = await renderRecovery();
		await pressButton("Start fresh");
		await pressButton("Cancel");
		expect(readFileSync(databasePath, "utf8")).toBe(CORRUPT_CONTENT);
	});

	test("is replaced after a confirmed fresh start", async () => {
		await renderRecovery();
		await pressButton("Start fresh");
		await pressButton("Erase");
		expect(queryButton("Start venting")).toBeOnTheScreen();
	});
});

describe("the error boundary", () => {
	async function renderCrashedApp() {
		const getRegion = jest.fn(() => {
			throw new Error(`Render failed with ${VENT_TEXT}`);
		});
		await renderApp({ services: { getRegion } });
		await enterText("Your vent", VENT_TEXT);
		await openTab("Settings");
		// React logs each error that a boundary catches.
		jest.spyOn(console, "error").mockImplementationOnce(() => {});
		await pressButton("Talk to someone");
		getRegion.mockReturnValue("US");
	}

	test("omits the error's message", async () => {
		await renderCrashedApp();
		expect(queryHeading("Something went wrong")).toBeOnTheScreen();
		expect(screen.queryByText(/borrow money/)).not.toBeOnTheScreen();
	});

	test("takes a startup failure outside the database, without offering a fresh start", async () => {
		const getDailyRewriteLimit = () => {
			throw new Error("Invalid dailyRewriteLimit");
		};
		jest.spyOn(console, "error").mockImplementationOnce(() => {});
		await renderApp({ services: { flags: { getDailyRewriteLimit } } });
		expect(queryHeading("Something went wrong")).toBeOnTheScreen();
		expect(queryButton("Start fresh")).not.toBeOnTheScreen();
	});

	test("restarts the app with the draft intact", async () => {
		await renderCrashedApp();
		await pressButton("Try again");
		expect(getVentField()).toHaveDisplayValue(VENT_TEXT);
	});
});
