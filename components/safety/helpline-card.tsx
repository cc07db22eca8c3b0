import Globe from "lucide-react-native/icons/globe";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Phone from "lucide-react-native/icons/phone";
import type { ReactNode } from "react";
import { Linking, StyleSheet } from "react-native";
import { Card } from "@/components/ui/card";
import { Chip } from "@/components/ui/chip";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { useAction } from "@/hooks/use-action";
import type { Helpline } from "@/src/safety/helplines";
import { SPACING } from "@/theme/layout";

function extractDigits(displayNumber: string): string {
	return displayNumber.replace(/\D/g, "");
}

export function HelplineCard({ name, phoneNumber, textNumber, website }: Helpline): ReactNode {
	const openUrl = useAction((_context, url: string) => Linking.openURL(url));
	const chipColors = { background: "primary", color: "onPrimary" } as const;
	return (
		<Card style={styles.card}>
			<Text weight="semibold">{name}</Text>
			<Row wraps>
				{phoneNumber && (
					<Chip
						{...chipColors}
						icon={Phone}
						label={`Call ${phoneNumber}`}
						onPress={() => openUrl.run(`tel:${extractDigits(phoneNumber)}`)}
					/>
				)}
				{textNumber && (
					<Chip
						{...chipColors}
						icon={MessageCircle}
						label={`Text ${textNumber}`}
						onPress={() => openUrl.run(`sms:${extractDigits(textNumber)}`)}
					/>
				)}
				{website && (
					<Chip
						{...chipColors}
						icon={Globe}
						label={website}
						onPress={() => openUrl.run(`https://${website}`)}
					/>
				)}
			</Row>
		</Card>
	);
}

export function EmergencyCard({ emergencyNumber }: { emergencyNumber: string | null }): ReactNode {
	if (emergencyNumber !== null)
		return <HelplineCard name="In danger right now?" phoneNumber={emergencyNumber} />;
	return (
		<Card>
			<Text weight="semibold">In danger right now? Call your local emergency number.</Text>
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { gap: SPACING.tiny, paddingTop: 16, paddingBottom: SPACING.gap },
});
