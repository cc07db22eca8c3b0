import {
	AudioQuality,
	type AudioRecorder,
	IOSOutputFormat,
	type RecordingOptions,
	setAudioModeAsync,
} from "expo-audio";
import { CHANNEL_COUNT, SAMPLE_RATE_HZ } from "./audio-format";

export const MAX_RECORDING_SECONDS = 60;
const POLL_INTERVAL_MS = 250;

export const RECORDING_OPTIONS: RecordingOptions = {
	extension: ".m4a",
	sampleRate: SAMPLE_RATE_HZ,
	numberOfChannels: CHANNEL_COUNT,
	bitRate: 48_000,
	isMeteringEnabled: true,
	android: { outputFormat: "mpeg4", audioEncoder: "aac" },
	ios: {
		extension: ".wav",
		outputFormat: IOSOutputFormat.LINEARPCM,
		audioQuality: AudioQuality.HIGH,
		linearPCMBitDepth: 16,
		linearPCMIsBigEndian: false,
		linearPCMIsFloat: false,
	},
	web: {},
};

/** Polls, because an interruption such as a phone call pauses the recorder without an event. */
function waitUntilStopped(recorder: AudioRecorder, stopSignal: AbortSignal): Promise<void> {
	return new Promise((resolve) => {
		function resolveIfStopped(): void {
			if (!stopSignal.aborted && recorder.isRecording) return;
			clearInterval(timer);
			resolve();
		}
		const timer = setInterval(resolveIfStopped, POLL_INTERVAL_MS);
		// Timers do not run in the background, so stopSignal must not wait for the next poll.
		stopSignal.addEventListener("abort", resolveIfStopped);
	});
}

/** Records until stopSignal aborts, the time limit or an interruption. Returns the file's URI. */
export async function recordAudio(
	recorder: AudioRecorder,
	stopSignal: AbortSignal,
): Promise<string | null> {
	await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
	try {
		await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
		recorder.record({ forDuration: MAX_RECORDING_SECONDS });
		// If the microphone is busy, Android throws above, and iOS fails silently.
		if (!recorder.isRecording) throw new Error("recorder.isRecording is false after record");
		await waitUntilStopped(recorder, stopSignal);
	} finally {
		// Also runs after a failed start, since Android cannot prepare a recorder that is still prepared.
		if (recorder.getStatus().canRecord) await recorder.stop();
		await setAudioModeAsync({ allowsRecording: false });
	}
	return recorder.uri;
}
