import {
	ANDROID_13,
	AUDIO_URI,
	createTestTranscriber,
	IOS_17,
	IOS_18,
} from "./create-test-transcriber";

jest.useFakeTimers();

const END_EVENT = ["end"];

function createResultEvent(transcript) {
	return ["result", { isFinal: true, results: [{ transcript, confidence: 0.9, segments: [] }] }];
}

function createErrorEvent(error) {
	return ["error", { error, message: "Native error message" }];
}

/** Runs one session to completion, timeouts included. The returned promise is already settled. */
async function runSession(events, options) {
	const testTranscriber = createTestTranscriber(options);
	testTranscriber.mockSessionEvents(events);
	const transcript = testTranscriber.transcriber.transcribe(AUDIO_URI);
	await Promise.allSettled([transcript, jest.runAllTimersAsync()]);
	return { ...testTranscriber, transcript };
}

describe("session options", () => {
	it("requires on-device recognition of a 16 kHz mono file", async () => {
		const { speechModule } = await runSession([END_EVENT]);
		expect(speechModule.start).toHaveBeenCalledWith({
			lang: "en-GB",
			requiresOnDeviceRecognition: true,
			continuous: true,
			addsPunctuation: true,
			interimResults: false,
			audioSource: { uri: AUDIO_URI, sampleRate: 16_000, audioChannels: 1 },
		});
	});

	it("uses an installed variant when the phone's locale has no model", async () => {
		const { speechModule } = await runSession([END_EVENT], {
			installedLocales: ["de-DE", "en-US"],
		});
		expect(speechModule.start).toHaveBeenCalledWith(expect.objectContaining({ lang: "en-US" }));
	});

	it.each([
		[true, IOS_17],
		[false, IOS_18],
		[false, ANDROID_13],
	])("sets interimResults to %s on %j", async (interimResults, platform) => {
		const { speechModule } = await runSession([END_EVENT], { platform });
		expect(speechModule.start).toHaveBeenCalledWith(expect.objectContaining({ interimResults }));
	});

	it("starts no session without an on-device model", async () => {
		const { speechModule, transcript } = await runSession([END_EVENT], { installedLocales: [] });
		await expect(transcript).rejects.toThrow("language-not-supported");
		expect(speechModule.start).not.toHaveBeenCalled();
	});
});

describe("results", () => {
	it("joins every result up to the end event", async () => {
		const events = [createResultEvent("I am tired."), createResultEvent("Not today."), END_EVENT];
		const { transcript } = await runSession(events);
		await expect(transcript).resolves.toBe("I am tired. Not today.");
	});

	describe.each([
		["nomatch", ["nomatch"]],
		["no-speech", createErrorEvent("no-speech")],
		["speech-timeout", createErrorEvent("speech-timeout")],
	])("on %s", (_name, silenceEvent) => {
		it("returns an empty string when nothing was recognized", async () => {
			const { transcript } = await runSession([silenceEvent, END_EVENT]);
			await expect(transcript).resolves.toBe("");
		});

		it("keeps the earlier text", async () => {
			const { transcript } = await runSession([createResultEvent("No."), silenceEvent, END_EVENT]);
			await expect(transcript).resolves.toBe("No.");
		});
	});
});

describe("failures", () => {
	it.each(["audio-capture", "not-allowed", "busy"])("rejects on %s", async (code) => {
		const { transcript } = await runSession([createErrorEvent(code), END_EVENT]);
		await expect(transcript).rejects.toThrow(`code "${code}"`);
	});

	it("keeps the text that was recognized before an error", async () => {
		const { transcript } = await runSession([
			createResultEvent("No."),
			createErrorEvent("client"),
			END_EVENT,
		]);
		await expect(transcript).resolves.toBe("No.");
	});

	it("rejects on an error with no end event", async () => {
		const { transcript } = await runSession([createErrorEvent("not-allowed")]);
		await expect(transcript).rejects.toThrow('code "not-allowed"');
	});

	it("times out when the recognizer emits nothing", async () => {
		const { transcript } = await runSession([]);
		await expect(transcript).rejects.toThrow('code "timeout"');
	});

	it("aborts the recognizer on a timeout", async () => {
		const { speechModule } = await runSession([]);
		expect(speechModule.abort).toHaveBeenCalledTimes(1);
	});

	it("rejects when start throws", async () => {
		const { transcriber, speechModule } = createTestTranscriber();
		speechModule.start.mockImplementation(() => {
			throw new Error("Invalid options");
		});
		const transcript = transcriber.transcribe(AUDIO_URI);
		await Promise.allSettled([transcript, jest.runAllTimersAsync()]);
		await expect(transcript).rejects.toThrow('code "start-failed"');
	});
});

describe.each([
	["a success", [END_EVENT]],
	["an error", [createErrorEvent("busy")]],
])("cleanup after %s", (_description, events) => {
	it("removes every listener", async () => {
		const { emitter } = await runSession(events);
		expect(emitter.eventNames()).toEqual([]);
	});

	it("leaves no timer that could abort a later session", async () => {
		const { speechModule } = await runSession(events);
		expect(speechModule.abort).not.toHaveBeenCalled();
	});
});

describe("overlapping calls", () => {
	it("gives each call its own transcript", async () => {
		const { transcriber, emitter } = createTestTranscriber();
		const transcripts = [transcriber.transcribe(AUDIO_URI), transcriber.transcribe(AUDIO_URI)];
		for (const text of ["First.", "Second."]) {
			await jest.advanceTimersByTimeAsync(0);
			emitter.emit(...createResultEvent(text));
			emitter.emit(...END_EVENT);
		}
		expect(await Promise.all(transcripts)).toEqual(["First.", "Second."]);
	});
});
