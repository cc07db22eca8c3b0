import type { ReactNode } from "react";
import { EmergencyCard, HelplineCard } from "@/components/safety/helpline-card";
import { SAFETY_MESSAGES } from "@/components/safety/safety-messages";
import { Note } from "@/components/ui/note";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { SectionTitle } from "@/components/ui/section-title";
import { useServices } from "@/contexts/services-context";
import { getHelpResources } from "@/src/safety/helplines";

export default function HelpScreen(): ReactNode {
	const { crisis, abuse, emergencyNumber } = getHelpResources(useServices().getRegion());
	return (
		<Screen header={<ScreenHeader title="Talk to someone" />}>
			<EmergencyCard emergencyNumber={emergencyNumber} />
			<SectionTitle>When it’s all too much</SectionTitle>
			<HelplineCard {...crisis} />
			<Note>{SAFETY_MESSAGES.self_harm.description}</Note>
			<SectionTitle>When someone scares you</SectionTitle>
			<HelplineCard {...abuse} />
			<Note>{SAFETY_MESSAGES.abuse.description}</Note>
		</Screen>
	);
}
