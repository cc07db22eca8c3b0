import { secondsInDay, secondsInHour, secondsInMinute } from "date-fns/constants";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { formatISO } from "date-fns/formatISO";

const NO_BREAK_SPACE = "\u00A0";
const MAX_CLOCK_FORMAT_SECONDS = 3 * secondsInDay;

function padNumber(value: number): string {
	return String(Math.floor(value)).padStart(2, "0");
}

function getYearFormat(date: Date, now: Date): "numeric" | undefined {
	return date.getFullYear() === now.getFullYear() ? undefined : "numeric";
}

/** Returns "23:59:51", or "12d 04h" beyond three days. */
export function formatCountdown(recallAt: Date, now: Date): string {
	const seconds = Math.max(0, Math.ceil((recallAt.getTime() - now.getTime()) / 1000));
	if (seconds > MAX_CLOCK_FORMAT_SECONDS) {
		return `${Math.floor(seconds / secondsInDay)}d ${padNumber((seconds % secondsInDay) / secondsInHour)}h`;
	}
	return [
		seconds / secondsInHour,
		(seconds % secondsInHour) / secondsInMinute,
		seconds % secondsInMinute,
	]
		.map(padNumber)
		.join(":");
}

/** Returns "0:18". */
export function formatDuration(durationMs: number): string {
	const seconds = durationMs / 1000;
	return `${Math.floor(seconds / secondsInMinute)}:${padNumber(seconds % secondsInMinute)}`;
}

/** Returns "Dec 28", with the year if it is not the current one. */
export function formatDate(date: Date, now: Date): string {
	return date.toLocaleDateString(undefined, {
		month: "short",
		day: "numeric",
		year: getYearFormat(date, now),
	});
}

export function formatMonth(date: Date, now: Date): string {
	return date.toLocaleDateString(undefined, { month: "long", year: getYearFormat(date, now) });
}

/** Returns the day as it reads inside a sentence: "tomorrow", "Thursday" or "Dec 28". */
export function formatRelativeDay(date: Date, now: Date): string {
	const dayOffset = differenceInCalendarDays(date, now);
	if (dayOffset === -1) return "yesterday";
	if (dayOffset === 0) return "today";
	if (dayOffset === 1) return "tomorrow";
	if (dayOffset > 1 && dayOffset < 7)
		return date.toLocaleDateString(undefined, { weekday: "long" });
	return formatDate(date, now);
}

/** Returns "Tomorrow, 9:41 AM". */
export function formatDateTime(date: Date, now: Date): string {
	const day = formatRelativeDay(date, now);
	const time = date.toLocaleTimeString(undefined, { hour: "numeric", minute: "2-digit" });
	return `${day.charAt(0).toUpperCase()}${day.slice(1)}, ${time.replace(/\s/g, NO_BREAK_SPACE)}`;
}

/** Returns YYYY-MM-DD in the device's time zone. */
export function formatLocalDate(date: Date): string {
	return formatISO(date, { representation: "date" });
}
