export type PlaceholderKind = "PERSON" | "EMAIL" | "PHONE";

/** Maps each placeholder, such as "[EMAIL_2]", to the text that the user typed. */
export type Placeholders = ReadonlyMap<string, string>;

/** Also matches the template slots that a language model invents, such as "[Your name]". */
export const PLACEHOLDER_PATTERN = /\[[A-Za-z][^[\]\n]{0,39}\]/g;
