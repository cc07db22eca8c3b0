import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ProgressBar } from "react-native-paper";
import { Card } from "@/components/ui/card";
import { FeatureRow } from "@/components/ui/feature-row";
import { RADII } from "@/theme/layout";

type Props = {
	icon: LucideIcon;
	title: string;
	description: string;
	/** The completed fraction, or null while idle. */
	progress: number | null;
	children: ReactNode;
};

export function TransferCard({ progress, children, ...feature }: Props): ReactNode {
	return (
		<Card style={styles.card}>
			<FeatureRow {...feature} background="surfaceRaised" />
			{progress !== null && (
				<View style={styles.progress}>
					<ProgressBar
						aria-label={`${feature.title} progress`}
						progress={progress}
						style={styles.progress}
					/>
				</View>
			)}
			{children}
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { gap: 16 },
	progress: { height: 6, borderRadius: RADII.pill },
});
