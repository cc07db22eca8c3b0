import type { Intent } from "@/src/domain/intent";
import type { SealState } from "@/src/domain/seal";
import type { Tier } from "@/src/domain/tier";

export type SampleVent = {
	label: string | null;
	text: string;
	intent: Intent;
	ageHours: number;
	/** Replaces the built-in engine's text in every tier. */
	replyText?: string;
	seal?: { tier: Tier; state: SealState; remainingHours: number };
};

export const SAMPLE_VENTS: SampleVent[] = [
	{
		label: "Dana",
		intent: "decline_favor",
		ageHours: 3,
		seal: { tier: "neutral", state: "sealed", remainingHours: 21 },
		text: "Dana has me down for helping her move on Saturday and never actually asked. It’s the one free day I have this month.",
	},
	{
		label: "Mom",
		intent: "limit_message_frequency",
		ageHours: 25.5,
		seal: { tier: "warm", state: "sealed", remainingHours: -1.5 },
		text: "Six missed calls during one meeting, then a sad face. I love her, but I can’t be on the phone all day.",
	},
	{
		label: "Work chat",
		intent: "decline_after_hours_work",
		ageHours: 40.7,
		seal: { tier: "cold", state: "snoozed", remainingHours: 7.3 },
		text: "Another “quick question” at 11pm. It is never quick and it is never a question.",
	},
	{
		label: "Sam",
		intent: "decline_loan",
		ageHours: 130,
		seal: { tier: "neutral", state: "sent", remainingHours: -106 },
		text: "Sam needs another loan, apparently. I’m still waiting on the last one.",
	},
	{
		label: "Book club",
		intent: "leave_group",
		ageHours: 260,
		text: "Ninety messages about snacks and not one about the book. I want out of this group.",
	},
	{
		label: null,
		intent: "request_time_alone",
		ageHours: 400,
		text: "I have seen people nine evenings in a row. I need a weekend with nobody in it.",
	},
	{
		label: "My aunt",
		intent: "decline_topic",
		ageHours: 560,
		seal: { tier: "cold", state: "released", remainingHours: -512 },
		text: "She asked when we’re having kids before I had my coat off.",
	},
	{
		label: "Roommate",
		intent: "set_household_rule",
		ageHours: 730,
		text: "My leftovers had my name on them. In marker. Gone.",
	},
	{
		label: "My manager",
		intent: "decline_extra_work",
		ageHours: 900,
		text: "A third project, same deadline, and she called it an opportunity.",
	},
	{
		label: "Zoë",
		intent: "decline_invitation",
		ageHours: 1100,
		text: "Zoë’s party is on Friday and the thought of small talk makes me want to lie on the floor.",
	},
	{
		label: "In-laws",
		intent: "request_visit_notice",
		ageHours: 1300,
		text: "They let themselves in at eight on a Sunday because they were in the area.",
	},
	{
		label: "My brother",
		intent: "decline_mediation",
		ageHours: 1500,
		text: "He and Dad aren’t speaking again, so I’m the family post office.",
	},
];
