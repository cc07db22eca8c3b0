import fc from "fast-check";
import { splitIntoWindows } from "@/src/safety/classifier/split-into-windows";

test("a short vent is one window", () => {
	expect(splitIntoWindows(" stop  calling me at work ")).toEqual(["stop calling me at work"]);
});

test("a vent of fewer than four words has no window", () => {
	expect(splitIntoWindows("seriously? again? wow")).toEqual([]);
});

test("every run of 10 words is whole in some window", () => {
	fc.assert(
		fc.property(fc.nat(200), fc.nat(200), (leadingCount, trailingCount) => {
			const run = Array(10).fill("b").join(" ");
			const text = `${"a ".repeat(leadingCount)}${run}${" a".repeat(trailingCount)}`;
			expect(splitIntoWindows(text)).toContainEqual(expect.stringContaining(run));
		}),
		{ seed: 1 },
	);
});
