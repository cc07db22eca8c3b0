import type { ReactNode } from "react";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useIsKeyboardCompact } from "@/hooks/use-is-keyboard-compact";
import { useScreenPadding } from "@/hooks/use-screen-padding";
import { SIZES, SPACING } from "@/theme/layout";
import { createStyleHook } from "@/theme/theme-context";
import { Row } from "./row";
import { Text } from "./text";

type Props = { title: string; children: ReactNode; accessory?: ReactNode; backdrop?: ReactNode };

/** A tab's large title and content. The content shrinks to stay above the keyboard. */
export function TabScreen({ title, children, accessory, backdrop }: Props): ReactNode {
	const styles = useStyles();
	const { paddingTop } = useScreenPadding();
	const isCompact = useIsKeyboardCompact();
	return (
		<KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop }]}>
			{backdrop}
			{!isCompact && (
				<Row wraps justify="space-between" style={styles.header}>
					<Text role="heading" variant="title">
						{title}
					</Text>
					{accessory}
				</Row>
			)}
			{children}
		</KeyboardAvoidingView>
	);
}

const useStyles = createStyleHook((colors) => ({
	screen: { flex: 1, backgroundColor: colors.background },
	header: {
		alignContent: "center",
		minHeight: SIZES.touchTarget,
		marginBottom: SPACING.gap,
		paddingHorizontal: SPACING.screen,
	},
}));
