import { millisecondsInDay } from "date-fns/constants";
import fc from "fast-check";
import { reconcileReminders } from "@/src/actions/reminders";
import {
	deleteSeal,
	listActiveSeals,
	markSealSent,
	releaseSeal,
	snoozeSeal,
} from "@/src/actions/seals";
import { deleteVent } from "@/src/actions/vents";
import {
	advanceClockByHours,
	app,
	getScheduledNotifications,
	getTimeAfterHours,
	reinstallApp,
	restartApp,
	sealNewVent,
} from "./test-app";

const SCHEDULE_LIMIT = 60;
const INITIAL_SEAL_COUNT = SCHEDULE_LIMIT - 2;

type ModelSeal = { sealId: string; ventId: string; recallMs: number };
/** The active seals, kept apart from the database. */
type Model = { seals: ModelSeal[] };

function getNowMs() {
	return app.context.getCurrentTime().getTime();
}

/** Returns "time sealId" keys, which sort by time. */
function formatReminders(reminders: [time: string | number, sealId: string][]) {
	return reminders.map(([time, sealId]) => `${new Date(time).toISOString()} ${sealId}`).sort();
}

function formatModelSeals(seals: ModelSeal[]) {
	return formatReminders(seals.map((seal) => [seal.recallMs, seal.sealId]));
}

function getFutureSeals(model: Model) {
	return model.seals.filter((seal) => seal.recallMs > getNowMs());
}

async function expectAppToMatch(model: Model) {
	const seals = await listActiveSeals(app.context);
	expect(formatReminders(seals.map((seal) => [seal.recallAt, seal.id]))).toEqual(
		formatModelSeals(model.seals),
	);

	const expected = formatModelSeals(getFutureSeals(model)).slice(0, SCHEDULE_LIMIT);
	const actual = formatReminders(getScheduledNotifications().map(({ at, sealId }) => [at, sealId]));
	if (app.store.getState().notificationPermission === "granted") expect(actual).toEqual(expected);
	else expect(expected).toEqual(expect.arrayContaining(actual));
}

/** Each command runs apply with a generated value, and then compares the app with the model. */
function defineCommand<Value>(
	name: string,
	values: fc.Arbitrary<Value>,
	apply: (model: Model, value: Value) => Promise<void>,
) {
	return values.map((value) => ({
		check: (model: Model) => model.seals.length > 0,
		async run(model: Model) {
			await apply(model, value);
			await expectAppToMatch(model);
		},
		toString: () => `${name}(${value})`,
	}));
}

function defineRemoval(name: string, removeSeal: (seal: ModelSeal) => Promise<void>) {
	return defineCommand(name, fc.nat(), ({ seals }, index) =>
		removeSeal(seals.splice(index % seals.length, 1)[0]),
	);
}

async function addSeals(model: Model, presets: (24 | 48)[]) {
	for (const hours of presets) {
		model.seals.push({
			...(await sealNewVent(hours)),
			recallMs: getTimeAfterHours(hours).getTime(),
		});
	}
}

const COMMANDS = [
	defineCommand("addSeals", fc.array(fc.constantFrom(24, 48), { maxLength: 10 }), addSeals),
	defineRemoval("markSealSent", ({ sealId }) => markSealSent(app.context, sealId)),
	defineRemoval("releaseSeal", ({ sealId }) => releaseSeal(app.context, sealId)),
	defineRemoval("deleteSeal", ({ sealId }) => deleteSeal(app.context, sealId)),
	defineRemoval("deleteVent", ({ ventId }) => deleteVent(app.context, ventId)),
	defineCommand("snoozeSeal", fc.nat(), ({ seals }, index) => {
		const seal = seals[index % seals.length];
		const snoozedMs = Math.max(seal.recallMs, getNowMs()) + millisecondsInDay;
		seal.recallMs = Math.min(snoozedMs, getNowMs() + 30 * millisecondsInDay);
		return snoozeSeal(app.context, seal);
	}),
	defineCommand("advanceClockByHours", fc.integer({ min: -20, max: 26 }), (_model, hours) => {
		advanceClockByHours(hours);
		return reconcileReminders(app.context);
	}),
	defineCommand("setPermission", fc.constantFrom("granted", "blocked"), (_model, permission) => {
		app.store.setState({ notificationPermission: permission });
		return reconcileReminders(app.context);
	}),
	defineCommand("restartApp", fc.boolean(), async (_model, dropsNotifications) => {
		if (dropsNotifications) app.store.setState({ scheduledNotifications: [] });
		await restartApp();
		await reconcileReminders(app.context);
	}),
];

test("with permission, the scheduled reminders equal the nearest 60 active future seals", async () => {
	const finalFutureSealCounts: number[] = [];
	const commandSequences = fc.commands(COMMANDS, { maxCommands: 60, size: "max" });
	const property = fc.asyncProperty(commandSequences, async (commands) => {
		await reinstallApp();
		const model: Model = { seals: [] };
		while (model.seals.length < INITIAL_SEAL_COUNT) await addSeals(model, [24, 48]);
		await fc.asyncModelRun(() => ({ model, real: app }), commands);
		finalFutureSealCounts.push(getFutureSeals(model).length);
	});
	await fc.assert(property, { seed: 1, numRuns: 10 });
	// Guards against a seed whose sequences never cross the limit.
	expect(Math.max(...finalFutureSealCounts)).toBeGreaterThan(SCHEDULE_LIMIT);
});
