import { Linking } from "react-native";
import type { Transcriber } from "@/src/services/voice/transcriber";
import {
	ANDROID_12,
	ANDROID_13,
	AUDIO_URI,
	createTestTranscriber,
	IOS_18,
} from "./create-test-transcriber";

jest.useFakeTimers();

function getAvailability(options) {
	return createTestTranscriber(options).transcriber.getAvailability();
}

describe.each([IOS_18, ANDROID_13])("getAvailability on $OS", (platform) => {
	it("is available when the phone's locale is installed", async () => {
		expect(await getAvailability({ platform })).toBe("available");
	});

	it("is available when another variant of the language is installed", async () => {
		expect(await getAvailability({ platform, installedLocales: ["en-US"] })).toBe("available");
	});

	it("is language_missing when only another language is installed", async () => {
		expect(await getAvailability({ platform, installedLocales: ["de-DE"] })).toBe(
			"language_missing",
		);
	});

	it("is unsupported when the recognizer does not offer the language", async () => {
		const options = { platform, locales: ["de-DE"], installedLocales: ["de-DE"] };
		expect(await getAvailability(options)).toBe("unsupported");
	});
});

describe("getAvailability", () => {
	it("is unsupported before Android 13", async () => {
		expect(await getAvailability({ platform: ANDROID_12 })).toBe("unsupported");
	});

	it("is unsupported on Android without an on-device recognizer", async () => {
		const options = { platform: ANDROID_13, supportsOnDeviceRecognition: false };
		expect(await getAvailability(options)).toBe("unsupported");
	});

	it("ignores the default locale's on-device support on iOS", async () => {
		const options = { platform: IOS_18, supportsOnDeviceRecognition: false };
		expect(await getAvailability(options)).toBe("available");
	});

	it("sees a language that was installed since the last call", async () => {
		const { transcriber, speechModule } = createTestTranscriber({ installedLocales: [] });
		await transcriber.getAvailability();
		speechModule.getSupportedLocales.mockResolvedValue({
			locales: ["en-GB"],
			installedLocales: ["en-GB"],
		});
		expect(await transcriber.getAvailability()).toBe("available");
	});

	it("times out when the recognizer does not answer", async () => {
		const { transcriber, speechModule } = createTestTranscriber();
		speechModule.getSupportedLocales.mockReturnValue(new Promise(() => {}));
		const availability = transcriber.getAvailability();
		jest.runAllTimers();
		await expect(availability).rejects.toThrow("timed out");
	});
});

describe("installLanguage", () => {
	it("downloads the phone's locale on Android", async () => {
		const { transcriber, speechModule } = createTestTranscriber({
			platform: ANDROID_13,
			installedLocales: [],
		});
		await transcriber.installLanguage();
		expect(speechModule.androidTriggerOfflineModelDownload).toHaveBeenCalledWith({
			locale: "en-GB",
		});
	});

	it("rejects on an Android phone that has nothing to download", async () => {
		const { transcriber } = createTestTranscriber({ platform: ANDROID_12 });
		await expect(transcriber.installLanguage()).rejects.toThrow("language-not-supported");
	});

	it("opens Settings on iOS", async () => {
		const openSettings = jest.spyOn(Linking, "openSettings").mockClear();
		await createTestTranscriber({ platform: IOS_18 }).transcriber.installLanguage();
		expect(openSettings).toHaveBeenCalledTimes(1);
	});
});

describe("after iOS refuses a session because Dictation is off", () => {
	let transcriber: Transcriber;

	beforeEach(async () => {
		const testTranscriber = createTestTranscriber({ platform: IOS_18 });
		testTranscriber.mockSessionEvents([["error", { error: "service-not-allowed" }], ["end"]]);
		transcriber = testTranscriber.transcriber;
		await expect(transcriber.transcribe(AUDIO_URI)).rejects.toThrow("service-not-allowed");
	});

	it("reports language_missing", async () => {
		expect(await transcriber.getAvailability()).toBe("language_missing");
	});

	it("is available again after installLanguage", async () => {
		await transcriber.installLanguage();
		expect(await transcriber.getAvailability()).toBe("available");
	});
});
