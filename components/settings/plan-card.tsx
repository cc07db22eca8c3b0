import { type ReactNode, useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";
import { Card } from "@/components/ui/card";
import { Chip } from "@/components/ui/chip";
import { FlexItem } from "@/components/ui/flex-item";
import { Logo } from "@/components/ui/logo";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { usePlan, useSettings } from "@/hooks/preloaded-queries";
import { useAction } from "@/hooks/use-action";
import { useCurrentTime } from "@/hooks/use-current-time";
import { manageSubscription } from "@/src/actions/subscription";
import { getRemainingRewriteCount, type Plan } from "@/src/domain/plan";
import { formatDate } from "@/src/domain/time-format";
import { openPaywall } from "@/src/navigation/navigate";
import { SPACING } from "@/theme/layout";
import { useColors } from "@/theme/theme-context";

function describePlan(plan: Plan, proExpiresAt: string | null, now: Date): string {
	if (!plan.isPro)
		return `${getRemainingRewriteCount(plan)} of ${plan.dailyLimit} rewrites left today`;
	// The stores do not say whether renewal is on, and a grace period's date is in the past.
	const hasRenewalDate = proExpiresAt !== null && new Date(proExpiresAt) > now;
	return hasRenewalDate
		? `Renews or ends ${formatDate(new Date(proExpiresAt), now)}`
		: "Unlimited rewrites";
}

function TierGradient(): ReactNode {
	const colors = useColors();
	const gradientId = useId();
	return (
		<View aria-hidden style={StyleSheet.absoluteFill}>
			<Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
				<Defs>
					<LinearGradient id={gradientId}>
						<Stop offset={0} stopColor={colors.coldTint} />
						<Stop offset={0.5} stopColor={colors.neutralTint} />
						<Stop offset={1} stopColor={colors.warmTint} />
					</LinearGradient>
				</Defs>
				<Rect width={100} height={100} fill={`url(#${gradientId})`} />
			</Svg>
		</View>
	);
}

export function PlanCard(): ReactNode {
	const plan = usePlan();
	const { proExpiresAt } = useSettings();
	const now = useCurrentTime();
	const manage = useAction(manageSubscription);
	const action = plan.isPro
		? { label: "Manage", accessibleLabel: "Manage subscription", onPress: manage.run }
		: { label: "See Pro", onPress: openPaywall };

	return (
		<Card style={styles.card}>
			<TierGradient />
			<Logo width={44} />
			<Row wraps style={styles.content}>
				<FlexItem accessible minWidth={96}>
					<Text weight="semibold">{plan.isPro ? "Leeway Pro" : "Free plan"}</Text>
					<Text variant="caption" color="textSecondary">
						{describePlan(plan, proExpiresAt, now)}
					</Text>
				</FlexItem>
				<Chip {...action} background="primary" color="onPrimary" />
			</Row>
		</Card>
	);
}

const styles = StyleSheet.create({
	card: {
		flexDirection: "row",
		alignItems: "center",
		gap: 14,
		paddingVertical: 16,
		overflow: "hidden",
	},
	content: { flex: 1, rowGap: SPACING.tiny },
});
