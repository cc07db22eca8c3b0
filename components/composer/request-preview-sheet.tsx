import type { ReactNode } from "react";
import { Card } from "@/components/ui/card";
import { Note } from "@/components/ui/note";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useServices } from "@/contexts/services-context";
import { useEngineStatus } from "@/hooks/preloaded-queries";
import { useDraft } from "@/hooks/use-draft";
import { anonymizeText } from "@/src/anonymization/anonymize-text";
import { getVentInput } from "@/src/domain/draft";
import { findVentInputError } from "@/src/domain/vent-input";
import { ACTION_ERROR_MESSAGES } from "@/src/messages/error-messages";

export function RequestPreviewSheet({ onClose }: { onClose: () => void }): ReactNode {
	const { getRegion } = useServices();
	const { server } = useEngineStatus();
	const input = getVentInput(useDraft((draft) => draft));
	const inputError = findVentInputError(input);

	return (
		<Sheet
			title="What’s sent"
			description={`When you glaze, ${server?.host} gets exactly this, with Leeway’s writing instructions.`}
			onClose={onClose}
		>
			<Card>
				{inputError ? (
					<Text color="textSecondary">{ACTION_ERROR_MESSAGES[inputError]}</Text>
				) : (
					<Text>{anonymizeText({ ...input, region: getRegion() }).anonymizedText}</Text>
				)}
			</Card>
			<Note>
				Emails, phone numbers and the name in “Who is this about” are replaced. Other names are not.
				No device or user ID is sent.
			</Note>
		</Sheet>
	);
}
