import type { ReactNode } from "react";
import { Text } from "@/components/ui/text";
import { useCountdownTime } from "@/contexts/countdown-context";
import { formatCountdown } from "@/src/domain/time-format";

/** Hidden from screen readers, which read the recall time beside it. */
export function Countdown({
	recallAt,
	variant,
}: {
	recallAt: string;
	variant: "secondary" | "title";
}): ReactNode {
	const now = useCountdownTime();
	const recallTime = new Date(recallAt);
	return (
		<Text
			aria-hidden
			variant={variant}
			weight={variant === "title" ? "bold" : "semibold"}
			isNumeric
		>
			{recallTime <= now ? "Now" : formatCountdown(recallTime, now)}
		</Text>
	);
}
