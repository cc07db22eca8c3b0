import Archive from "lucide-react-native/icons/archive";
import SearchX from "lucide-react-native/icons/search-x";
import { type ReactNode, useDeferredValue, useState } from "react";
import { HistoryList } from "@/components/history/history-list";
import { LockedEntriesBanner } from "@/components/history/locked-entries-banner";
import { SearchField } from "@/components/history/search-field";
import { Button } from "@/components/ui/button";
import { ScrollContent } from "@/components/ui/scroll-content";
import { StatusMessage } from "@/components/ui/status-message";
import { TabScreen } from "@/components/ui/tab-screen";
import { useHistory } from "@/hooks/screen-queries";
import { navigateToTab } from "@/src/navigation/navigate";

export default function HistoryScreen(): ReactNode {
	const [query, setQuery] = useState("");
	const history = useHistory(useDeferredValue(query.trim()));

	if (history?.entries.length === 0 && history.query === "") {
		return (
			<TabScreen title="Vault">
				<ScrollContent>
					<StatusMessage
						icon={Archive}
						title="No history yet."
						description="Vents you finish or seal are kept here, on this phone only."
						action={<Button label="Start a vent" onPress={() => navigateToTab("/")} />}
					/>
				</ScrollContent>
			</TabScreen>
		);
	}
	return (
		<TabScreen title="Vault">
			<SearchField query={query} onChange={setQuery} />
			{history && history.entries.length > 0 && (
				<HistoryList key={history.query} history={history} />
			)}
			{history?.entries.length === 0 && (
				<ScrollContent>
					<StatusMessage
						icon={SearchX}
						title="No matches"
						description="Try fewer words, or a name."
					/>
					<LockedEntriesBanner isSearching />
				</ScrollContent>
			)}
		</TabScreen>
	);
}
