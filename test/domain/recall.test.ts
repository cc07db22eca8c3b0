import { findRecallError, getSnoozedRecallTime } from "@/src/domain/recall";
import { setTimeZone } from "@/test/support/set-time-zone";

const NOW = new Date("2026-06-10T12:00:45Z");

test.each([
	["2026-06-10T12:59:59Z", "recall_too_soon"],
	["2026-06-10T13:00:00Z", null],
	["2026-07-10T12:00:59Z", null],
	["2026-07-10T12:01:00Z", "recall_too_late"],
])("at minute precision, the custom time %s has error %s", (recallAt, expectedError) => {
	expect(findRecallError(new Date(recallAt), NOW)).toBe(expectedError);
});

test("30 minutes ahead is too soon in the hour that repeats when daylight saving ends", () => {
	setTimeZone("America/New_York");
	const now = new Date("2026-11-01T01:15:00-05:00");
	expect(findRecallError(new Date("2026-11-01T01:45:00-05:00"), now)).toBe("recall_too_soon");
});

test.each([
	["adds 24 hours to a future recallAt", "2026-06-12T08:00:00Z", "2026-06-13T08:00:00Z"],
	["adds 24 hours to now if recallAt has passed", "2026-06-01T08:00:00Z", "2026-06-11T12:00:45Z"],
	["stops at 30 days from now", "2026-07-10T08:00:00Z", "2026-07-10T12:00:45Z"],
])("a snooze %s", (_name, recallAt, expected) => {
	expect(getSnoozedRecallTime(new Date(recallAt), NOW)).toEqual(new Date(expected));
});
