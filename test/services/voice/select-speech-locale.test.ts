import { selectSpeechLocale } from "@/src/services/voice/select-speech-locale";

const LOCALES = [
	"cmn-Hans-CN",
	"cmn-Hant-TW",
	"de-AT",
	"de-DE",
	"en-AU",
	"en-GB",
	"en-US",
	"fil-PH",
	"ja-JP",
];

function selectLocale(languageTag, regionCode) {
	const [languageCode] = languageTag.split("-");
	return selectSpeechLocale(LOCALES, { languageTag, languageCode, regionCode });
}

describe("selectSpeechLocale", () => {
	it("prefers the exact language tag to the phone's region", () => {
		expect(selectLocale("en-GB", "AU")).toBe("en-GB");
	});

	it("falls back to the variant of the phone's region", () => {
		expect(selectLocale("en-IE", "GB")).toBe("en-GB");
	});

	it.each([
		["en-NL", "en-US"],
		["de-NL", "de-DE"],
	])("falls back from %s to the default variant %s", (languageTag, expectedLocale) => {
		expect(selectLocale(languageTag, "NL")).toBe(expectedLocale);
	});

	it("falls back to any variant of the language", () => {
		expect(selectLocale("ja", null)).toBe("ja-JP");
	});

	it("matches Android's code for Mandarin", () => {
		expect(selectLocale("zh-Hant-TW", "TW")).toBe("cmn-Hant-TW");
	});

	it("does not match a language code by its prefix", () => {
		expect(selectLocale("fi-FI", "FI")).toBeUndefined();
	});
});
