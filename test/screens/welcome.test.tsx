import { screen } from "@testing-library/react-native";
import { pressButton, queryButton, queryHeading, renderApp } from "@/test/support/render-app";

const FIRST_LAUNCH = { settings: { welcomeCompleted: false } };

test("one tap leads from Welcome to the composer", async () => {
	await renderApp(FIRST_LAUNCH);
	await pressButton("Start venting");
	expect(queryHeading("Vent")).toBeOnTheScreen();
});

test("Welcome does not return after a restart", async () => {
	const { restartApp } = await renderApp(FIRST_LAUNCH);
	await pressButton("Start venting");
	await restartApp();
	expect(queryHeading("Vent")).toBeOnTheScreen();
});

test("Welcome names the server that would receive vents", async () => {
	await renderApp(FIRST_LAUNCH);
	expect(screen.getByText(/replies\.example/)).toBeOnTheScreen();
});

test("the user can decline the server", async () => {
	await renderApp(FIRST_LAUNCH);
	await pressButton("Keep everything on this phone");
	expect(screen.getByText("Stays on this phone")).toBeOnTheScreen();
});

test("a build without a server offers no choice", async () => {
	await renderApp({ ...FIRST_LAUNCH, services: { defaultServer: null } });
	expect(screen.getAllByRole("button")).toHaveLength(1);
});

test("a deep link does not skip Welcome", async () => {
	await renderApp({ ...FIRST_LAUNCH, url: "/paywall" });
	expect(queryButton("Start venting")).toBeOnTheScreen();
});
