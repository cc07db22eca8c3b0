import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Text } from "@/components/ui/text";
import { useCountdownTime } from "@/contexts/countdown-context";
import { useIsShortScreen } from "@/hooks/use-is-short-screen";
import type { SealWithTier } from "@/src/database/seal-queries";
import { formatDateTime } from "@/src/domain/time-format";
import { SPACING } from "@/theme/layout";
import { Countdown } from "./countdown";
import { ProgressRing } from "./progress-ring";
import { SealStateTag } from "./seal-state-tag";

const MAX_DIAMETER = 280;

export function SealTimer({ seal }: { seal: SealWithTier }): ReactNode {
	const { fontScale } = useWindowDimensions();
	const baseDiameter = useIsShortScreen() ? 176 : 208;
	const now = useCountdownTime();
	return (
		<View style={styles.timer}>
			<ProgressRing
				seal={seal}
				diameter={Math.min(baseDiameter * fontScale, MAX_DIAMETER)}
				strokeWidth={7}
			>
				<SealStateTag seal={seal} />
				<Countdown recallAt={seal.recallAt} variant="title" />
				<Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.5}>
					{formatDateTime(new Date(seal.recallAt), now)}
				</Text>
			</ProgressRing>
		</View>
	);
}

const styles = StyleSheet.create({ timer: { paddingVertical: SPACING.small } });
