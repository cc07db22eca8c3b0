import type { Relationship } from "@/src/domain/intent";
import type { VentInput } from "@/src/domain/vent-input";
import { findMatches, hasMatch, normalizeVent } from "./match-patterns";

const WORK_ROLES = [
	"boss(?:es)?|(?<!property |building |bank )managers?|supervisors?|team lead(?:er)?|shift lead",
	"co ?workers?|colleagues?|work ?mates?|work (?:friend|wife|husband)|business partner",
	"clients?|customer|office ?mate|employers?|employees?|interns?|direct report|co ?founder|recruiter",
	"director|foreman|ceo|cto|cfo|vp|hr|head of department|department head|head chef|charge nurse",
	"(?:guy|girl|woman|man|lady|bloke|dude|someone|friend|people) (?:(?:at|from) (?:work|(?:the|my) office)|on my team)",
];
const PERSONAL_ROLES = [
	"m[oua]ms?|m[ou]mmy|mothers?|dads?|fathers?|parents?|step(?:m[ou]m|mother|dad|father)",
	"sisters?|sis|brothers?|siblings?|sons?|daughters?|cousins?|aunt(?:ie|y)?|uncle|niece|nephew",
	"grand(?:ma|pa|mother|father|parents|dad)|gran|granny|nana?|in laws?|mil|fil|sil|bil",
	"husband|wife|partner|spouse|fiancee?|boyfriend|girlfriend|bf|gf|ex(?! boss| manager)",
	"friends?|bestie|mates?|neighbou?rs?|(?:room|flat|house) ?mates?|roomie|landlord|landlady",
];
const ROLES = [...WORK_ROLES, ...PERSONAL_ROLES];
const WORK_LABELS = ["work|office|job|accounting|accounts|sales|marketing|payroll"];
/** Evidence for a vent that names no role. "At work" alone is not evidence: anyone can call there. */
const WORK_ACTIVITIES = [
	"on slack|slack(?:s|ed|ing)? me|(?:slack|teams) (?:messages?|calls?|pings?|channel)|on teams",
	"at my desk|open plan|the whole office|cubicle|break ?room|office (?:fridge|kitchen|printer)",
	"overtime|pto|annual leave|off the clock|job description|performance review|timesheets?",
	"(?:cover|covering|swap|take|pick up)(?: \\w+){1,3} shifts?|deliverables?|my workload",
	"(?:team|staff) meetings?|in (?:the |a |every )?(?:meetings?|standup)|credit for my",
	"(?:office|company|team|work) (?:party|retreat|offsite|drinks)|team building|work emails?",
];
/** Marks a role as a third party: "in front of my boss", "told my mum". */
const THIRD_PARTY_PREFIX =
	/\b(?:of|with|to|about|for|at|told|tell|tells|telling|called|not|like) (?:(?:my|our|a|the) )?$|\b(?:your|his|her|their|old|former) $/;
/** Overrides THIRD_PARTY_PREFIX: the role is the object of the user's anger or message. */
const RECIPIENT_CONTEXTS = [
	"(?:sick|tired|enough|scared|afraid|fed up) (?:to death )?of (?:(?:my|our|a|the) )?ROLE",
	"(?:furious|angry|mad|livid|fuming|annoyed|irritated|frustrated|upset|pissed(?: off)?|fed up|done|had it|deal|dealing|wrong) (?:with|at) (?:(?:my|our|a|the) )?ROLE",
	"(?:(?<=^|[.,!?] |\\n)|(?:i|im|ive|me|how) )(?:(?:am|really|just|already|need|want|have|going|keep|to|should|can|cant|must) )*(?:tell|telling|told|(?:say|saying|said)(?: no| this)? to|(?:reply|respond|write|talk|speak|explain) to|(?:scream|yell) at) (?:(?:my|our|a|the) )?ROLE",
];
const MAX_PREFIX_LENGTH = 60;

function isRecipient(text: string, roleIndex: number): boolean {
	const prefix = text.slice(Math.max(0, roleIndex - MAX_PREFIX_LENGTH), roleIndex);
	return !THIRD_PARTY_PREFIX.test(prefix) || hasMatch(`${prefix}ROLE`, RECIPIENT_CONTEXTS);
}

function findRecipientRelationship(text: string): Relationship | null {
	const recipient = findMatches(text, ROLES).find(({ index }) => isRecipient(text, index));
	if (!recipient) return null;
	return hasMatch(recipient[0], WORK_ROLES) ? "work" : "personal";
}

/** Returns "work" if the recipient is a boss, colleague or client. The label outranks the text. */
export function detectRelationship({ text, label }: VentInput): Relationship {
	const normalizedLabel = normalizeVent(label ?? "");
	if (hasMatch(normalizedLabel, WORK_LABELS)) return "work";
	const vent = normalizeVent(text);
	return (
		findRecipientRelationship(normalizedLabel) ??
		findRecipientRelationship(vent) ??
		(hasMatch(vent, WORK_ACTIVITIES) ? "work" : "personal")
	);
}
