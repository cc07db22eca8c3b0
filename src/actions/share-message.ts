import type { ActionContext } from "./action-context";

export function shareMessage(context: ActionContext, text: string): Promise<void> {
	return context.appLock.runSystemPrompt(() => context.shareText(text));
}
