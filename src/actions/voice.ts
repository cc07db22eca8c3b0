import { appendText } from "@/src/domain/draft";
import type { TranscriberAvailability } from "@/src/services/voice/transcriber";
import type { ActionContext } from "./action-context";
import { updateDraft } from "./draft";

export type VoiceReadiness = TranscriberAvailability | "permission_denied";

export type TranscriptionOutcome = "appended" | "silent" | "transcription_failed";

/** Checks the transcriber first, so that an unsupported phone is never asked for its microphone. */
export async function prepareVoiceInput(context: ActionContext): Promise<VoiceReadiness> {
	const availability = await context.transcriber.getAvailability();
	if (availability !== "available") return availability;
	const permission = await context.appLock.runSystemPrompt(() =>
		context.microphone.requestPermission(),
	);
	return permission === "granted" ? "available" : "permission_denied";
}

/** Not a system prompt: on Android it lasts the whole download, during which the app must lock. */
export function installVoiceLanguage(context: ActionContext): Promise<void> {
	return context.transcriber.installLanguage();
}

/** Appends the recording's text to the draft. The audio is deleted whatever the outcome. */
export async function transcribeRecording(
	context: ActionContext,
	audioUri: string,
): Promise<TranscriptionOutcome> {
	const initialDeletionCount = context.deletionCount;
	const transcript = await context.transcriber.transcribe(audioUri).catch(() => null);
	try {
		const wasDataDeleted = context.deletionCount !== initialDeletionCount;
		if (transcript === null || wasDataDeleted) return "transcription_failed";
		if (transcript.trim() === "") return "silent";
		const text = appendText(context.draftStore.getState().text, transcript.trim());
		await updateDraft(context, { text, inputMode: "spoken" });
		return "appended";
	} finally {
		context.files.deleteRecordings();
	}
}
