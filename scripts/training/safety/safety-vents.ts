import { z } from "zod";
import { readJsonLines } from "@/scripts/json-lines";
import { SAFETY_CONCERNS } from "@/src/safety/safety-concern";

const safetyVentSchema = z.object({
	text: z.string().trim().min(1),
	concern: z.enum(SAFETY_CONCERNS).nullable(),
});

export type SafetyVent = z.infer<typeof safetyVentSchema>;

export function readSafetyVents(filePath: string): SafetyVent[] {
	return readJsonLines(filePath, safetyVentSchema);
}
