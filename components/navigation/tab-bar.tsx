import type { BottomTabBarProps } from "expo-router/js-tabs";
import Archive from "lucide-react-native/icons/archive";
import Orbit from "lucide-react-native/icons/orbit";
import Settings2 from "lucide-react-native/icons/settings-2";
import Wind from "lucide-react-native/icons/wind";
import type { ReactNode } from "react";
import { Platform, View } from "react-native";
import { Badge } from "react-native-paper";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useActiveSeals } from "@/hooks/preloaded-queries";
import { playHaptic } from "@/src/services/haptics";
import { SPACING } from "@/theme/layout";
import { createStyleHook } from "@/theme/theme-context";
import { FONT_FAMILIES } from "@/theme/typography";

/** VoiceOver has no trait for the "tab" role. */
const TAB_ROLE = Platform.OS === "ios" ? "button" : "tab";

const TABS = [
	{ routeName: "index", title: "Vent", icon: Wind },
	{ routeName: "seals", title: "Orbit", icon: Orbit },
	{ routeName: "history", title: "Vault", icon: Archive },
	{ routeName: "settings", title: "Settings", icon: Settings2 },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
	const styles = useStyles();
	const dueCount = useActiveSeals().filter((seal) => seal.state === "due").length;

	function selectTab(routeName: string): void {
		playHaptic("selection");
		navigation.navigate(routeName);
	}

	return (
		<View
			role="tablist"
			style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACING.small) }]}
		>
			{TABS.map(({ routeName, title, icon }) => {
				const isSelected = state.routes[state.index]?.name === routeName;
				const color = isSelected ? "text" : "textSecondary";
				const hasBadge = routeName === "seals" && dueCount > 0;
				return (
					<Touchable
						key={routeName}
						role={TAB_ROLE}
						aria-label={hasBadge ? `${title}, ${dueCount} due` : title}
						aria-selected={isSelected}
						onPress={() => selectTab(routeName)}
						style={styles.tab}
					>
						<Icon icon={icon} color={color} size={24} />
						<Text
							variant="tag"
							weight={isSelected ? "semibold" : "medium"}
							color={color}
							maxFontSizeMultiplier={1.4}
						>
							{title}
						</Text>
						{hasBadge && (
							<Badge size={18} maxFontSizeMultiplier={1.2} style={styles.badge}>
								{dueCount}
							</Badge>
						)}
					</Touchable>
				);
			})}
		</View>
	);
}

const useStyles = createStyleHook((colors) => ({
	bar: {
		flexDirection: "row",
		borderTopWidth: 1,
		borderColor: colors.border,
		backgroundColor: colors.background,
	},
	tab: { flex: 1, alignItems: "center", gap: 2, paddingTop: SPACING.small },
	badge: {
		position: "absolute",
		top: SPACING.tiny,
		left: "54%",
		backgroundColor: colors.warm,
		color: colors.onPrimary,
		fontFamily: FONT_FAMILIES.bold,
		fontSize: 11,
		lineHeight: 18,
	},
}));
