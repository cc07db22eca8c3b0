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

module.exports = {
	// With a cold transform cache, the first screen test compiles the whole app.
	testTimeout: 180_000,
	projects: [
		{
			...sharedConfig,
			displayName: "node",
			testEnvironment: "node",
			testMatch: ["<rootDir>/test/**/*.test.ts"],
			testPathIgnorePatterns: NATIVE_TEST_DIRECTORIES.map((name) => `/test/${name}/`),
		},
		{
			...sharedConfig,
			displayName: "native",
			preset: "jest-expo",
			testMatch: NATIVE_TEST_DIRECTORIES.map((name) => `<rootDir>/test/${name}/**/*.test.{ts,tsx}`),
			transform: { "\\.mjs$": "babel-jest" },
		},
	],
};
