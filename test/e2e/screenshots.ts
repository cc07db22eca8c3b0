import { test } from "@playwright/test";
import { openScenario, SCENARIOS } from "./scenarios/open-scenario";

const ANIMATION_DURATION_MS = 600;
const INSETS_BY_WIDTH = { 390: { top: 51, bottom: 34 }, 320: { top: 20, bottom: 0 } };

/** react-native-web has no font scale, so this applies 200% up to each text's own maximum. */
function applyLargeText() {
	function findMaxScale(element) {
		let fiber = element[Object.keys(element).find((key) => key.startsWith("__reactFiber"))];
		while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) fiber = fiber.return;
		return fiber?.memoizedProps.maxFontSizeMultiplier ?? 1;
	}
	const scaledStyles = [...document.querySelectorAll("[dir], input, textarea")].map((element) => {
		const { fontSize, lineHeight } = getComputedStyle(element);
		const scale = findMaxScale(element);
		return [
			element,
			{ fontSize: `calc(${fontSize} * ${scale})`, lineHeight: `calc(${lineHeight} * ${scale})` },
		];
	});
	for (const [element, style] of scaledStyles) Object.assign(element.style, style);
}

for (const [name, scenario] of Object.entries(SCENARIOS)) {
	test(name, async ({ page, viewport, colorScheme }) => {
		const devTools = await page.context().newCDPSession(page);
		await devTools.send("Emulation.setSafeAreaInsetsOverride", {
			insets: INSETS_BY_WIDTH[viewport.width],
		});
		await openScenario(page, scenario);
		await page.waitForTimeout(ANIMATION_DURATION_MS);
		await page.screenshot({ path: `screenshots/${viewport.width}-${colorScheme}/${name}.png` });

		if (colorScheme === "light") {
			await page.evaluate(applyLargeText);
			await page.waitForTimeout(ANIMATION_DURATION_MS / 2);
			await page.screenshot({ path: `screenshots/${viewport.width}-large-text/${name}.png` });
		}
	});
}
