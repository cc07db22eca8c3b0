import Archive from "lucide-react-native/icons/archive";
import type { ReactNode } from "react";
import { formatCount } from "@/components/format-count";
import { openPaywall } from "@/components/navigation/navigate";
import { Banner } from "@/components/ui/banner";
import { useLockedVentCount } from "@/hooks/screen-queries";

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
