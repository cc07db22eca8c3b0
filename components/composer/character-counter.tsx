import type { ReactNode } from "react";
import { Text } from "@/components/ui/text";
import { countCodePoints } from "@/src/domain/text";
import { formatNumber } from "@/src/messages/format-count";

export function CharacterCounter({
	text,
	maxLength,
}: {
	text: string;
	maxLength: number;
}): ReactNode {
	const length = countCodePoints(text);
	const isOverLimit = length > maxLength;
	return (
		<Text
			aria-label={`${length} of ${maxLength} characters`}
			variant="caption"
			color={isOverLimit ? "error" : "textSecondary"}
			weight={isOverLimit ? "semibold" : "regular"}
			isNumeric
		>
			{formatNumber(length)} / {formatNumber(maxLength)}
		</Text>
	);
}
