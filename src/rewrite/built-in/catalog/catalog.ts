import type { Intent } from "@/src/domain/intent";
import type { CatalogEntry } from "./catalog-entry";
import { CANCEL_PLANS } from "./intents/cancel-plans";
import { DECLINE_ADVICE } from "./intents/decline-advice";
import { DECLINE_AFTER_HOURS_WORK } from "./intents/decline-after-hours-work";
import { DECLINE_EXTRA_WORK } from "./intents/decline-extra-work";
import { DECLINE_FAVOR } from "./intents/decline-favor";
import { DECLINE_HOSTING } from "./intents/decline-hosting";
import { DECLINE_INVITATION } from "./intents/decline-invitation";
import { DECLINE_LOAN } from "./intents/decline-loan";
import { DECLINE_MEDIATION } from "./intents/decline-mediation";
import { DECLINE_ROMANTIC_INTEREST } from "./intents/decline-romantic-interest";
import { DECLINE_TOPIC } from "./intents/decline-topic";
import { END_CONTACT } from "./intents/end-contact";
import { GENERAL } from "./intents/general";
import { LEAVE_GROUP } from "./intents/leave-group";
import { LIMIT_EMOTIONAL_SUPPORT } from "./intents/limit-emotional-support";
import { LIMIT_MESSAGE_FREQUENCY } from "./intents/limit-message-frequency";
import { POSTPONE_CONVERSATION } from "./intents/postpone-conversation";
import { REFUSE_PHYSICAL_CONTACT } from "./intents/refuse-physical-contact";
import { REPEAT_REFUSAL } from "./intents/repeat-refusal";
import { REQUEST_PRIVACY } from "./intents/request-privacy";
import { REQUEST_RELIABLE_SCHEDULING } from "./intents/request-reliable-scheduling";
import { REQUEST_REPAYMENT } from "./intents/request-repayment";
import { REQUEST_TIME_ALONE } from "./intents/request-time-alone";
import { REQUEST_VISIT_NOTICE } from "./intents/request-visit-notice";
import { SET_HOUSEHOLD_RULE } from "./intents/set-household-rule";
import { STOP_HURTFUL_COMMENTS } from "./intents/stop-hurtful-comments";

export const CATALOG: Record<Intent, CatalogEntry> = {
	decline_invitation: DECLINE_INVITATION,
	cancel_plans: CANCEL_PLANS,
	leave_group: LEAVE_GROUP,
	request_reliable_scheduling: REQUEST_RELIABLE_SCHEDULING,
	decline_loan: DECLINE_LOAN,
	request_repayment: REQUEST_REPAYMENT,
	decline_after_hours_work: DECLINE_AFTER_HOURS_WORK,
	decline_extra_work: DECLINE_EXTRA_WORK,
	decline_favor: DECLINE_FAVOR,
	decline_hosting: DECLINE_HOSTING,
	request_visit_notice: REQUEST_VISIT_NOTICE,
	set_household_rule: SET_HOUSEHOLD_RULE,
	limit_message_frequency: LIMIT_MESSAGE_FREQUENCY,
	request_time_alone: REQUEST_TIME_ALONE,
	postpone_conversation: POSTPONE_CONVERSATION,
	limit_emotional_support: LIMIT_EMOTIONAL_SUPPORT,
	decline_advice: DECLINE_ADVICE,
	stop_hurtful_comments: STOP_HURTFUL_COMMENTS,
	decline_topic: DECLINE_TOPIC,
	request_privacy: REQUEST_PRIVACY,
	decline_mediation: DECLINE_MEDIATION,
	repeat_refusal: REPEAT_REFUSAL,
	decline_romantic_interest: DECLINE_ROMANTIC_INTEREST,
	refuse_physical_contact: REFUSE_PHYSICAL_CONTACT,
	end_contact: END_CONTACT,
	general: GENERAL,
};
