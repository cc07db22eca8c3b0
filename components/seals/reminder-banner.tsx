import BellOff from "lucide-react-native/icons/bell-off";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import { Banner } from "@/components/ui/banner";
import { useActionContext } from "@/contexts/action-context";
import { useAction } from "@/hooks/use-action";
import { enableReminders } from "@/src/actions/reminders";

const STATUS_MESSAGES = {
	permission_missing: {
		title: "Reminders off",
		description: "Check back here instead.",
		actionLabel: "Turn on",
	},
	failed: {
		title: "A reminder wasn’t set",
		description: "Your seals are safe.",
		actionLabel: "Retry",
	},
};

export function ReminderBanner(): ReactNode {
	const status = useStore(useActionContext().reminderStatusStore);
	const enable = useAction(enableReminders);
	if (status === "scheduled") return null;

	const { actionLabel, ...message } = STATUS_MESSAGES[status];
	return (
		<Banner icon={BellOff} {...message} action={{ label: actionLabel, onPress: enable.run }} />
	);
}
