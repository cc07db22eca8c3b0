import { waitForever } from "@/dev/fakes/fake-state";
import { enableReminders, reconcileReminders } from "@/src/actions/reminders";
import { deleteSeal, listActiveSeals, markSealSent, releaseSeal } from "@/src/actions/seals";
import {
	advanceClockByHours,
	app,
	getScheduledNotifications,
	restartApp,
	sealNewVent,
} from "./test-app";

function getScheduledSealIds() {
	return getScheduledNotifications().map((notification) => notification.sealId);
}

function getReminderStatus() {
	return app.context.reminderStatusStore.getState();
}

async function createSeals(sealCount: number) {
	const sealIds: string[] = [];
	while (sealIds.length < sealCount) {
		advanceClockByHours(0.1);
		sealIds.push((await sealNewVent()).sealId);
	}
	return sealIds;
}

test("the notification has the generic body", async () => {
	const { sealId } = await sealNewVent();
	expect(getScheduledNotifications()).toMatchObject([
		{ sealId, body: "A sealed message is ready when you are" },
	]);
});

test("reconciling again changes nothing", async () => {
	await createSeals(3);
	const initialNotifications = getScheduledNotifications();
	await Promise.all([reconcileReminders(app.context), reconcileReminders(app.context)]);
	expect(getScheduledNotifications()).toEqual(initialNotifications);
});

test("a delivered notification stays until its seal is finished", async () => {
	const { sealId } = await sealNewVent();
	advanceClockByHours(24);
	await reconcileReminders(app.context);
	expect(app.store.getState().deliveredNotifications).toHaveLength(1);
	await releaseSeal(app.context, sealId);
	expect(app.store.getState().deliveredNotifications).toEqual([]);
});

test("of 100 active seals, the nearest 60 are scheduled", async () => {
	const sealIds = await createSeals(100);
	expect(getScheduledSealIds()).toEqual(sealIds.slice(0, 60));
});

test("finishing a scheduled seal schedules the 61st", async () => {
	const sealIds = await createSeals(61);
	await markSealSent(app.context, sealIds[0]);
	expect(getScheduledSealIds()).toEqual(sealIds.slice(1));
});

describe("permission", () => {
	test("is requested for the first seal only", async () => {
		const requestPermission = jest.spyOn(app.context.reminders, "requestPermission");
		await createSeals(2);
		expect(requestPermission).toHaveBeenCalledTimes(1);
	});

	test("denied: the seal is saved without a notification", async () => {
		app.store.setState({ notificationPermission: "blocked" });
		await sealNewVent();
		expect(await listActiveSeals(app.context)).toMatchObject([{ notificationId: null }]);
		expect(getReminderStatus()).toBe("permission_missing");
	});

	test.each(["requestable", "blocked"] as const)(
		"revoked to %s, then granted: each seal has one notification",
		async (notificationPermission) => {
			const first = await sealNewVent();
			app.store.setState({ notificationPermission });
			const second = await sealNewVent();
			await enableReminders(app.context);
			expect(getScheduledSealIds()).toEqual([first.sealId, second.sealId]);
		},
	);
});

describe("a failure", () => {
	test("of the permission prompt keeps the seal", async () => {
		jest.spyOn(app.context.reminders, "requestPermission").mockRejectedValue(new Error("failed"));
		await sealNewVent();
		expect(await listActiveSeals(app.context)).toHaveLength(1);
	});

	test("to schedule keeps the seal and is reported", async () => {
		app.store.setState({ isSchedulingFailing: true });
		await sealNewVent();
		expect(await listActiveSeals(app.context)).toHaveLength(1);
		expect(getReminderStatus()).toBe("failed");
	});

	test("to schedule is repaired by the next reconciliation", async () => {
		app.store.setState({ isSchedulingFailing: true });
		const { sealId } = await sealNewVent();
		app.store.setState({ isSchedulingFailing: false });
		await reconcileReminders(app.context);
		expect(getScheduledSealIds()).toEqual([sealId]);
		expect(getReminderStatus()).toBe("scheduled");
	});

	test("to cancel a deleted seal's notification is repaired by the next reconciliation", async () => {
		const { sealId } = await sealNewVent();
		jest.spyOn(app.context.reminders, "cancel").mockRejectedValueOnce(new Error("failed"));
		await deleteSeal(app.context, sealId);
		expect(getScheduledSealIds()).toEqual([sealId]);
		await reconcileReminders(app.context);
		expect(getScheduledSealIds()).toEqual([]);
	});
});

test.each([
	["before scheduling", false],
	["before notificationId is stored", true],
])("after a crash %s, a launch leaves one notification", async (_name, isScheduled) => {
	const { schedule } = app.context.reminders;
	await new Promise<void>((reportCrash) => {
		jest.spyOn(app.context.reminders, "schedule").mockImplementationOnce(async (...parameters) => {
			if (isScheduled) await schedule(...parameters);
			reportCrash();
			return waitForever();
		});
		sealNewVent();
	});
	await restartApp();
	await reconcileReminders(app.context);
	const [seal] = await listActiveSeals(app.context);
	expect(getScheduledNotifications()).toMatchObject([{ id: seal.notificationId, sealId: seal.id }]);
});
