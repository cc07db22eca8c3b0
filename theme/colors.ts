export type ColorScheme = "light" | "dark";

const LIGHT_COLORS = {
	background: "#FFFFFF",
	surface: "#F3F3F6",
	surfaceRaised: "#FFFFFF",
	/** The background of sheets and dialogs. */
	overlay: "#FFFFFF",
	scrim: "#00000070",
	placeholderCore: "#1111144F",
	placeholderBlur: "#11111466",
	switchTrack: "#C2C2CB",
	border: "#E2E2E8",
	text: "#111114",
	textSecondary: "#62626C",
	primary: "#17171B",
	onPrimary: "#FFFFFF",
	error: "#C62828",
	cold: "#1A5DBE",
	coldTint: "#EAF2FE",
	neutral: "#6742C4",
	neutralTint: "#F2EDFD",
	warm: "#AD410C",
	warmTint: "#FEF0E5",
	transparent: "transparent",
};

export type Colors = typeof LIGHT_COLORS;

export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
	background: "#050507",
	surface: "#1A1A1E",
	surfaceRaised: "#2B2B31",
	overlay: "#0E0E11",
	scrim: "#000000B3",
	placeholderCore: "#F7F7F84F",
	placeholderBlur: "#F7F7F866",
	switchTrack: "#5A5A64",
	border: "#2E2E34",
	text: "#F7F7F8",
	textSecondary: "#A5A5AF",
	primary: "#EDEDF0",
	onPrimary: "#111114",
	error: "#FF7B72",
	cold: "#82BAFF",
	coldTint: "#0F1B2E",
	neutral: "#C0A8FF",
	neutralTint: "#1B152D",
	warm: "#FFB27A",
	warmTint: "#2A190F",
	transparent: "transparent",
};

export const COLORS: Record<ColorScheme, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** The colors of the logo and the gradient, which are the same in both schemes. */
export const BRAND_COLORS = {
	yellow: "#FFC46B",
	orange: "#FF8A5B",
	purple: "#B678F5",
	blue: "#4C8DF6",
};
