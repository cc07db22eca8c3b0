import type { CatalogEntry } from "../catalog-entry";

export const REQUEST_VISIT_NOTICE: CatalogEntry = {
	slots: {
		request: "check with me before you come by",
		prohibition: "come by without asking first",
		problem: "surprise visits",
		empathy: "you like dropping in",
	},
	situations: [
		{
			cues: [
				"(?:lets?|letting) (?:her|him|them|your)sel(?:f|ves) in(?:to)?|(?:uses?|used|using) (?:her|his|their|your|the)(?: \\w+)? key|enter(?:s|ed|ing)?(?: in)? (?:my|our)",
				"(?<!(?:wants?|for) (?:an?|my|the) )(?:spare|emergency) key",
			],
			slots: {
				request: "ask before you let yourself in",
				prohibition: "let yourself in without asking",
				empathy: "it feels easier to just come in",
			},
		},
		{
			cues: [
				"(?:without|never|doesnt|dont|wont|not|to|no)(?: even)? knock(?:s|ing)?|(?<=^|[.!?] )knock|(?:walks?|barges?|bursts?) in (?:on me|while)|(?:barg|walk|burst|com)\\w+ in(?:to)? my (?:room|bedroom|office)",
			],
			isFallback: true,
			slots: {
				request: "knock before you come in",
				prohibition: "come in without knocking",
				problem: "interruptions",
				empathy: "you don’t mean to intrude",
			},
		},
		{
			cues: ["(?:by|to|at|over) my desk"],
			slots: {
				request: "message me before you stop by",
				prohibition: "stop by my desk without checking first",
				problem: "interruptions",
				empathy: "it’s quicker to ask in person",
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
			"Please {request}, every time.",
			"It’s not okay to {prohibition}.",
		],
		neutral: [
			"{problem} don’t really work for me. From now on, please {request}.",
			"I know it might not seem like a big deal, but I need you to {request}.",
			"I don’t like being caught off guard, so please don’t {prohibition}. Checking only takes a second.",
			"One thing for next time: please don’t {prohibition}. I like a bit of warning.",
			"I know we do this differently, but I need you to {request}, even for something quick.",
			"I get that it’s often spur of the moment, but please don’t {prohibition}. It’s not always a good time.",
			"I’m not great with {problem}. Please {request}, so I can tell you if it’s a good time.",
		],
		warm: [
			{
				personal:
					"I know {empathy}. {problem} throw me off, though, so please {request}. I enjoy seeing you more when I’m ready.",
				work: "I know {empathy}. {problem} throw me off, though, so please {request}. I appreciate you checking first.",
			},
			"I’m glad you feel so comfortable with me. I still need you to {request}, every time. That little bit of warning means a lot.",
			"I know {empathy}, and I don’t want you to feel unwelcome. Please don’t {prohibition}, though. A heads-up really helps.",
			"I know it probably feels completely normal to you, and you don’t mean any harm. {problem} stress me out, though, so please {request}.",
			"I know {empathy}, and I don’t hold that against you. I just need you to {request}. It helps me relax in my own space.",
			"You probably didn’t know this bothers me, and that’s okay. Please don’t {prohibition}. I just like a moment to get ready for you.",
			"I know it might feel a bit formal, and I’m not trying to push you away. I do need you to {request}. It’d put me at ease.",
		],
	},
};
