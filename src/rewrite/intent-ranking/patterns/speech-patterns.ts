import type { Lexicon } from "@/src/classification/lexicon";
import { DEMAND, I, ME, MY, NOT, REPEATEDLY, THEIR } from "./word-classes";

export const SPEECH_PATTERNS: Lexicon = {
	unwantedAdvice: `tell|told ${ME} how|what|who|where ... to|should, ${REPEATEDLY} tell ${ME} to,
		tell|told|say|think|insist ... ${I} should|ought|need,
		unsolicited|unwanted|unasked ... advice|opinion,
		give|offer ... advice|opinion|tips|suggestion|lecture,
		${THEIR} ... advice|opinion|input|approval,
		pressure|push|nag|force|want ${ME} ...
			marry|baby|kid|study|college|career|job|major|become|quit|convert,
		control|run|dictate|plan|live ... ${MY} ... life, is|was ${MY} ... choice|decision|life|call,
		criticize|question|judge|respect|approve|disapprove|support ... ${MY} ...
			choice|decision|parenting|career|lifestyle,
		lecture|micromanage|nag ${ME}, treat me like ... child|baby, meddle|interfere|overbearing,
		how ${I}|to raise|parent|feed|live|spend|dress, mind ${THEIR} ... business, not ... approve`,
	verbalAbuse: `make|poke fun, yell|scream|shout|swear|curse|snap|laugh|lash ... at ${ME},
		insult|belittle|mock|tease|berate|humiliate|criticize|demean|ridicule|bully|shame|degrade
			${ME}|${MY},
		rude|mean|nasty|snide|hurtful|cruel|negative|sarcastic|racist|sexist|snarky|aggressive ...
			comment|remark|joke|things,
		comment|remark|joke|dig ... on|about|at ${MY}|${ME}, put me down, talk down, pick on me,
		call me ... name|fat|stupid|ugly|lazy|useless|dumb|idiot|loser|worthless|crazy|bitch|slow|pathetic,
		say|said|tell|told ... i am|look ...
			fat|stupid|ugly|lazy|useless|dumb|worthless|failure|sensitive,
		rude|mean|nasty|cruel|condescending|disrespectful to|towards me, compare me|my,
		talk|speak to me like, make me feel ... stupid|small|worthless|ugly|shit|dumb,
		got|get|being|been yell|scream|shout at`,
	unwantedTopic: `${REPEATEDLY} bring ... up, ${REPEATEDLY} talk|go ... about,
		${REPEATEDLY} ask ... when|why|about|how, not ... want|wish|like|need ... talk|hear about,
		not ... discuss, ask|question|grill|interrogate|quiz ${ME} about,
		personal|nosy|intrusive|invasive ... question, ask ... when|why ${I},
		tired|sick of hear|talk|answer|explain,
		talk|argue|rant|discuss|debate|conversation ...
			politics|political|religion|trump|election|god|conspiracy,
		ask ... how much, none|not ... business, change|drop|avoid|sore ... subject|topic,
		not want to know|hear`,
	privacyBreach: `go|gone|look|snoop|dig|rummage|search|scroll through ${MY},
		read|check|open|search|hack|access|monitor|track ${MY} ...
			phone|text|message|email|mail|diary|journal|location|account|history,
		post|share|upload|put|send ... picture|photo|pic|video ... of ${ME}|${MY},
		post ... about ${ME}|${MY},
		tell|told|share|spread|blab|reveal|leak ... ${MY} ...
			secret|business|news|diagnosis|pregnancy|problem|information,
		tell|told everyone|everybody|people|others,
		want|demand|ask|know ... ${MY} password|passcode|location,
		invade|invasion|respect|no|violate ... privacy, spy|snoop|eavesdrop, track ${ME}|app|device,
		told|tell ... ... in confidence|private, not to tell|share|post, gossip about ${ME}|${MY},
		outed me`,
	othersConflict: `caught|stuck|put|me|being|am ... in the middle,
		caught|stuck|choose|torn|pick between, take|pick|choose ... side,
		parents|friends|both|two|they ... fight|argue|bicker|feud,
		fight|argue|hate|speak|talk|complain|mad ... each other,
		complain|talk|vent|bitch ... about the other, ${DEMAND} me to tell|relay|pass|choose|mediate,
		leave|keep me out, drag|pull|bring|put me in|into,
		${THEIR} fight|argument|feud|divorce|marriage|dispute,
		messenger|mediator|referee|middleman|peacemaker,
		mom|dad ... complain|vent|badmouth|trash ... ... mom|dad`,
	ignoredRefusal: `${I} ... said|told|say|tell ... no,
		already ... said|told|declined|refused|answered, take|accept|hear|understand|respect ... no,
		no means|is no, answer is|was ... no|final|same,
		${REPEATEDLY}|still ... insist|push|pester|pressure|beg|badger, try ... change my mind,
		try ... convince|persuade|guilt|wear ${ME}, ${NOT} ... drop|let it, ask ... again,
		said|told ... ... 0|many|multiple|several|three|five|ten|hundred times, ${NOT} give|let up`,
};
