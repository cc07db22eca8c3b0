CREATE TABLE `draft` (
	`id` integer PRIMARY KEY NOT NULL,
	`text` text NOT NULL,
	`label` text NOT NULL,
	`input_mode` text NOT NULL,
	`vent_id` text,
	`confirmed_intent` text,
	`intent_change_count` integer NOT NULL,
	FOREIGN KEY (`vent_id`) REFERENCES `vents`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE TABLE `replies` (
	`id` text PRIMARY KEY NOT NULL,
	`vent_id` text NOT NULL,
	`tier` text NOT NULL,
	`text` text NOT NULL,
	`edited_text` text,
	`generation` integer NOT NULL,
	`engine` text NOT NULL,
	`intent` text NOT NULL,
	`created_at` text NOT NULL,
	FOREIGN KEY (`vent_id`) REFERENCES `vents`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `replies_vent_index` ON `replies` (`vent_id`);--> statement-breakpoint
CREATE TABLE `seals` (
	`id` text PRIMARY KEY NOT NULL,
	`vent_id` text NOT NULL,
	`reply_id` text NOT NULL,
	`held_text` text NOT NULL,
	`label` text,
	`recall_at` text NOT NULL,
	`notification_id` text,
	`state` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	FOREIGN KEY (`vent_id`) REFERENCES `vents`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`reply_id`) REFERENCES `replies`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `seals_vent_index` ON `seals` (`vent_id`);--> statement-breakpoint
CREATE INDEX `seals_reply_index` ON `seals` (`reply_id`);--> statement-breakpoint
CREATE INDEX `seals_state_index` ON `seals` (`state`);--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`default_recall_hours` integer NOT NULL,
	`notifications_asked` integer NOT NULL,
	`pro_cached` integer NOT NULL,
	`pro_checked_at` text,
	`pro_expires_at` text,
	`welcome_completed` integer NOT NULL,
	`appearance` text NOT NULL,
	`app_lock_enabled` integer NOT NULL,
	`preferred_engine` text,
	`server_url` text,
	`server_model` text
);
--> statement-breakpoint
CREATE TABLE `usage_days` (
	`date` text PRIMARY KEY NOT NULL,
	`glaze_count` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `vent_search` (
	`vent_id` text PRIMARY KEY NOT NULL,
	`search_text` text NOT NULL,
	FOREIGN KEY (`vent_id`) REFERENCES `vents`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `vents` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`saved_at` text,
	`label` text,
	`input_mode` text NOT NULL,
	`raw_text` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `vents_saved_index` ON `vents` (`created_at`,`id`) WHERE saved_at is not null;--> statement-breakpoint
CREATE INDEX `vents_unsaved_index` ON `vents` (`saved_at`) WHERE saved_at is null;