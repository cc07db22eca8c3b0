import { getLocales } from "expo-localization";
import { ExpoSpeechRecognitionModule } from "expo-speech-recognition";
import pLimit from "p-limit";
import { Linking, Platform } from "react-native";
import { applyTimeout } from "@/src/services/apply-timeout";
import { RecognitionError, recognizeAudioFile } from "./recognize-audio-file";
import { selectSpeechLocale } from "./select-speech-locale";
import type { Transcriber, TranscriberAvailability } from "./transcriber";

type SpeechLocales = { installedLocale?: string; supportedLocale?: string };

/** Android 13 is the first version that can transcribe a file. */
const MIN_ANDROID_API_LEVEL = 33;
const LOCALE_QUERY_TIMEOUT_MS = 10_000;

/** On iOS the support is per locale, and supportsOnDeviceRecognition checks only the default one. */
function isPlatformSupported(): boolean {
	if (Platform.OS !== "android") return true;
	return (
		Platform.Version >= MIN_ANDROID_API_LEVEL &&
		ExpoSpeechRecognitionModule.supportsOnDeviceRecognition()
	);
}

/** On iOS, installedLocales is accurate only with the patch in patches/. */
async function findSpeechLocales(): Promise<SpeechLocales> {
	if (!isPlatformSupported()) return {};
	const [deviceLocale] = getLocales();
	const { installedLocales, locales } = await applyTimeout(
		ExpoSpeechRecognitionModule.getSupportedLocales({}),
		LOCALE_QUERY_TIMEOUT_MS,
	);
	return {
		installedLocale: selectSpeechLocale(installedLocales, deviceLocale),
		supportedLocale: selectSpeechLocale(locales, deviceLocale),
	};
}

/**
 * Transcribes 16 kHz mono recordings on the device. It prompts for nothing: on-device recognition
 * needs only the microphone permission, which the recording already required.
 */
export function createDeviceTranscriber(): Transcriber {
	const enqueueSession = pLimit(1);
	// iOS has no query for the Dictation setting: only a failed session reveals that it is off.
	let isDictationDisabled = false;

	return {
		async getAvailability(): Promise<TranscriberAvailability> {
			const { installedLocale, supportedLocale } = await findSpeechLocales();
			if (installedLocale && !isDictationDisabled) return "available";
			return supportedLocale ? "language_missing" : "unsupported";
		},

		async installLanguage(): Promise<void> {
			if (Platform.OS === "ios") {
				// iOS has no download call: it fetches the model when the user enables Dictation.
				isDictationDisabled = false;
				await Linking.openSettings();
				return;
			}
			const { supportedLocale } = await findSpeechLocales();
			if (!supportedLocale) throw new RecognitionError("language-not-supported");
			await ExpoSpeechRecognitionModule.androidTriggerOfflineModelDownload({
				locale: supportedLocale,
			});
		},

		async transcribe(audioUri: string): Promise<string> {
			const { installedLocale } = await findSpeechLocales();
			if (!installedLocale) throw new RecognitionError("language-not-supported");
			try {
				return await enqueueSession(() => recognizeAudioFile(audioUri, installedLocale));
			} catch (error) {
				isDictationDisabled =
					Platform.OS === "ios" &&
					error instanceof RecognitionError &&
					error.code === "service-not-allowed";
				throw error;
			}
		},
	};
}
