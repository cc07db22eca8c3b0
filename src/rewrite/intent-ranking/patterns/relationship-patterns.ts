import type { Lexicon } from "@/src/classification/lexicon";
import { CONTACT, I, ME, MY, NOT, REPEATEDLY, THEM, THEY } from "./word-classes";

export const RELATIONSHIP_PATTERNS: Lexicon = {
	unwantedCourtship: `ask me out, ask me ... date|number, crush on me, feelings for me,
		love with me, hit|come|move on ... me, flirt ... me, interested|attracted in|to me,
		is|was ... into me, ${THEY}|guy|girl|friend|boy|coworker like|fancy me,
		not ... attracted|interested in|to ${THEM}|date|relationship, not ... into ${THEM},
		not ... feel the same, not ... like|see|think ... ${THEM} ... way|that|romantically|back,
		no|not ... feelings for, only|just ... as ... friend, just be|stay friends,
		more than ... friend|friendship, confess|admit|declare ... love|feelings,
		let|turn ${THEM} down, lead ${THEM} on, no|not ... spark|chemistry, want ... to date,
		second|another date, want ... get back together, want me back`,
	unwantedTouch: `touch|hug|kiss|grab|grope|tickle|poke|pinch|squeeze|cuddle|fondle me,
		touch|rub|grab|slap|smack|pat|stroke|squeeze|pinch|kiss ${MY} ...
			hair|belly|stomach|ass|butt|shoulder|back|arm|leg|thigh|waist|chest|boobs|face|cheek|body|bump,
		hand|arm on|around|off|over ... me|my, being|be|get touch|hug|kiss|tickle|grab,
		not|hate ... like|want ... hug|touch|kiss|cuddle|sex|intimacy,
		try|insist|force|demand|want ... hug|kiss|touch|cuddle,
		pressure|push|beg|guilt|want|demand|expect|pester|owe ... sex|intimate|nudes,
		personal space|bubble, physical contact|touch|affection, stand|sit|get too|so close,
		not ready ... sex|sleep, not in the mood`,
	endedRelationship: `cut ${THEM} off|out, cut ... ties|contact, out of ${MY} life, no contact,
		${NOT} ... want ... in ${MY} life, nothing|anything|anymore|more to do with,
		${NOT} ... ${CONTACT}|see|speak|talk|hear ... again,
		ex ... ${REPEATEDLY}|still ... ${CONTACT}|try|reach, not|longer ... want ... be friends,
		not ... want ... relationship|contact with, end ... friendship|relationship|things,
		${I} ... want|need ... break up, am ... done with ${THEM}, ${I} ... block,
		stop ... contact ${ME}, lose|delete my number, stay away from ${ME},
		we are ... done|over|through|finished, want|try ... reconnect|reconcile`,
};
