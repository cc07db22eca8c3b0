import Lock from "lucide-react-native/icons/lock";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/row";
import { SwipeRow } from "@/components/ui/swipe-row";
import { Text } from "@/components/ui/text";
import { formatDate } from "@/src/domain/time-format";
import { openPaywall } from "@/src/navigation/navigate";
import { RADII, SPACING } from "@/theme/layout";
import { createStyleHook } from "@/theme/theme-context";
import type { HistoryRowProps } from "./history-row";

const WORD_WIDTHS = ["22%", "9%", "16%", "12%", "18%"] as const;

/** Draws blurred placeholder shapes: the entry's own text is never loaded. */
export function LockedHistoryRow({ entry, now, onDelete }: HistoryRowProps): ReactNode {
	const styles = useStyles();
	const date = formatDate(new Date(entry.createdAt), now);
	return (
		<SwipeRow
			itemId={entry.id}
			label={`Locked entry, ${date}`}
			onPress={openPaywall}
			onDelete={() => onDelete(entry.id)}
		>
			<Card testID="locked-history-row" style={styles.card}>
				<Row justify="space-between">
					<View style={[styles.blur, styles.title]} />
					<Row gap={SPACING.tiny}>
						<Icon icon={Lock} color="textSecondary" size={13} />
						<Text variant="caption" color="textSecondary">
							{date}
						</Text>
					</Row>
				</Row>
				<Row gap={SPACING.gap} style={styles.words}>
					{WORD_WIDTHS.map((width) => (
						<View key={width} style={[styles.blur, { width }]} />
					))}
				</Row>
			</Card>
		</SwipeRow>
	);
}

const useStyles = createStyleHook((colors) => ({
	card: { gap: 16, paddingTop: 16, paddingBottom: 24 },
	// A box shadow blurs on iOS and on Android 9 and later. The blur filter is Android only.
	blur: {
		height: 3,
		borderRadius: RADII.pill,
		backgroundColor: colors.placeholderCore,
		boxShadow: `0 0 9px 4px ${colors.placeholderBlur}`,
	},
	title: { width: 68, marginLeft: SPACING.tiny },
	words: { marginLeft: SPACING.tiny, opacity: 0.5 },
}));
