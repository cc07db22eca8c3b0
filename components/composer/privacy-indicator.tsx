import Eye from "lucide-react-native/icons/eye";
import Lock from "lucide-react-native/icons/lock";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useEngineStatus } from "@/hooks/preloaded-queries";
import { SIZES } from "@/theme/layout";
import { RequestPreviewSheet } from "./request-preview-sheet";

/** Says whether the vent leaves the phone, and if it does, opens the exact text. */
export function PrivacyIndicator(): ReactNode {
	const isSentToServer = useEngineStatus().selectedEngineId === "server";
	const [isPreviewOpen, setIsPreviewOpen] = useState(false);
	const label = isSentToServer ? "See what’s sent" : "Stays on this phone";
	const indicator = (
		<Row gap={5} style={styles.indicator}>
			<Icon icon={isSentToServer ? Eye : Lock} color="textSecondary" size={14} />
			<Text variant="caption" color="textSecondary" style={isSentToServer && styles.link}>
				{label}
			</Text>
		</Row>
	);

	if (!isSentToServer) return indicator;
	return (
		<>
			<Touchable role="button" aria-label={label} onPress={() => setIsPreviewOpen(true)}>
				{indicator}
			</Touchable>
			{isPreviewOpen && <RequestPreviewSheet onClose={() => setIsPreviewOpen(false)} />}
		</>
	);
}

const styles = StyleSheet.create({
	indicator: { minHeight: SIZES.touchTarget },
	link: { textDecorationLine: "underline" },
});
