import type { ReactNode } from "react";
import { SealList } from "@/components/seals/seal-list";
import { SealProgressChart } from "@/components/seals/seal-progress-chart";
import { Button } from "@/components/ui/button";
import { ScrollContent } from "@/components/ui/scroll-content";
import { StatusMessage } from "@/components/ui/status-message";
import { TabScreen } from "@/components/ui/tab-screen";
import { CountdownProvider } from "@/contexts/countdown-context";
import { useActiveSeals } from "@/hooks/preloaded-queries";
import { navigateToTab } from "@/src/navigation/navigate";

export default function SealsScreen(): ReactNode {
	const seals = useActiveSeals();
	return (
		<TabScreen title="Orbit">
			{seals.length > 0 ? (
				<CountdownProvider>
					<SealList seals={seals} />
				</CountdownProvider>
			) : (
				<ScrollContent>
					<StatusMessage
						illustration={<SealProgressChart seals={[]} />}
						title="Nothing in orbit."
						description="Not ready to send a reply? Seal it, and it waits here until you are."
						action={<Button label="Start a vent" onPress={() => navigateToTab("/")} />}
					/>
				</ScrollContent>
			)}
		</TabScreen>
	);
}
