import * as z from "zod/v4";
import { ActionError } from "./action-error";
import { ENGINE_IDS } from "./engine";
import { INTENTS } from "./intent";
import { SEAL_STATES } from "./seal";
import { TIERS } from "./tier";
import { INPUT_MODES } from "./vent";
import { findVentInputError } from "./vent-input";

export const MAX_IMPORT_BYTES = 100_000_000;

const FORMAT_NAME = "leeway-export";
const FORMAT_VERSION = 1;

// Ids appear in routes, so they are restricted to nanoid's alphabet.
const idSchema = z.string().regex(/^[\w-]{1,64}$/);
const timestampSchema = z.iso.datetime({ precision: 3 });

const replySchema = z.object({
	id: idSchema,
	ventId: z.string(),
	tier: z.enum(TIERS),
	text: z.string().min(1),
	editedText: z.string().nullable(),
	generation: z.int().positive(),
	engine: z.enum(ENGINE_IDS),
	intent: z.enum(INTENTS),
	createdAt: timestampSchema,
});

const sealSchema = z.object({
	id: idSchema,
	ventId: z.string(),
	replyId: z.string(),
	heldText: z.string(),
	label: z.string().nullable(),
	recallAt: timestampSchema,
	state: z.enum(SEAL_STATES),
	createdAt: timestampSchema,
	updatedAt: timestampSchema,
});

const ventSchema = z
	.object({
		id: idSchema,
		rawText: z.string(),
		label: z.string().nullable(),
		inputMode: z.enum(INPUT_MODES),
		createdAt: timestampSchema,
		savedAt: timestampSchema,
		replies: z.array(replySchema).min(1),
		seals: z.array(sealSchema),
	})
	.refine(
		({ rawText, label }) => findVentInputError({ text: rawText, label }) === null,
		"rawText or label has an invalid length",
	)
	.refine(
		({ id, replies, seals }) => [...replies, ...seals].every(({ ventId }) => ventId === id),
		"ventId differs from the id of the enclosing vent",
	)
	.refine(
		({ replies, seals }) => seals.every(({ replyId }) => replies.some(({ id }) => id === replyId)),
		"replyId is not a reply of the enclosing vent",
	);

const headerSchema = z.object({
	format: z.literal(FORMAT_NAME),
	version: z.int().positive(),
	vents: z.unknown().optional(),
});

export type ExportedVent = z.infer<typeof ventSchema>;

export type RecordCounts = { ventCount: number; replyCount: number; sealCount: number };

/** An export file is this header, the serialized vents joined by VENT_SEPARATOR, and EXPORT_FOOTER. */
export function formatExportHeader(now: Date): string {
	return `{"format":"${FORMAT_NAME}","version":${FORMAT_VERSION},"exportedAt":"${now.toISOString()}","vents":[\n`;
}

export const VENT_SEPARATOR = ",\n";
export const EXPORT_FOOTER = "\n]}\n";

function parseJson(fileText: string): unknown {
	try {
		// trimStart also removes a byte order mark.
		return JSON.parse(fileText.trimStart());
	} catch {
		const kind = fileText.includes(`"${FORMAT_NAME}"`) ? "file_truncated" : "file_foreign";
		throw new ActionError(kind, "The import file is not valid JSON");
	}
}

/** Checks the header and returns the file's vents, which parseExportedVent then validates. */
export function parseExportFile(fileText: string): unknown[] {
	const { data: header } = headerSchema.safeParse(parseJson(fileText));
	if (!header) throw new ActionError("file_foreign", `format is not "${FORMAT_NAME}"`);
	if (header.version > FORMAT_VERSION) {
		throw new ActionError("file_too_new", `version ${header.version} exceeds ${FORMAT_VERSION}`);
	}
	if (!Array.isArray(header.vents)) throw new ActionError("file_invalid", "vents is not an array");
	return header.vents;
}

/** Validates one vent, and adds its ids to seenIds so that a later duplicate is rejected. */
export function parseExportedVent(value: unknown, seenIds: Set<string>): ExportedVent {
	const result = ventSchema.safeParse(value);
	if (!result.success) throw new ActionError("file_invalid", z.prettifyError(result.error));

	const vent = result.data;
	for (const { id } of [vent, ...vent.replies, ...vent.seals]) {
		if (seenIds.has(id)) throw new ActionError("file_invalid", `id ${id} occurs twice`);
		seenIds.add(id);
	}
	return vent;
}
