import type { Intent, Relationship } from "@/src/domain/intent";
import type { ReplySet } from "@/src/domain/tier";
import { CATALOG } from "./catalog/catalog";
import type { Slots, Template } from "./catalog/catalog-entry";
import type { Details } from "./extract-details";

const SLOT_REFERENCE = /( ?)\{(\w+)\}/g;
const SENTENCE_START = /(?:^|[.?] )[a-z]/g;

type ReplyRequest = {
	intent: Intent;
	relationship: Relationship;
	details: Details | null;
	/** A non-negative integer, taken modulo the number of variants. */
	variantIndex: number;
};

function renderTemplate(template: Template, slots: Slots, relationship: Relationship): string {
	const text = typeof template === "string" ? template : template[relationship];
	return text.replace(SLOT_REFERENCE, (_reference, leadingSpace: string, name: string) => {
		const slot = slots[name];
		if (slot === undefined) throw new Error(`Template slot "${name}" has no value`);
		const value = renderTemplate(slot, slots, relationship);
		return value === "" ? "" : leadingSpace + value;
	});
}

export function composeReplies(request: ReplyRequest): ReplySet {
	const { intent, relationship, details, variantIndex } = request;
	const entry = CATALOG[intent];
	const { cold, neutral, warm } = details?.situation.templates ?? entry.templates;
	const slots = {
		...entry.slots,
		...details?.situation.slots,
		capture: details?.capture ?? "",
		day: details?.day ?? "",
	};

	function renderVariant(variants: readonly Template[]): string {
		const template = variants[variantIndex % variants.length];
		if (template === undefined) {
			throw new RangeError(`variantIndex must be a non-negative integer, got ${variantIndex}`);
		}
		const reply = renderTemplate(template, slots, relationship);
		return reply.replace(SENTENCE_START, (start) => start.toUpperCase());
	}

	return { cold: renderVariant(cold), neutral: renderVariant(neutral), warm: renderVariant(warm) };
}
