import { CANNED_TRANSCRIPT } from "@/dev/fakes/fake-transcriber";
import { deleteAllData, deleteTemporaryFiles } from "@/src/actions/delete-data";
import { updateDraft } from "@/src/actions/draft";
import { prepareVoiceInput, transcribeRecording } from "@/src/actions/voice";
import { app } from "./test-app";

const AUDIO_URI = "file:///recording.m4a";

beforeEach(() => {
	app.files.recordingUris = [AUDIO_URI];
});

test("a transcript is appended, past the length limit too", async () => {
	const text = "a".repeat(2000);
	await updateDraft(app.context, { text });
	await transcribeRecording(app.context, AUDIO_URI);
	expect(app.context.draftStore.getState().text).toBe(`${text} ${CANNED_TRANSCRIPT}`);
});

test("a transcript marks the draft spoken", async () => {
	await transcribeRecording(app.context, AUDIO_URI);
	expect(app.context.draftStore.getState().inputMode).toBe("spoken");
});

test("a transcript that arrives after Delete all data is discarded", async () => {
	jest.spyOn(app.services.transcriber, "transcribe").mockImplementation(async () => {
		await deleteAllData(app.context);
		return CANNED_TRANSCRIPT;
	});
	await transcribeRecording(app.context, AUDIO_URI);
	expect(app.context.draftStore.getState().text).toBe("");
});

test("text typed during transcription is kept", async () => {
	await Promise.all([
		transcribeRecording(app.context, AUDIO_URI),
		updateDraft(app.context, { text: "Typed." }),
	]);
	expect(app.context.draftStore.getState().text).toBe(`Typed. ${CANNED_TRANSCRIPT}`);
});

test.each(["silent", "fail"] as const)("mode %s leaves the draft unchanged", async (mode) => {
	app.store.setState({ transcriberMode: mode });
	await updateDraft(app.context, { text: "Typed." });
	await transcribeRecording(app.context, AUDIO_URI);
	expect(app.context.draftStore.getState()).toMatchObject({ text: "Typed.", inputMode: "typed" });
});

test.each([
	["appended", "canned"],
	["silent", "silent"],
	["transcription_failed", "fail"],
] as const)("the audio is deleted after the outcome %s", async (outcome, transcriberMode) => {
	app.store.setState({ transcriberMode });
	expect(await transcribeRecording(app.context, AUDIO_URI)).toBe(outcome);
	expect(app.files.recordingUris).toEqual([]);
});

test("the audio is deleted if storing the draft fails", async () => {
	jest.spyOn(app.context.database, "write").mockRejectedValue(new Error("write failed"));
	await expect(transcribeRecording(app.context, AUDIO_URI)).rejects.toThrow("write failed");
	expect(app.files.recordingUris).toEqual([]);
});

test("deleteTemporaryFiles deletes leftover audio", async () => {
	await deleteTemporaryFiles(app.context);
	expect(app.files.recordingUris).toEqual([]);
});

test.each(["unsupported", "language_missing"] as const)(
	"microphone permission is not requested if the transcriber reports %s",
	async (transcriberMode) => {
		app.store.setState({ transcriberMode });
		expect(await prepareVoiceInput(app.context)).toBe(transcriberMode);
		expect(app.store.getState().microphonePermission).toBe("requestable");
	},
);

test.each([
	["requestable", "available"],
	["blocked", "permission_denied"],
] as const)("a %s microphone permission gives %s", async (microphonePermission, expected) => {
	app.store.setState({ microphonePermission });
	expect(await prepareVoiceInput(app.context)).toBe(expected);
});
