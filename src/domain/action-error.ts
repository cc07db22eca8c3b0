import type { RecallError } from "./recall";
import type { VentInputError } from "./vent-input";

export type ActionErrorKind =
	| VentInputError
	| RecallError
	| "limit_reached"
	| "offline"
	| "pro_required"
	| "not_found"
	| "passcode_missing"
	| "file_too_large"
	| "file_truncated"
	| "file_foreign"
	| "file_too_new"
	| "file_invalid";

/** An action that a rule refused. The message never contains vent, label or reply text. */
export class ActionError extends Error {
	readonly kind: ActionErrorKind;

	constructor(kind: ActionErrorKind, message: string) {
		super(message);
		this.name = "ActionError";
		this.kind = kind;
	}
}
