import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useRef } from "react";
import { useActionContext } from "@/contexts/action-context";
import { useShowSnackbar } from "@/contexts/snackbar-context";
import type { ActionContext } from "@/src/actions/action-context";
import { getErrorMessage } from "@/src/messages/error-messages";
import { invalidateDatabaseQueries } from "./query-client";

type ActionOptions<Result> = {
	onSuccess?: (result: Result) => void;
	/** True if the caller renders the error. By default a snackbar shows it. */
	rendersError?: boolean;
	/** True for keystrokes. By default a call during another is dropped, which absorbs double taps. */
	allowsOverlap?: boolean;
};

export type Action<Input, Result> = {
	run: (input: Input) => void;
	/** Clears result and error. */
	reset: () => void;
	isPending: boolean;
	isSuccess: boolean;
	result: Result | undefined;
	error: Error | null;
};

/** Binds an action to the app's context, and refreshes the database queries after each run. */
export function useAction<Input = void, Result = void>(
	action: (context: ActionContext, input: Input) => Promise<Result>,
	{ onSuccess, rendersError, allowsOverlap }: ActionOptions<Result> = {},
): Action<Input, Result> {
	const context = useActionContext();
	const queryClient = useQueryClient();
	const showSnackbar = useShowSnackbar();
	const pendingCountRef = useRef(0);

	const { mutate, reset, isPending, isSuccess, data, error } = useMutation({
		mutationFn: (input: Input) => action(context, input),
		onSuccess: (result) => onSuccess?.(result),
		onError(actionError) {
			if (!rendersError) showSnackbar({ message: getErrorMessage(actionError) });
		},
		async onSettled() {
			pendingCountRef.current -= 1;
			if (pendingCountRef.current === 0) await invalidateDatabaseQueries(queryClient);
		},
	});

	function run(input: Input): void {
		// The ref covers taps before the next render, and isPending covers the refresh afterwards.
		const isBusy = pendingCountRef.current > 0 || isPending;
		if (isBusy && !allowsOverlap) return;
		pendingCountRef.current += 1;
		mutate(input);
	}

	return { run, reset, isPending, isSuccess, result: data, error };
}
