import { millisecondsInHour } from "date-fns/constants";
import type { ExportedVent } from "@/src/domain/export-file";
import { MAX_REPLY_LENGTH, TIERS } from "@/src/domain/tier";
import { MAX_VENT_LENGTH } from "@/src/domain/vent-input";
import { createBuiltInEngine } from "@/src/rewrite/built-in/create-built-in-engine";
import { SAMPLE_VENTS, type SampleVent } from "./sample-vents";

export const SAMPLE_DATA_NAMES = [
	"12 vents",
	"100 seals",
	"10,000 vents",
	"longest texts",
] as const;

export type SampleDataName = (typeof SAMPLE_DATA_NAMES)[number];

function repeatSamples(count: number): SampleVent[] {
	return Array.from({ length: Math.ceil(count / SAMPLE_VENTS.length) }, () => SAMPLE_VENTS)
		.flat()
		.slice(0, count);
}

const SAMPLE_FACTORIES: Record<SampleDataName, () => SampleVent[]> = {
	"12 vents": () => SAMPLE_VENTS,
	"100 seals": () =>
		repeatSamples(100).map((sample, index) => ({
			...sample,
			ageHours: 4 + ((index * 37) % 90),
			seal: {
				tier: TIERS[index % TIERS.length] ?? "neutral",
				state: "sealed",
				remainingHours: index * 7 - 2,
			},
		})),
	"10,000 vents": () =>
		repeatSamples(10_000).map((sample, index) => ({
			...sample,
			ageHours: 1 + index * 3,
			seal: undefined,
		})),
	"longest texts": () => [
		{
			label: "Wolfgang from the homeowners’ committees",
			text: "".padEnd(
				MAX_VENT_LENGTH,
				"He wants yet another meeting about the hedges, and I have nothing left to give. ",
			),
			replyText: "".padEnd(
				MAX_REPLY_LENGTH,
				"Thank you for organizing all of this. I won’t be joining the meeting this time. ",
			),
			intent: "decline_invitation",
			ageHours: 1,
			seal: { tier: "warm", state: "snoozed", remainingHours: 719 },
		},
	],
};

async function buildSampleVent(
	sample: SampleVent,
	id: string,
	nowMs: number,
): Promise<ExportedVent> {
	const { label, text, intent, ageHours, replyText, seal } = sample;
	const createdAt = new Date(nowMs - ageHours * millisecondsInHour).toISOString();
	const replySet = await createBuiltInEngine().rewrite(text, { intent });
	const replies = TIERS.map((tier): ExportedVent["replies"][number] => ({
		id: `${id}-${tier}`,
		ventId: id,
		tier,
		text: replyText ?? replySet[tier],
		editedText: null,
		generation: 1,
		engine: "built-in",
		intent,
		createdAt,
	}));
	const vent: ExportedVent = {
		id,
		rawText: text,
		label,
		inputMode: "typed",
		createdAt,
		savedAt: createdAt,
		replies,
		seals: [],
	};
	if (seal) {
		vent.seals.push({
			id: `${id}-seal`,
			ventId: id,
			replyId: `${id}-${seal.tier}`,
			heldText: replyText ?? replySet[seal.tier],
			label,
			recallAt: new Date(nowMs + seal.remainingHours * millisecondsInHour).toISOString(),
			state: seal.state,
			createdAt,
			updatedAt: createdAt,
		});
	}
	return vent;
}

/** Ids are stable, such as "12-vents-0", so inserting a set twice adds nothing. */
export function buildSampleData(name: SampleDataName, nowMs: number): Promise<ExportedVent[]> {
	const idPrefix = name.replace(/\W/g, "-");
	return Promise.all(
		SAMPLE_FACTORIES[name]().map((sample, index) =>
			buildSampleVent(sample, `${idPrefix}-${index}`, nowMs),
		),
	);
}
