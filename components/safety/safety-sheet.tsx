import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { Note } from "@/components/ui/note";
import { Sheet } from "@/components/ui/sheet";
import { useServices } from "@/contexts/services-context";
import type { SafetyConcern } from "@/src/safety/detect-safety-concern";
import { getHelpResources } from "@/src/safety/helplines";
import { EmergencyCard, HelplineCard } from "./helpline-card";
import { SAFETY_MESSAGES } from "./safety-messages";

type Props = { concern: SafetyConcern; onContinue: () => void; onClose: () => void };

export function SafetySheet({ concern, onContinue, onClose }: Props): ReactNode {
	const { crisis, abuse, emergencyNumber } = getHelpResources(useServices().getRegion());
	return (
		<Sheet
			{...SAFETY_MESSAGES[concern]}
			onClose={onClose}
			footer={<Button label="Continue to replies" variant="secondary" onPress={onContinue} />}
		>
			<HelplineCard {...(concern === "abuse" ? abuse : crisis)} />
			<EmergencyCard emergencyNumber={emergencyNumber} />
			<Note>This check ran on your phone, and it can be wrong. Nobody was contacted.</Note>
		</Sheet>
	);
}
