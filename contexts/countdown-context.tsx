import { createContext, type ReactNode } from "react";
import { useCurrentTime } from "@/hooks/use-current-time";
import { useRequiredContext } from "./use-required-context";

const TICK_INTERVAL_MS = 1000;

const CountdownTimeContext = createContext<Date | null>(null);

/** Rerenders the caller every second, so only components that show time should call it. */
export function useCountdownTime(): Date {
	return useRequiredContext(CountdownTimeContext);
}

/** Runs the one timer behind all of a screen's countdowns. */
export function CountdownProvider({ children }: { children: ReactNode }): ReactNode {
	const now = useCurrentTime(TICK_INTERVAL_MS);
	return <CountdownTimeContext value={now}>{children}</CountdownTimeContext>;
}
