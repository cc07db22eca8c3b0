import { router } from "expo-router";
import CloudOff from "lucide-react-native/icons/cloud-off";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Chip } from "@/components/ui/chip";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { useOffer } from "@/hooks/device-queries";
import { usePlan } from "@/hooks/preloaded-queries";
import { useAction } from "@/hooks/use-action";
import { purchaseSubscription, restorePurchases } from "@/src/actions/subscription";
import { navigateBack } from "@/src/navigation/navigate";
import { PurchaseBanner } from "./purchase-banner";
import { RestoreBanner } from "./restore-banner";
import { formatPricePeriod, formatRenewalTerms, STORE_NAME } from "./store-text";

const LINK_STYLE = {
	background: "transparent",
	color: "textSecondary",
	weight: "regular",
} as const;

function OfferDetails({
	isPurchasing,
	onSubscribe,
}: {
	isPurchasing: boolean;
	onSubscribe: () => void;
}): ReactNode {
	const { data: offer, isFetching, refetch } = useOffer();
	if (!offer) {
		return (
			<>
				{!isFetching && (
					<Banner
						icon={CloudOff}
						title={`Can’t reach ${STORE_NAME}`}
						description="Check your connection."
					/>
				)}
				<Button
					label={isFetching ? "Getting the price…" : "Retry"}
					icon={RefreshCw}
					isBusy={isFetching}
					onPress={refetch}
				/>
			</>
		);
	}
	return (
		<>
			<Text color="textSecondary" isCentered>
				<Text variant="heading">{offer.displayPrice}</Text> {formatPricePeriod(offer.period)}
			</Text>
			<Button
				label={isPurchasing ? "Purchasing…" : "Subscribe"}
				isBusy={isPurchasing}
				onPress={onSubscribe}
			/>
			<Text variant="tag" weight="regular" color="textSecondary" isCentered>
				{formatRenewalTerms(offer.period)}
			</Text>
		</>
	);
}

export function PurchaseActions(): ReactNode {
	const { isPro } = usePlan();
	const purchase = useAction(purchaseSubscription, { rendersError: true });
	const restore = useAction(restorePurchases, { rendersError: true });

	function startPurchase(): void {
		restore.reset();
		purchase.run();
	}

	function startRestore(): void {
		purchase.reset();
		restore.run();
	}

	if (isPro) {
		return (
			<>
				{restore.result?.active && <RestoreBanner restore={restore} />}
				<Button label="Continue" onPress={navigateBack} />
			</>
		);
	}
	return (
		<>
			<RestoreBanner restore={restore} />
			<PurchaseBanner purchase={purchase} />
			<OfferDetails isPurchasing={purchase.isPending} onSubscribe={startPurchase} />
			<Row wraps gap={0} justify="center" style={styles.links}>
				<Chip
					label={restore.isPending ? "Restoring…" : "Restore"}
					background="transparent"
					onPress={startRestore}
				/>
				<Chip {...LINK_STYLE} label="Terms" onPress={() => router.navigate("/terms")} />
				<Chip {...LINK_STYLE} label="Privacy" onPress={() => router.navigate("/privacy")} />
			</Row>
		</>
	);
}

const styles = StyleSheet.create({ links: { marginVertical: -10 } });
