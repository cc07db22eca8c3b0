import { type FoldedText, getSourceRange } from "./fold-text";
import { getMatchRange, type TextRange } from "./text-match";
import { UNSPACED_SCRIPT } from "./unspaced-script";

/** The scripts that use spaces. As ranges, because each \p{L} in a pattern is slow to compile. */
const LETTER = String.raw`[a-z\u00DF-\u060B\u0620-\u0963\u0971-\u0DFF\u10A0-\u10FF\u1200-\u135F]`;
const ATOM = String.raw`(?:${LETTER}|[\d_])+`;
const DOT = String.raw`(?:\.| dot | ?[(\[]dot[)\]] ?)`;
const LOCAL_SEPARATOR = `(?:[.'+%&=#$*~-]{1,2}|${DOT}| underscore )`;
const LOCAL_PART = `(?:${ATOM}(?:${LOCAL_SEPARATOR}${ATOM})*(?:[.'+-](?=@))?|${UNSPACED_SCRIPT}+|"[^"]{1,64}"(?=@))`;

const DOMAIN_LABEL = `(?:${ATOM}(?:-+${ATOM})*|${UNSPACED_SCRIPT}+)`;
const SUBDOMAINS = `(?:${DOMAIN_LABEL}${DOT}){1,8}`;
const ANY_TLD = `(?:xn--${ATOM}|${LETTER}{2,}|${UNSPACED_SCRIPT}{2,6})`;
const COMMON_TLD = String.raw`(?:com|org|net|edu|gov|info|io|co|uk|ca|au|nz|ie|de|fr)\b`;
const MAIL_PROVIDER = String.raw`(?:gmail|googlemail|yahoo|hotmail|outlook|icloud|aol|proton(?:mail)?|gmx)\b`;
const IP_ADDRESS = String.raw`\[?\d{1,3}(?:\.\d{1,3}){3}\]?`;

/** The less a separator looks like "@", the more the domain must look like a mail domain. */
const HOST_FORMS = [
	String.raw`(?:@| ?[(\[]at[)\]] ?)(?:${SUBDOMAINS}${ANY_TLD}|${IP_ADDRESS})`,
	` ?@ ?${SUBDOMAINS}${COMMON_TLD}`,
	` ?@ ?${MAIL_PROVIDER}(?:[., ]{1,3}${COMMON_TLD})?`,
	`@${LETTER}${DOMAIN_LABEL}(?: ?[.,] ?${COMMON_TLD})?`,
	` at ${MAIL_PROVIDER}(?:${DOT}${ANY_TLD}){1,2}`,
	` at (?:${DOMAIN_LABEL} dot ){1,8}${COMMON_TLD}`,
];

// The host is optional so that a word without one is consumed once, which keeps the search linear.
const WORD_OR_EMAIL = new RegExp(`${LOCAL_PART}(${HOST_FORMS.join("|")})?`, "gu");

/** Returns the source ranges of email addresses, whether typed, obfuscated or dictated. */
export function findEmails(foldedText: FoldedText): TextRange[] {
	return [...foldedText.text.matchAll(WORD_OR_EMAIL)]
		.filter(([, host]) => host !== undefined)
		.map((match) => getSourceRange(foldedText, getMatchRange(match)));
}
