import { router } from "expo-router";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Clock from "lucide-react-native/icons/clock";
import CloudOff from "lucide-react-native/icons/cloud-off";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Undo2 from "lucide-react-native/icons/undo-2";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Chip } from "@/components/ui/chip";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { useOffer } from "@/hooks/device-queries";
import { useAction } from "@/hooks/use-action";
import { useRestorePurchases } from "@/hooks/use-restore-purchases";
import { purchaseSubscription } from "@/src/actions/subscription";
import type { Offer } from "@/src/services/billing/billing";
import { formatPricePeriod, formatRenewalTerms, STORE_NAME } from "./store-text";

function OfferActions({ offer }: { offer: Offer }): ReactNode {
	const purchase = useAction(purchaseSubscription, { rendersError: true });
	return (
		<>
			{purchase.result === "pending" && (
				<Banner
					icon={Clock}
					title="Waiting for approval"
					description="Pro starts once the payment goes through."
				/>
			)}
			{purchase.result === "cancelled" && (
				<Banner icon={Undo2} title="Purchase cancelled" description="You haven’t been charged." />
			)}
			{purchase.error && (
				<Banner
					icon={CircleAlert}
					title="The purchase didn’t go through"
					description="Try again, or tap Restore if you were charged."
				/>
			)}
			<Text color="textSecondary" isCentered>
				<Text variant="heading">{offer.displayPrice}</Text> {formatPricePeriod(offer.period)}
			</Text>
			<Button
				label={purchase.isPending ? "Purchasing…" : "Subscribe"}
				isBusy={purchase.isPending}
				onPress={purchase.run}
			/>
			<Text
				variant="tag"
				weight="regular"
				color="textSecondary"
				isCentered
				maxFontSizeMultiplier={1.4}
			>
				{formatRenewalTerms(offer.period)}
			</Text>
		</>
	);
}

export function PurchaseActions(): ReactNode {
	const { data: offer, isFetching, refetch } = useOffer();
	const restore = useRestorePurchases();
	const linkStyle = {
		background: "transparent",
		color: "textSecondary",
		weight: "regular",
	} as const;

	return (
		<>
			{!offer && !isFetching && (
				<Banner
					icon={CloudOff}
					title={`Can’t reach ${STORE_NAME}`}
					description="Check your connection."
				/>
			)}
			{offer ? (
				<OfferActions offer={offer} />
			) : (
				<Button
					label={isFetching ? "Getting the price…" : "Retry"}
					icon={RefreshCw}
					isBusy={isFetching}
					onPress={refetch}
				/>
			)}
			<Row wraps gap={0} justify="center" style={styles.links}>
				<Chip
					label={restore.isPending ? "Restoring…" : "Restore"}
					background="transparent"
					onPress={restore.run}
				/>
				<Chip {...linkStyle} label="Terms" onPress={() => router.navigate("/terms")} />
				<Chip {...linkStyle} label="Privacy" onPress={() => router.navigate("/privacy")} />
			</Row>
		</>
	);
}

const styles = StyleSheet.create({ links: { marginVertical: -10 } });
