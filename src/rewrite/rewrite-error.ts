export type RewriteErrorKind =
	| "aborted"
	| "timeout"
	| "unreachable"
	| "unauthorized"
	| "not_found"
	| "rate_limited"
	| "server_error"
	| "refused"
	| "malformed";

/** The message never contains vent, label or reply text. */
export class RewriteError extends Error {
	readonly kind: RewriteErrorKind;

	constructor(kind: RewriteErrorKind, message: string) {
		super(message);
		this.name = "RewriteError";
		this.kind = kind;
	}
}
