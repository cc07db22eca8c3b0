const expoPreset = require("jest-expo/jest-preset");

const ESM_PACKAGES = [
	"react-native",
	"@react-native",
	"expo",
	"@expo",
	"standard-navigation",
	"@shopify/flash-list",
	"lucide-react-native",
	"nanoid",
	"p-limit",
	"yocto-queue",
];
const NATIVE_TEST_DIRECTORIES = ["screens", "services"];

const sharedConfig = {
	transformIgnorePatterns: [
		`/node_modules/(?!(${ESM_PACKAGES.join("|")}))`,
		...expoPreset.transformIgnorePatterns.slice(1),
	],
	moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
};

function createNativeProject(platform, fileNamePattern) {
	const caller = { name: "metro", bundler: "jest", platform };
	return {
		...sharedConfig,
		displayName: platform,
		preset: `jest-expo/${platform}`,
		testMatch: NATIVE_TEST_DIRECTORIES.map(
			(name) => `<rootDir>/test/${name}/**/${fileNamePattern}.test.{ts,tsx}`,
		),
		moduleNameMapper: {
			...sharedConfig.moduleNameMapper,
			// Metro uses these sources. The worklets plugin misses the gestures of the CommonJS build.
			"^(react-native-gesture-handler)$": "$1/src",
			"^(react-native-gesture-handler)/(ReanimatedSwipeable)$": "$1/src/components/$2",
		},
		setupFilesAfterEnv: ["<rootDir>/test/support/set-up-native-tests.ts"],
		transform: {
			"/node_modules/.+\\.m?[jt]sx?$": ["babel-jest", { caller }],
			// As in the release bundle, the UI goes through the React Compiler.
			"/(app|components|contexts|hooks|theme)/.+\\.tsx?$": [
				"babel-jest",
				{ caller: { ...caller, supportsReactCompiler: true } },
			],
		},
	};
}

module.exports = {
	// With a cold cache, the first screen test transforms the modules that React Native loads lazily.
	testTimeout: 180_000,
	projects: [
		{
			...sharedConfig,
			displayName: "node",
			testEnvironment: "node",
			testMatch: ["<rootDir>/test/**/*.test.ts"],
			testPathIgnorePatterns: NATIVE_TEST_DIRECTORIES.map((name) => `/test/${name}/`),
		},
		// A test file runs as iOS, a *.android.test file as Android, and a *.native.test file as both.
		createNativeProject("ios", "!(*.android)"),
		createNativeProject("android", "*.{android,native}"),
	],
};
