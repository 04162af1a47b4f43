CREATE TABLE `crystals` (
	`id` text PRIMARY KEY NOT NULL,
	`content` text NOT NULL,
	`staff_edited_at` text
);
--> statement-breakpoint
CREATE TABLE `crystal_photos` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`crystal_id` text NOT NULL,
	`image_id` text NOT NULL,
	`sort_index` integer NOT NULL,
	`title` text NOT NULL,
	`author` text NOT NULL,
	`licence` text NOT NULL,
	`source_url` text,
	`manifest_source_url` text,
	`removed_at` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `crystal_photos_manifest_entry` ON `crystal_photos` (`crystal_id`,`manifest_source_url`);--> statement-breakpoint
CREATE TABLE `customers` (
	`id` text PRIMARY KEY NOT NULL,
	`email` text NOT NULL,
	`display_name` text NOT NULL,
	`password_hash` text NOT NULL,
	`invite_code` text NOT NULL,
	`birth_date` text,
	`points_balance` integer DEFAULT 0 NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `customers_email_unique` ON `customers` (`email`);--> statement-breakpoint
CREATE UNIQUE INDEX `customers_inviteCode_unique` ON `customers` (`invite_code`);--> statement-breakpoint
CREATE TABLE `devices` (
	`id` text PRIMARY KEY NOT NULL,
	`customer_id` text,
	`last_seen_on` text NOT NULL,
	FOREIGN KEY (`customer_id`) REFERENCES `customers`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `devices_customer` ON `devices` (`customer_id`);--> statement-breakpoint
CREATE INDEX `devices_last_seen` ON `devices` (`last_seen_on`);--> statement-breakpoint
CREATE TABLE `live_sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`starts_at` text NOT NULL,
	`status` text NOT NULL,
	`ended_at` text,
	`watch_url` text,
	`replay_url` text,
	`featured_product_ids` text DEFAULT '[]' NOT NULL
);
--> statement-breakpoint
CREATE INDEX `live_sessions_status_start` ON `live_sessions` (`status`,`starts_at`,`id`);--> statement-breakpoint
CREATE TABLE `customer_notifications` (
	`id` text PRIMARY KEY NOT NULL,
	`customer_id` text NOT NULL,
	`kind` text NOT NULL,
	`target_id` text NOT NULL,
	`title` text NOT NULL,
	`body` text NOT NULL,
	`created_at` text NOT NULL,
	FOREIGN KEY (`customer_id`) REFERENCES `customers`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `customer_notifications_customer` ON `customer_notifications` (`customer_id`,`created_at`);--> statement-breakpoint
CREATE INDEX `customer_notifications_created` ON `customer_notifications` (`created_at`);--> statement-breakpoint
CREATE TABLE `refresh_tokens` (
	`token_hash` text PRIMARY KEY NOT NULL,
	`customer_id` text NOT NULL,
	`session_id` text NOT NULL,
	`parent_token_hash` text,
	`expires_at` text NOT NULL,
	FOREIGN KEY (`customer_id`) REFERENCES `customers`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `refresh_tokens_customer` ON `refresh_tokens` (`customer_id`);--> statement-breakpoint
CREATE INDEX `refresh_tokens_session` ON `refresh_tokens` (`session_id`);--> statement-breakpoint
CREATE TABLE `shop_settings` (
	`name` text PRIMARY KEY NOT NULL,
	`value` text
);
--> statement-breakpoint
CREATE TABLE `restocks` (
	`product_id` text PRIMARY KEY NOT NULL,
	`restocked_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `usage_counts` (
	`date` text NOT NULL,
	`event_name` text NOT NULL,
	`event_count` integer NOT NULL,
	PRIMARY KEY(`date`, `event_name`)
);
