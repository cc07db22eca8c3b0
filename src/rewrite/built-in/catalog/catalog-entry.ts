import type { Relationship } from "@/src/domain/intent";
import type { Tier } from "@/src/domain/tier";

/** Reply text with `{slot}` references, shared by both relationships or written for each. */
export type Template = string | Record<Relationship, string>;

/** Variants at the same index are shown together, so they word the boundary differently. */
export type TemplateSet = Record<Tier, readonly Template[]>;

export type Slots = Record<string, Template>;

/** Alternative regular expression sources, matched as whole words against normalizeVent output. */
export type Patterns = readonly string[];

/** A specific case of an intent, such as one event or one favor. */
export type Situation = {
	/** The text of a cue's capture group, if it has one, fills the `{capture}` slot. */
	cues: Patterns;
	/** A match anywhere in the vent rules the situation out. */
	exclusions?: Patterns;
	/** A fallback is considered only if the other situations give no single result. */
	isFallback?: boolean;
	/** Overrides the entry's slots by name. */
	slots?: Slots;
	/** Replaces the entry's templates. */
	templates?: TemplateSet;
};

/** An intent's wording. Its own templates and slots must be true for all of its situations. */
export type CatalogEntry = {
	templates: TemplateSet;
	slots?: Slots;
	/** Where two cues overlap in the vent, the earlier situation takes precedence. */
	situations?: readonly Situation[];
	/**
	 * Matched against the cue's sentence, with CUE in place of the cue. A long vent requires a match,
	 * of COMPLAINT_CONTEXTS by default. In a short vent, a cue with a match outranks one without.
	 */
	contexts?: Patterns;
	/** None may match the cue's sentence, with CUE in place of the cue. */
	excludedContexts?: Patterns;
};
