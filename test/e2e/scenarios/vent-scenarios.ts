import {
	exhaustDailyLimit,
	getControl,
	getVentField,
	pressDevControl,
	rewriteVent,
	submitVent,
	VENT_TEXT,
} from "../support/app";

const typeVent = (page) => getVentField(page).fill(VENT_TEXT);
const waitForRecording = (page) => page.getByText("0:03 / 1:00").waitFor();
const WITH_SERVER = { hasDefaultServer: true };

function removeMicrophone(page) {
	return page.evaluate(() => {
		navigator.mediaDevices.getUserMedia = () => Promise.reject(new Error("No audio input device"));
	});
}

export const VENT_SCENARIOS = {
	welcome: { isFirstLaunch: true, expected: "Start venting" },
	"welcome-server": {
		isFirstLaunch: true,
		launch: WITH_SERVER,
		expected: "Keep everything on this phone",
	},
	"vent-empty": { expected: "5 of 5 left" },
	"vent-replies-waiting": { steps: [rewriteVent, "Back"], expected: "View replies" },
	"vent-cleared": { steps: [typeVent, "Clear"], expected: "Undo" },
	"vent-too-long": {
		steps: [
			(page) =>
				getControl(page, "textbox", "Who is this about").fill(
					"".padEnd(41, "The whole committee "),
				),
			(page) => getVentField(page).fill("".padEnd(2001, `${VENT_TEXT} `)),
		],
		expected: "2,001 / 2,000",
	},
	"vent-offline": {
		launch: WITH_SERVER,
		fakes: { isOnline: false },
		steps: [typeVent],
		expected: "Needs a connection to glaze",
	},
	"vent-limit": { steps: [exhaustDailyLimit, "Back", "Glaze"], expected: "That’s today’s five" },
	"vent-request-preview": {
		launch: WITH_SERVER,
		steps: [
			(page) => getVentField(page).fill("Stop emailing me at me@example.com and calling 555-0142."),
			"See what’s sent",
		],
		expected: "What’s sent",
	},
	"vent-safety-self-harm": {
		steps: [(page) => submitVent(page, { text: "I want to kill myself." })],
		expected: "Continue to replies",
	},
	"vent-safety-abuse": {
		steps: [(page) => submitVent(page, { text: "He hit me again and I’m scared to go home." })],
		expected: "Continue to replies",
	},
	"voice-recording": { steps: [typeVent, "Speak instead", waitForRecording], expected: /\/ 1:00$/ },
	"voice-transcribing": {
		fakes: { transcriberMode: "hang" },
		steps: ["Speak instead", "Finish recording"],
		expected: "Transcribing on this phone…",
	},
	"voice-failed": {
		fakes: { transcriberMode: "fail" },
		steps: ["Speak instead", "Finish recording"],
		expected: "Couldn’t transcribe",
	},
	"voice-silent": {
		fakes: { transcriberMode: "silent" },
		steps: ["Speak instead", "Finish recording"],
		expected: "We didn’t catch anything",
	},
	"voice-recording-failed": {
		steps: [removeMicrophone, "Speak instead"],
		expected: "Couldn’t record",
	},
	"voice-denied": { fakes: { microphonePermission: "blocked" }, expected: "Microphone is off" },
	"voice-unsupported": {
		fakes: { transcriberMode: "unsupported" },
		steps: ["Speak instead"],
		expected: "Voice isn’t available here",
	},
	"voice-language-missing": {
		fakes: { transcriberMode: "language_missing" },
		steps: ["Speak instead"],
		expected: "Download",
	},
	"voice-language-download": {
		fakes: { transcriberMode: "language_missing", isOnline: false },
		steps: ["Speak instead", "Download"],
		expected: "Getting your language…",
	},
	results: { steps: [rewriteVent, "Copy Neutral reply"], expected: "Copied" },
	"results-loading": {
		launch: WITH_SERVER,
		fakes: { rewriteMode: "hang" },
		steps: [submitVent],
		expected: "Finding calmer words…",
	},
	"results-failed": {
		launch: WITH_SERVER,
		fakes: { rewriteMode: "fail" },
		steps: [submitVent],
		expected: "Retry",
	},
	"results-editing": { steps: [rewriteVent, "Edit Cold reply"], expected: "Done" },
	"results-intents": { steps: [rewriteVent, "Choose what to say"], expected: "Plans" },
	"results-non-english": {
		steps: [
			(page) =>
				rewriteVent(page, { text: "No quiero ir a la fiesta y no sé cómo decírselo.", label: "" }),
		],
		expected: "These replies are English only",
	},
	"results-limit": { steps: [exhaustDailyLimit, "Regenerate"], expected: "That’s today’s five" },
	"results-regenerate-failed": {
		launch: WITH_SERVER,
		steps: [
			rewriteVent,
			(page) => pressDevControl(page, "Rewrite server", "malformed"),
			"Regenerate",
		],
		expected: "Retry",
	},
};
