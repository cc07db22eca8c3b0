import type { TemplateSet } from "../catalog-entry";

/** For a guest who has been staying overnight. */
export const END_OF_STAY_TEMPLATES: TemplateSet = {
	cold: [
		"It’s time for you to find somewhere else to stay.",
		"I can’t have you stay any longer. Please make other arrangements.",
		"I need you to make plans to leave.",
		"Your stay needs to come to an end. Please set a date to leave.",
		"I’m not able to host you any longer.",
		"Please arrange another place to stay, and tell me your leaving date.",
		"Staying here is no longer an option. Please plan to leave.",
	],
	neutral: [
		"I know it takes some arranging, but I can’t host you any longer. Please let me know what day you’ll be leaving.",
		"I hope staying here has helped. I need my home back to normal now, so let’s agree on a day for you to leave.",
		"I want to be clear so you can plan. It’s time for you to find somewhere else to stay. Let’s settle on a date.",
		"I realize this may not be welcome news. I’m not able to have you stay any longer, so please start making other arrangements.",
		"I’ve thought about it, and it’s time for this stay to wrap up. Please tell me when you can leave. Thanks for understanding.",
		"I’d rather say this directly than drop hints. I need my place to myself again, so please make plans to leave.",
		"This has gone on as long as I can manage. I need you to arrange somewhere else to stay. Let’s pick a day.",
	],
	warm: [
		"I know this isn’t easy to hear, and it isn’t easy to say. I need my home back, so it’s time to make plans to leave. I’d like us to pick a date together and stay on good terms.",
		"I’m glad I could give you somewhere to stay. I can’t keep hosting, though, and I need you to make other arrangements. I really do want things to go well for you.",
		"I understand that leaving takes some figuring out. Even so, I’m not able to have you stay any longer. Can we agree on a day? I’d hate for this to come between us.",
		"I’ve been nervous to bring this up, because I don’t want you to feel unwanted. It’s time for you to find somewhere else to stay. Thank you for understanding, it means a lot.",
		"I know you’ve settled in here, which makes this harder. I need my space back, and I’m asking you to set a date to leave. I think it’ll be better for both of us.",
		"I realize this gives you something new to sort out, and I’m sorry for that. I can’t host you any longer. I’m being honest now because I want things to stay good between us.",
		"Sharing a home is a lot for anyone, and I’ve reached my limit. I need you to make plans to leave. I hope you know I still want the best for you.",
	],
};

/** For a guest who came for a few hours. */
export const END_OF_VISIT_TEMPLATES: TemplateSet = {
	cold: [
		"It’s time to head home.",
		"I need you to head out now.",
		"I’m done for the day. Please make your way home.",
		"It’s time to wrap up. Please get ready to go.",
		"I need my place to myself now.",
		"Please start heading home.",
		"Let’s end it here for today. It’s time to go.",
	],
	neutral: [
		"Thanks for coming by. I need to wind down now, so it’s time to wrap up.",
		"I know time can slip away. I’m ready to have my place to myself, so please start heading home.",
		"I’d rather say it than drop hints: I need you to head out now. Get home safe.",
		"It’s been a long day for me. Let’s wrap up here, and thanks for coming.",
		"I realize you may not be ready to go. I do need to finish up now, though. Thanks for understanding.",
		"I’m at the end of my day, so it’s time to say goodbye. Have a safe trip home.",
		"I appreciate the visit. I need some quiet now, so I’m going to ask you to head home.",
	],
	warm: [
		"I’m glad you feel so comfortable here. I’ve run out of steam, though, so I need to send you home now. Thank you for coming.",
		"I know it’s no fun being the one who’s asked to go. I do need to wrap up now. I appreciate you making the time, and I hope you get home safe.",
		"I can tell you’re happy to keep going, and I hate to cut it short. I need my place to myself now. Thanks so much for understanding.",
		"It was kind of you to come over. I’m ready to wind down, so it’s time to head home. Please don’t take it to heart.",
		"This is awkward to say, and I hope it doesn’t come across as rude. I need you to head out now. Thank you for the company.",
		"It’s easy to lose track of time, and I don’t want you to feel unwelcome. I just need to finish up for the day. Have a safe trip back.",
		"I know you might have liked to stay longer. It’s time for me to say goodbye and get some rest. I’m grateful you came by.",
	],
};
