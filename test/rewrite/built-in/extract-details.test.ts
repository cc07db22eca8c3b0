import { extractDetails } from "@/src/rewrite/built-in/extract-details";
import { composeColdReply } from "./compose-cold-reply";

describe("situations", () => {
	test.each([
		["decline_invitation", "I’m NOT going to your wedding", "at the wedding"],
		["decline_invitation", "[PERSON] wants me home for xmas", "for Christmas"],
		["decline_invitation", "She skipped my party and wants me at her baby shower", "baby shower"],
		[
			"decline_invitation",
			"Invited to a birthday party. The party is miles away",
			"birthday party",
		],
		["decline_invitation", "They expect me at the funeral", "at the funeral"],
		["cancel_plans", "why did I say yes to drinks tomorrow", "for drinks tomorrow"],
		["cancel_plans", "I said I'd be a bridesmaid", "be your bridesmaid"],
		["leave_group", "get me out of this group chat", "leaving the chat"],
		["leave_group", "quitting this book club", "leaving the book club"],
		["request_reliable_scheduling", "40 minutes late again", "be on time"],
		["request_reliable_scheduling", "she cancels every time", "plans you can keep"],
		["decline_loan", "He wants to borrow $500", "lend you money"],
		["decline_loan", "He wants me to co-sign a loan", "co-sign"],
		["decline_loan", "He wants to borrow my car", "lend you my car"],
		["request_repayment", "You owe me $1,250.50. Pay up", "pay me the $1,250.50"],
		["request_repayment", "give me back my fucking ipad", "return my iPad"],
		["decline_after_hours_work", "calling me on my day off", "on my day off"],
		["decline_extra_work", "wants me to cover her shift", "cover the shift"],
		["decline_favor", "I don't mind babysitting but I'm not doing her taxes", "your taxes"],
		["decline_favor", "I helped her move last year and now she wants a ride", "a ride"],
		["decline_favor", "Unbelievable. Babysit again? No", "babysit"],
		["decline_hosting", "They want to stay with us", "have you stay"],
		["decline_hosting", "He's been on my couch since March", "somewhere else to stay"],
		["decline_hosting", "It's 1am, go home", "head home"],
		["request_visit_notice", "She never knocks", "knock"],
		["set_household_rule", "blasting music all night", "noise"],
		["limit_message_frequency", "she calls six times a day", "call less"],
		["postpone_conversation", "he wants an answer now", "give you an answer"],
		["decline_advice", "stop telling me how to raise my kids", "parenting"],
		["stop_hurtful_comments", "he yelled at me", "yelling at me"],
		["decline_topic", "stop asking when we're having kids", "having kids"],
		["request_privacy", "he went through my phone", "go through my phone"],
		["request_privacy", "My neighbour posted my photo", "post about me"],
		["decline_mediation", "they make me pick sides", "take sides"],
		["decline_extra_work", "Can you cover my shift Friday?? No Kevin.", "shift on Friday"],
		["decline_favor", "Dana has me down for helping her move on Saturday", "move on Saturday"],
		["decline_after_hours_work", "messages at 11pm", "late at night"],
		["decline_advice", "Dad keeps telling me to sell the house", "the house"],
		["stop_hurtful_comments", "the fat jokes again", "my body"],
		["limit_message_frequency", "Four calls before lunch", "call less"],
		["limit_message_frequency", "calls and texts all day", "calls and texts"],
		["limit_emotional_support", "Two hours about her ex", "your ex"],
		["request_time_alone", "I just want one evening to myself", "an evening"],
		["repeat_refusal", "Still asking about the loan", "about the loan"],
		["decline_romantic_interest", "He wants me back", "back together"],
		["refuse_physical_contact", "stop hugging me", "hug me"],
	])("%s: %j is answered with %j", (intent, text, expectedPhrase) => {
		expect(composeColdReply(intent, text)).toContain(expectedPhrase);
	});

	test.each([
		["two events", "decline_invitation", "Invited to the wedding and the bridal shower"],
		["the user's own event", "decline_invitation", "He invited me out on my 30th birthday"],
		["a competing event", "decline_invitation", "I have a wedding that day"],
		["a past event", "decline_invitation", "She ruined Christmas and wants a visit"],
		["the user's own need", "decline_favor", "I need a ride myself and she wants a favor"],
		["the user's own activity", "decline_favor", "She needs me but I'm babysitting"],
		["a negated complaint", "set_household_rule", "It's not about the noise"],
		["the user's own shortage", "decline_loan", "I'm short on rent myself"],
		["a favor that the user received", "decline_favor", "He gave me a ride once"],
		["a preferred activity", "decline_invitation", "I'd rather watch a movie"],
		["the user's regular hours", "decline_after_hours_work", "I work nights and he calls at 2pm"],
		["the user's reaction", "stop_hurtful_comments", "his digs make me want to scream"],
		["the other person's life", "decline_advice", "she doesn't even have kids"],
		["several kinds of touch", "refuse_physical_contact", "he hugs me and grabs my arm"],
	])("finds none in %s", (_description, intent, text) => {
		expect(extractDetails(text, intent)).toBeNull();
	});

	test("prefers the requested situation in a short vent with two", () => {
		const text = "After all that babysitting, she wants a ride";
		expect(composeColdReply("decline_favor", text)).toContain("a ride");
	});

	test("ignores a passing mention in a long vent", () => {
		const text = `${"We have shared this place for a year. ".repeat(9)}We met at a loud concert.`;
		expect(extractDetails(text, "set_household_rule")).toBeNull();
	});
});

describe("days", () => {
	test.each([
		["She wants me to help her move on Saturday", "on Saturday"],
		["she wants me to babysit friday night", "on Friday night"],
		["She wants me to babysit next Friday", "next Friday"],
		["She expects me to watch her kids all weekend", "over the weekend"],
		["She wants me to watch her kids tonight", "tonight"],
		["He needs a ride to the station tomorrow", "tomorrow"],
	])("%j gives %j", (text, expectedDay) => {
		expect(extractDetails(text, "decline_favor").day).toBe(expectedDay);
	});

	test.each([
		["the day of asking", "She asked me on Monday to babysit"],
		["a past request", "She asked me to babysit on Friday and I did"],
		["a recurring day", "She wants me to babysit every Friday"],
		["two days", "She wants me to babysit on Friday. Or maybe Sunday"],
		["a day in another sentence", "She wants me to babysit. Friday is my exam"],
		["a day in another clause", "She wants me to babysit but I fly out on Friday"],
	])("omits %s", (_description, text) => {
		expect(extractDetails(text, "decline_favor").day).toBeNull();
	});
});

describe("amounts", () => {
	test.each([
		["two amounts", "I lent her £500 and she paid back £100"],
		["a partial payment", "I lent her $500 and she paid half"],
		["an estimate", "She owes me about $500"],
		["a rate", "She owes me $50 a week"],
		["an item's price", "She borrowed my $900 camera"],
	])("omits %s", (_description, text) => {
		expect(composeColdReply("request_repayment", text)).not.toMatch(/\d/);
	});
});
