import { useQueryClient } from "@tanstack/react-query";
import { createContext, type ReactNode, useCallback, useRef, useState } from "react";
import { invalidateDatabaseQueries } from "@/hooks/query-client";
import type { ActionContext } from "@/src/actions/action-context";
import { changeIntent, regenerateReplies, rewriteVent } from "@/src/actions/rewrite";
import type { EngineId } from "@/src/domain/engine";
import type { Intent } from "@/src/domain/intent";
import { DOUBLE_TAP_INTERVAL_MS } from "@/theme/motion";
import { useActionContext } from "./action-context";
import { useRequiredContext } from "./use-required-context";

export type RewriteRequest =
	| { type: "rewrite" | "regenerate"; engineId?: EngineId }
	| { type: "change_intent"; intent: Intent };

type RequestState =
	| { status: "idle"; request: null }
	| { status: "pending"; request: RewriteRequest }
	| { status: "failed"; request: RewriteRequest; error: unknown };

type RewriteRequestControls = {
	state: RequestState;
	/** Does nothing while a request is pending. */
	startRequest: (request: RewriteRequest) => Promise<void>;
	/** Aborts a pending request, and clears a failed one. */
	cancelRequest: () => void;
};

const IDLE_STATE: RequestState = { status: "idle", request: null };

const RewriteRequestContext = createContext<RewriteRequestControls | null>(null);

export function useRewriteRequest(): RewriteRequestControls {
	return useRequiredContext(RewriteRequestContext);
}

async function runRequest(
	context: ActionContext,
	request: RewriteRequest,
	signal: AbortSignal,
): Promise<void> {
	if (request.type === "change_intent")
		return changeIntent(context, { intent: request.intent, signal });
	const options = { engineId: request.engineId, signal };
	if (request.type === "rewrite") return rewriteVent(context, options);

	await regenerateReplies(context, options);
	// The built-in engine can finish between two taps, and the second would cost another rewrite.
	await new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_INTERVAL_MS));
}

/** Holds the one request that Vent starts and Results shows, so that no route can start a rewrite. */
export function RewriteRequestProvider({ children }: { children: ReactNode }): ReactNode {
	const context = useActionContext();
	const queryClient = useQueryClient();
	const [state, setState] = useState(IDLE_STATE);
	const controllerRef = useRef<AbortController | null>(null);

	async function startRequest(request: RewriteRequest): Promise<void> {
		if (controllerRef.current) return;
		const controller = new AbortController();
		controllerRef.current = controller;
		setState({ status: "pending", request });

		const [result] = await Promise.allSettled([runRequest(context, request, controller.signal)]);
		await invalidateDatabaseQueries(queryClient);
		if (controller.signal.aborted) return;
		controllerRef.current = null;
		setState(
			result.status === "rejected"
				? { status: "failed", request, error: result.reason }
				: IDLE_STATE,
		);
	}

	const cancelRequest = useCallback(() => {
		controllerRef.current?.abort();
		controllerRef.current = null;
		setState(IDLE_STATE);
	}, []);

	return (
		<RewriteRequestContext value={{ state, startRequest, cancelRequest }}>
			{children}
		</RewriteRequestContext>
	);
}
