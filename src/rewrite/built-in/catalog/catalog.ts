import type { Intent } from "@/src/domain/intent";
import type { CatalogEntry } from "./catalog-entry";
import { GENERAL } from "./intents/general";

export const CATALOG: Record<Intent, CatalogEntry> = {
	decline_invitation: GENERAL,
	cancel_plans: GENERAL,
	leave_group: GENERAL,
	request_reliable_scheduling: GENERAL,
	decline_loan: GENERAL,
	request_repayment: GENERAL,
	decline_after_hours_work: GENERAL,
	decline_extra_work: GENERAL,
	decline_favor: GENERAL,
	decline_hosting: GENERAL,
	request_visit_notice: GENERAL,
	set_household_rule: GENERAL,
	limit_message_frequency: GENERAL,
	request_time_alone: GENERAL,
	postpone_conversation: GENERAL,
	limit_emotional_support: GENERAL,
	decline_advice: GENERAL,
	stop_hurtful_comments: GENERAL,
	decline_topic: GENERAL,
	request_privacy: GENERAL,
	decline_mediation: GENERAL,
	repeat_refusal: GENERAL,
	decline_romantic_interest: GENERAL,
	refuse_physical_contact: GENERAL,
	end_contact: GENERAL,
	general: GENERAL,
};
