import { existsSync } from "node:fs";
import { delimiter, resolve } from "node:path";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

/** Returns CHROMIUM_PATH if it is set, otherwise the first Chromium executable on PATH. */
export function findChromiumPath(): string {
	const { CHROMIUM_PATH, PATH = "" } = process.env;
	if (CHROMIUM_PATH) return CHROMIUM_PATH;

	const executablePath = EXECUTABLE_NAMES.flatMap((name) =>
		PATH.split(delimiter).map((directory) => resolve(directory, name)),
	).find(existsSync);
	if (!executablePath) {
		throw new Error(
			`None of ${EXECUTABLE_NAMES.join(", ")} is on PATH. Install Chromium or set CHROMIUM_PATH to its executable.`,
		);
	}
	return executablePath;
}
