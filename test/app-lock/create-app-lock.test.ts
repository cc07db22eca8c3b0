import { createAppLock } from "@/src/app-lock/create-app-lock";
import { createTestServices } from "@/test/support/create-test-services";

function createTestLock(platform = "ios") {
	const { services, store } = createTestServices();
	services.appLifecycle.reportsPromptsAsBackground = platform === "android";
	const appLock = createAppLock(services);
	return {
		appLock,
		services,
		store,
		isLocked: () => !appLock.store.getState().isAuthenticated,
		async enterBackgroundAndReturn(durationMs = 1000) {
			store.setState({ appState: "background" });
			store.setState({ appState: "active", clockOffsetMs: durationMs });
		},
	};
}

async function createAuthenticatedLock(platform: string) {
	const testLock = createTestLock(platform);
	await testLock.appLock.authenticateUser();
	return testLock;
}

test("the app is locked at launch", () => {
	expect(createTestLock().isLocked()).toBe(true);
});

test.each([
	["authenticated", false],
	["passcode_missing", false],
	["rejected", true],
] as const)("after the result %s, isLocked is %s", async (authenticationResult, expected) => {
	const { appLock, store, isLocked } = createTestLock();
	store.setState({ authenticationResult });
	await appLock.authenticateUser();
	expect(isLocked()).toBe(expected);
});

test.each(["ios", "android"])("on %s, the background locks the app", async (platform) => {
	const { enterBackgroundAndReturn, isLocked } = await createAuthenticatedLock(platform);
	await enterBackgroundAndReturn();
	expect(isLocked()).toBe(true);
});

describe("on iOS", () => {
	test("the inactive state covers the app without locking it", async () => {
		const { appLock, store } = await createAuthenticatedLock("ios");
		store.setState({ appState: "inactive" });
		expect(appLock.store.getState()).toEqual({ isAuthenticated: true, visibility: "inactive" });
	});

	test("the background locks the app during a prompt too", async () => {
		const { appLock, enterBackgroundAndReturn, isLocked } = await createAuthenticatedLock("ios");
		await appLock.runSystemPrompt(enterBackgroundAndReturn);
		expect(isLocked()).toBe(true);
	});
});

describe("on Android", () => {
	let testLock: ReturnType<typeof createTestLock>;

	beforeEach(async () => {
		testLock = await createAuthenticatedLock("android");
	});

	test("a prompt does not lock the app", async () => {
		await testLock.appLock.runSystemPrompt(testLock.enterBackgroundAndReturn);
		expect(testLock.isLocked()).toBe(false);
	});

	test("a prompt that resolves before the app is active does not lock it", async () => {
		const { appLock, store, isLocked } = testLock;
		await appLock.runSystemPrompt(async () => store.setState({ appState: "background" }));
		store.setState({ appState: "active" });
		expect(isLocked()).toBe(false);
	});

	test.each([
		["lasts over two minutes", 121_000],
		["ends after the clock moved backwards", -60_000],
	])("a prompt that %s locks the app", async (_name, durationMs) => {
		await testLock.appLock.runSystemPrompt(() => testLock.enterBackgroundAndReturn(durationMs));
		expect(testLock.isLocked()).toBe(true);
	});

	test("a rejected prompt leaves no exemption", async () => {
		const prompt = testLock.appLock.runSystemPrompt(() => Promise.reject(new Error("failed")));
		await expect(prompt).rejects.toThrow("failed");
		await testLock.enterBackgroundAndReturn();
		expect(testLock.isLocked()).toBe(true);
	});

	test("a passcode entered after two minutes still unlocks the app", async () => {
		const { appLock, services, store, isLocked } = createTestLock("android");
		jest.spyOn(services.authenticator, "authenticateUser").mockImplementation(async () => {
			store.setState({ appState: "background" });
			store.setState({ clockOffsetMs: 121_000 });
			return "authenticated";
		});
		await appLock.authenticateUser();
		store.setState({ appState: "active" });
		expect(isLocked()).toBe(false);
	});
});
