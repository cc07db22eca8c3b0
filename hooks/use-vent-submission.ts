import { router } from "expo-router";
import { useState } from "react";
import { Keyboard } from "react-native";
import { useActionContext } from "@/contexts/action-context";
import { useRewriteRequest } from "@/contexts/rewrite-request-context";
import { useHideSnackbar, useShowSnackbar } from "@/contexts/snackbar-context";
import { getVentInput } from "@/src/domain/draft";
import type { EngineId } from "@/src/domain/engine";
import { getRemainingRewriteCount } from "@/src/domain/plan";
import { findVentInputError } from "@/src/domain/vent-input";
import { ACTION_ERROR_MESSAGES } from "@/src/messages/error-messages";
import { detectSafetyConcern, type SafetyConcern } from "@/src/safety/detect-safety-concern";
import { playHaptic } from "@/src/services/haptics";
import { useIsOnline } from "./device-queries";
import { useEngineStatus, usePlan } from "./preloaded-queries";

export type VentSubmission = {
	/** True if the selected engine needs a connection and there is none. */
	isOffline: boolean;
	isRefusedByLimit: boolean;
	safetyConcern: SafetyConcern | null;
	submitVent: () => void;
	submitOnDevice: () => void;
	continueAfterConcern: () => void;
	dismissConcern: () => void;
};

/** Checks the draft for input errors, safety, quota and connection, in that order, then rewrites it. */
export function useVentSubmission(): VentSubmission {
	const { draftStore } = useActionContext();
	const { selectedEngineId, onDeviceEngineId } = useEngineStatus();
	const { startRequest } = useRewriteRequest();
	const showSnackbar = useShowSnackbar();
	const hideSnackbar = useHideSnackbar();
	const isOnline = useIsOnline();
	const isAtLimit = getRemainingRewriteCount(usePlan()) === 0;
	const [wasRefusedByLimit, setWasRefusedByLimit] = useState(false);
	const [pausedSubmission, setPausedSubmission] = useState<{
		concern: SafetyConcern;
		engineId: EngineId;
	} | null>(null);

	function startRewrite(engineId: EngineId): void {
		setPausedSubmission(null);
		setWasRefusedByLimit(isAtLimit);
		if (isAtLimit || (engineId === "server" && !isOnline)) return;
		// Withdraws the Undo of an earlier Clear, which would replace the new replies.
		hideSnackbar();
		playHaptic("impact");
		startRequest({ type: "rewrite", engineId });
		router.navigate("/results");
	}

	function submitDraft(engineId: EngineId): void {
		Keyboard.dismiss();
		const input = getVentInput(draftStore.getState());
		const inputError = findVentInputError(input);
		if (inputError) {
			showSnackbar({ message: ACTION_ERROR_MESSAGES[inputError] });
			return;
		}
		const concern = detectSafetyConcern(input.text);
		if (concern) setPausedSubmission({ concern, engineId });
		else startRewrite(engineId);
	}

	return {
		isOffline: selectedEngineId === "server" && !isOnline,
		isRefusedByLimit: wasRefusedByLimit && isAtLimit,
		safetyConcern: pausedSubmission?.concern ?? null,
		submitVent: () => submitDraft(selectedEngineId),
		submitOnDevice: () => submitDraft(onDeviceEngineId),
		continueAfterConcern: () => startRewrite(pausedSubmission?.engineId ?? selectedEngineId),
		dismissConcern: () => setPausedSubmission(null),
	};
}
