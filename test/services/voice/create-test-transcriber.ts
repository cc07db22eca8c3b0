import { EventEmitter } from "node:events";
import { getLocales } from "expo-localization";
import { ExpoSpeechRecognitionModule } from "expo-speech-recognition";
import { Platform } from "react-native";
import { createDeviceTranscriber } from "@/src/services/voice/create-device-transcriber";

jest.mock("expo-localization", () => ({ getLocales: jest.fn() }));
jest.mock("expo-speech-recognition", () => ({ ExpoSpeechRecognitionModule: {} }));

export const AUDIO_URI = "file:///cache/recording.wav";
export const IOS_17 = { OS: "ios", Version: "17.6" };
export const IOS_18 = { OS: "ios", Version: "18.0" };
export const ANDROID_12 = { OS: "android", Version: 32 };
export const ANDROID_13 = { OS: "android", Version: 33 };

/** The phone's language is British English. The mock has no permission or stop functions. */
export function createTestTranscriber({
	platform = IOS_18,
	locales = ["de-DE", "en-GB", "en-US"],
	installedLocales = ["en-GB"],
	supportsOnDeviceRecognition = true,
} = {}) {
	jest.replaceProperty(Platform, "OS", platform.OS);
	jest.spyOn(Platform, "Version", "get").mockReturnValue(platform.Version);
	getLocales.mockReturnValue([{ languageTag: "en-GB", languageCode: "en", regionCode: "GB" }]);

	const emitter = new EventEmitter();
	const speechModule = Object.assign(ExpoSpeechRecognitionModule, {
		start: jest.fn(),
		abort: jest.fn(() => {
			emitter.emit("error", { error: "aborted" });
			emitter.emit("end");
		}),
		supportsOnDeviceRecognition: () => supportsOnDeviceRecognition,
		getSupportedLocales: jest.fn().mockResolvedValue({ locales, installedLocales }),
		androidTriggerOfflineModelDownload: jest.fn().mockResolvedValue({ status: "opened_dialog" }),
		addListener(eventName, listener) {
			emitter.on(eventName, listener);
			return { remove: () => emitter.off(eventName, listener) };
		},
	});

	/** Makes the next session emit events, each given as [eventName, payload]. */
	function mockSessionEvents(events) {
		speechModule.start.mockImplementationOnce(() => {
			for (const [eventName, payload] of events) emitter.emit(eventName, payload);
		});
	}

	return { transcriber: createDeviceTranscriber(), speechModule, emitter, mockSessionEvents };
}
