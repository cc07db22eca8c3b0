import Archive from "lucide-react-native/icons/archive";
import type { ReactNode } from "react";
import { Banner } from "@/components/ui/banner";
import { useLockedVentCount } from "@/hooks/screen-queries";
import { formatCount } from "@/src/messages/format-count";
import { openPaywall } from "@/src/navigation/navigate";

export function LockedEntriesBanner({ isSearching }: { isSearching: boolean }): ReactNode {
	const lockedCount = useLockedVentCount();
	if (!lockedCount) return null;
	return (
		<Banner
			icon={Archive}
			title={formatCount(lockedCount, "older entry", "older entries")}
			description={isSearching ? "Pro searches them too." : "Pro opens them all."}
			action={{ label: "See Pro", onPress: openPaywall }}
			isTinted
			isAnnounced={false}
		/>
	);
}
