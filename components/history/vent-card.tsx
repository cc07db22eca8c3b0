import Mic from "lucide-react-native/icons/mic";
import Wind from "lucide-react-native/icons/wind";
import type { ReactNode } from "react";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { useCurrentTime } from "@/hooks/use-current-time";
import { formatDateTime } from "@/src/domain/time-format";
import type { Vent } from "@/src/domain/vent";
import { SIZES } from "@/theme/layout";

export function VentCard({ vent }: { vent: Vent }): ReactNode {
	const now = useCurrentTime();
	return (
		<Card>
			<Row>
				<Icon
					icon={vent.inputMode === "spoken" ? Mic : Wind}
					color="textSecondary"
					size={SIZES.smallIcon}
				/>
				<Text variant="caption" color="textSecondary">
					{formatDateTime(new Date(vent.createdAt), now)}
				</Text>
			</Row>
			<Text selectable>{vent.rawText.trim()}</Text>
		</Card>
	);
}
