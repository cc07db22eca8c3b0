import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/row";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { Text } from "@/components/ui/text";

export type DocumentSection = { icon: LucideIcon; title: string; body: string };

export function DocumentScreen({
	title,
	sections,
}: {
	title: string;
	sections: DocumentSection[];
}): ReactNode {
	return (
		<Screen header={<ScreenHeader title={title} />}>
			{sections.map((section) => (
				<Card key={section.title}>
					<Row gap={10}>
						<Icon icon={section.icon} />
						<Text role="heading" weight="semibold">
							{section.title}
						</Text>
					</Row>
					<Text variant="secondary" color="textSecondary">
						{section.body}
					</Text>
				</Card>
			))}
		</Screen>
	);
}
