import {
	type ExpoSpeechRecognitionErrorCode,
	ExpoSpeechRecognitionModule,
	type ExpoSpeechRecognitionOptions,
	type ExpoSpeechRecognitionResultEvent,
} from "expo-speech-recognition";
import { Platform } from "react-native";
import { assembleTranscript } from "./assemble-transcript";
import { CHANNEL_COUNT, SAMPLE_RATE_HZ } from "./audio-format";

/** Leaves room for a 60 s recording on a phone that recognizes no faster than real time. */
const RECOGNITION_TIMEOUT_MS = 90_000;
/** One iOS startup failure emits "error" with no "end" after it. */
const END_EVENT_TIMEOUT_MS = 2_000;
const SILENCE_ERROR_CODES: ExpoSpeechRecognitionErrorCode[] = ["no-speech", "speech-timeout"];
const FIRST_IOS_VERSION_WITH_FINAL_UTTERANCES = 18;

type RecognitionErrorCode = ExpoSpeechRecognitionErrorCode | "timeout" | "start-failed";

export class RecognitionError extends Error {
	readonly code: RecognitionErrorCode;

	constructor(code: RecognitionErrorCode) {
		super(`Speech recognition failed with code "${code}"`);
		this.name = "RecognitionError";
		this.code = code;
	}
}

function createRecognitionOptions(uri: string, locale: string): ExpoSpeechRecognitionOptions {
	return {
		lang: locale,
		requiresOnDeviceRecognition: true,
		continuous: true,
		addsPunctuation: true,
		interimResults:
			Platform.OS === "ios" &&
			Number.parseInt(Platform.Version, 10) < FIRST_IOS_VERSION_WITH_FINAL_UTTERANCES,
		audioSource: { uri, sampleRate: SAMPLE_RATE_HZ, audioChannels: CHANNEL_COUNT },
	};
}

/**
 * Runs one session of the shared native recognizer, so calls must not overlap. The text recognized
 * before a failure is returned, because the recording is deleted either way.
 */
export function recognizeAudioFile(audioUri: string, locale: string): Promise<string> {
	return new Promise((resolve, reject) => {
		const resultEvents: ExpoSpeechRecognitionResultEvent[] = [];
		let errorCode: RecognitionErrorCode | undefined;
		let timer = setTimeout(() => {
			recordFailure("timeout");
			ExpoSpeechRecognitionModule.abort();
		}, RECOGNITION_TIMEOUT_MS);

		const subscriptions = [
			ExpoSpeechRecognitionModule.addListener("result", (event) => resultEvents.push(event)),
			ExpoSpeechRecognitionModule.addListener("error", ({ error }) => {
				if (!SILENCE_ERROR_CODES.includes(error)) recordFailure(error);
			}),
			ExpoSpeechRecognitionModule.addListener("end", finishSession),
		];

		/** Waits for this session's "end" event, which would otherwise finish the next session. */
		function recordFailure(code: RecognitionErrorCode): void {
			errorCode ??= code;
			clearTimeout(timer);
			timer = setTimeout(finishSession, END_EVENT_TIMEOUT_MS);
		}

		function finishSession(): void {
			clearTimeout(timer);
			for (const subscription of subscriptions) subscription.remove();
			const transcript = assembleTranscript(resultEvents);
			if (errorCode && transcript === "") reject(new RecognitionError(errorCode));
			else resolve(transcript);
		}

		try {
			ExpoSpeechRecognitionModule.start(createRecognitionOptions(audioUri, locale));
		} catch {
			recordFailure("start-failed");
		}
	});
}
