CREATE TABLE `crystals` (
	`id` text PRIMARY KEY NOT NULL,
	`content` text NOT NULL,
	`staff_edited_at` text
);
--> statement-breakpoint
CREATE TABLE `customers` (
	`id` text PRIMARY KEY NOT NULL,
	`email` text NOT NULL,
	`display_name` text NOT NULL,
	`password_hash` text NOT NULL,
	`invite_code` text NOT NULL,
	`birth_date` text,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `customers_email_unique` ON `customers` (`email`);--> statement-breakpoint
CREATE UNIQUE INDEX `customers_inviteCode_unique` ON `customers` (`invite_code`);--> statement-breakpoint
CREATE TABLE `usage_counts` (
	`date` text NOT NULL,
	`event_name` text NOT NULL,
	`event_count` integer NOT NULL,
	PRIMARY KEY(`date`, `event_name`)
);
