import type { CatalogEntry } from "../catalog-entry";

export const LIMIT_MESSAGE_FREQUENCY: CatalogEntry = {
	slots: { request: "get in touch less often", contact: "this much contact", respond: "respond" },
	situations: [
		{
			cues: ["email(?:s|ed|ing)?"],
			slots: { request: "email me less often", contact: "this many emails", respond: "reply" },
		},
		{
			cues: ["voice (notes|memos|messages)"],
			slots: {
				request: "send fewer voice {capture}",
				contact: "this many voice {capture}",
				respond: "reply",
			},
		},
		{
			cues: [
				"call(?:s|ed|ing)?(?! my | me (?:a |an )?(?:rude|selfish|bad|names))|rings?|ringing|rang|phones|phoning|facetim\\w+|voicemails?",
			],
			slots: { request: "call less often", contact: "this many calls", respond: "answer" },
		},
		{
			cues: [
				"text(?:s|ed|ing)?|messag(?:e|es|ed|ing)|msgs?|dms?|whatsapps?|ping(?:s|ed|ing)?|memes|reels|tiktoks",
			],
			slots: { request: "message me less often", contact: "this many messages", respond: "reply" },
		},
	],
	templates: {
		cold: [
			"Please {request}. I {respond} when I can.",
			"I need you to {request}.",
			"I won’t always {respond} right away. Please {request}.",
			"Please {request}, and wait for me to get back to you.",
			"From now on, please {request}.",
			"Once is enough. Please give me time to {respond}.",
			"I’m asking you to {request}. Don’t expect an instant response.",
		],
		neutral: [
			"I can’t keep up with {contact}. Please {request}, and give me time to get back to you. Thanks.",
			"I know you like to hear back quickly. I {respond} when I’m able to, so please {request}.",
			"I’m not always free to {respond}, and {contact} is more than I can manage. I’d appreciate it if you’d ease off a bit.",
			"I understand wanting to stay in touch. A slower pace works better for me, so please {request}.",
			"If I don’t {respond} right away, there’s no need to try again. I’d like you to {request}. Thanks for understanding.",
			"We seem to have different habits around keeping in touch. I need you to {request}. That would help a lot.",
			"I’d rather say this than just go quiet. I find {contact} hard to keep up with, so please slow it down.",
		],
		warm: [
			{
				personal:
					"I know it’s frustrating to wait for a response. I can’t keep up with {contact}, so I need you to {request}. Being slow to answer doesn’t mean I don’t care.",
				work: "I know it’s frustrating to wait for a response. I can’t keep up with {contact}, so I need you to {request}. I can give you better answers that way.",
			},
			{
				personal:
					"I appreciate that you think of me so often. It’s more than I can keep up with, though, so please {request}. Thank you for being patient with me.",
				work: "I appreciate that you keep me informed. It’s more than I can keep up with, though, so please {request}. Thank you for being patient with me.",
			},
			"I don’t want you to feel ignored, so I’d rather be honest. I need more time away from my phone, and I’m asking you to {request}. It would really help.",
			"I know silence is easy to read into. Usually it only means I’m in the middle of something. Please {request}, and trust me to {respond} when I can.",
			"I can tell that staying in touch is important to you. I get overwhelmed by {contact}, so I need us to slow down. I’d rather talk less often and give you my full attention.",
			"I know you don’t mean to put pressure on me. It does feel that way sometimes, so please {request}. I’m saying it because I want things to stay good between us.",
			{
				personal:
					"This is a little hard to say, because I don’t want it to sound unkind. I need you to {request}. I enjoy hearing from you more when I’m not rushing to keep up.",
				work: "This is a little hard to say, because I don’t want it to sound unkind. I need you to {request}. I value working with you, and fewer interruptions would help me a lot.",
			},
		],
	},
};
