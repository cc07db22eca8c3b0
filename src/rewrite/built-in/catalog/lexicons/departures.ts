import type { TemplateSet } from "../catalog-entry";

/** For a guest who has been staying overnight. */
export const END_OF_STAY_TEMPLATES: TemplateSet = {
	cold: [
		"It’s time to find somewhere else to stay.",
		"I can’t have you stay any longer.",
		"I need you to make plans to leave.",
		"Please pick a day to leave.",
		"I can’t host you any longer.",
		"Please find another place, and tell me when you’re leaving.",
		"You can’t keep staying here. Please plan to leave.",
	],
	neutral: [
		"I know it takes some arranging, but I can’t host you any longer. Let me know what day you’ll be leaving.",
		"I hope staying here has helped. I need my place back now, so let’s pick a day for you to head out.",
		"It’s time to find somewhere else to stay. Let’s settle on a date so we can both plan.",
		"Sorry, I know it’s not great news, but I can’t have you stay any longer. Please start looking for somewhere else.",
		"It’s been a while, and I’m ready to have my home back to normal. When can you be out by?",
		"I know you’ve settled in, but I need my place to myself again. Please make plans to leave.",
		"I’ve hosted for as long as I can. I need you to find somewhere else, so let’s pick a day.",
	],
	warm: [
		"I know packing up is a hassle, and I’m sorry to put it on you. I need my home back, so it’s time to plan on leaving. Can we pick a date together?",
		"I’m glad I could give you somewhere to stay. I can’t keep hosting, though, so I need you to find another place. I hope the next one’s a good one.",
		"I know leaving takes some figuring out, and I feel for you. I can’t have you stay any longer. Can we agree on a day?",
		"I don’t want you to feel unwanted, I just really need my space back. It’s time to find somewhere else to stay. I hope you land somewhere good.",
		"I know you’ve gotten comfortable here, and I’m glad you could. I need my space back now, so please pick a day to leave. I think it’ll do us both good.",
		"I know this gives you something new to sort out, and I’m sorry for that. I can’t host you any longer. I’d love to end the stay on a good note.",
		"Living out of someone else’s home can’t be easy for you either. I need you to make plans to leave, and I hope it all goes smoothly.",
	],
};

/** For a guest who came for a few hours. */
export const END_OF_VISIT_TEMPLATES: TemplateSet = {
	cold: [
		"It’s time to head home.",
		"I need you to head out now.",
		"It’s time to say goodbye.",
		"Let’s wrap it up. Please get ready to go.",
		"I need my place to myself now.",
		"Please start heading home.",
		"Let’s call it a day. It’s time to go.",
	],
	neutral: [
		"Thanks for coming by. I need to wind down now, so let’s call it a day.",
		"I know time can slip away. I’m ready to have my place to myself, so please start heading home.",
		"Sorry to break things up, but I need you to head out now. Get home safe.",
		"I know we could keep going, but it’s time to head home. Thanks for coming.",
		"I know you might not be ready to go, but I’m done for the day. Time to head out.",
		"I appreciate you coming over, and now it’s time to say goodbye. Have a safe trip home.",
		"Thanks for the visit. I need some quiet now, so I’m going to send you home.",
	],
	warm: [
		"I’m glad you feel so comfortable here. I do need to send you home now, though. Thank you for coming.",
		"I know it’s no fun leaving when you’re settled in. I do need to wrap up now. Thanks for making the time, and get home safe.",
		"I can tell you’re happy to keep going, and I hate to cut it short. I need my place to myself now. Safe trip home.",
		"It was really nice of you to come over. I’m ready to wind down, so it’s time to head home. Sorry to kick you out.",
		"I’m glad you’ve had a good time, and I’m sorry to be the one to end it. I need you to head out now. Thanks for the company.",
		"It’s so easy to lose track of time, and I don’t want you to feel unwelcome. I just need to call it a day. Have a safe trip back.",
		"I know you’d have liked to stay longer. It’s time for me to say goodbye, though. I’m glad you came by.",
	],
};
