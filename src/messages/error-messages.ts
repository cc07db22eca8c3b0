import { ActionError, type ActionErrorKind } from "@/src/domain/action-error";

export const ACTION_ERROR_MESSAGES: Record<ActionErrorKind, string> = {
	empty: "Write something first.",
	text_too_long: "That’s over 2,000 characters. Trim it to glaze.",
	label_too_long: "Keep the name to 40 characters.",
	recall_too_soon: "Pick a time at least 1 hour from now.",
	recall_too_late: "Pick a time within the next 30 days.",
	limit_reached: "You’ve used today’s rewrites.",
	offline: "Needs a connection to glaze.",
	pro_required: "Picking your own time is part of Pro.",
	not_found: "That isn’t here anymore.",
	passcode_missing: "Set a passcode on this phone first, then turn on App lock.",
	file_too_large: "That file is over 100 MB, which is more than Leeway can import.",
	file_truncated: "That file is cut off or damaged. Try exporting it again.",
	file_foreign: "That isn’t a Leeway export file.",
	file_too_new: "That file comes from a newer version of Leeway. Update the app, then try again.",
	file_invalid: "An entry in that file is incomplete or was altered. Try exporting it again.",
};

export function getErrorMessage(error: unknown): string {
	return error instanceof ActionError
		? ACTION_ERROR_MESSAGES[error.kind]
		: "That didn’t work. Please try again.";
}
