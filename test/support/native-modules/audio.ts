import { randomUUID } from "node:crypto";

type RecorderState = "idle" | "prepared" | "recording" | "paused";

/** The state behind expo-audio's native recorder. An interruption sets state to "paused". */
export const microphone = {
	state: "idle" as RecorderState,
	/** How record fails while another app has the microphone: Android throws, and iOS is silent. */
	startFailure: null as "throw" | "silent" | null,
	onFileCreated(_uri: string) {},
};

/** Follows AudioRecorder.kt and AudioRecorder.swift, and the stricter one where they differ. */
class AudioRecorder extends globalThis.expo.SharedObject {
	id = randomUUID();
	uri = "";
	startTimeMs = 0;
	limitTimer?: ReturnType<typeof setTimeout>;

	get isRecording() {
		return microphone.state === "recording";
	}

	async prepareToRecordAsync({ extension }) {
		if (microphone.state !== "idle") throw new Error("AudioRecorder has already been prepared");
		microphone.state = "prepared";
		this.uri = `file:///cache/Audio/${randomUUID()}${extension}`;
		microphone.onFileCreated(this.uri);
	}

	record({ forDuration }) {
		if (microphone.startFailure === "throw") throw new Error("MediaRecorder.start failed");
		if (microphone.startFailure === "silent") return;
		microphone.state = "recording";
		this.startTimeMs = Date.now();
		this.limitTimer = setTimeout(() => this.stop(), forDuration * 1000);
	}

	async stop() {
		clearTimeout(this.limitTimer);
		microphone.state = "idle";
	}

	getStatus() {
		return {
			canRecord: microphone.state !== "idle",
			isRecording: this.isRecording,
			durationMillis: this.isRecording ? Date.now() - this.startTimeMs : 0,
			metering: this.isRecording ? -20 : undefined,
		};
	}

	release() {
		this.stop();
	}
}

export const audioModule = {
	AudioRecorder,
	AudioPlayer: class {
		replace() {}
	},
	setAudioModeAsync: jest.fn(async () => {}),
	getRecordingPermissionsAsync: jest.fn(async () => ({ granted: false, canAskAgain: true })),
	requestRecordingPermissionsAsync: jest.fn(async () => ({ granted: true, canAskAgain: true })),
};

beforeEach(() => {
	microphone.startFailure = null;
});
