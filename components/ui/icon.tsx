import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";
import type { ColorName } from "@/theme/colors";
import { SIZES } from "@/theme/layout";
import { useColors } from "@/theme/theme-context";

type Props = { icon: LucideIcon; color?: ColorName; size?: number };

/** Decorative: the neighboring text or the control's label carries the meaning. */
export function Icon({ icon: Glyph, color = "text", size = SIZES.icon }: Props): ReactNode {
	const colors = useColors();
	return (
		<View aria-hidden>
			<Glyph color={colors[color]} size={size} />
		</View>
	);
}
