import Archive from "lucide-react-native/icons/archive";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import InfinityIcon from "lucide-react-native/icons/infinity";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Card } from "@/components/ui/card";
import { FeatureRow } from "@/components/ui/feature-row";

const BENEFITS = [
	{
		icon: InfinityIcon,
		color: "warm",
		title: "Unlimited rewrites",
		description: "No daily count.",
	},
	{
		icon: Archive,
		color: "neutral",
		title: "Your whole Vault",
		description: "Read and search every entry.",
	},
	{
		icon: CalendarClock,
		color: "cold",
		title: "Reminders on your time",
		description: "From 1 hour to 30 days.",
	},
] as const;

export function ProBenefits(): ReactNode {
	return (
		<Card style={styles.card}>
			{BENEFITS.map((benefit) => (
				<FeatureRow key={benefit.title} {...benefit} background="surfaceRaised" />
			))}
		</Card>
	);
}

const styles = StyleSheet.create({ card: { gap: 16 } });
