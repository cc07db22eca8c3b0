import { router } from "expo-router";
import Cloud from "lucide-react-native/icons/cloud";
import Server from "lucide-react-native/icons/server";
import Smartphone from "lucide-react-native/icons/smartphone";
import Sparkles from "lucide-react-native/icons/sparkles";
import type { ReactNode } from "react";
import {
	APPLE_ENGINE_DESCRIPTIONS,
	BUILT_IN_ENGINE_DESCRIPTION,
	describeServerEngine,
	ENGINE_TITLES,
} from "@/components/settings/engine-descriptions";
import { ListGroup } from "@/components/ui/list-group";
import { ButtonListRow, RadioListRow } from "@/components/ui/list-row";
import { Note } from "@/components/ui/note";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { useEngineStatus } from "@/hooks/preloaded-queries";
import { useAction } from "@/hooks/use-action";
import { updateSettings } from "@/src/actions/settings";

export default function EngineScreen(): ReactNode {
	const { selectedEngineId, appleAvailability, server } = useEngineStatus();
	const update = useAction(updateSettings, { allowsOverlap: true });
	const options = [
		{
			id: "built-in",
			icon: Smartphone,
			description: BUILT_IN_ENGINE_DESCRIPTION,
		},
		{
			id: "apple",
			icon: Sparkles,
			description: APPLE_ENGINE_DESCRIPTIONS[appleAvailability],
			isDisabled: appleAvailability !== "available",
		},
		{
			id: "server",
			icon: Cloud,
			description: describeServerEngine(server),
			isDisabled: server === null,
		},
	] as const;

	return (
		<Screen header={<ScreenHeader title="Replies written by" />}>
			<ListGroup>
				{options.map(({ id, ...option }) => (
					<RadioListRow
						key={id}
						{...option}
						title={ENGINE_TITLES[id]}
						isSelected={id === selectedEngineId}
						onSelect={() => update.run({ preferredEngine: id })}
					/>
				))}
			</ListGroup>
			<ListGroup>
				<ButtonListRow
					icon={Server}
					title="Your own server"
					value={server?.isCustom ? server.host : "Set up"}
					onPress={() => router.navigate("/settings/server")}
				/>
			</ListGroup>
			<Note>Leeway never switches from this phone to a server by itself.</Note>
		</Screen>
	);
}
