import { millisecondsInMinute } from "date-fns/constants";
import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";
import { useStore } from "zustand";
import { useActionContext } from "@/contexts/action-context";

/** Returns the time, updated every intervalMs while the calling screen is visible. */
export function useCurrentTime(intervalMs: number = millisecondsInMinute): Date {
	const { appLock, getCurrentTime } = useActionContext();
	const isFocused = useIsFocused();
	const isAppActive = useStore(appLock.store, (state) => state.visibility === "active");
	const [now, setNow] = useState(getCurrentTime);

	useEffect(() => {
		if (!isFocused || !isAppActive) return;
		setNow(getCurrentTime());
		const timer = setInterval(() => setNow(getCurrentTime()), intervalMs);
		return () => clearInterval(timer);
	}, [isFocused, isAppActive, intervalMs, getCurrentTime]);

	return now;
}
