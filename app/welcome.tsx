import Hourglass from "lucide-react-native/icons/hourglass";
import Sparkles from "lucide-react-native/icons/sparkles";
import Wind from "lucide-react-native/icons/wind";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { FeatureRow } from "@/components/ui/feature-row";
import { Logo } from "@/components/ui/logo";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { WelcomeActions } from "@/components/welcome/welcome-actions";
import { useIsShortScreen } from "@/hooks/use-is-short-screen";
import { SPACING } from "@/theme/layout";

export default function WelcomeScreen(): ReactNode {
	const isShortScreen = useIsShortScreen();
	return (
		<Screen gradient="bottom" footer={<WelcomeActions />}>
			<View style={styles.brand}>
				<Logo width={isShortScreen ? 60 : 84} />
				<Text role="heading" variant={isShortScreen ? "title" : "display"}>
					Leeway
				</Text>
				<Text variant={isShortScreen ? "body" : "composer"} color="textSecondary" isCentered>
					Say it raw. Send it calm.
				</Text>
			</View>
			<View style={styles.features}>
				<FeatureRow
					icon={Wind}
					title="Let it all out"
					description="Type or talk. They never see it."
				/>
				<FeatureRow
					icon={Sparkles}
					title="Get three calm replies"
					description="Cold, Neutral and Warm."
				/>
				<FeatureRow
					icon={Hourglass}
					title="Send it when you’re ready"
					description="Seal it, and we’ll remind you."
				/>
			</View>
		</Screen>
	);
}

const styles = StyleSheet.create({
	brand: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: SPACING.small },
	features: { flexGrow: 2.2, alignSelf: "center", gap: SPACING.card, width: "100%", maxWidth: 300 },
});
