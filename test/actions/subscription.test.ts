import { isProUser } from "@/src/actions/plan";
import { getSettings } from "@/src/actions/settings";
import {
	manageSubscription,
	purchaseSubscription,
	refreshEntitlement,
	restorePurchases,
} from "@/src/actions/subscription";
import {
	advanceClockByHours,
	app,
	restartApp,
	rewriteText,
	START_TIME,
	setEntitlement,
} from "./test-app";

describe("with Pro cached", () => {
	beforeEach(() => setEntitlement("pro"));

	test.each([
		[167.99, true],
		[168, false],
		[-1, false],
	])("after %d hours with the store unreachable, Pro is %s", async (hours, expected) => {
		app.store.setState({ storeMode: "unreachable" });
		advanceClockByHours(hours);
		await restartApp();
		await refreshEntitlement(app.context);
		expect(await isProUser(app.context)).toBe(expected);
	});

	test("an unreachable store does not advance proCheckedAt", async () => {
		app.store.setState({ storeMode: "unreachable" });
		advanceClockByHours(1);
		await refreshEntitlement(app.context);
		expect((await getSettings(app.context)).proCheckedAt).toBe(START_TIME);
	});

	test("a rewrite does not wait for a pending store check", async () => {
		app.store.setState({ storeMode: "hang" });
		refreshEntitlement(app.context);
		expect((await rewriteText()).replies).toHaveLength(3);
	});

	test("a subscription that ended in the store ends Pro at once", async () => {
		app.store.setState({ entitlementMode: "free" });
		await manageSubscription(app.context);
		expect(await isProUser(app.context)).toBe(false);
	});

	test("a failed restore keeps Pro", async () => {
		app.store.setState({ storeMode: "unreachable" });
		await expect(restorePurchases(app.context)).rejects.toThrow("unreachable");
		expect(await isProUser(app.context)).toBe(true);
	});
});

test.each([
	["purchased", true],
	["pending", false],
	["cancelled", false],
] as const)("after the outcome %s, Pro is %s", async (purchaseMode, expected) => {
	app.store.setState({ purchaseMode });
	expect(await purchaseSubscription(app.context)).toBe(purchaseMode);
	expect(await isProUser(app.context)).toBe(expected);
});

test("a refused payment grants nothing", async () => {
	app.store.setState({ purchaseMode: "fail" });
	await expect(purchaseSubscription(app.context)).rejects.toThrow("refused");
	expect(await isProUser(app.context)).toBe(false);
});

test("a purchase grants Pro although the next store check fails", async () => {
	jest.spyOn(app.context.billing, "getEntitlement").mockRejectedValue(new Error("unreachable"));
	await purchaseSubscription(app.context);
	expect(await isProUser(app.context)).toBe(true);
});

test("a slow store check from before a purchase does not revoke it", async () => {
	jest.spyOn(app.context.billing, "getEntitlement").mockImplementationOnce(async () => {
		await new Promise(setImmediate);
		return { id: "pro", active: false, expiresAt: null };
	});
	await Promise.all([refreshEntitlement(app.context), purchaseSubscription(app.context)]);
	expect(await isProUser(app.context)).toBe(true);
});

test("a restore grants Pro with its renewal date", async () => {
	app.store.setState({ entitlementMode: "restorable" });
	const { expiresAt } = await restorePurchases(app.context);
	expect(await getSettings(app.context)).toMatchObject({
		proCached: true,
		proExpiresAt: expiresAt,
	});
});
