import { type AudioRecorder, useAudioRecorder } from "expo-audio";
import { useFocusEffect, useNavigation } from "expo-router";
import { useCallback, useRef, useState } from "react";
import { useServices } from "@/contexts/services-context";
import type { ActionContext } from "@/src/actions/action-context";
import {
	prepareVoiceInput,
	type TranscriptionOutcome,
	transcribeRecording,
	type VoiceReadiness,
} from "@/src/actions/voice";
import { RECORDING_OPTIONS, recordAudio } from "@/src/services/voice/record-audio";
import { useMicrophonePermission } from "./device-queries";
import { useAction } from "./use-action";

export type VoiceProblem =
	Exclude<VoiceReadiness | TranscriptionOutcome, "available" | "appended"> | "recording_failed";

export type VoiceInput = {
	phase: "idle" | "recording" | "transcribing";
	problem: VoiceProblem | null;
	isMicrophoneDenied: boolean;
	recorder: AudioRecorder;
	startRecording: () => void;
	finishRecording: () => void;
	cancelRecording: () => void;
	dismissProblem: () => void;
};

export function useVoiceInput(): VoiceInput {
	const { appLifecycle } = useServices();
	const navigation = useNavigation();
	const recorder = useAudioRecorder(RECORDING_OPTIONS);
	const permission = useMicrophonePermission();
	const [phase, setPhase] = useState<VoiceInput["phase"]>("idle");
	const [isProblemDismissed, setIsProblemDismissed] = useState(false);
	const stopControllerRef = useRef<AbortController | null>(null);
	const isCancelledRef = useRef(false);

	async function dictateText(context: ActionContext): Promise<VoiceProblem | null> {
		setPhase("idle");
		setIsProblemDismissed(false);
		const readiness = await prepareVoiceInput(context);
		await permission.refetch();
		if (readiness !== "available") return readiness;
		// The checks above can take seconds, during which the user may have left.
		const isInBackground = context.appLock.store.getState().visibility === "background";
		if (isInBackground || !navigation.isFocused()) return null;

		stopControllerRef.current = new AbortController();
		isCancelledRef.current = false;
		setPhase("recording");
		const audioUri = await recordAudio(recorder, stopControllerRef.current.signal).catch(
			() => null,
		);
		if (audioUri === null || isCancelledRef.current) {
			context.files.deleteRecordings();
			return isCancelledRef.current ? null : "recording_failed";
		}

		setPhase("transcribing");
		const outcome = await transcribeRecording(context, audioUri);
		return outcome === "appended" ? null : outcome;
	}

	const dictation = useAction(dictateText);
	const finishRecording = useCallback(() => stopControllerRef.current?.abort(), []);

	// Leaving the screen or the app ends the recording. expo-audio would resume it on return.
	useFocusEffect(
		useCallback(() => {
			const unsubscribe = appLifecycle.subscribeToState((state) => {
				if (state === "background") finishRecording();
			});
			return () => {
				unsubscribe();
				finishRecording();
			};
		}, [appLifecycle, finishRecording]),
	);

	// Android reports a first denial as "requestable", so the last attempt counts too.
	const wasDenied = dictation.result === "permission_denied";
	const isMicrophoneDenied =
		permission.data === "blocked" || (wasDenied && permission.data !== "granted");
	const dictationProblem = wasDenied ? null : (dictation.result ?? null);
	const problem = isMicrophoneDenied ? "permission_denied" : dictationProblem;

	return {
		phase: dictation.isPending ? phase : "idle",
		problem: isProblemDismissed ? null : problem,
		isMicrophoneDenied,
		recorder,
		startRecording: dictation.run,
		finishRecording,
		cancelRecording() {
			isCancelledRef.current = true;
			finishRecording();
		},
		dismissProblem: () => setIsProblemDismissed(true),
	};
}
