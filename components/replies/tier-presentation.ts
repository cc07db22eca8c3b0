import type { LucideIcon } from "lucide-react-native";
import Scale from "lucide-react-native/icons/scale";
import Snowflake from "lucide-react-native/icons/snowflake";
import Sun from "lucide-react-native/icons/sun";
import type { Tier } from "@/src/domain/tier";
import type { ColorName } from "@/theme/colors";

export const TIER_PRESENTATION: Record<
	Tier,
	{ title: string; description: string; icon: LucideIcon; tint: ColorName }
> = {
	cold: { title: "Cold", description: "Short and final", icon: Snowflake, tint: "coldTint" },
	neutral: { title: "Neutral", description: "Clear, no blame", icon: Scale, tint: "neutralTint" },
	warm: { title: "Warm", description: "Kind and firm", icon: Sun, tint: "warmTint" },
};
