import { sql } from "drizzle-orm";
import { saveCustomServer } from "@/src/actions/custom-server";
import { clearDraft, getDraftReplies, updateDraft } from "@/src/actions/draft";
import { regenerateReplies, rewriteVent } from "@/src/actions/rewrite";
import {
	type ChatServer,
	FAULTY_RESPONSES,
	startChatServer,
	VALID_REPLIES,
	withholdResponse,
} from "@/test/support/chat-server";
import {
	app,
	countRemainingRewrites,
	restartApp,
	rewriteText,
	selectAllRecords,
	VENT_TEXT,
} from "./test-app";

beforeEach(() => updateDraft(app.context, { text: VENT_TEXT }));

async function expectNoChange() {
	expect(await countRemainingRewrites()).toBe(5);
	expect((await selectAllRecords()).vents).toEqual([]);
	expect(app.context.draftStore.getState().text).toBe(VENT_TEXT);
}

/** Makes the default server run task before it returns valid replies. */
function runDuringRequest(task: () => unknown) {
	jest.spyOn(app.context.defaultServer.service, "rewrite").mockImplementation(async () => {
		await task();
		return VALID_REPLIES;
	});
}

describe("with an HTTP server", () => {
	let server: ChatServer;

	afterEach(() => server.close());

	test.each(FAULTY_RESPONSES)("$name changes nothing", async ({ respond, expectedKind }) => {
		server = await startChatServer(respond);
		await saveCustomServer(app.context, server.config);
		await expect(rewriteVent(app.context)).rejects.toMatchObject({ kind: expectedKind });
		await expectNoChange();
	});

	test("a hang changes nothing", async () => {
		server = await startChatServer(withholdResponse);
		await saveCustomServer(app.context, server.config);
		jest.useFakeTimers({ advanceTimers: true, now: Date.now() });
		const result = rewriteVent(app.context);
		await server.waitForRequest();
		jest.advanceTimersByTime(20_000);
		await expect(result).rejects.toMatchObject({ kind: "timeout" });
		await expectNoChange();
	});
});

test("a response after an abort changes nothing", async () => {
	const controller = new AbortController();
	runDuringRequest(() => controller.abort());
	const result = rewriteVent(app.context, { signal: controller.signal });
	await expect(result).rejects.toMatchObject({ kind: "aborted" });
	await expectNoChange();
});

test("an abort between the response and the commit changes nothing", async () => {
	const controller = new AbortController();
	const { write } = app.context.database;
	jest.spyOn(app.context.database, "write").mockImplementation((task) => {
		controller.abort();
		return write(task);
	});
	const result = rewriteVent(app.context, { signal: controller.signal });
	await expect(result).rejects.toMatchObject({ kind: "aborted" });
	await expectNoChange();
});

test("a restart during the request changes nothing", async () => {
	runDuringRequest(restartApp);
	await Promise.allSettled([rewriteVent(app.context)]);
	await expectNoChange();
});

test("a failed usage write also rolls back the replies", async () => {
	await app.context.database.write((session) =>
		session.run(sql`CREATE TRIGGER reject_usage BEFORE INSERT ON usage_days
			BEGIN SELECT raise(ABORT, 'usage write failed'); END`),
	);
	await expect(rewriteVent(app.context)).rejects.toThrow("usage write failed");
	await expectNoChange();
});

test("an engine error that quotes the vent is redacted", async () => {
	runDuringRequest(() => Promise.reject(new Error(VENT_TEXT)));
	await expect(rewriteVent(app.context)).rejects.toMatchObject({
		message: expect.not.stringContaining(VENT_TEXT),
	});
});

test("a failed regeneration keeps the replies and costs nothing", async () => {
	const initialReplies = await rewriteText();
	app.store.setState({ rewriteMode: "fail" });
	await expect(regenerateReplies(app.context)).rejects.toMatchObject({ kind: "server_error" });
	expect(await getDraftReplies(app.context)).toEqual(initialReplies);
	expect(await countRemainingRewrites()).toBe(4);
});

test("a late regeneration does not restore a cleared vent", async () => {
	await rewriteText();
	runDuringRequest(() => clearDraft(app.context));
	await expect(regenerateReplies(app.context)).rejects.toMatchObject({ kind: "not_found" });
	expect((await selectAllRecords()).vents).toEqual([]);
});
