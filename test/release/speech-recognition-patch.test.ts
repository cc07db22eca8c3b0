import { readFileSync } from "node:fs";
import { dirname, join } from "node:path";

const PACKAGE_DIRECTORY = dirname(require.resolve("expo-speech-recognition/package.json"));

function readPackageFile(path) {
	return readFileSync(join(PACKAGE_DIRECTORY, path), "utf8");
}

describe("the installed expo-speech-recognition", () => {
	it("refuses an iOS session that has no on-device model", () => {
		expect(readPackageFile("ios/ExpoSpeechRecognizer.swift")).toContain(
			"guard recognizer.supportsOnDeviceRecognition || !options.requiresOnDeviceRecognition else",
		);
	});

	it("never drops requiresOnDeviceRecognition on iOS", () => {
		expect(readPackageFile("ios/ExpoSpeechRecognizer.swift")).not.toContain(
			"if recognizer.supportsOnDeviceRecognition",
		);
	});

	it("lists only on-device locales as installed on iOS", () => {
		expect(readPackageFile("ios/ExpoSpeechRecognitionModule.swift")).toMatch(
			/installedLocales = supportedLocales\.filter \{[^}]+supportsOnDeviceRecognition/,
		);
	});

	it("logs nothing but the service lookup on Android", () => {
		const source = readPackageFile(
			"android/src/main/java/expo/modules/speechrecognition/ExpoSpeechService.kt",
		);
		expect(source.match(/\bLog\.\w+\(.*/g)).toEqual([
			expect.stringContaining("Found service for package"),
		]);
	});

	it("has no prebuilt Android library that would replace the patched source", () => {
		const moduleConfig = JSON.parse(readPackageFile("expo-module.config.json"));
		expect(moduleConfig.android).not.toHaveProperty("publication");
	});
});
