import { sql } from "drizzle-orm";
import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";
import { ENGINE_IDS } from "@/src/domain/engine";
import { INTENTS } from "@/src/domain/intent";
import type { RecallPresetHours } from "@/src/domain/recall";
import { SEAL_STATES } from "@/src/domain/seal";
import { APPEARANCES } from "@/src/domain/settings";
import { TIERS } from "@/src/domain/tier";
import { INPUT_MODES } from "@/src/domain/vent";

/** The id of the only row in the draft and settings tables. */
export const SINGLETON_ID = 1;

export const ventTable = sqliteTable(
	"vents",
	{
		id: text("id").primaryKey(),
		createdAt: text("created_at").notNull(),
		savedAt: text("saved_at"),
		label: text("label"),
		inputMode: text("input_mode", { enum: INPUT_MODES }).notNull(),
		rawText: text("raw_text").notNull(),
	},
	(table) => [
		index("vents_saved_index").on(table.createdAt, table.id).where(sql`saved_at is not null`),
		index("vents_unsaved_index").on(table.savedAt).where(sql`saved_at is null`),
	],
);

/** Separate from vents, so that a search decrypts and caches only the text that it scans. */
export const ventSearchTable = sqliteTable("vent_search", {
	ventId: text("vent_id")
		.primaryKey()
		.references(() => ventTable.id, { onDelete: "cascade" }),
	searchText: text("search_text").notNull(),
});

export const replyTable = sqliteTable(
	"replies",
	{
		id: text("id").primaryKey(),
		ventId: text("vent_id")
			.notNull()
			.references(() => ventTable.id, { onDelete: "cascade" }),
		tier: text("tier", { enum: TIERS }).notNull(),
		text: text("text").notNull(),
		editedText: text("edited_text"),
		generation: integer("generation").notNull(),
		engine: text("engine", { enum: ENGINE_IDS }).notNull(),
		intent: text("intent", { enum: INTENTS }).notNull(),
		createdAt: text("created_at").notNull(),
	},
	(table) => [index("replies_vent_index").on(table.ventId)],
);

export const sealTable = sqliteTable(
	"seals",
	{
		id: text("id").primaryKey(),
		ventId: text("vent_id")
			.notNull()
			.references(() => ventTable.id, { onDelete: "cascade" }),
		replyId: text("reply_id")
			.notNull()
			.references(() => replyTable.id, { onDelete: "cascade" }),
		heldText: text("held_text").notNull(),
		label: text("label"),
		recallAt: text("recall_at").notNull(),
		notificationId: text("notification_id"),
		state: text("state", { enum: SEAL_STATES }).notNull(),
		createdAt: text("created_at").notNull(),
		updatedAt: text("updated_at").notNull(),
	},
	(table) => [
		index("seals_vent_index").on(table.ventId),
		index("seals_reply_index").on(table.replyId),
		index("seals_state_index").on(table.state),
	],
);

export const usageDayTable = sqliteTable("usage_days", {
	date: text("date").primaryKey(),
	glazeCount: integer("glaze_count").notNull(),
});

export const draftTable = sqliteTable("draft", {
	id: integer("id").primaryKey(),
	text: text("text").notNull(),
	label: text("label").notNull(),
	inputMode: text("input_mode", { enum: INPUT_MODES }).notNull(),
	ventId: text("vent_id").references(() => ventTable.id, { onDelete: "set null" }),
	confirmedIntent: text("confirmed_intent", { enum: INTENTS }),
	intentChangeCount: integer("intent_change_count").notNull(),
});

export const settingsTable = sqliteTable("settings", {
	id: integer("id").primaryKey(),
	defaultRecallHours: integer("default_recall_hours").$type<RecallPresetHours>().notNull(),
	notificationsAsked: integer("notifications_asked", { mode: "boolean" }).notNull(),
	proCached: integer("pro_cached", { mode: "boolean" }).notNull(),
	proCheckedAt: text("pro_checked_at"),
	proExpiresAt: text("pro_expires_at"),
	welcomeCompleted: integer("welcome_completed", { mode: "boolean" }).notNull(),
	appearance: text("appearance", { enum: APPEARANCES }).notNull(),
	appLockEnabled: integer("app_lock_enabled", { mode: "boolean" }).notNull(),
	preferredEngine: text("preferred_engine", { enum: ENGINE_IDS }),
	serverUrl: text("server_url"),
	serverModel: text("server_model"),
});
