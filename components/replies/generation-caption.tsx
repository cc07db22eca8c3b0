import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { IconButton } from "@/components/ui/icon-button";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import type { GenerationPager } from "@/hooks/use-generation-pager";
import type { EngineId } from "@/src/domain/engine";
import { SIZES, SPACING } from "@/theme/layout";

const ENGINE_ATTRIBUTIONS: Record<EngineId, string> = {
	server: "Written by a server",
	apple: "Written by Apple’s model",
	"built-in": "From built-in phrases",
};

export function GenerationCaption({
	pager,
	note,
}: {
	pager: GenerationPager;
	note?: string;
}): ReactNode {
	const {
		generation,
		generationCount,
		replies: [reply],
		selectGeneration,
	} = pager;
	return (
		<Row style={styles.row}>
			<Text variant="caption" color="textSecondary" style={styles.caption}>
				{[reply && ENGINE_ATTRIBUTIONS[reply.engine], note].filter(Boolean).join(" · ")}
			</Text>
			{generationCount > 1 && (
				<Row gap={0}>
					<IconButton
						icon={ChevronLeft}
						label="Earlier replies"
						background="transparent"
						isDisabled={generation === 1}
						onPress={() => selectGeneration(generation - 1)}
					/>
					<Text
						aria-label={`Set ${generation} of ${generationCount}`}
						variant="caption"
						weight="medium"
						color="textSecondary"
						isNumeric
					>
						{generation} / {generationCount}
					</Text>
					<IconButton
						icon={ChevronRight}
						label="Later replies"
						background="transparent"
						isDisabled={generation === generationCount}
						onPress={() => selectGeneration(generation + 1)}
					/>
				</Row>
			)}
		</Row>
	);
}

const styles = StyleSheet.create({
	row: { minHeight: SIZES.touchTarget, marginVertical: -SPACING.small },
	caption: { flex: 1, paddingLeft: 6 },
});
