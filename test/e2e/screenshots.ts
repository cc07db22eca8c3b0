import { test } from "@playwright/test";
import { openScenario, SCENARIOS } from "./scenarios/open-scenario";

const ANIMATION_DURATION_MS = 600;
const INSETS_BY_WIDTH = { 390: { top: 51, bottom: 34 }, 320: { top: 20, bottom: 0 } };

/** react-native-web always reports a fontScale of 1. */
async function reportLargeFontScale(route) {
	const response = await route.fetch();
	await route.fulfill({
		response,
		body: (await response.text()).replaceAll("fontScale:1,", "fontScale:2,"),
	});
}

/** react-native-web does not scale text, so this applies 200% up to each text's own maximum. */
function applyLargeText() {
	function findMaxScale(element) {
		let fiber = element[Object.keys(element).find((key) => key.startsWith("__reactFiber"))];
		while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) fiber = fiber.return;
		return fiber?.memoizedProps.maxFontSizeMultiplier ?? 1;
	}
	const scaledStyles = [...document.querySelectorAll("[dir], [dir] > span, input, textarea")].map(
		(element) => {
			const { fontSize, lineHeight } = getComputedStyle(element);
			const scale = findMaxScale(element);
			return [
				element,
				{ fontSize: `calc(${fontSize} * ${scale})`, lineHeight: `calc(${lineHeight} * ${scale})` },
			];
		},
	);
	for (const [element, style] of scaledStyles) Object.assign(element.style, style);
}

for (const [name, scenario] of Object.entries(SCENARIOS)) {
	test(name, async ({ page, viewport }, { project }) => {
		const isLargeText = project.name.endsWith("large-text");
		if (isLargeText) await page.route("**/index-*.js", reportLargeFontScale);
		const devTools = await page.context().newCDPSession(page);
		await devTools.send("Emulation.setSafeAreaInsetsOverride", {
			insets: INSETS_BY_WIDTH[viewport.width],
		});
		await openScenario(page, scenario);
		if (isLargeText) await page.evaluate(applyLargeText);
		await page.waitForTimeout(ANIMATION_DURATION_MS);
		await page.screenshot({ path: `${project.name.replace("-", "/")}/${name}.png` });
	});
}
