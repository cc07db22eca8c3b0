import type { Lexicon } from "@/src/classification/lexicon";
import { DEMAND, EVENT, GROUP, I, ME, MY, NOT, REPEATEDLY, THEM, THEY } from "./word-classes";

export const PLAN_PATTERNS: Lexicon = {
	unwantedInvitation: `not ... want|wish|plan|care ... go|attend|come|visit|join|travel,
		rather|prefer ... not ... go|attend|come|visit, not feel like|up ... go|come|attend|visit,
		${DEMAND} ${ME} ... go|come|attend|visit|join|fly|travel, ${DEMAND} ${ME} ... hang out,
		insist|demand|assume ... ${I} ... go|come|attend|visit|join, invite ${ME} to|for|over|out|on,
		am|was|been|got|were|are invited, skip|dread|decline|avoid ... ${EVENT}|invitation,
		not go|come|attend ... ${EVENT}, have|expected|obligated|forced to go|attend|come ... ${EVENT},
		drag ${ME} to|out|along, ${DEMAND} ${ME} ... spend ... ${EVENT}|weekend,
		refuse to go|attend|come`,
	withdrawnAgreement: `${I} ... agreed|promised|committed|offered|volunteered ... ... ... but|now,
		${I} ... said yes|sure|okay, ${I} said|told|promised ... ${I} would|could,
		want|need|have|like|going to cancel|bail|flake|reschedule|withdraw,
		to|am|i|of|about back|pull out, i cancel|bail, i am cancel|bail, ${I} ... changed ${MY} mind,
		not ... go|come|make|be|do|help ... ... anymore, no longer ... go|come|attend|make|help,
		regret ... agree|say|promise|offer|sign, ${I} am|are|were supposed to, bad ... cancel|bail`,
	groupExit: `leave|quit|exit|mute|left|resign ... ${GROUP}, out of ... ${GROUP},
		remove|take me from|off|out, add me ... ${GROUP}, step down|away|back from|as,
		done|finished with ... ${GROUP}, ${GROUP} ... ... anymore, not|longer ... be part|member`,
	unreliablePlans: `${REPEATEDLY}|usually|chronically ...
			late|cancel|flake|bail|reschedule|postpone,
		cancel|flake|bail ... on ${ME}, ${THEY}|friend ... cancel|flake|bail|reschedule,
		cancel|change|bail|drop|told|tell ... ... last minute|second, hour|minute|min late,
		show|turn|arrive ... late, late again|every|everyday|to|for, ${NOT} ... on time,
		${NOT} ... show|turn up, make|keep|left|leave ${ME}|everyone|people ... wait|hang,
		stood|stand ${ME} up, wait ... hour|minute, change|switch|move ... plan|schedule|rota,
		waste|respect|value ... ${MY} time, blow|blew ${ME} off, forgot|forget ... plan|date,
		wait ... for|on ${THEM}, flaky|unreliable|tardy|tardiness|lateness|punctual|punctuality`,
};
