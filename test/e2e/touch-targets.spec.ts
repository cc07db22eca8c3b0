import { expect, test } from "@playwright/test";
import { openScenario, SCENARIOS } from "./scenarios/open-scenario";
import { getApp } from "./support/app";

const MIN_TARGET_SIZE = 44;
/** Together these show every kind of control. */
const SCENARIO_NAMES = [
	"welcome-server",
	"vent-cleared",
	"vent-offline",
	"voice-recording",
	"results-limit",
	"results-intents",
	"seal-sheet",
	"seals-reminders-off",
	"seal-detail",
	"history-no-matches",
	"paywall",
	"settings",
	"settings-server",
	"help",
];

test.use({ viewport: { width: 320, height: 568 } });

for (const name of SCENARIO_NAMES) {
	test(`every control in ${name} has a 44-point target`, async ({ page }) => {
		await openScenario(page, SCENARIOS[name]);

		const controls = await getApp(page)
			.locator("button, input, textarea, [role=radio], [role=switch], [role=tab]")
			.filter({ visible: true })
			.evaluateAll((elements) =>
				elements.map((element) => ({
					label: element.ariaLabel,
					size: Math.min(element.offsetWidth, element.offsetHeight),
				})),
			);

		expect(controls.length).toBeGreaterThan(0);
		expect(controls.filter(({ size }) => size < MIN_TARGET_SIZE)).toEqual([]);
	});
}
