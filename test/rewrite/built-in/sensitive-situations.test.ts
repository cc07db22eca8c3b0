import { composeColdReply } from "./compose-cold-reply";

test.each([
	[
		"refuse_physical_contact",
		"My dad keeps poking me and I'm not in the mood. Hands off",
		"intimate",
	],
	["refuse_physical_contact", "My toddler wants to sleep with me", "intimate"],
	["refuse_physical_contact", "She pats me and asks about the sex of the baby", "intimate"],
	["refuse_physical_contact", "He took the joke further than usual", "intimate"],
	["refuse_physical_contact", "He can kiss my ass", "kiss"],
	["decline_hosting", "It's 1am and she wants my couch", "head home"],
	["decline_hosting", "She is moving into her new flat and needs my sofa", "move in"],
	["decline_invitation", "Her parties are like a funeral", "funeral"],
	["decline_invitation", "I have to go to a funeral that day", "funeral"],
	["decline_invitation", "They invited me to the memorial park", "memorial"],
	["decline_invitation", "She invited me in the wake of our fight", "wake"],
	["decline_romantic_interest", "He wants me back at his place", "back together"],
	[
		"decline_romantic_interest",
		"He got back together with his ex and still hits on me",
		"back together",
	],
	["decline_romantic_interest", "He begs for just one date", "another date"],
	["limit_emotional_support", "She calls daily about her husband who died", "husband"],
	["limit_emotional_support", "Hours about her ex boss", "your ex"],
	["decline_topic", "She keeps prying and doesn't know about my pregnancy", "pregnancy"],
	["decline_topic", "I'm not out and he keeps asking about my sexuality", "sexuality"],
	["decline_topic", "My boss is nosy and I haven't told him about my job search", "job search"],
	["decline_advice", "He keeps telling me to pull my weight", "weight"],
	["decline_advice", "She tells me to settle down when I'm upset", "married"],
	["stop_hurtful_comments", "His digs about pulling my weight", "weight"],
	["stop_hurtful_comments", "She makes remarks when my baby is screaming", "yelling"],
	["set_household_rule", "He never helps weed the garden", "smoking"],
	["set_household_rule", "She gives me dirty looks", "clean"],
	["request_privacy", "He tracks my spending", "where I am"],
	["request_repayment", "She owes me an apology", "pay"],
	["decline_loan", "They want me to contribute to the funeral", "chip in"],
	["decline_after_hours_work", "Dave called in sick so they want me", "sick"],
])("%s: %j is not answered with %j", (intent, text, unexpectedPhrase) => {
	expect(composeColdReply(intent, text)).not.toContain(unexpectedPhrase);
});

test.each([
	"He keeps pushing for sex",
	"He is pressuring me to sleep with him",
	"Stop asking for nudes",
])("%j is answered as sexual pressure", (text) => {
	expect(composeColdReply("refuse_physical_contact", text)).toContain("intimate");
});

test.each([
	"My sister has to leave her flat and wants my couch",
	"He needs to move out of his place and expects my spare room",
	"She needs to move out. Now she wants my couch",
	"He's been sleeping in his car and hints about my sofa",
	"If I let her stay here she'll never leave.",
	"She won't leave me alone about the spare room",
])("%j is answered as a request to stay", (text) => {
	expect(composeColdReply("decline_hosting", text)).toBe("I can’t have you stay.");
});

test.each([
	"He needs to leave.",
	"She has to move out of my flat",
	"I want them gone",
	"I said she could stay and now she won't leave",
])("%j is answered as the end of a stay", (text) => {
	expect(composeColdReply("decline_hosting", text)).toContain("somewhere else to stay");
});
