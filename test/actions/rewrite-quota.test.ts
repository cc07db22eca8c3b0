import { changeIntent, regenerateReplies } from "@/src/actions/rewrite";
import { setTimeZone } from "@/test/support/set-time-zone";
import {
	app,
	countRemainingRewrites,
	restartApp,
	rewriteText,
	setClock,
	setEntitlement,
} from "./test-app";

async function spendRewrites(rewriteCount: number) {
	for (let index = 0; index < rewriteCount; index++) await rewriteText();
}

async function repeatIntentChange(changeCount: number) {
	for (let index = 0; index < changeCount; index++) {
		await changeIntent(app.context, { intent: "cancel_plans" });
	}
}

test("a rewrite and a regeneration each cost one rewrite", async () => {
	await rewriteText();
	await regenerateReplies(app.context);
	expect(await countRemainingRewrites()).toBe(3);
});

test("the count survives a restart", async () => {
	await rewriteText();
	await restartApp();
	expect(await countRemainingRewrites()).toBe(4);
});

test("the daily limit comes from flags", async () => {
	jest.spyOn(app.context.flags, "getDailyRewriteLimit").mockReturnValue(2);
	expect(await countRemainingRewrites()).toBe(2);
});

test.each([
	["a rewrite", () => rewriteText()],
	["a regeneration", () => regenerateReplies(app.context)],
])("at the limit, %s is refused before any request", async (_name, action) => {
	await spendRewrites(5);
	await expect(action()).rejects.toMatchObject({ kind: "limit_reached" });
	expect(app.store.getState().rewriteRequests).toHaveLength(5);
});

test("Pro has no limit", async () => {
	await setEntitlement("pro");
	await spendRewrites(6);
	expect(app.store.getState().rewriteRequests).toHaveLength(6);
});

test.each([
	["America/Los_Angeles", "2026-06-11T00:00:00-07:00"],
	["Asia/Kathmandu", "2026-06-11T00:00:00+05:45"],
	["Pacific/Kiritimati", "2026-06-11T00:00:00+14:00"],
])("in %s, the count resets at local midnight", async (timeZone, midnight) => {
	setTimeZone(timeZone);
	setClock(Date.parse(midnight) - 23 * 3_600_000);
	await rewriteText();
	setClock(Date.parse(midnight) - 1);
	expect(await countRemainingRewrites()).toBe(4);
	setClock(midnight);
	expect(await countRemainingRewrites()).toBe(5);
});

test.each([
	[3, 4],
	[4, 3],
	[7, 3],
	[8, 2],
])("a rewrite and %d intent changes leave %d rewrites", async (changeCount, expectedCount) => {
	await rewriteText();
	await repeatIntentChange(changeCount);
	expect(await countRemainingRewrites()).toBe(expectedCount);
});

test("at the limit, only the three free intent changes are allowed", async () => {
	await spendRewrites(5);
	await repeatIntentChange(3);
	await expect(repeatIntentChange(1)).rejects.toMatchObject({ kind: "limit_reached" });
});

test("a restart does not renew the free intent changes", async () => {
	await rewriteText();
	await repeatIntentChange(3);
	await restartApp();
	await repeatIntentChange(1);
	expect(await countRemainingRewrites()).toBe(3);
});
