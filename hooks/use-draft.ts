import { useStore } from "zustand";
import { useActionContext } from "@/contexts/action-context";
import { useShowSnackbar } from "@/contexts/snackbar-context";
import { updateDraft } from "@/src/actions/draft";
import type { DraftContent } from "@/src/domain/draft";

/** Rerenders the caller only when the selected value changes. */
export function useDraft<Value>(select: (draft: DraftContent) => Value): Value {
	return useStore(useActionContext().draftStore, select);
}

/** Bypasses useAction, so that a keystroke invalidates no query. */
export function useUpdateDraft(): (changes: Partial<DraftContent>) => void {
	const context = useActionContext();
	const showSnackbar = useShowSnackbar();
	return (changes) => {
		updateDraft(context, changes).catch(() =>
			showSnackbar({ message: "Your draft isn’t being saved. Your phone may be out of space." }),
		);
	};
}
