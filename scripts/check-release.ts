// Checks the iOS and Android bundles that `expo export --source-maps --dump-assetmap` wrote to dist/.
import assert from "node:assert/strict";
import { readFileSync, statSync } from "node:fs";
import { FONT_FAMILIES } from "@/theme/typography";

const MAX_BUNDLE_BYTES = 7_000_000;
const NON_PRODUCTION_PATH = /^\/(dev|test|scripts)\//;

type ExportMetadata = { fileMetadata: Record<"ios" | "android", { bundle: string }> };
type AssetMap = Record<string, { name: string }>;

function readExportedJson<Content>(path: string): Content {
	return JSON.parse(readFileSync(`dist/${path}`, "utf8"));
}

function checkBundle(platform: "ios" | "android"): void {
	const { bundle } = readExportedJson<ExportMetadata>("metadata.json").fileMetadata[platform];
	const { sources } = readExportedJson<{ sources: string[] }>(`${bundle}.map`);
	const byteCount = statSync(`dist/${bundle}`).size;
	console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB from ${sources.length} modules`);

	assert(bundle.endsWith(".hbc"), `${bundle} is not Hermes bytecode`);
	assert(byteCount <= MAX_BUNDLE_BYTES, `${bundle} exceeds ${MAX_BUNDLE_BYTES} bytes`);
	assert(sources.includes("/index.tsx"), `${bundle} lacks the production entry point /index.tsx`);
	assert.deepEqual(
		sources.filter((path) => NON_PRODUCTION_PATH.test(path)),
		[],
	);
	assert.equal(
		sources.some((path) => path.includes("@react-native-ai/apple")),
		platform === "ios",
		"@react-native-ai/apple must be in the iOS bundle only",
	);
}

function checkFonts(): void {
	const assetNames = Object.values(readExportedJson<AssetMap>("assetmap.json")).map(
		(asset) => asset.name,
	);
	assert.deepEqual(
		new Set(assetNames.filter((name) => name.startsWith("Inter"))),
		new Set(Object.values(FONT_FAMILIES)),
	);
}

checkBundle("ios");
checkBundle("android");
checkFonts();
