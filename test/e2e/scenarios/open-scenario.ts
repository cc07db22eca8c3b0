import { expect } from "@playwright/test";
import { getText, launchApp, openTab, pressButton, startApp } from "../support/app";
import { SEAL_SCENARIOS } from "./seal-scenarios";
import { SETTINGS_SCENARIOS } from "./settings-scenarios";
import { VENT_SCENARIOS } from "./vent-scenarios";

/** The screens and states that a browser can show, by name. */
export const SCENARIOS = { ...VENT_SCENARIOS, ...SEAL_SCENARIOS, ...SETTINGS_SCENARIOS };

/** A step is a function of page, or the name of a button to press. expected is the final text. */
export async function openScenario(
	page,
	{ fakes, launch, isFirstLaunch, tab, steps = [], expected },
) {
	const openApp = isFirstLaunch ? launchApp : startApp;
	await openApp(page, { fakes, launch: { hasDefaultServer: false, ...launch } });
	if (tab) await openTab(page, tab);
	for (const step of steps) {
		await (typeof step === "function" ? step(page) : pressButton(page, step));
	}
	await expect(getText(page, expected)).toBeVisible();
}
