import type { Intent } from "@/src/domain/intent";

export const INTENT_GROUPS = [
	"Plans",
	"Money and favors",
	"Work",
	"Home",
	"Space",
	"Conversations",
	"Hard lines",
] as const;

export const INTENT_LABELS: Record<
	Intent,
	{ label: string; group: (typeof INTENT_GROUPS)[number] }
> = {
	decline_invitation: { label: "I won’t come", group: "Plans" },
	cancel_plans: { label: "I need to cancel", group: "Plans" },
	leave_group: { label: "I’m leaving the group", group: "Plans" },
	request_reliable_scheduling: { label: "Respect my time", group: "Plans" },
	decline_loan: { label: "I won’t lend or pay", group: "Money and favors" },
	request_repayment: { label: "Pay or give it back", group: "Money and favors" },
	decline_favor: { label: "I can’t help", group: "Money and favors" },
	decline_after_hours_work: { label: "I’m off the clock", group: "Work" },
	decline_extra_work: { label: "I can’t take this on", group: "Work" },
	decline_hosting: { label: "You can’t stay", group: "Home" },
	request_visit_notice: { label: "Ask before coming", group: "Home" },
	set_household_rule: { label: "Respect my space", group: "Home" },
	limit_message_frequency: { label: "Text or call less", group: "Space" },
	request_time_alone: { label: "I need time alone", group: "Space" },
	limit_emotional_support: { label: "I can’t carry this", group: "Space" },
	request_privacy: { label: "Keep it private", group: "Space" },
	general: { label: "Give me a moment", group: "Space" },
	postpone_conversation: { label: "Not ready to talk", group: "Conversations" },
	decline_advice: { label: "It’s my decision", group: "Conversations" },
	stop_hurtful_comments: { label: "Stop the remarks", group: "Conversations" },
	decline_topic: { label: "Drop the subject", group: "Conversations" },
	decline_mediation: { label: "Leave me out of it", group: "Conversations" },
	repeat_refusal: { label: "I already said no", group: "Hard lines" },
	decline_romantic_interest: { label: "I’m not interested", group: "Hard lines" },
	refuse_physical_contact: { label: "Don’t touch me", group: "Hard lines" },
	end_contact: { label: "Don’t contact me", group: "Hard lines" },
};
