CREATE TABLE `mail_connections` (
	`id` text PRIMARY KEY NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `profiles` (
	`id` text PRIMARY KEY NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `conversations` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`updated_at` integer NOT NULL,
	`search_text` text NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `conversations_by_update` ON `conversations` (`updated_at`,`id`);--> statement-breakpoint
CREATE TABLE `memories` (
	`id` text PRIMARY KEY NOT NULL,
	`source_conversation_id` text,
	`created_at` integer NOT NULL,
	`search_text` text NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `messages` (
	`id` text PRIMARY KEY NOT NULL,
	`conversation_id` text NOT NULL,
	`reply_to_id` text,
	`created_at` integer NOT NULL,
	`search_text` text NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `messages_by_conversation` ON `messages` (`conversation_id`,`created_at`);--> statement-breakpoint
CREATE TABLE `drafts` (
	`id` text PRIMARY KEY NOT NULL,
	`status` text NOT NULL,
	`updated_at` integer NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `drafts_by_status` ON `drafts` (`status`,`updated_at`);--> statement-breakpoint
CREATE TABLE `local_drafts` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`content` text NOT NULL,
	`awaited_attempt` integer,
	`answered_email_ids` text DEFAULT '[]' NOT NULL,
	`upload_fractions` text DEFAULT '{}' NOT NULL
);
--> statement-breakpoint
CREATE TABLE `email_bodies` (
	`id` text PRIMARY KEY NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `emails` (
	`id` text PRIMARY KEY NOT NULL,
	`thread_id` text NOT NULL,
	`received_at` integer NOT NULL,
	`search_text` text NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `emails_by_thread` ON `emails` (`thread_id`,`received_at`);--> statement-breakpoint
CREATE INDEX `emails_for_search` ON `emails` (`received_at`,`search_text`);--> statement-breakpoint
CREATE TABLE `events` (
	`id` text PRIMARY KEY NOT NULL,
	`starts_at` integer NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sender_rules` (
	`id` text PRIMARY KEY NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `thread_summaries` (
	`id` text PRIMARY KEY NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `threads` (
	`id` text PRIMARY KEY NOT NULL,
	`triage` text,
	`pending_message_count` integer NOT NULL,
	`latest_at` integer NOT NULL,
	`arrived_at` integer NOT NULL,
	`snoozed_until` integer NOT NULL,
	`sent_at` integer,
	`follow_up_at` integer,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `threads_by_triage` ON `threads` (`triage`,`arrived_at`,`snoozed_until`);--> statement-breakpoint
CREATE INDEX `threads_by_latest` ON `threads` (`latest_at`);--> statement-breakpoint
CREATE INDEX `threads_by_sent` ON `threads` (`sent_at`);--> statement-breakpoint
CREATE INDEX `threads_by_snooze` ON `threads` (`snoozed_until`);--> statement-breakpoint
CREATE INDEX `threads_by_follow_up` ON `threads` (`follow_up_at`);--> statement-breakpoint
CREATE INDEX `threads_pending` ON `threads` (`pending_message_count`) WHERE pending_message_count > 0;--> statement-breakpoint
CREATE TABLE `note_edits` (
	`id` text PRIMARY KEY NOT NULL,
	`note_id` text NOT NULL,
	`base_version` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `notes` (
	`id` text PRIMARY KEY NOT NULL,
	`conversation_id` text,
	`updated_at` integer NOT NULL,
	`title` text NOT NULL,
	`snippet` text NOT NULL,
	`is_conflict_copy` integer NOT NULL,
	`search_text` text NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `notes_by_update` ON `notes` (`updated_at`,`id`);--> statement-breakpoint
CREATE INDEX `notes_by_conversation` ON `notes` (`conversation_id`,`updated_at`);--> statement-breakpoint
CREATE TABLE `outbox` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`operation_type` text NOT NULL,
	`entity_keys` text NOT NULL,
	`description` text NOT NULL,
	`not_before` integer NOT NULL,
	`retry_at` integer DEFAULT 0 NOT NULL,
	`attempt_count` integer DEFAULT 0 NOT NULL,
	`rejection_code` text,
	`payload` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `pending_changes` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`write_id` integer NOT NULL,
	`resource` text NOT NULL,
	`record_id` text NOT NULL,
	`is_acknowledged` integer DEFAULT false NOT NULL,
	`change` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `pending_changes_by_record` ON `pending_changes` (`resource`,`record_id`);--> statement-breakpoint
CREATE INDEX `pending_changes_by_write` ON `pending_changes` (`write_id`);--> statement-breakpoint
CREATE TABLE `server_records` (
	`resource` text NOT NULL,
	`id` text NOT NULL,
	`version` integer NOT NULL,
	`record` text,
	PRIMARY KEY(`resource`, `id`)
);
--> statement-breakpoint
CREATE INDEX `server_records_by_version` ON `server_records` (`version`);--> statement-breakpoint
CREATE INDEX `server_records_deleted` ON `server_records` (`resource`) WHERE record is null;--> statement-breakpoint
CREATE TABLE `stored_values` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text
);
