import { screen } from "@testing-library/react-native";
import { CANNED_TRANSCRIPT } from "@/dev/fakes/fake-transcriber";
import { getDraftReplies } from "@/src/actions/draft";
import { microphone } from "@/test/support/native-modules/audio";
import {
	advanceTime,
	enterText,
	pressButton,
	queryButton,
	renderApp,
} from "@/test/support/render-app";
import { getVentField, openTab } from "./flows";

async function renderRecording(fakeState = {}) {
	const app = await renderApp({ fakeState });
	await pressButton("Speak instead");
	return app;
}

test("the bar shows the elapsed time", async () => {
	await renderRecording();
	await advanceTime(18_200);
	expect(screen.getByText("0:18 / 1:00")).toBeOnTheScreen();
});

test("the transcript is appended to the typed text", async () => {
	await renderRecording();
	await enterText("Your vent", "Ugh.");
	await pressButton("Finish recording");
	expect(getVentField()).toHaveDisplayValue(`Ugh. ${CANNED_TRANSCRIPT}`);
});

test("a dictated vent is stored as spoken", async () => {
	const { context } = await renderRecording();
	await pressButton("Finish recording");
	await pressButton("Glaze");
	expect(await getDraftReplies(context)).toMatchObject({ vent: { inputMode: "spoken" } });
});

test("a transcript that exceeds the length limit is not cut", async () => {
	await renderRecording();
	await enterText("Your vent", "a".repeat(1990));
	await pressButton("Finish recording");
	expect(getVentField().props.value).toContain(CANNED_TRANSCRIPT);
});

test.each([
	["the 60 s limit", () => advanceTime(60_250)],
	[
		"an interruption",
		() => {
			microphone.state = "paused";
			return advanceTime(250);
		},
	],
	["going to the background", (app) => app.setFakeState({ appState: "background" })],
	["changing tabs", () => openTab("Orbit").then(() => openTab("Vent"))],
])("%s stops the recorder and still transcribes", async (_name, endRecording) => {
	await endRecording(await renderRecording());
	expect(microphone.state).toBe("idle");
	expect(getVentField()).toHaveDisplayValue(CANNED_TRANSCRIPT);
});

test("Cancel stops the recorder without transcribing", async () => {
	await renderRecording();
	await pressButton("Cancel recording");
	expect(microphone.state).toBe("idle");
	expect(getVentField()).toHaveDisplayValue("");
});

test.each([
	["canned", "Cancel recording"],
	["canned", "Finish recording"],
	["silent", "Finish recording"],
	["fail", "Finish recording"],
])("in transcriber mode %s, %p deletes the audio file", async (transcriberMode, buttonName) => {
	const { files } = await renderRecording({ transcriberMode });
	expect(files.recordingUris).toHaveLength(1);
	await pressButton(buttonName);
	expect(files.recordingUris).toEqual([]);
});

test("a leftover audio file is deleted at launch", async () => {
	const { files, restartApp } = await renderApp();
	files.recordingUris.push("file:///cache/Audio/leftover.m4a");
	await restartApp();
	expect(files.recordingUris).toEqual([]);
});

test.each([
	["hang", "Transcribing on this phone…"],
	["silent", "We didn’t catch anything"],
	["fail", "Couldn’t transcribe"],
])("transcriber mode %s shows %p", async (transcriberMode, message) => {
	await renderRecording({ transcriberMode });
	await pressButton("Finish recording");
	expect(screen.getByText(message)).toBeOnTheScreen();
});

test("an unsupported phone gets an explanation instead of a permission prompt", async () => {
	const { store } = await renderRecording({ transcriberMode: "unsupported" });
	expect(screen.getByText("Voice isn’t available here")).toBeOnTheScreen();
	expect(store.getState().microphonePermission).toBe("requestable");
});

test("installing a missing language enables recording", async () => {
	await renderRecording({ transcriberMode: "language_missing" });
	await pressButton("Open settings");
	await pressButton("Speak instead");
	expect(microphone.state).toBe("recording");
});

test("a blocked microphone replaces the button with a hint", async () => {
	await renderApp({ fakeState: { microphonePermission: "blocked" } });
	expect(queryButton("Speak instead")).not.toBeOnTheScreen();
	expect(screen.getByText("Microphone is off")).toBeOnTheScreen();
});

test("allowing the microphone in system settings restores the button", async () => {
	await renderApp({ fakeState: { microphonePermission: "blocked" } });
	await pressButton("Allow in system settings");
	expect(queryButton("Speak instead")).toBeOnTheScreen();
});

test.each(["throw", "silent"])("start failure %p is reported", async (startFailure) => {
	microphone.startFailure = startFailure;
	await renderRecording();
	expect(screen.getByText("Couldn’t record")).toBeOnTheScreen();
});

test("recording works again after the recorder failed to start", async () => {
	microphone.startFailure = "throw";
	await renderRecording();
	microphone.startFailure = null;
	await pressButton("Speak instead");
	expect(microphone.state).toBe("recording");
});

test.each([
	["the tab", () => openTab("Orbit")],
	["the app", (app) => app.setFakeState({ appState: "background" })],
])(
	"recording does not start if the user leaves %s during the checks",
	async (_name, leaveScreen) => {
		const getAvailability = () => new Promise((resolve) => setTimeout(resolve, 1000, "available"));
		const app = await renderApp({ services: { transcriber: { getAvailability } } });
		await pressButton("Speak instead");
		await leaveScreen(app);
		await advanceTime(1000);
		expect(microphone.state).toBe("idle");
	},
);
