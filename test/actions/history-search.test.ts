import { searchSavedVents } from "@/src/actions/history";
import { regenerateReplies } from "@/src/actions/rewrite";
import { editReply, saveVentKeepingDraft } from "@/src/actions/vents";
import { insertVent } from "@/test/support/insert-vent";
import { app, insertVents, rewriteText, setEntitlement } from "./test-app";

async function countMatches(query: string) {
	return (await searchSavedVents(app.context, query)).entries.length;
}

test.each([
	["text", { rawText: "the wedding" }],
	["label", { label: "wedding planner" }],
	["replies", { replyTexts: { warm: "Enjoy the wedding." } }],
])("search covers the %s", async (_name, fields) => {
	await insertVent(app.context);
	await insertVent(app.context, fields);
	expect(await countMatches("wedding")).toBe(1);
});

test.each([
	["WEDD", "the wedding"],
	["мама", "МАМА звонит"],
	["ΚΩΣ", "Ο Κώστας"],
	["jose", "José called"],
	["José", "Jose called"],
	["can't", "I can’t go"],
	["can’t", "I can't go"],
	['"fine"', "She said “fine”"],
	["  late   rent ", "The rent is late"],
	["100%", "I am 100% done"],
	["a_b", "user a_b again"],
	["c:\\temp", "in C:\\temp"],
	["😤", "ugh😤"],
	["一人", "週末は一人で過ごしたい"],
	["after", "before\0after"],
	["   ", "any text"],
])("the query %j matches %j", async (query, rawText) => {
	await insertVent(app.context, { rawText });
	expect(await countMatches(query)).toBe(1);
});

test.each(["rent wedding", "%", "r_nt", "\\", "' OR 1=1 --"])(
	"the query %j does not match a vent about late rent",
	async (query) => {
		await insertVent(app.context, { rawText: "The rent is late" });
		expect(await countMatches(query)).toBe(0);
	},
);

test("search follows an edit of a reply", async () => {
	const { replies } = await insertVent(app.context, { replyTexts: { cold: "original" } });
	await editReply(app.context, { replyId: replies[0].id, text: "edited" });
	expect(await countMatches("edited")).toBe(1);
	expect(await countMatches("original")).toBe(0);
});

test("search covers a generation added after saving", async () => {
	await saveVentKeepingDraft(app.context, (await rewriteText()).vent.id);
	const replies = { cold: "No.", neutral: "No, thanks.", warm: "Regenerated." };
	jest.spyOn(app.context.defaultServer.service, "rewrite").mockResolvedValue(replies);
	await regenerateReplies(app.context);
	expect(await countMatches("regenerated")).toBe(1);
});

test("search skips an unsaved vent", async () => {
	await setEntitlement("pro");
	await insertVent(app.context, { rawText: "the wedding", savedAt: null });
	expect(await countMatches("wedding")).toBe(0);
});

test.each([
	["free", 0],
	["pro", 1],
] as const)("on the %s plan, the 11th vent gives %d matches", async (plan, expectedCount) => {
	await insertVent(app.context, { rawText: "the wedding" });
	await insertVents(10);
	await setEntitlement(plan);
	expect(await countMatches("wedding")).toBe(expectedCount);
});

test("search results are paged", async () => {
	await insertVent(app.context, { rawText: "the wedding" });
	const matchingIds = await insertVents(42);
	await setEntitlement("pro");
	const { nextCursor } = await searchSavedVents(app.context, "dinner");
	const { entries } = await searchSavedVents(app.context, "dinner", nextCursor);
	expect(entries.map((entry) => entry.id)).toEqual(matchingIds.slice(40));
});
