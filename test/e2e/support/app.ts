import { expect } from "@playwright/test";

export const VENT_TEXT =
	"Dana just assumed I’d help her move on Saturday. It’s my first day off in weeks and I’m so tired. Why am I always the one who says yes??";

export function getApp(page) {
	return page.getByTestId("app");
}

export function getControl(page, role, name) {
	return getApp(page).getByRole(role, { name, exact: true });
}

export function getButton(page, name) {
	return getControl(page, "button", name);
}

/** Inactive tabs stay in the page with aria-hidden, so their text is excluded. */
export function getText(page, text) {
	return getApp(page)
		.getByText(text, { exact: true })
		.and(page.locator(":not([aria-hidden=true] *)"));
}

export function getVentField(page) {
	return getControl(page, "textbox", "Your vent");
}

export async function pressButton(page, name) {
	await getButton(page, name).click();
}

export async function openTab(page, name) {
	await getApp(page).getByRole("tab", { name }).click();
}

export async function pressDevControl(page, groupName, label) {
	await page
		.getByTestId("dev-controls")
		.getByRole("group", { name: new RegExp(`^${groupName}`) })
		.getByText(label, { exact: true })
		.dispatchEvent("click");
}

/** Opens a fresh install. fakes and launch preset the dev controls. */
export async function launchApp(page, { fakes = {}, launch = {} } = {}) {
	await page.addInitScript(
		(states) => {
			for (const [key, state] of Object.entries(states)) {
				if (!localStorage.getItem(key))
					localStorage.setItem(key, JSON.stringify({ state, version: 0 }));
			}
		},
		{ "leeway-fakes": fakes, "leeway-launch": launch },
	);
	await page.goto("/");
}

/** Opens a fresh install and leaves Welcome. */
export async function startApp(page, options = {}) {
	await launchApp(page, options);
	await pressButton(page, "Start venting");
	await expect(getVentField(page)).toBeVisible();
}

export async function submitVent(page, { text = VENT_TEXT, label = "Dana" } = {}) {
	await getControl(page, "textbox", "Who is this about").fill(label);
	await getVentField(page).fill(text);
	await pressButton(page, "Glaze");
}

export async function rewriteVent(page, input = {}) {
	await submitVent(page, input);
	await expect(getButton(page, "Done")).toBeVisible();
}

export async function sealVent(page, input = {}) {
	await rewriteVent(page, input);
	await pressButton(page, "Seal");
	await pressButton(page, /^Seal until/);
	await expect(getControl(page, "heading", "Orbit")).toBeVisible();
}

/** Leaves Results open on the fifth generation. */
export async function exhaustDailyLimit(page) {
	await rewriteVent(page);
	for (const generation of [2, 3, 4, 5]) {
		await pressButton(page, "Regenerate");
		await expect(getText(page, `${generation} / ${generation}`)).toBeVisible();
	}
}
