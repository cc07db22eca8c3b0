import type { ReactNode } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { COLORS } from "@/theme/colors";
import { DevControls } from "./dev-controls";

const PHONE_SIZE = { width: 390, height: 844 };
const MIN_WIDE_WIDTH = 840;
const WINDOW_MARGIN = 16;

/** A wide window shows the controls beside the app. A narrow one has them one page to the right. */
export function BrowserShell({ children }: { children: ReactNode }): ReactNode {
	const { width, height } = useWindowDimensions();
	const isWide = width >= MIN_WIDE_WIDTH;
	const paneStyle = isWide
		? [
				styles.framedPane,
				{
					width: PHONE_SIZE.width,
					height: Math.min(PHONE_SIZE.height, height - 2 * WINDOW_MARGIN),
				},
			]
		: { width, height };

	return (
		<ScrollView
			horizontal
			pagingEnabled
			showsHorizontalScrollIndicator={false}
			style={styles.window}
			contentContainerStyle={isWide && styles.wideContent}
		>
			<View testID="app" style={[styles.pane, paneStyle]}>
				{children}
			</View>
			<View testID="dev-controls" style={[styles.pane, paneStyle]}>
				<DevControls />
			</View>
		</ScrollView>
	);
}

const styles = StyleSheet.create({
	window: { backgroundColor: COLORS.dark.surfaceRaised },
	wideContent: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: 28 },
	pane: { overflow: "hidden" },
	framedPane: { borderRadius: 28 },
});
