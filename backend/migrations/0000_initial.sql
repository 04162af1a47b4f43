CREATE TABLE `audit_entries` (
	`id` integer PRIMARY KEY NOT NULL,
	`staff_name` text NOT NULL,
	`staff_email` text NOT NULL,
	`category` text NOT NULL,
	`description` text NOT NULL,
	`target_path` text,
	`customer_id` text,
	`created_at` text NOT NULL,
	FOREIGN KEY (`customer_id`) REFERENCES `customers`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `audit_entries_category` ON `audit_entries` (`category`);--> statement-breakpoint
CREATE INDEX `audit_entries_customer` ON `audit_entries` (`customer_id`);--> statement-breakpoint
CREATE TABLE `backup_items` (
	`customer_id` text NOT NULL,
	`id` text NOT NULL,
	`crystal_id` text,
	`custom_name` text NOT NULL,
	`notes` text NOT NULL,
	`acquired_on` text,
	`price_paid_minor` integer,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`photo_ids` text NOT NULL,
	`photo_history` text NOT NULL,
	PRIMARY KEY(`customer_id`, `id`),
	FOREIGN KEY (`customer_id`) REFERENCES `backups`(`customer_id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `backup_items_deleted` ON `backup_items` (`customer_id`,`deleted_at`,`id`,`updated_at`);--> statement-breakpoint
CREATE TABLE `backup_wishlist_items` (
	`customer_id` text NOT NULL,
	`crystal_id` text NOT NULL,
	`id` text NOT NULL,
	`notify_on_stock` integer NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	PRIMARY KEY(`customer_id`, `crystal_id`),
	FOREIGN KEY (`customer_id`) REFERENCES `backups`(`customer_id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `backups` (
	`customer_id` text PRIMARY KEY NOT NULL,
	`backed_up_at` text NOT NULL,
	FOREIGN KEY (`customer_id`) REFERENCES `customers`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `backup_photos` (
	`customer_id` text NOT NULL,
	`id` text NOT NULL,
	`storage_key` text NOT NULL,
	`byte_count` integer NOT NULL,
	`reference_count` integer DEFAULT 0 NOT NULL,
	`retained_at` text NOT NULL,
	PRIMARY KEY(`customer_id`, `id`),
	FOREIGN KEY (`customer_id`) REFERENCES `customers`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `backup_photos_size` ON `backup_photos` (`customer_id`,`byte_count`);--> statement-breakpoint
CREATE INDEX `backup_photos_retention` ON `backup_photos` (`reference_count`,`retained_at`);--> statement-breakpoint
CREATE TABLE `basket_lines` (
	`sequence_number` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`customer_id` text NOT NULL,
	`product_id` text NOT NULL,
	`qty` integer NOT NULL,
	`unit_price_minor` integer NOT NULL,
	`live_session_id` text,
	`live_reservation_id` text,
	`prize_id` text,
	FOREIGN KEY (`customer_id`) REFERENCES `customers`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`product_id`) REFERENCES `products`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`live_session_id`) REFERENCES `live_sessions`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`live_reservation_id`) REFERENCES `live_reservations`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`prize_id`) REFERENCES `prizes`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `basket_lines_customer` ON `basket_lines` (`customer_id`);--> statement-breakpoint
CREATE INDEX `basket_lines_product` ON `basket_lines` (`product_id`);--> statement-breakpoint
CREATE INDEX `basket_lines_live_session` ON `basket_lines` (`live_session_id`) WHERE live_session_id is not null;--> statement-breakpoint
CREATE UNIQUE INDEX `basket_lines_live_reservation` ON `basket_lines` (`live_reservation_id`) WHERE live_reservation_id is not null;--> statement-breakpoint
CREATE UNIQUE INDEX `basket_lines_prize` ON `basket_lines` (`prize_id`) WHERE prize_id is not null;--> statement-breakpoint
CREATE TABLE `baskets` (
	`customer_id` text PRIMARY KEY NOT NULL,
	`points_to_redeem` integer NOT NULL,
	FOREIGN KEY (`customer_id`) REFERENCES `customers`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `challenges` (
	`week_key` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`description` text NOT NULL,
	`goal` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `chat_handles` (
	`chat_handle` text PRIMARY KEY NOT NULL,
	`customer_id` text NOT NULL,
	FOREIGN KEY (`customer_id`) REFERENCES `customers`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `chat_handles_customer` ON `chat_handles` (`customer_id`);--> statement-breakpoint
CREATE TABLE `crystals` (
	`id` text PRIMARY KEY NOT NULL,
	`content` text NOT NULL,
	`staff_edited_at` text
);
--> statement-breakpoint
CREATE INDEX `crystals_name` ON `crystals` (lower(content ->> 'name'));--> statement-breakpoint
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
CREATE INDEX `customers_name` ON `customers` (lower(display_name),`id`);--> statement-breakpoint
CREATE TABLE `customer_tombstones` (
	`customer_id` text PRIMARY KEY NOT NULL,
	`deleted_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `daily_draws` (
	`customer_id` text NOT NULL,
	`date` text NOT NULL,
	`crystal_id` text NOT NULL,
	`question_id` text,
	`answer` text NOT NULL,
	`answered_at` text,
	`streak_after` integer DEFAULT 1 NOT NULL,
	`is_on_time` integer NOT NULL,
	PRIMARY KEY(`customer_id`, `date`),
	FOREIGN KEY (`customer_id`) REFERENCES `customers`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `streak_milestones` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`date` text NOT NULL,
	`customer_id` text NOT NULL,
	`awarded_at` text,
	FOREIGN KEY (`customer_id`) REFERENCES `customers`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `streak_milestones_date` ON `streak_milestones` (`customer_id`,`date`);--> statement-breakpoint
CREATE INDEX `streak_milestones_awarded` ON `streak_milestones` (`customer_id`,`awarded_at`);--> statement-breakpoint
CREATE TABLE `daily_questions` (
	`id` text PRIMARY KEY NOT NULL,
	`text` text NOT NULL,
	`is_active` integer NOT NULL,
	`staff_edited_at` text
);
--> statement-breakpoint
CREATE TABLE `devices` (
	`id` text PRIMARY KEY NOT NULL,
	`customer_id` text,
	`last_seen_on` text NOT NULL,
	FOREIGN KEY (`customer_id`) REFERENCES `customers`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `devices_customer` ON `devices` (`customer_id`);--> statement-breakpoint
CREATE INDEX `devices_last_seen` ON `devices` (`last_seen_on`);--> statement-breakpoint
CREATE TABLE `file_deletions` (
	`storage_key` text PRIMARY KEY NOT NULL,
	`due_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `file_deletions_due` ON `file_deletions` (`due_at`);--> statement-breakpoint
CREATE TABLE `form_submissions` (
	`idempotency_key` text PRIMARY KEY NOT NULL,
	`result` text NOT NULL,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `form_submissions_created` ON `form_submissions` (`created_at`);--> statement-breakpoint
CREATE TABLE `customer_blocks` (
	`customer_id` text NOT NULL,
	`blocked_customer_id` text NOT NULL,
	`created_at` text NOT NULL,
	PRIMARY KEY(`blocked_customer_id`, `customer_id`),
	FOREIGN KEY (`customer_id`) REFERENCES `customers`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`blocked_customer_id`) REFERENCES `customers`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `customer_blocks_list` ON `customer_blocks` (`customer_id`,`created_at`,`blocked_customer_id`);--> statement-breakpoint
CREATE TABLE `friendships` (
	`customer_id` text NOT NULL,
	`friend_id` text NOT NULL,
	`status` text NOT NULL,
	PRIMARY KEY(`customer_id`, `friend_id`),
	FOREIGN KEY (`customer_id`) REFERENCES `customers`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`friend_id`) REFERENCES `customers`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `friendships_friend` ON `friendships` (`friend_id`);--> statement-breakpoint
CREATE TABLE `live_reservations` (
	`id` text PRIMARY KEY NOT NULL,
	`live_session_id` text NOT NULL,
	`product_id` text NOT NULL,
	`qty` integer NOT NULL,
	`unit_price_minor` integer NOT NULL,
	`customer_id` text,
	`chat_handle` text,
	`code` text,
	`status` text NOT NULL,
	`created_at` text NOT NULL,
	`expires_at` text NOT NULL,
	`extended_until` text,
	FOREIGN KEY (`live_session_id`) REFERENCES `live_sessions`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`product_id`) REFERENCES `products`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`customer_id`) REFERENCES `customers`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `live_reservations_code_unique` ON `live_reservations` (`code`);--> statement-breakpoint
CREATE INDEX `live_reservations_session` ON `live_reservations` (`live_session_id`,`created_at`);--> statement-breakpoint
CREATE INDEX `live_reservations_customer` ON `live_reservations` (`customer_id`,`status`);--> statement-breakpoint
CREATE INDEX `live_reservations_chat_handle` ON `live_reservations` (`chat_handle`,`customer_id`);--> statement-breakpoint
CREATE INDEX `live_reservations_creation_time` ON `live_reservations` (`created_at`);--> statement-breakpoint
CREATE INDEX `live_reservations_expiry` ON `live_reservations` (`status`,`expires_at`);--> statement-breakpoint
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
CREATE INDEX `live_sessions_start` ON `live_sessions` (`starts_at`);--> statement-breakpoint
CREATE TABLE `name_reports` (
	`id` text PRIMARY KEY NOT NULL,
	`reporter_id` text,
	`reported_customer_id` text NOT NULL,
	`display_name` text NOT NULL,
	`status` text NOT NULL,
	`created_at` text NOT NULL,
	FOREIGN KEY (`reporter_id`) REFERENCES `customers`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`reported_customer_id`) REFERENCES `customers`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `name_reports_reporter` ON `name_reports` (`reporter_id`,`reported_customer_id`,`display_name`);--> statement-breakpoint
CREATE INDEX `name_reports_name` ON `name_reports` (`reported_customer_id`,`display_name`,`status`);--> statement-breakpoint
CREATE INDEX `name_reports_list` ON `name_reports` (`status`,`created_at`,`id`);--> statement-breakpoint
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
CREATE TABLE `order_lines` (
	`id` integer PRIMARY KEY NOT NULL,
	`order_id` text NOT NULL,
	`product_id` text NOT NULL,
	`title` text NOT NULL,
	`qty` integer NOT NULL,
	`unit_price_minor` integer NOT NULL,
	`source` text NOT NULL,
	`prize_id` text,
	`live_reservation_id` text,
	FOREIGN KEY (`order_id`) REFERENCES `orders`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`product_id`) REFERENCES `products`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `order_lines_order` ON `order_lines` (`order_id`);--> statement-breakpoint
CREATE TABLE `orders` (
	`sequence_number` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`number` text NOT NULL,
	`customer_id` text,
	`origin` text NOT NULL,
	`state` text NOT NULL,
	`total_minor` integer NOT NULL,
	`points_redeemed` integer DEFAULT 0 NOT NULL,
	`basket_checksum` text,
	`checkout_token` text,
	`placed_at` text NOT NULL,
	`expires_at` text,
	`paid_at` text,
	`shipped_at` text,
	`cancelled_at` text,
	`flags` text DEFAULT '[]' NOT NULL,
	`flagged_at` text,
	`resolution_note` text,
	FOREIGN KEY (`customer_id`) REFERENCES `customers`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE UNIQUE INDEX `orders_id_unique` ON `orders` (`id`);--> statement-breakpoint
CREATE UNIQUE INDEX `orders_checkoutToken_unique` ON `orders` (`checkout_token`);--> statement-breakpoint
CREATE INDEX `orders_customer` ON `orders` (`customer_id`,`placed_at`);--> statement-breakpoint
CREATE INDEX `orders_placement_time` ON `orders` (`placed_at`);--> statement-breakpoint
CREATE UNIQUE INDEX `orders_pending_customer` ON `orders` (`customer_id`) WHERE expires_at is not null;--> statement-breakpoint
CREATE INDEX `orders_expiry` ON `orders` (`expires_at`) WHERE expires_at is not null;--> statement-breakpoint
CREATE INDEX `orders_flagged` ON `orders` (`flagged_at`) WHERE flagged_at is not null;--> statement-breakpoint
CREATE TABLE `points_entries` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`customer_id` text NOT NULL,
	`kind` text NOT NULL,
	`points_delta` integer NOT NULL,
	`reason` text NOT NULL,
	`order_id` text,
	`created_at` text NOT NULL,
	FOREIGN KEY (`customer_id`) REFERENCES `customers`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`order_id`) REFERENCES `orders`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `points_entries_customer` ON `points_entries` (`customer_id`,`created_at`);--> statement-breakpoint
CREATE INDEX `points_entries_order` ON `points_entries` (`order_id`);--> statement-breakpoint
CREATE TABLE `prizes` (
	`id` text PRIMARY KEY NOT NULL,
	`customer_id` text NOT NULL,
	`kind` text NOT NULL,
	`idempotency_key` text NOT NULL,
	`status` text NOT NULL,
	`product_id` text,
	`awarded_at` text NOT NULL,
	`expires_at` text,
	`order_id` text,
	`shipped_at` text,
	FOREIGN KEY (`customer_id`) REFERENCES `customers`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`product_id`) REFERENCES `products`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`order_id`) REFERENCES `orders`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `prizes_idempotencyKey_unique` ON `prizes` (`idempotency_key`);--> statement-breakpoint
CREATE INDEX `prizes_customer` ON `prizes` (`customer_id`,`awarded_at`,`id`);--> statement-breakpoint
CREATE INDEX `prizes_award_time` ON `prizes` (`awarded_at`);--> statement-breakpoint
CREATE INDEX `prizes_expiry` ON `prizes` (`status`,`expires_at`);--> statement-breakpoint
CREATE INDEX `prizes_order` ON `prizes` (`order_id`);--> statement-breakpoint
CREATE TABLE `product_search_prefixes` (
	`prefix` text NOT NULL,
	`early_access_from` text NOT NULL,
	`product_id` text NOT NULL,
	PRIMARY KEY(`prefix`, `early_access_from`, `product_id`),
	FOREIGN KEY (`product_id`) REFERENCES `products`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `product_search_prefixes_product` ON `product_search_prefixes` (`product_id`);--> statement-breakpoint
CREATE TABLE `products` (
	`id` text PRIMARY KEY NOT NULL,
	`crystal_id` text,
	`title` text NOT NULL,
	`description` text DEFAULT '' NOT NULL,
	`delivery_name` text,
	`price_minor` integer NOT NULL,
	`image_ids` text DEFAULT '[]' NOT NULL,
	`image_urls` text DEFAULT '[]' NOT NULL,
	`is_one_of_a_kind` integer NOT NULL,
	`is_published` integer DEFAULT true NOT NULL,
	`early_access_from` text NOT NULL,
	`public_from` text NOT NULL,
	`stock_on_hand` integer DEFAULT 0 NOT NULL,
	`reserved_stock` integer DEFAULT 0 NOT NULL,
	`search_text` text DEFAULT '' NOT NULL,
	`updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `products_list` ON `products` (`early_access_from`,`id`,`is_published`,`public_from`,`price_minor`);--> statement-breakpoint
CREATE INDEX `products_price` ON `products` (`price_minor`);--> statement-breakpoint
CREATE INDEX `products_crystal_list` ON `products` (`crystal_id`,`early_access_from`,`id`,`is_published`,`public_from`,`price_minor`);--> statement-breakpoint
CREATE INDEX `products_delivery_list` ON `products` (`delivery_name`,`early_access_from`,`id`,`is_published`,`public_from`,`price_minor`);--> statement-breakpoint
CREATE INDEX `products_in_stock_list` ON `products` (`early_access_from`,`id`,`is_published`,`public_from`,`price_minor`) WHERE stock_on_hand > reserved_stock;--> statement-breakpoint
CREATE INDEX `products_with_delivery_list` ON `products` (`early_access_from`,`id`,`is_published`,`public_from`,`price_minor`) WHERE delivery_name is not null;--> statement-breakpoint
CREATE TABLE `prize_draws` (
	`week_key` text PRIMARY KEY NOT NULL,
	`drawn_at` text NOT NULL,
	`entrant_count` integer NOT NULL,
	`top_score` integer,
	`prize_id` text,
	FOREIGN KEY (`prize_id`) REFERENCES `prizes`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `prize_draws_prize` ON `prize_draws` (`prize_id`);--> statement-breakpoint
CREATE TABLE `quiz_entries` (
	`quiz_id` text NOT NULL,
	`customer_id` text NOT NULL,
	`attempt_count` integer NOT NULL,
	`best_score` integer,
	`best_attempt` text,
	`latest_attempt` text,
	PRIMARY KEY(`customer_id`, `quiz_id`),
	FOREIGN KEY (`quiz_id`) REFERENCES `quizzes`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`customer_id`) REFERENCES `customers`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `quiz_entries_score` ON `quiz_entries` (`quiz_id`,`best_score`);--> statement-breakpoint
CREATE TABLE `quizzes` (
	`id` text PRIMARY KEY NOT NULL,
	`week_key` text NOT NULL,
	`kind` text NOT NULL,
	`questions` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `quizzes_week` ON `quizzes` (`week_key`,`kind`);--> statement-breakpoint
CREATE TABLE `quiz_questions` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`crystal_id` text NOT NULL,
	`prompt` text NOT NULL,
	`correct_option` text NOT NULL,
	`incorrect_options` text NOT NULL,
	`explanation` text NOT NULL,
	`is_active` integer NOT NULL,
	`search_text` text NOT NULL,
	`last_used_week_key` text,
	`staff_edited_at` text
);
--> statement-breakpoint
CREATE INDEX `quiz_questions_kind` ON `quiz_questions` (`kind`,`id`);--> statement-breakpoint
CREATE TABLE `scheduled_quizzes` (
	`week_key` text NOT NULL,
	`kind` text NOT NULL,
	`question_ids` text NOT NULL,
	PRIMARY KEY(`week_key`, `kind`)
);
--> statement-breakpoint
CREATE TABLE `weekly_prizes` (
	`week_key` text PRIMARY KEY NOT NULL,
	`product_id` text,
	FOREIGN KEY (`product_id`) REFERENCES `products`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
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
CREATE TABLE `staff_accounts` (
	`id` text PRIMARY KEY NOT NULL,
	`email` text NOT NULL,
	`name` text NOT NULL,
	`password_hash` text NOT NULL,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `staff_accounts_email_unique` ON `staff_accounts` (`email`);--> statement-breakpoint
CREATE TABLE `staff_sessions` (
	`token_hash` text PRIMARY KEY NOT NULL,
	`staff_id` text NOT NULL,
	`last_used_at` text NOT NULL,
	FOREIGN KEY (`staff_id`) REFERENCES `staff_accounts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `staff_sessions_staff` ON `staff_sessions` (`staff_id`);--> statement-breakpoint
CREATE TABLE `stock_movements` (
	`id` integer PRIMARY KEY NOT NULL,
	`product_id` text NOT NULL,
	`type` text NOT NULL,
	`stock_delta` integer NOT NULL,
	`order_id` text,
	`created_at` text NOT NULL,
	FOREIGN KEY (`product_id`) REFERENCES `products`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`order_id`) REFERENCES `orders`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `stock_movements_product` ON `stock_movements` (`product_id`);--> statement-breakpoint
CREATE INDEX `stock_movements_order` ON `stock_movements` (`order_id`);--> statement-breakpoint
CREATE TABLE `stock_reservations` (
	`id` integer PRIMARY KEY NOT NULL,
	`product_id` text NOT NULL,
	`qty` integer NOT NULL,
	`owner_type` text NOT NULL,
	`owner_id` text NOT NULL,
	`pending_order_id` text,
	`expires_at` text,
	FOREIGN KEY (`product_id`) REFERENCES `products`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`pending_order_id`) REFERENCES `orders`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `stock_reservations_owner` ON `stock_reservations` (`owner_type`,`owner_id`);--> statement-breakpoint
CREATE INDEX `stock_reservations_product` ON `stock_reservations` (`product_id`);--> statement-breakpoint
CREATE INDEX `stock_reservations_pending_order` ON `stock_reservations` (`pending_order_id`);--> statement-breakpoint
CREATE INDEX `stock_reservations_expiry` ON `stock_reservations` (`expires_at`) WHERE expires_at is not null;--> statement-breakpoint
CREATE TABLE `restocks` (
	`product_id` text PRIMARY KEY NOT NULL,
	`restocked_at` text NOT NULL,
	FOREIGN KEY (`product_id`) REFERENCES `products`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `stock_alert_subscriptions` (
	`device_id` text NOT NULL,
	`crystal_id` text NOT NULL,
	`subscribed_at` text NOT NULL,
	PRIMARY KEY(`device_id`, `crystal_id`),
	FOREIGN KEY (`device_id`) REFERENCES `devices`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `stock_alerts` (
	`id` text PRIMARY KEY NOT NULL,
	`device_id` text NOT NULL,
	`crystal_id` text NOT NULL,
	`product_id` text NOT NULL,
	`delivered_at` text NOT NULL,
	`delivered_on` text NOT NULL,
	FOREIGN KEY (`device_id`) REFERENCES `devices`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `stock_alerts_daily_limit` ON `stock_alerts` (`device_id`,`crystal_id`,`delivered_on`);--> statement-breakpoint
CREATE INDEX `stock_alerts_delivered` ON `stock_alerts` (`delivered_at`);--> statement-breakpoint
CREATE TABLE `usage_counts` (
	`date` text NOT NULL,
	`event_name` text NOT NULL,
	`event_count` integer NOT NULL,
	PRIMARY KEY(`date`, `event_name`)
);
--> statement-breakpoint
CREATE TABLE `deferred_webhook_events` (
	`id` integer PRIMARY KEY NOT NULL,
	`dependency_key` text NOT NULL,
	`resource_key` text,
	`event` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `deferred_webhook_events_dependency` ON `deferred_webhook_events` (`dependency_key`);--> statement-breakpoint
CREATE INDEX `deferred_webhook_events_resource` ON `deferred_webhook_events` (`resource_key`);--> statement-breakpoint
CREATE TABLE `webhook_receipts` (
	`webhook_id` text PRIMARY KEY NOT NULL,
	`received_at` text NOT NULL
);
