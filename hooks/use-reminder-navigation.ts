import { useEffect } from "react";
import { useServices } from "@/contexts/services-context";
import { openSeal } from "@/src/navigation/navigate";

/** Opens the seal of a tapped reminder. The seal screen redirects if that seal is gone. */
export function useReminderNavigation(): void {
	const { reminders } = useServices();
	useEffect(() => reminders.subscribeToTaps(openSeal), [reminders]);
}
