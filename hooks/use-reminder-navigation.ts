import { useEffect } from "react";
import { openSeal } from "@/components/navigation/navigate";
import { useServices } from "@/contexts/services-context";

/** Opens the seal of a tapped reminder. The seal screen redirects if that seal is gone. */
export function useReminderNavigation(): void {
	const { reminders } = useServices();
	useEffect(() => reminders.subscribeToTaps(openSeal), [reminders]);
}
