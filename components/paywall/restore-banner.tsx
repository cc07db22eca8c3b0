import CircleCheck from "lucide-react-native/icons/circle-check";
import CloudOff from "lucide-react-native/icons/cloud-off";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import type { ReactNode } from "react";
import { Banner } from "@/components/ui/banner";
import type { Action } from "@/hooks/use-action";
import type { Entitlement } from "@/src/domain/entitlement";

export function RestoreBanner({ restore }: { restore: Action<void, Entitlement> }): ReactNode {
	if (restore.error)
		return (
			<Banner
				icon={CloudOff}
				title="Couldn’t restore"
				description="The store didn’t answer. Try again later."
			/>
		);
	if (!restore.result) return null;
	return restore.result.active ? (
		<Banner icon={CircleCheck} title="Pro is restored" description="Welcome back." />
	) : (
		<Banner
			icon={RotateCcw}
			title="Nothing to restore"
			description="No active subscription was found."
		/>
	);
}
