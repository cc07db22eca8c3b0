import Sparkles from "lucide-react-native/icons/sparkles";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/row";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { SIZES } from "@/theme/layout";
import { ReplySkeletons } from "./reply-skeletons";
import { ResultsActions } from "./results-actions";
import { ResultsHeader } from "./results-header";

export function PendingResults({ label }: { label: string | null }): ReactNode {
	return (
		<Screen header={<ResultsHeader label={label} />} footer={<ResultsActions replies={[]} />}>
			<Row gap={6} style={styles.status}>
				<Icon icon={Sparkles} color="textSecondary" size={SIZES.smallIcon} />
				<Text variant="control" weight="regular" color="textSecondary">
					Finding calmer words…
				</Text>
			</Row>
			<ReplySkeletons />
		</Screen>
	);
}

const styles = StyleSheet.create({ status: { minHeight: 40, paddingHorizontal: 6 } });
