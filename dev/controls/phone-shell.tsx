import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { initialWindowMetrics } from "react-native-safe-area-context";
import { Chip } from "@/components/ui/chip";
import { COLORS } from "@/theme/colors";
import { ColorSchemeContext } from "@/theme/theme-context";
import { DevControls } from "./dev-controls";

/** Puts the controls in a collapsible pane below the app. */
export function PhoneShell({ children }: { children: ReactNode }): ReactNode {
	const [isOpen, setIsOpen] = useState(false);
	return (
		<View style={styles.window}>
			<View style={styles.pane}>{children}</View>
			<ColorSchemeContext value="dark">
				<Chip
					label={isOpen ? "Hide dev controls" : "Dev controls"}
					background="transparent"
					onPress={() => setIsOpen(!isOpen)}
				/>
			</ColorSchemeContext>
			{isOpen && (
				<View style={styles.pane}>
					<DevControls />
				</View>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	window: {
		flex: 1,
		paddingBottom: initialWindowMetrics?.insets.bottom,
		backgroundColor: COLORS.dark.overlay,
	},
	pane: { flex: 1 },
});
