import { countLockedVents, getSavedVent, listSavedVents } from "@/src/actions/history";
import { createSeal, releaseSeal } from "@/src/actions/seals";
import { deleteVent } from "@/src/actions/vents";
import type { HistoryPage } from "@/src/database/history-queries";
import { insertVent } from "@/test/support/insert-vent";
import { advanceClockByHours, app, insertVents, sealNewVent, setEntitlement } from "./test-app";

function getEntryIds(...pages: HistoryPage[]) {
	return pages.flatMap((page) => page.entries.map((entry) => entry.id));
}

async function listEntries() {
	return (await listSavedVents(app.context)).entries;
}

test("an unsaved vent is in no list, count or lookup", async () => {
	const savedIds = await insertVents(10);
	const { vent } = await insertVent(app.context, { savedAt: null });
	expect(getEntryIds(await listSavedVents(app.context))).toEqual(savedIds);
	expect(await countLockedVents(app.context)).toBe(0);
	expect(await getSavedVent(app.context, vent.id)).toEqual({ access: "missing" });
});

test("an unknown id is missing", async () => {
	expect(await getSavedVent(app.context, "unknown")).toEqual({ access: "missing" });
});

test("each entry has the state of its own seal", async () => {
	await releaseSeal(app.context, (await sealNewVent()).sealId);
	await insertVents(1);
	expect(await listEntries()).toMatchObject([{ sealState: null }, { sealState: "released" }]);
});

test("an active seal takes precedence over a later finished one", async () => {
	const { replyId } = await sealNewVent();
	advanceClockByHours(1);
	await createSeal(app.context, { sealId: "later", replyId, recall: 24 });
	await releaseSeal(app.context, "later");
	expect(await listEntries()).toMatchObject([{ sealState: "sealed" }]);
});

describe("paging", () => {
	test("two full pages hold 80 vents, newest first, and then end", async () => {
		const ventIds = await insertVents(80);
		const firstPage = await listSavedVents(app.context);
		const lastPage = await listSavedVents(app.context, firstPage.nextCursor);
		expect(getEntryIds(firstPage, lastPage)).toEqual(ventIds);
		expect(lastPage.nextCursor).toBeNull();
	});

	test("vents with the same createdAt are neither skipped nor repeated", async () => {
		const ventIds = Array.from({ length: 50 }, (_, index) => `vent-${index}`);
		for (const id of ventIds) await insertVent(app.context, { id });
		const firstPage = await listSavedVents(app.context);
		const lastPage = await listSavedVents(app.context, firstPage.nextCursor);
		expect(getEntryIds(firstPage, lastPage).sort()).toEqual(ventIds.sort());
	});

	test("a cursor stays valid after its vent is deleted", async () => {
		const ventIds = await insertVents(45);
		const { nextCursor } = await listSavedVents(app.context);
		await deleteVent(app.context, ventIds[39]);
		expect(getEntryIds(await listSavedVents(app.context, nextCursor))).toEqual(ventIds.slice(40));
	});
});

describe("a free user with 12 vents", () => {
	let oldestVentId: string;

	beforeEach(async () => {
		oldestVentId = (await insertVent(app.context, { label: "Dana" })).vent.id;
		await insertVents(11);
	});

	test("has the oldest two locked", async () => {
		const lockStates = (await listEntries()).map((entry) => entry.isLocked);
		expect(lockStates).toEqual([...Array(10).fill(false), true, true]);
		expect(await countLockedVents(app.context)).toBe(2);
	});

	test("gets no text or label for a locked entry", async () => {
		expect((await listEntries())[11]).toMatchObject({ snippet: null, label: null });
	});

	test("gets no content for a locked id", async () => {
		expect(await getSavedVent(app.context, oldestVentId)).toEqual({ access: "locked" });
	});

	test("can delete a locked entry", async () => {
		await deleteVent(app.context, oldestVentId);
		expect(await countLockedVents(app.context)).toBe(1);
	});

	test("can read every entry after subscribing", async () => {
		await setEntitlement("pro");
		expect((await listEntries())[11]).toMatchObject({ isLocked: false, label: "Dana" });
		expect(await getSavedVent(app.context, oldestVentId)).toMatchObject({ access: "readable" });
	});

	test("loses no entry when a subscription lapses", async () => {
		await setEntitlement("pro");
		await setEntitlement("free");
		expect(await listEntries()).toHaveLength(12);
	});
});
