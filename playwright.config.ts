import { defineConfig, type Project } from "@playwright/test";
import { findChromiumPath } from "./scripts/find-chromium";

const PREVIEW_PORT = 8790;
const PHONE_VIEWPORTS = [
	{ width: 390, height: 844 },
	{ width: 320, height: 568 },
];

const screenshotProjects: Project[] = PHONE_VIEWPORTS.flatMap((viewport) =>
	["light", "dark", "large-text"].map((variant) => ({
		name: `screenshots-${viewport.width}-${variant}`,
		testMatch: "screenshots.ts",
		use: { viewport, colorScheme: variant === "dark" ? "dark" : "light", deviceScaleFactor: 2 },
	})),
);

export default defineConfig({
	testDir: "test/e2e",
	fullyParallel: true,
	timeout: 90_000,
	expect: { timeout: 15_000 },
	reporter: "list",
	use: {
		baseURL: `http://127.0.0.1:${PREVIEW_PORT}`,
		locale: "en-US",
		actionTimeout: 30_000,
		permissions: ["clipboard-read", "clipboard-write", "microphone"],
		launchOptions: {
			executablePath: findChromiumPath(),
			args: ["--use-fake-device-for-media-stream", "--use-fake-ui-for-media-stream"],
		},
	},
	projects: [
		// Wide enough to show the dev controls beside the app.
		{ name: "e2e", testMatch: "*.spec.ts", use: { viewport: { width: 1000, height: 900 } } },
		...screenshotProjects,
	],
	webServer: {
		command: `sirv dev/dist --single --quiet --host 127.0.0.1 --port ${PREVIEW_PORT}`,
		port: PREVIEW_PORT,
	},
});
