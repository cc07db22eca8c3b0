import { fireEvent, screen } from "@testing-library/react-native";
import { subDays } from "date-fns/subDays";
import type { ActionContext } from "@/src/actions/action-context";
import { createSeal } from "@/src/actions/seals";
import { incrementUsageCount } from "@/src/database/usage-queries";
import { insertVent } from "@/test/support/insert-vent";
import { enterText, flushUpdates, LAUNCH_TIME, pressButton } from "@/test/support/render-app";

export const VENT_TEXT = "They want to borrow money again and I don't want to lend it.";
export const HELD_TEXT = "I can't lend you money.";
export const SEAL_ID = "seal-1";
export const PRO_STATE = { entitlementMode: "pro" } as const;

export function getVentField() {
	return screen.getByLabelText("Your vent");
}

export async function submitVent(text = VENT_TEXT) {
	await enterText("Your vent", text);
	await pressButton("Glaze");
}

export async function openTab(title: string) {
	fireEvent.press(screen.getByLabelText(title));
	await flushUpdates();
}

/** Seals a reply to Dana for 24 hours. */
export async function seedSeal(context: ActionContext) {
	const { replies } = await insertVent(context, {
		rawText: VENT_TEXT,
		label: "Dana",
		replyTexts: { cold: HELD_TEXT },
	});
	await createSeal(context, { sealId: SEAL_ID, replyId: replies[0].id, recall: 24 });
}

/** Saves "vent-1" to "vent-11", newest first. The free plan locks the last one. */
export async function seedHistory(context: ActionContext) {
	for (let number = 1; number <= 11; number += 1) {
		await insertVent(context, {
			id: `vent-${number}`,
			rawText: `Complaint ${number}.`,
			label: `Person ${number}`,
			createdAt: subDays(LAUNCH_TIME, number).toISOString(),
		});
	}
}

export async function seedExhaustedQuota(context: ActionContext) {
	for (let count = 0; count < context.flags.getDailyRewriteLimit(); count += 1) {
		await context.database.write((session) => incrementUsageCount(session, LAUNCH_TIME));
	}
}
