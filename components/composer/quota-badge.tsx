import type { ReactNode } from "react";
import { View } from "react-native";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { usePlan } from "@/hooks/preloaded-queries";
import { getRemainingRewriteCount } from "@/src/domain/plan";
import { RADII, SPACING } from "@/theme/layout";
import { createStyleHook } from "@/theme/theme-context";

/** A segment is filled while the remaining fraction of the daily limit exceeds its threshold. */
const SEGMENT_THRESHOLDS = [0, 0.2, 0.4, 0.6, 0.8];

export function QuotaBadge(): ReactNode {
	const styles = useStyles();
	const plan = usePlan();
	if (plan.isPro) return null;

	const remainingCount = getRemainingRewriteCount(plan);
	return (
		<Row
			accessible
			aria-label={`${remainingCount} of ${plan.dailyLimit} rewrites left today`}
			gap={7}
			style={styles.badge}
		>
			<Row gap={3}>
				{SEGMENT_THRESHOLDS.map((threshold) => (
					<View
						key={threshold}
						style={[
							styles.segment,
							remainingCount / plan.dailyLimit <= threshold && styles.usedSegment,
						]}
					/>
				))}
			</Row>
			<Text variant="caption" weight="semibold" isNumeric>
				{remainingCount} of {plan.dailyLimit} left
			</Text>
		</Row>
	);
}

const useStyles = createStyleHook((colors) => ({
	badge: {
		paddingHorizontal: SPACING.gap,
		paddingVertical: 7,
		borderRadius: RADII.pill,
		backgroundColor: colors.surface,
	},
	segment: { width: 5, height: 12, borderRadius: RADII.pill, backgroundColor: colors.text },
	usedSegment: { opacity: 0.2 },
}));
