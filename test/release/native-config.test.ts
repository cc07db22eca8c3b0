import { execFile } from "node:child_process";
import { existsSync } from "node:fs";
import { join } from "node:path";
import { promisify } from "node:util";
import { AndroidConfig } from "expo/config-plugins";

const PROJECT_ROOT = join(__dirname, "../..");

const PERMISSIONS_BY_FEATURE = {
	microphone: ["android.permission.RECORD_AUDIO", "android.permission.MODIFY_AUDIO_SETTINGS"],
	reminders: ["android.permission.POST_NOTIFICATIONS", "android.permission.RECEIVE_BOOT_COMPLETED"],
	biometrics: ["android.permission.USE_BIOMETRIC", "android.permission.USE_FINGERPRINT"],
	// expo-screen-capture registers a callback at startup that requires this permission.
	appSwitcherPrivacy: ["android.permission.DETECT_SCREEN_CAPTURE"],
	network: ["android.permission.INTERNET", "android.permission.ACCESS_NETWORK_STATE"],
	billing: ["com.android.vending.BILLING"],
	haptics: ["android.permission.VIBRATE"],
};

async function runJsonCommand(modulePath, args) {
	const { stdout } = await promisify(execFile)(
		process.execPath,
		[require.resolve(modulePath), ...args, "--json"],
		{
			cwd: PROJECT_ROOT,
			env: { ...process.env, EXPO_OFFLINE: "1" },
		},
	);
	return JSON.parse(stdout);
}

function runAutolinking(command, platform) {
	return runJsonCommand("expo/bin/autolinking", [command, "--platform", platform]);
}

async function loadNativeProjects() {
	const [config, apple, android, reactNative] = await Promise.all([
		runJsonCommand("expo/bin/cli", ["config", "--type", "introspect"]),
		runAutolinking("resolve", "apple"),
		runAutolinking("resolve", "android"),
		runAutolinking("react-native-config", "android"),
	]);
	return {
		...config._internal.modResults,
		appleModules: apple.modules,
		androidLibraries: [
			...android.modules.flatMap((module) => module.projects ?? []),
			...Object.values(reactNative.dependencies).flatMap(
				({ platforms }) => platforms.android ?? [],
			),
		],
	};
}

function readLibraryManifests(libraries) {
	const paths = libraries.map(({ sourceDir }) => join(sourceDir, "src/main/AndroidManifest.xml"));
	return Promise.all(paths.filter(existsSync).map(AndroidConfig.Manifest.readAndroidManifestAsync));
}

function getBlockedPermissions({ manifest }) {
	return manifest["uses-permission"]
		.filter(({ $ }) => $["tools:node"] === "remove")
		.map(({ $ }) => $["android:name"]);
}

let projects: Awaited<ReturnType<typeof loadNativeProjects>>;

beforeAll(async () => {
	projects = await loadNativeProjects();
});

describe("Android", () => {
	function getApplication() {
		return AndroidConfig.Manifest.getMainApplicationOrThrow(projects.android.manifest);
	}

	it("requests exactly the permissions in use after the library manifests merge", async () => {
		const { manifest } = projects.android;
		const blockedPermissions = getBlockedPermissions(manifest);
		const permissions = [manifest, ...(await readLibraryManifests(projects.androidLibraries))]
			.flatMap(AndroidConfig.Permissions.getPermissions)
			.filter((permission) => !blockedPermissions.includes(permission));
		expect(new Set(permissions)).toEqual(new Set(Object.values(PERMISSIONS_BY_FEATURE).flat()));
	});

	// Gradle downloads these libraries, so their manifests are not in node_modules.
	it.each([
		["com.google.android.c2dm.permission.RECEIVE", "firebase-messaging"],
		["android.permission.WAKE_LOCK", "firebase-messaging"],
		["com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE", "installreferrer"],
		["android.permission.READ_APP_BADGE", "ShortcutBadger"],
	])("blocks %s from %s", (permission) => {
		expect(getBlockedPermissions(projects.android.manifest)).toContain(permission);
	});

	it("declares no background audio service", () => {
		expect(getApplication()).not.toHaveProperty("service");
	});

	it("disables backup", () => {
		expect(getApplication().$["android:allowBackup"]).toBe("false");
	});

	it("excludes the database from device transfer, which ignores allowBackup", () => {
		expect(getApplication().$["android:dataExtractionRules"]).toBe(
			"@xml/secure_store_data_extraction_rules",
		);
	});

	it("builds SQLite with SQLCipher", () => {
		expect(projects.android.gradleProperties).toContainEqual(
			expect.objectContaining({ key: "expo.sqlite.useSQLCipher", value: "true" }),
		);
	});

	it("autolinks the store-billing module", () => {
		const library = projects.androidLibraries.find(({ name }) => name === "store-billing");
		expect(library.modules).toMatchObject([
			{ classifier: "expo.modules.storebilling.StoreBillingModule" },
		]);
	});
});

describe("iOS", () => {
	function getUsageDescriptions() {
		const entries = Object.entries(projects.ios.infoPlist);
		return Object.fromEntries(entries.filter(([key]) => key.endsWith("UsageDescription")));
	}

	it("asks only for Face ID, the microphone and speech recognition", () => {
		expect(Object.keys(getUsageDescriptions()).sort()).toEqual([
			"NSFaceIDUsageDescription",
			"NSMicrophoneUsageDescription",
			"NSSpeechRecognitionUsageDescription",
		]);
	});

	it("shows no library's default usage description", () => {
		expect(Object.values(getUsageDescriptions())).not.toContainEqual(
			expect.stringContaining("$(PRODUCT_NAME)"),
		);
	});

	it("declares no background mode", () => {
		expect(projects.ios.infoPlist).not.toHaveProperty("UIBackgroundModes");
	});

	it("has no push or other entitlement", () => {
		expect(projects.ios.entitlements).toEqual({});
	});

	it("builds SQLite with SQLCipher", () => {
		expect(projects.ios.podfileProperties["expo.sqlite.useSQLCipher"]).toBe("true");
	});

	it("autolinks the store-billing module", () => {
		const module = projects.appleModules.find(({ packageName }) => packageName === "store-billing");
		expect(module).toMatchObject({
			pods: [{ podName: "StoreBilling" }],
			modules: [{ class: "StoreBillingModule" }],
		});
	});
});
