import { act, fireEvent, screen } from "@testing-library/react-native";
import { getMockContext, renderRouter } from "expo-router/testing-library";
import { NativeDateTimePicker } from "@/components/seals/native-date-time-picker";
import { ServicesContext } from "@/contexts/services-context";
import type { FakeState } from "@/dev/fakes/fake-state";
import { type ActionContext, openActionContext } from "@/src/actions/action-context";
import { updateSettings } from "@/src/actions/settings";
import type { Settings } from "@/src/domain/settings";
import type { Services } from "@/src/services/services";
import { createTestServices } from "./create-test-services";
import { microphone } from "./native-modules/audio";

export const LAUNCH_TIME = new Date(2027, 0, 12, 9, 0);

/** Exceeds the longest chain of renders that each wait for a query or a navigation. */
const FLUSH_ROUND_COUNT = 8;

// With a cold cache, transforming the app is slow. Loading it here keeps that out of test timeouts.
const routeModules = getMockContext("./app");
for (const routePath of routeModules.keys()) routeModules(routePath);

type AppOptions = {
	url?: string;
	fakeState?: Partial<FakeState>;
	settings?: Partial<Settings>;
	services?: Partial<Services>;
	/** Fills the database before the app starts. */
	seed?: (context: ActionContext) => Promise<unknown>;
};

/** Runs the renders, queries and zero-delay timers that are pending. */
export async function flushUpdates() {
	for (let round = 0; round < FLUSH_ROUND_COUNT; round += 1) {
		await act(() => jest.advanceTimersByTimeAsync(1));
	}
}

export async function advanceTime(durationMs: number) {
	await act(() => jest.advanceTimersByTimeAsync(durationMs));
	await flushUpdates();
}

/** Runs an event that comes from outside React, and waits for the app's reaction. */
export async function dispatchEvent(emitEvent: () => unknown) {
	await act(async () => void emitEvent());
	await flushUpdates();
}

export function getButton(name: string | RegExp) {
	return screen.getByRole("button", { name });
}

export function queryButton(name: string | RegExp) {
	return screen.queryByRole("button", { name });
}

export function queryHeading(name: string | RegExp) {
	return screen.queryByRole("heading", { name });
}

export async function pressControl(role: string, name: string | RegExp) {
	fireEvent.press(screen.getByRole(role, { name }));
	await flushUpdates();
}

export function pressButton(name: string | RegExp) {
	return pressControl("button", name);
}

/** Both presses arrive before the next render. */
export async function pressButtonTwice(name: string | RegExp) {
	const button = getButton(name);
	await dispatchEvent(() => {
		fireEvent.press(button);
		fireEvent.press(button);
	});
}

export async function enterText(label: string, text: string) {
	fireEvent.changeText(screen.getByLabelText(label), text);
	await flushUpdates();
}

/** Starts the app past Welcome, on a real SQLite file, with fakes for the rest of the device. */
export async function renderApp({ url = "/", ...options }: AppOptions = {}) {
	jest.useFakeTimers({ now: LAUNCH_TIME });
	const device = createTestServices(options.fakeState);
	microphone.onFileCreated = (uri) => device.files.recordingUris.push(uri);
	const context = await openActionContext(device.services);
	await updateSettings(context, { welcomeCompleted: true, ...options.settings });
	await options.seed?.(context);
	const services = {
		...device.services,
		...options.services,
		DateTimePicker: NativeDateTimePicker,
	};

	async function launchApp(initialUrl: string) {
		renderRouter("./app", {
			initialUrl,
			wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
		});
		await flushUpdates();
	}

	await launchApp(url);
	return {
		...device,
		/** A second connection to the app's database, for assertions. */
		context,
		setFakeState: (changes: Partial<FakeState>) =>
			dispatchEvent(() => device.store.setState(changes)),
		async restartApp() {
			screen.unmount();
			await flushUpdates();
			await launchApp("/");
		},
	};
}
