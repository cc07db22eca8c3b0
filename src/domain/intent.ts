export const INTENTS = [
	"decline_invitation",
	"cancel_plans",
	"leave_group",
	"request_reliable_scheduling",
	"decline_loan",
	"request_repayment",
	"decline_after_hours_work",
	"decline_extra_work",
	"decline_favor",
	"decline_hosting",
	"request_visit_notice",
	"set_household_rule",
	"limit_message_frequency",
	"request_time_alone",
	"postpone_conversation",
	"limit_emotional_support",
	"decline_advice",
	"stop_hurtful_comments",
	"decline_topic",
	"request_privacy",
	"decline_mediation",
	"repeat_refusal",
	"decline_romantic_interest",
	"refuse_physical_contact",
	"end_contact",
	"general",
] as const;

/** The boundary that a reply states. */
export type Intent = (typeof INTENTS)[number];

export type Relationship = "personal" | "work";
