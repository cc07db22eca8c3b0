import { z } from "zod";
import { readJsonLines, readJsonLinesDirectory } from "@/scripts/json-lines";
import { INTENTS } from "@/src/domain/intent";

const labelledVentSchema = z.object({
	text: z.string().trim().min(1),
	label: z.string().nullable().default(null),
	/** Every acceptable intent. */
	intents: z.array(z.enum(INTENTS)).min(1),
});

export type LabelledVent = z.infer<typeof labelledVentSchema>;

export function readLabelledVents(filePath: string): LabelledVent[] {
	return readJsonLines(filePath, labelledVentSchema);
}

export function readTrainingVents(): LabelledVent[] {
	return readJsonLinesDirectory("scripts/training/vents", labelledVentSchema);
}
