import type { Locale } from "expo-localization";

/** Android's recognizer lists Mandarin as "cmn", while the phone's language settings use "zh". */
function normalizeLocale(locale: string): string {
	return locale.toLowerCase().replace(/^cmn-/, "zh-");
}

/** Returns the entry of locales that best matches deviceLocale, or undefined if none has its language. */
export function selectSpeechLocale(locales: string[], deviceLocale: Locale): string | undefined {
	const { languageTag, languageCode, regionCode } = deviceLocale;
	const variants = locales.filter(
		(locale) => normalizeLocale(locale).split("-")[0] === languageCode,
	);
	const defaultRegionCode = languageCode === "en" ? "US" : languageCode;
	const preferredLocales = [
		languageTag,
		`${languageCode}-${regionCode}`,
		`${languageCode}-${defaultRegionCode}`,
	];
	const [preferredVariant] = preferredLocales.flatMap((preferredLocale) =>
		variants.filter((variant) => normalizeLocale(variant) === normalizeLocale(preferredLocale)),
	);
	return preferredVariant ?? variants[0];
}
