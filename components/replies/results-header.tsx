import type { ReactNode } from "react";
import { ScreenHeader } from "@/components/ui/screen-header";

export function ResultsHeader({
	label,
	onDone,
}: {
	label: string | null;
	onDone?: () => void;
}): ReactNode {
	return <ScreenHeader title={label ? `For ${label}` : "Your replies"} onDone={onDone} />;
}
