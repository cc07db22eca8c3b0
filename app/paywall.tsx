import X from "lucide-react-native/icons/x";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { ProBenefits } from "@/components/paywall/pro-benefits";
import { PurchaseActions } from "@/components/paywall/purchase-actions";
import { IconButton } from "@/components/ui/icon-button";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { usePlan } from "@/hooks/preloaded-queries";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useIsShortScreen } from "@/hooks/use-is-short-screen";
import { navigateBack } from "@/src/navigation/navigate";
import { SPACING } from "@/theme/layout";

export default function PaywallScreen(): ReactNode {
	const { isPro } = usePlan();
	const isShortScreen = useIsShortScreen();
	const [wasProOnOpen] = useState(isPro);
	const proMessage = wasProOnOpen
		? "You already have all of this."
		: "Thank you. It’s all yours now.";
	useAnnouncement(isPro ? "You have Pro" : null);

	return (
		<Screen
			gradient="top"
			header={
				<View style={styles.header}>
					<IconButton icon={X} label="Close" background="background" onPress={navigateBack} />
				</View>
			}
			footer={<PurchaseActions />}
		>
			<View style={styles.gradientSpace} />
			<View style={styles.heading}>
				<Text role="heading" variant={isShortScreen ? "title" : "display"} isCentered>
					{isPro ? "You have Pro" : "Leeway Pro"}
				</Text>
				<Text color="textSecondary" isCentered>
					{isPro ? proMessage : "All the room you need."}
				</Text>
			</View>
			<ProBenefits />
		</Screen>
	);
}

const styles = StyleSheet.create({
	header: { alignItems: "flex-end", paddingHorizontal: SPACING.screen },
	gradientSpace: { flexGrow: 1, maxHeight: 150, marginBottom: -SPACING.gap },
	heading: { gap: 2, paddingBottom: SPACING.small },
});
