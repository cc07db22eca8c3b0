import { router } from "expo-router";
import Hourglass from "lucide-react-native/icons/hourglass";
import Sparkles from "lucide-react-native/icons/sparkles";
import SunMoon from "lucide-react-native/icons/sun-moon";
import { type ReactNode, useState } from "react";
import { ListGroup } from "@/components/ui/list-group";
import { ButtonListRow, ListRow, RadioListRow } from "@/components/ui/list-row";
import { SectionTitle } from "@/components/ui/section-title";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { Sheet } from "@/components/ui/sheet";
import { useEngineStatus, useSettings } from "@/hooks/preloaded-queries";
import { useAction } from "@/hooks/use-action";
import { updateSettings } from "@/src/actions/settings";
import { RECALL_PRESET_HOURS } from "@/src/domain/recall";
import { APPEARANCES, type AppearancePreference } from "@/src/domain/settings";
import { ENGINE_TITLES } from "./engine-descriptions";

const APPEARANCE_LABELS: Record<AppearancePreference, string> = {
	system: "System",
	light: "Light",
	dark: "Dark",
};
const RECALL_OPTIONS = RECALL_PRESET_HOURS.map((hours) => ({
	value: hours,
	label: `${hours} h`,
	accessibleLabel: `${hours} hours`,
}));

export function PreferencesSection(): ReactNode {
	const settings = useSettings();
	const { selectedEngineId } = useEngineStatus();
	const update = useAction(updateSettings, { allowsOverlap: true });
	const [isAppearanceOpen, setIsAppearanceOpen] = useState(false);

	return (
		<>
			<SectionTitle>Preferences</SectionTitle>
			<ListGroup>
				<ListRow
					icon={Hourglass}
					title="Default reminder"
					detail={
						<SegmentedControl
							label="Default reminder"
							options={RECALL_OPTIONS}
							selectedValue={settings.defaultRecallHours}
							onSelect={(defaultRecallHours) => update.run({ defaultRecallHours })}
						/>
					}
				/>
				<ButtonListRow
					icon={Sparkles}
					title="Replies written by"
					value={ENGINE_TITLES[selectedEngineId]}
					onPress={() => router.navigate("/settings/engine")}
				/>
				<ButtonListRow
					icon={SunMoon}
					title="Appearance"
					value={APPEARANCE_LABELS[settings.appearance]}
					onPress={() => setIsAppearanceOpen(true)}
				/>
			</ListGroup>
			{isAppearanceOpen && (
				<Sheet title="Appearance" onClose={() => setIsAppearanceOpen(false)}>
					<ListGroup>
						{APPEARANCES.map((appearance) => (
							<RadioListRow
								key={appearance}
								title={APPEARANCE_LABELS[appearance]}
								isSelected={appearance === settings.appearance}
								onSelect={() => update.run({ appearance })}
							/>
						))}
					</ListGroup>
				</Sheet>
			)}
		</>
	);
}
