import { millisecondsInHour } from "date-fns/constants";
import type { FakeState } from "@/dev/fakes/fake-state";
import {
	type ActionContext,
	closeActionContext,
	openActionContext,
} from "@/src/actions/action-context";
import { getDraftReplies, updateDraft } from "@/src/actions/draft";
import { getPlan } from "@/src/actions/plan";
import { rewriteVent } from "@/src/actions/rewrite";
import { createSeal } from "@/src/actions/seals";
import { refreshEntitlement } from "@/src/actions/subscription";
import { replyTable, sealTable, ventTable } from "@/src/database/schema";
import { getRemainingRewriteCount } from "@/src/domain/plan";
import type { Recall } from "@/src/domain/recall";
import { createTestServices } from "@/test/support/create-test-services";
import { deliverDueNotifications } from "@/test/support/fake-reminders";
import { insertVent } from "@/test/support/insert-vent";

export const START_TIME = "2026-06-10T12:00:00.000Z";
export const VENT_TEXT = "Dana keeps asking to borrow money and I can't keep lending it.";

type TestApp = ReturnType<typeof createTestServices> & { context: ActionContext };

/** A fresh install for each test of the importing file, with the clock stopped at START_TIME. */
export const app = {} as TestApp;

async function installApp() {
	Object.assign(app, createTestServices());
	app.context = await openActionContext(app.services);
}

beforeEach(() => {
	jest.spyOn(Date, "now").mockReturnValue(Date.parse(START_TIME));
	return installApp();
});

afterEach(() => {
	jest.useRealTimers();
	jest.restoreAllMocks();
	return closeActionContext(app.context);
});

export async function reinstallApp() {
	await closeActionContext(app.context);
	await installApp();
}

export async function restartApp() {
	await closeActionContext(app.context);
	app.context = await openActionContext(app.services);
}

/** Also delivers the notifications that became due. */
export function setClock(time: string | number) {
	app.store.setState({ clockOffsetMs: new Date(time).getTime() - Date.now() });
	deliverDueNotifications(app.store);
}

export function getTimeAfterHours(hours: number) {
	return new Date(app.context.getCurrentTime().getTime() + hours * millisecondsInHour);
}

export function advanceClockByHours(hours: number) {
	setClock(getTimeAfterHours(hours).getTime());
}

export function setEntitlement(entitlementMode: FakeState["entitlementMode"]) {
	app.store.setState({ entitlementMode });
	return refreshEntitlement(app.context);
}

export async function countRemainingRewrites() {
	return getRemainingRewriteCount(await getPlan(app.context));
}

/** Types text and rewrites it. Returns the new vent and its replies. */
export async function rewriteText(text = VENT_TEXT, label = "") {
	await updateDraft(app.context, { text, label });
	await rewriteVent(app.context);
	const draftReplies = await getDraftReplies(app.context);
	if (!draftReplies) throw new Error("rewriteVent resolved, but draft.ventId is null");
	return draftReplies;
}

/** Seals the neutral reply of a new saved vent. */
export async function sealNewVent(recall: Recall = 24) {
	const { vent, replies } = await insertVent(app.context);
	const ids = { sealId: app.context.generateId(), replyId: replies[1].id };
	await createSeal(app.context, { ...ids, recall });
	return { ...ids, ventId: vent.id };
}

/** Saves one vent an hour, advancing the clock. Returns their ids, newest first. */
export async function insertVents(ventCount: number) {
	const ventIds: string[] = [];
	while (ventIds.length < ventCount) {
		advanceClockByHours(1);
		ventIds.unshift((await insertVent(app.context)).vent.id);
	}
	return ventIds;
}

export function selectAllRecords() {
	return app.context.database.read(async (session) => ({
		vents: await session.select().from(ventTable).orderBy(ventTable.id),
		replies: await session.select().from(replyTable).orderBy(replyTable.id),
		seals: await session.select().from(sealTable).orderBy(sealTable.id),
	}));
}

export function getScheduledNotifications() {
	return app.store.getState().scheduledNotifications;
}
