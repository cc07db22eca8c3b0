import { screen } from "@testing-library/react-native";
import { Composer } from "@/components/composer/composer";
import { Countdown } from "@/components/seals/countdown";
import { ProgressRing } from "@/components/seals/progress-ring";
import { SealProgressChart } from "@/components/seals/seal-progress-chart";
import { advanceTime, enterText, renderApp } from "@/test/support/render-app";
import { openTab, seedSeal } from "./flows";

/** Returns the elements that received a new props object, which means that their parent rendered. */
async function findRerenderedElements(runStep) {
	const elements = screen.UNSAFE_root.findAll(() => true);
	const initialProps = new Map(elements.map((element) => [element, element.props]));
	await runStep();
	return screen.UNSAFE_root.findAll((element) => element.props !== initialProps.get(element));
}

function isInside(element, components) {
	return (
		element !== null && (components.includes(element.type) || isInside(element.parent, components))
	);
}

function listNamesOutside(elements, components) {
	return elements
		.filter((element) => !isInside(element, components))
		.map(({ type }) => type.displayName ?? type.name ?? type);
}

test("a keystroke rerenders only the composer", async () => {
	await renderApp();
	await enterText("Your vent", "N");
	const elements = await findRerenderedElements(() => enterText("Your vent", "No"));
	expect(elements.length).toBeGreaterThan(0);
	expect(listNamesOutside(elements, [Composer])).toEqual([]);
});

test("a tick rerenders only what shows time", async () => {
	await renderApp({ url: "/seals", seed: seedSeal });
	await advanceTime(1000);
	const elements = await findRerenderedElements(() => advanceTime(1000));
	expect(elements.length).toBeGreaterThan(0);
	expect(listNamesOutside(elements, [Countdown, ProgressRing, SealProgressChart])).toEqual([]);
});

test.each([
	["on another tab", () => openTab("Vent")],
	["in the background", (app) => app.setFakeState({ appState: "background" })],
])("the countdown timer stops %s", async (_name, leaveScreen) => {
	await leaveScreen(await renderApp({ url: "/seals", seed: seedSeal }));
	await advanceTime(1000);
	const elements = await findRerenderedElements(() => advanceTime(5000));
	expect(elements.length).toBe(0);
});
