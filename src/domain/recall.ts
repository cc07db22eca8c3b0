import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from "date-fns/constants";

export const RECALL_PRESET_HOURS = [24, 48] as const;

export type RecallPresetHours = (typeof RECALL_PRESET_HOURS)[number];

/** A preset delay, or a custom time. */
export type Recall = RecallPresetHours | Date;

export type RecallError = "recall_too_soon" | "recall_too_late";

// Delays are elapsed time, so a daylight-saving change does not alter them.
const MIN_RECALL_DELAY_MS = millisecondsInHour;
const MAX_RECALL_DELAY_MS = 30 * millisecondsInDay;
const SNOOZE_DELAY_MS = millisecondsInDay;

export function getPresetRecallTime(hours: RecallPresetHours, now: Date): Date {
	return new Date(now.getTime() + hours * millisecondsInHour);
}

export function getSnoozedRecallTime(recallAt: Date, now: Date): Date {
	const snoozedTime = Math.max(recallAt.getTime(), now.getTime()) + SNOOZE_DELAY_MS;
	return new Date(Math.min(snoozedTime, now.getTime() + MAX_RECALL_DELAY_MS));
}

/** date-fns's startOfMinute uses local time, so it is an hour off when daylight saving ends. */
export function truncateToMinute(date: Date): Date {
	return new Date(Math.floor(date.getTime() / millisecondsInMinute) * millisecondsInMinute);
}

/** Inclusive bounds of a custom recall time, at the picker's minute precision. */
export function getRecallBounds(now: Date): { minimumDate: Date; maximumDate: Date } {
	const minuteStart = truncateToMinute(now).getTime();
	return {
		minimumDate: new Date(minuteStart + MIN_RECALL_DELAY_MS),
		maximumDate: new Date(minuteStart + MAX_RECALL_DELAY_MS),
	};
}

export function findRecallError(recallAt: Date, now: Date): RecallError | null {
	const { minimumDate, maximumDate } = getRecallBounds(now);
	if (recallAt < minimumDate) return "recall_too_soon";
	if (truncateToMinute(recallAt) > maximumDate) return "recall_too_late";
	return null;
}
