import { createHash } from "node:crypto";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { chromium } from "@playwright/test";
import { BRAND_COLORS, COLORS } from "@/theme/colors";
import { findChromiumPath } from "./find-chromium";

type ImageSpec = { name: string; size: number; background?: string; html?: string };

const ASSETS_DIRECTORY = join(__dirname, "../assets");
const LOGO_SVG = readFileSync(join(ASSETS_DIRECTORY, "logo.svg"), "utf8");
const ICON_SIZE = 1024;
const ICON_LOGO_WIDTH_PERCENT = 66;
const ICON_LOGO_OFFSET_PERCENT = -6;
/** Android shows only the central 72 dp of an adaptive icon's 108 dp. */
const ADAPTIVE_SCALE = 72 / 108;
const GRAIN_SIZE = 256;
const GRAIN_SEED = "leeway";
const GRAIN_COLORS = ["#00000012", "#00000006", "#FFFFFF06", "#FFFFFF12"];

function createGradientCss(scale: number): string {
	const shape = `${125 * scale}% ${56 * scale}% at 50% ${50 + 64 * scale}%`;
	const { yellow, orange, purple, blue } = BRAND_COLORS;
	const stops = `${yellow} 0%, ${orange} 26%, ${purple} 46%, ${blue} 62%, transparent 100%`;
	return `radial-gradient(${shape}, ${stops}), ${COLORS.dark.background}`;
}

function createLogoHtml(widthPercent: number, verticalOffsetPercent = 0): string {
	return `<div style="width: ${widthPercent}vw; translate: 0 ${verticalOffsetPercent}vh">${LOGO_SVG}</div>`;
}

function createIconLogoHtml(scale: number): string {
	return createLogoHtml(ICON_LOGO_WIDTH_PERCENT * scale, ICON_LOGO_OFFSET_PERCENT * scale);
}

function applyWhiteFilter(html: string): string {
	return `<div style="filter: brightness(0) invert(1)">${html}</div>`;
}

/** Every pixel is independent of its neighbors, so the image tiles without a seam. */
function createGrainHtml(): string {
	const randomBytes = createHash("shake256", { outputLength: GRAIN_SIZE ** 2 })
		.update(GRAIN_SEED)
		.digest();
	const pixels = Array.from(randomBytes, (byte, index) => {
		const color = GRAIN_COLORS[byte % GRAIN_COLORS.length];
		return `<rect x="${index % GRAIN_SIZE}" y="${Math.floor(index / GRAIN_SIZE)}" width="1" height="1" fill="${color}"/>`;
	});
	return `<svg width="${GRAIN_SIZE}" height="${GRAIN_SIZE}">${pixels.join("")}</svg>`;
}

const IMAGE_SPECS: ImageSpec[] = [
	{ name: "icon", size: ICON_SIZE, background: createGradientCss(1), html: createIconLogoHtml(1) },
	{ name: "adaptive-icon", size: ICON_SIZE, html: createIconLogoHtml(ADAPTIVE_SCALE) },
	{
		name: "adaptive-icon-background",
		size: ICON_SIZE,
		background: createGradientCss(ADAPTIVE_SCALE),
	},
	{
		name: "monochrome-icon",
		size: ICON_SIZE,
		html: applyWhiteFilter(createIconLogoHtml(ADAPTIVE_SCALE)),
	},
	{ name: "splash-icon", size: ICON_SIZE, html: createLogoHtml(80) },
	{ name: "notification-icon", size: 96, html: applyWhiteFilter(createLogoHtml(96)) },
	{ name: "grain", size: GRAIN_SIZE, html: createGrainHtml() },
];

async function renderImages(): Promise<void> {
	const browser = await chromium.launch({ executablePath: findChromiumPath() });
	try {
		const page = await browser.newPage();
		for (const { name, size, background = "none", html = "" } of IMAGE_SPECS) {
			const outputPath = join(ASSETS_DIRECTORY, "images", `${name}.png`);
			await page.setViewportSize({ width: size, height: size });
			await page.setContent(`
				<style>
					body { margin: 0; height: 100vh; display: grid; place-items: center; background: ${background} }
					svg { display: block }
				</style>
				<body>${html}</body>`);
			await page.screenshot({ path: outputPath, omitBackground: true });
			console.log(`Wrote ${outputPath}`);
		}
	} finally {
		await browser.close();
	}
}

renderImages();
