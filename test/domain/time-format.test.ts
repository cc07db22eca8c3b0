import {
	formatCountdown,
	formatDate,
	formatDuration,
	formatRelativeDay,
} from "@/src/domain/time-format";
import { setTimeZone } from "@/test/support/set-time-zone";

const NOW = new Date("2026-06-10T12:00:00Z");

test.each([
	["2026-06-10T11:00:00Z", "00:00:00"],
	["2026-06-10T12:00:00.001Z", "00:00:01"],
	["2026-06-11T11:59:51Z", "23:59:51"],
	["2026-06-13T12:00:00Z", "72:00:00"],
	["2026-06-22T16:30:00Z", "12d 04h"],
])("the countdown to %s is %s", (recallAt, expected) => {
	expect(formatCountdown(new Date(recallAt), NOW)).toBe(expected);
});

test.each([
	[18_900, "0:18"],
	[60_000, "1:00"],
])("a duration of %d ms is %s", (durationMs, expected) => {
	expect(formatDuration(durationMs)).toBe(expected);
});

test.each([
	["America/Los_Angeles", "today"],
	["Asia/Tokyo", "tomorrow"],
])("in %s, six hours after noon UTC is %s", (timeZone, expected) => {
	setTimeZone(timeZone);
	expect(formatRelativeDay(new Date("2026-06-10T18:00:00Z"), NOW)).toBe(expected);
});

test("a date shows its year only outside the current year", () => {
	expect(formatDate(new Date("2025-06-01T12:00:00Z"), NOW)).toContain("2025");
	expect(formatDate(new Date("2026-06-01T12:00:00Z"), NOW)).not.toContain("2026");
});
