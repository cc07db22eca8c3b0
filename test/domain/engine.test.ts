import { selectEngine } from "@/src/domain/engine";

test("the default is the first available engine", () => {
	expect(selectEngine(null, { server: false, apple: true, "built-in": true })).toBe("apple");
});

test("an available preference overrides the default", () => {
	expect(selectEngine("apple", { server: true, apple: true, "built-in": true })).toBe("apple");
});

test("an unavailable on-device preference never selects the server", () => {
	expect(selectEngine("apple", { server: true, apple: false, "built-in": true })).toBe("built-in");
});
