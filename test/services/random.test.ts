import { generateDatabaseKey, generateId } from "@/src/services/random";

// Hermes has no global crypto.
beforeAll(() => Reflect.deleteProperty(globalThis, "crypto"));

test("ids are distinct", () => {
	expect(generateId()).not.toBe(generateId());
});

test("the database key is 64 hexadecimal digits", () => {
	expect(generateDatabaseKey()).toMatch(/^[0-9a-f]{64}$/);
});
