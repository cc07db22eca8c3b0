import type { CatalogEntry } from "../catalog-entry";

export const REQUEST_VISIT_NOTICE: CatalogEntry = {
	slots: {
		request: "check with me before you come by",
		prohibition: "come by without asking first",
		problem: "unplanned visits",
	},
	situations: [
		{
			cues: [
				"(?:lets?|letting) (?:her|him|them|your)sel(?:f|ves) in(?:to)?|(?:uses?|used|using) (?:her|his|their|your|the)(?: \\w+)? key|enter(?:s|ed|ing)?(?: in)? (?:my|our)",
			],
			slots: {
				request: "check with me before you let yourself in",
				prohibition: "let yourself in without asking",
				problem: "unannounced visits",
			},
		},
		{
			cues: [
				"(?:without|never|doesnt|dont|wont|not|to|no)(?: even)? knock(?:s|ing)?|^knock|(?:barg|walk|burst|com)\\w+ in(?:to)? my (?:room|bedroom|office)",
			],
			isFallback: true,
			slots: {
				request: "knock and wait before you come in",
				prohibition: "come in without knocking",
				problem: "sudden interruptions",
			},
		},
	],
	templates: {
		cold: [
			"Please {request}.",
			"Please don’t {prohibition}.",
			"From now on, {request}.",
			"I need you to {request}.",
			"Don’t {prohibition}.",
			"I’m asking you to {request}, every time.",
			"In future, please don’t {prohibition}.",
		],
		neutral: [
			"{problem} don’t work for me. From now on, please {request}. Thanks.",
			"I know it may not seem like a big deal, but I need you to {request}. I’d appreciate it.",
			"I’d like to know when to expect you. Please don’t {prohibition}. Thanks for understanding.",
			"One thing I’d like to be clear about: please don’t {prohibition}. It makes my day much easier.",
			"I realize we may have different habits here. I need you to {request}, even if it’s only for a minute.",
			"I understand it’s often spur of the moment. Even so, please don’t {prohibition}. Thank you.",
			"I don’t do well with {problem}. Please {request}, so I can tell you if it’s a good time.",
		],
		warm: [
			{
				personal:
					"I know you don’t mean any harm by it. {problem} throw me off, though, so I need you to {request}. I enjoy seeing you much more when I’m ready for it.",
				work: "I know you don’t mean any harm by it. {problem} throw me off, though, so I need you to {request}. I can give you my full attention when I’m ready for it.",
			},
			"I’m glad you feel comfortable with me. I still need you to {request}, every time. It’s a small thing that would mean a lot.",
			"I don’t want you to feel unwelcome, so I’ve been unsure how to say this. Please don’t {prohibition}. I’m much better company when I’m not caught off guard.",
			"I know it probably feels perfectly normal to you. For me, {problem} are stressful, so please {request}. Thank you for taking that seriously.",
			"I appreciate that your intentions are good. I just need you to {request}. I’m saying so because I’d like things to stay easy between us.",
			"You may not have realized this bothers me, so I wanted to say it kindly. Please don’t {prohibition}. I’d be really grateful.",
			"I understand it might feel a bit formal, and I’m not trying to push you away. I do need you to {request}. It would help me feel a lot more at ease.",
		],
	},
};
