import { eq, sql } from "drizzle-orm";
import { formatLocalDate } from "@/src/domain/time-format";
import type { Session } from "./open-database";
import { usageDayTable } from "./schema";

export async function selectUsageCount(session: Session, now: Date): Promise<number> {
	const [usageDay] = await session
		.select()
		.from(usageDayTable)
		.where(eq(usageDayTable.date, formatLocalDate(now)));
	return usageDay?.glazeCount ?? 0;
}

export async function incrementUsageCount(session: Session, now: Date): Promise<void> {
	await session
		.insert(usageDayTable)
		.values({ date: formatLocalDate(now), glazeCount: 1 })
		.onConflictDoUpdate({
			target: usageDayTable.date,
			set: { glazeCount: sql`${usageDayTable.glazeCount} + 1` },
		});
}
