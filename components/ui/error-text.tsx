import type { ReactNode } from "react";
import { useAnnouncement } from "@/hooks/use-announcement";
import { Text } from "./text";

export function ErrorText({ message }: { message: string }): ReactNode {
	useAnnouncement(message);
	return (
		<Text variant="caption" weight="medium" color="error">
			{message}
		</Text>
	);
}
