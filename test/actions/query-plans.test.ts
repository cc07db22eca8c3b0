import { listSavedVents, searchSavedVents } from "@/src/actions/history";
import { listActiveSeals } from "@/src/actions/seals";
import { deleteVent, saveVent } from "@/src/actions/vents";
import { app, restartApp, rewriteText, START_TIME, sealNewVent } from "./test-app";

const FULL_TABLE_SCAN = /^SCAN (vents|vent_search|replies|seals)$/;

/** Returns the plan steps of every statement that action runs. */
async function explainAction(action: () => Promise<unknown>) {
	const connection = await app.services.databaseFile.open();
	jest.spyOn(app.services.databaseFile, "open").mockResolvedValue(connection);
	await restartApp();
	const execute = jest.spyOn(connection, "execute");
	await action();
	const plans = await Promise.all(
		execute.mock.calls.map(([statement, parameters]) =>
			connection.execute(`EXPLAIN QUERY PLAN ${statement}`, parameters),
		),
	);
	return plans.flat().map((row) => String(row.at(-1)));
}

test.each([
	["listSavedVents", () => listSavedVents(app.context, { id: "vent", createdAt: START_TIME })],
	["searchSavedVents", () => searchSavedVents(app.context, "dinner")],
	["listActiveSeals", () => listActiveSeals(app.context)],
	["rewriteVent then saveVent", async () => saveVent(app.context, (await rewriteText()).vent.id)],
	["createSeal then deleteVent", async () => deleteVent(app.context, (await sealNewVent()).ventId)],
])("%s reads the growing tables only through indexes", async (_name, action) => {
	const planSteps = await explainAction(action);
	expect(planSteps).toContainEqual(expect.stringContaining("INDEX"));
	expect(planSteps).not.toContainEqual(expect.stringMatching(FULL_TABLE_SCAN));
});
