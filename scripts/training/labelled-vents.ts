import { readdirSync } from "node:fs";
import { join } from "node:path";
import { z } from "zod";
import { readJsonLines } from "@/scripts/json-lines";
import { INTENTS } from "@/src/domain/intent";

const TRAINING_DIRECTORY = join(__dirname, "vents");

const labelledVentSchema = z.object({
	text: z.string().trim().min(1),
	label: z.string().nullable().default(null),
	intents: z.array(z.enum(INTENTS)).min(1),
});

export type LabelledVent = z.infer<typeof labelledVentSchema>;

export function readLabelledVents(filePath: string): LabelledVent[] {
	return readJsonLines(filePath, labelledVentSchema);
}

export function readTrainingVents(): LabelledVent[] {
	return readdirSync(TRAINING_DIRECTORY)
		.filter((fileName) => fileName.endsWith(".jsonl"))
		.sort()
		.flatMap((fileName) => readLabelledVents(join(TRAINING_DIRECTORY, fileName)));
}
