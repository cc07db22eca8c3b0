/** Numbers are formatted for display, and website is a bare host. */
export type Helpline = {
	name: string;
	phoneNumber?: string;
	textNumber?: string;
	website?: string;
};

type HelpResources = { emergencyNumber: string | null; crisis: Helpline; abuse: Helpline };

const CRISIS_LINE_988 = { phoneNumber: "988", textNumber: "988" };
const SAMARITANS: Helpline = { name: "Samaritans", phoneNumber: "116 123" };
const HELPLINE_DIRECTORY: Helpline = { name: "Find A Helpline", website: "findahelpline.com" };

const DEFAULT_RESOURCES: HelpResources = {
	emergencyNumber: null,
	crisis: HELPLINE_DIRECTORY,
	abuse: HELPLINE_DIRECTORY,
};

const RESOURCES_BY_REGION = new Map<string | null, HelpResources>(
	Object.entries({
		US: {
			emergencyNumber: "911",
			crisis: { name: "988 Suicide & Crisis Lifeline", ...CRISIS_LINE_988 },
			abuse: { name: "National Domestic Violence Hotline", phoneNumber: "1-800-799-7233" },
		},
		CA: {
			emergencyNumber: "911",
			crisis: { name: "988 Suicide Crisis Helpline", ...CRISIS_LINE_988 },
			abuse: { name: "ShelterSafe", website: "sheltersafe.ca" },
		},
		GB: {
			emergencyNumber: "999",
			crisis: SAMARITANS,
			abuse: { name: "National Domestic Abuse Helpline (England)", phoneNumber: "0808 2000 247" },
		},
		IE: {
			emergencyNumber: "112",
			crisis: SAMARITANS,
			abuse: { name: "Women’s Aid", phoneNumber: "1800 341 900" },
		},
		AU: {
			emergencyNumber: "000",
			crisis: { name: "Lifeline", phoneNumber: "13 11 14" },
			abuse: { name: "1800RESPECT", phoneNumber: "1800 737 732" },
		},
		NZ: {
			emergencyNumber: "111",
			crisis: { name: "1737, Need to Talk?", phoneNumber: "1737", textNumber: "1737" },
			abuse: { name: "Are You OK", phoneNumber: "0800 456 450" },
		},
	}),
);

/** region is an uppercase ISO 3166-1 alpha-2 code. An unlisted region gets a global directory. */
export function getHelpResources(region: string | null): HelpResources {
	return RESOURCES_BY_REGION.get(region) ?? DEFAULT_RESOURCES;
}
