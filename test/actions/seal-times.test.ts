import { reconcileReminders } from "@/src/actions/reminders";
import { listActiveSeals, snoozeSeal } from "@/src/actions/seals";
import { setTimeZone } from "@/test/support/set-time-zone";
import {
	advanceClockByHours,
	app,
	getScheduledNotifications,
	getTimeAfterHours,
	sealNewVent,
	setClock,
	setEntitlement,
} from "./test-app";

/** Expects exactly one seal and one notification, both at time. */
async function expectRecallAt(time: string | Date) {
	const recallAt = new Date(time).toISOString();
	expect(await listActiveSeals(app.context)).toMatchObject([{ recallAt }]);
	expect(getScheduledNotifications()).toMatchObject([{ at: recallAt }]);
}

test.each([
	["America/New_York", "2026-03-07T12:00:00-05:00", "2026-03-08T13:00:00-04:00"],
	["Europe/London", "2026-10-24T12:00:00+01:00", "2026-10-25T11:00:00+00:00"],
	["Australia/Lord_Howe", "2026-10-03T12:00:00+10:30", "2026-10-04T12:30:00+11:00"],
])(
	"in %s, a preset is elapsed time across a daylight-saving change",
	async (zone, now, expected) => {
		setTimeZone(zone);
		setClock(now);
		await sealNewVent(24);
		await expectRecallAt(expected);
	},
);

test("a snooze is elapsed time across a daylight-saving change", async () => {
	setTimeZone("America/New_York");
	setClock("2026-03-06T12:00:00-05:00");
	await snoozeSeal(app.context, await sealNewVent(24));
	await expectRecallAt("2026-03-08T13:00:00-04:00");
});

test("a time zone change moves neither the seal nor its notification", async () => {
	setTimeZone("America/Los_Angeles");
	await sealNewVent(48);
	setTimeZone("Asia/Tokyo");
	await reconcileReminders(app.context);
	await expectRecallAt(getTimeAfterHours(48));
});

test("a due seal is sealed and scheduled again after the clock moves backwards", async () => {
	await sealNewVent(24);
	advanceClockByHours(30);
	await reconcileReminders(app.context);
	advanceClockByHours(-30);
	await reconcileReminders(app.context);
	await expectRecallAt(getTimeAfterHours(24));
	expect(await listActiveSeals(app.context)).toMatchObject([{ state: "sealed" }]);
	expect(app.store.getState().deliveredNotifications).toEqual([]);
});

test("a custom time requires Pro", async () => {
	await expect(sealNewVent(getTimeAfterHours(5))).rejects.toMatchObject({ kind: "pro_required" });
});

test("a custom snooze requires Pro", async () => {
	const { sealId } = await sealNewVent();
	const result = snoozeSeal(app.context, { sealId, customRecallAt: getTimeAfterHours(5) });
	await expect(result).rejects.toMatchObject({ kind: "pro_required" });
});

describe("with Pro", () => {
	beforeEach(() => setEntitlement("pro"));

	test("a custom time is stored at minute precision", async () => {
		await sealNewVent(new Date("2026-06-20T09:41:37.500Z"));
		await expectRecallAt("2026-06-20T09:41:00Z");
	});

	test("a custom time in the hour that repeats when daylight saving ends is kept", async () => {
		setTimeZone("America/New_York");
		setClock("2026-10-31T12:00:00-04:00");
		await setEntitlement("pro");
		await sealNewVent(new Date("2026-11-01T01:30:00-05:00"));
		await expectRecallAt("2026-11-01T01:30:00-05:00");
	});

	test("a custom time that became stale before confirmation is refused", async () => {
		const recallAt = getTimeAfterHours(1.25);
		advanceClockByHours(0.5);
		await expect(sealNewVent(recallAt)).rejects.toMatchObject({ kind: "recall_too_soon" });
		expect(await listActiveSeals(app.context)).toEqual([]);
	});

	test("a custom snooze replaces the notification", async () => {
		const { sealId } = await sealNewVent();
		await snoozeSeal(app.context, { sealId, customRecallAt: getTimeAfterHours(100) });
		await expectRecallAt(getTimeAfterHours(100));
	});

	test("a custom time outlasts the subscription", async () => {
		await sealNewVent(getTimeAfterHours(100));
		await setEntitlement("free");
		await reconcileReminders(app.context);
		await expectRecallAt(getTimeAfterHours(100));
	});
});
