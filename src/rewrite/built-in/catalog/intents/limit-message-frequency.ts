import type { CatalogEntry } from "../catalog-entry";
import { LATE_NIGHT } from "../lexicons/times";

const CALL =
	"(?:call(?:s|ed|ing)?(?! it\\b| my (?!phone)| me (?:a |an )?(?:rude|selfish|bad|names))|rings?|ringing|rang|phones|phoning|facetim\\w+|voicemails?)";
const MESSAGE = "(?:text(?:s|ed|ing)|messag(?:es|ed|ing)|msgs|dms|whatsapps|ping(?:s|ed|ing)?)";

export const LIMIT_MESSAGE_FREQUENCY: CatalogEntry = {
	slots: {
		request: "ease up on the messages",
		contact: "this many messages",
		respond: "reply",
		empathy: "you like to stay in touch",
	},
	excludedContexts: ["i(?: \\w+)? CUE"],
	situations: [
		{
			cues: [`${CALL}(?: me)? (?:at|after|in the) ${LATE_NIGHT}`],
			slots: {
				request: "save calls for the daytime",
				contact: "late-night calls",
				respond: "pick up",
			},
		},
		{
			cues: [`${MESSAGE}(?: me)? (?:at|after|in the) ${LATE_NIGHT}`],
			slots: { request: "save messages for the daytime", contact: "late-night messages" },
		},
		{
			cues: [`${CALL}(?: me)?(?: while im| when im)? (?:at work|working)`],
			slots: {
				request: "stop calling while I’m at work",
				contact: "calls at work",
				respond: "pick up",
			},
		},
		{
			cues: ["email(?:s|ed|ing)?"],
			exclusions: [CALL],
			slots: {
				request: "ease up on the emails",
				contact: "this many emails",
				empathy: "you want to keep things moving",
			},
		},
		{
			cues: ["(voice (?:notes|memos|messages)|memes|reels|tiktoks|videos|links)"],
			slots: {
				request: "ease up on the {capture}",
				contact: "all the {capture}",
				empathy: "you like sharing things with me",
			},
		},
		{
			cues: [CALL],
			exclusions: [MESSAGE],
			isFallback: true,
			slots: {
				request: "call less often",
				contact: "this many calls",
				respond: "pick up",
				empathy: { personal: "you just want to talk", work: "you like to talk things through" },
			},
		},
		{
			cues: [CALL],
			isFallback: true,
			slots: {
				request: "ease up on the calls and texts",
				contact: "all the calls and texts",
				respond: "answer",
			},
		},
		{
			cues: ["text(?:s|ed|ing)?"],
			exclusions: [CALL],
			isFallback: true,
			slots: { request: "ease up on the texts", contact: "this many texts" },
		},
	],
	templates: {
		cold: [
			"Please {request}. I {respond} when I can.",
			"I need you to {request}.",
			"From now on, please {request}.",
			"I don’t want {contact}.",
			"Please {request}.",
			"Please {request}, and don’t expect me to {respond} right away.",
			"I’m asking you to {request}.",
		],
		neutral: [
			"I know you want to reach me, but I can’t keep up with {contact}. Please ease off a bit.",
			"I know you like to hear back quickly, but I can’t always {respond}. Please {request}.",
			"I know there’s a lot to say, but I can’t keep up with {contact}. Let’s dial it back a bit.",
			"I get that you want to stay in touch. A slower pace works better for me, so please {request}.",
			"If I don’t {respond} right away, there’s no need to try again. I just can’t keep up with {contact}.",
			"I know we go at different speeds, but I can’t keep up with {contact}. Let’s slow it down.",
			"Sorry, I can’t keep up with {contact}. Please ease off from here on.",
		],
		warm: [
			{
				personal:
					"I know {empathy}. I can’t keep up with {contact}, though, so please ease off a little. Being slow doesn’t mean I don’t care.",
				work: "I know {empathy}. I can’t keep up with {contact}, though, so please ease off a little. I appreciate your patience.",
			},
			{
				personal:
					"It’s sweet that you think of me so often. It’s more than I can keep up with, though, so please {request}. I do like hearing from you.",
				work: "I appreciate you keeping me in the loop. It’s more than I can keep up with, though, so please {request}. I do like hearing from you.",
			},
			"I know {empathy}, and I never want you to feel ignored. I just need a slower pace, so please {request}.",
			"I know it’s no fun waiting to hear back, and I’m glad you want to talk. Please {request}. It would really help me.",
			"I know {empathy}, and I appreciate that. I get overwhelmed by {contact}, so let’s slow down. Thanks for bearing with me.",
			"I know you don’t mean to put pressure on me, and I’m sorry if I’ve left you hanging. I can’t always {respond}, so please {request}.",
			{
				personal:
					"I know {empathy}, and I’m glad you think of me. I do need you to {request}. That would make a real difference to me.",
				work: "I know {empathy}, and I want to be helpful. I do need you to {request}. That would make a real difference to me.",
			},
		],
	},
};
