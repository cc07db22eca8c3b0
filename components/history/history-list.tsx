import { isSameMonth } from "date-fns/isSameMonth";
import { type ReactNode, useState } from "react";
import { ItemList } from "@/components/ui/item-list";
import { SectionTitle } from "@/components/ui/section-title";
import type { History } from "@/hooks/screen-queries";
import { useCurrentTime } from "@/hooks/use-current-time";
import type { HistoryEntry } from "@/src/database/history-queries";
import { formatMonth } from "@/src/domain/time-format";
import { DeleteVentDialog } from "./delete-vent-dialog";
import { HistoryRow } from "./history-row";
import { LockedEntriesBanner } from "./locked-entries-banner";
import { LockedHistoryRow } from "./locked-history-row";

type HistoryItem =
	| { type: "month" | "readable" | "locked"; key: string; entry: HistoryEntry }
	| { type: "upgrade"; key: string };

const UPGRADE_ITEM: HistoryItem = { type: "upgrade", key: "upgrade" };

/** Groups the readable entries by month. The upgrade prompt and the locked entries follow them. */
function buildItems(entries: HistoryEntry[]): HistoryItem[] {
	const readableEntries = entries.filter((entry) => !entry.isLocked);
	const readableItems = readableEntries.flatMap((entry, index): HistoryItem[] => {
		const previousEntry = readableEntries[index - 1];
		const item: HistoryItem = { type: "readable", key: entry.id, entry };
		if (previousEntry && isSameMonth(previousEntry.createdAt, entry.createdAt)) return [item];
		return [{ type: "month", key: `month-${entry.id}`, entry }, item];
	});
	const lockedItems = entries
		.slice(readableEntries.length)
		.map((entry): HistoryItem => ({ type: "locked", key: entry.id, entry }));
	return [...readableItems, UPGRADE_ITEM, ...lockedItems];
}

export function HistoryList({ history }: { history: History }): ReactNode {
	const now = useCurrentTime();
	const [ventIdToDelete, setVentIdToDelete] = useState<string | null>(null);

	function renderItem(item: HistoryItem): ReactNode {
		switch (item.type) {
			case "month":
				return <SectionTitle>{formatMonth(new Date(item.entry.createdAt), now)}</SectionTitle>;
			case "readable":
				return <HistoryRow entry={item.entry} now={now} onDelete={setVentIdToDelete} />;
			case "upgrade":
				return <LockedEntriesBanner isSearching={history.query !== ""} />;
			case "locked":
				return <LockedHistoryRow entry={item.entry} now={now} onDelete={setVentIdToDelete} />;
		}
	}

	return (
		<>
			<ItemList
				items={buildItems(history.entries)}
				renderItem={renderItem}
				onEndReached={history.loadNextPage}
			/>
			{ventIdToDelete && (
				<DeleteVentDialog ventId={ventIdToDelete} onClose={() => setVentIdToDelete(null)} />
			)}
		</>
	);
}
