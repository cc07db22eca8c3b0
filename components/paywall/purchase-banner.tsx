import CircleAlert from "lucide-react-native/icons/circle-alert";
import Clock from "lucide-react-native/icons/clock";
import Undo2 from "lucide-react-native/icons/undo-2";
import type { ReactNode } from "react";
import { Banner } from "@/components/ui/banner";
import type { Action } from "@/hooks/use-action";
import type { PurchaseOutcome } from "@/src/services/billing/billing";

export function PurchaseBanner({
	purchase,
}: {
	purchase: Action<void, PurchaseOutcome>;
}): ReactNode {
	if (purchase.error)
		return (
			<Banner
				icon={CircleAlert}
				title="The purchase didn’t go through"
				description="Try again, or tap Restore if you were charged."
			/>
		);
	if (purchase.result === "pending")
		return (
			<Banner
				icon={Clock}
				title="Waiting for approval"
				description="Pro starts once the payment goes through."
			/>
		);
	if (purchase.result === "cancelled")
		return (
			<Banner icon={Undo2} title="Purchase cancelled" description="You haven’t been charged." />
		);
	return null;
}
