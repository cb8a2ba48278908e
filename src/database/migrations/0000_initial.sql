CREATE TABLE `agent_messages` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`created_at` text NOT NULL,
	`role` text NOT NULL,
	`text` text NOT NULL,
	`proposal` text,
	`proposal_status` text,
	`record_id` text,
	`query` text,
	`draft` text,
	`suggestions` text
);
--> statement-breakpoint
CREATE TABLE `automation_runs` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`user_id` text,
	`unknown_fields` text,
	`automation_id` text NOT NULL,
	`occurrence_key` text NOT NULL,
	`fired_at` text NOT NULL,
	`status` text NOT NULL,
	`message` text NOT NULL,
	`outputs` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `automation_runs_occurrence` ON `automation_runs` (`automation_id`,`occurrence_key`,`status`);--> statement-breakpoint
CREATE INDEX `automation_runs_automation` ON `automation_runs` (`automation_id`,`fired_at`);--> statement-breakpoint
CREATE INDEX `automation_runs_fired` ON `automation_runs` (`fired_at`);--> statement-breakpoint
CREATE TABLE `automations` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`user_id` text,
	`unknown_fields` text,
	`name` text NOT NULL,
	`enabled` integer NOT NULL,
	`trigger` text NOT NULL,
	`conditions` text NOT NULL,
	`actions` text NOT NULL,
	`active_from` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `account_totals` (
	`account_id` text PRIMARY KEY NOT NULL,
	`change_minor` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `device_values` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `habit_day_totals` (
	`habit_id` text NOT NULL,
	`date` text NOT NULL,
	`count` integer NOT NULL,
	PRIMARY KEY(`date`, `habit_id`)
);
--> statement-breakpoint
CREATE INDEX `habit_day_totals_habit` ON `habit_day_totals` (`habit_id`,`date`,`count`);--> statement-breakpoint
CREATE TABLE `search_entries` (
	`record_id` text PRIMARY KEY NOT NULL,
	`record_type` text NOT NULL,
	`sort_key` text NOT NULL,
	`text` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `search_entries_order` ON `search_entries` (`record_type`,`sort_key`,`text`);--> statement-breakpoint
CREATE TABLE `accounts` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`user_id` text,
	`unknown_fields` text,
	`name` text NOT NULL,
	`type` text NOT NULL,
	`currency` text NOT NULL,
	`opening_balance_minor` integer NOT NULL,
	`archived` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `budgets` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`user_id` text,
	`unknown_fields` text,
	`category_id` text NOT NULL,
	`amount_minor` integer NOT NULL,
	`currency` text NOT NULL,
	`period` text NOT NULL,
	`start_date` text NOT NULL,
	`amount_history` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `categories` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`user_id` text,
	`unknown_fields` text,
	`name` text NOT NULL,
	`kind` text NOT NULL,
	`parent_id` text,
	`color` text NOT NULL,
	`icon` text NOT NULL,
	`sort_order` real NOT NULL,
	`archived` integer NOT NULL,
	`replaced_by_id` text
);
--> statement-breakpoint
CREATE TABLE `category_changes` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`action` text NOT NULL,
	`summary` text NOT NULL,
	`record_changes` text NOT NULL,
	`created_at` text NOT NULL,
	`undone_at` text
);
--> statement-breakpoint
CREATE TABLE `holdings` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`user_id` text,
	`unknown_fields` text,
	`account_id` text NOT NULL,
	`symbol` text NOT NULL,
	`quantity` text NOT NULL,
	`cost_basis_minor` integer NOT NULL,
	`current_price_minor` integer NOT NULL,
	`price_updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `transactions` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`user_id` text,
	`unknown_fields` text,
	`type` text NOT NULL,
	`amount_minor` integer NOT NULL,
	`account_id` text NOT NULL,
	`to_account_id` text,
	`category_id` text,
	`occurred_at` text NOT NULL,
	`holding_id` text,
	`automation_run_id` text,
	`note` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `transactions_occurred` ON `transactions` (`deleted_at`,`occurred_at`,`type`,`amount_minor`,`account_id`,`to_account_id`,`category_id`,`holding_id`);--> statement-breakpoint
CREATE INDEX `transactions_category` ON `transactions` (`category_id`,`deleted_at`,`occurred_at`,`type`,`amount_minor`,`account_id`,`holding_id`);--> statement-breakpoint
CREATE INDEX `transactions_account` ON `transactions` (`account_id`,`deleted_at`,`occurred_at`,`type`,`amount_minor`,`category_id`,`holding_id`);--> statement-breakpoint
CREATE INDEX `transactions_to_account` ON `transactions` (`to_account_id`,`deleted_at`,`occurred_at`,`amount_minor`);--> statement-breakpoint
CREATE INDEX `transactions_holding` ON `transactions` (`holding_id`,`deleted_at`,`occurred_at`);--> statement-breakpoint
CREATE TABLE `diary_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`user_id` text,
	`unknown_fields` text,
	`date` text NOT NULL,
	`mood` integer,
	`text` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `diary_entries_date` ON `diary_entries` (`deleted_at`,`date`,`mood`);--> statement-breakpoint
CREATE TABLE `habit_checks` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`user_id` text,
	`unknown_fields` text,
	`habit_id` text NOT NULL,
	`date` text NOT NULL,
	`count` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `habit_checks_habit` ON `habit_checks` (`habit_id`,`deleted_at`,`date`);--> statement-breakpoint
CREATE TABLE `habits` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`user_id` text,
	`unknown_fields` text,
	`name` text NOT NULL,
	`icon` text NOT NULL,
	`weekdays` text NOT NULL,
	`target_per_day` integer NOT NULL,
	`reminder_time` text,
	`archived` integer NOT NULL,
	`start_date` text NOT NULL,
	`schedule_history` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `notes` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`user_id` text,
	`unknown_fields` text,
	`title` text NOT NULL,
	`pinned` integer NOT NULL,
	`body` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `notes_order` ON `notes` (`deleted_at`,`pinned`,`updated_at`);--> statement-breakpoint
CREATE TABLE `projects` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`user_id` text,
	`unknown_fields` text,
	`name` text NOT NULL,
	`description` text NOT NULL,
	`target_date` text,
	`status` text NOT NULL,
	`color` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `reminders` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`user_id` text,
	`unknown_fields` text,
	`repeat_rule` text,
	`series_id` text,
	`original_date` text,
	`snoozed_until` text,
	`title` text NOT NULL,
	`fire_at` text NOT NULL,
	`linked_type` text NOT NULL,
	`linked_id` text,
	`completed_through` text
);
--> statement-breakpoint
CREATE INDEX `reminders_fire` ON `reminders` (`deleted_at`,`fire_at`);--> statement-breakpoint
CREATE INDEX `reminders_series` ON `reminders` (`deleted_at`,`repeat_rule`) WHERE repeat_rule is not null;--> statement-breakpoint
CREATE INDEX `reminders_detached` ON `reminders` (`series_id`,`original_date`) WHERE original_date is not null;--> statement-breakpoint
CREATE INDEX `reminders_snoozed` ON `reminders` (`deleted_at`,`snoozed_until`) WHERE snoozed_until is not null;--> statement-breakpoint
CREATE TABLE `tasks` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`user_id` text,
	`unknown_fields` text,
	`repeat_rule` text,
	`series_id` text,
	`original_date` text,
	`snoozed_until` text,
	`title` text NOT NULL,
	`due_at` text,
	`is_all_day` integer NOT NULL,
	`duration_min` integer NOT NULL,
	`priority` integer NOT NULL,
	`project_id` text,
	`status` text NOT NULL,
	`completed_at` text,
	`reminder_offset_min` integer,
	`notes` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `tasks_due` ON `tasks` (`deleted_at`,`due_at`);--> statement-breakpoint
CREATE INDEX `tasks_status_due` ON `tasks` (`deleted_at`,`status`,`due_at`);--> statement-breakpoint
CREATE INDEX `tasks_completed` ON `tasks` (`deleted_at`,`completed_at`);--> statement-breakpoint
CREATE INDEX `tasks_project` ON `tasks` (`project_id`,`deleted_at`,`status`,`due_at`);--> statement-breakpoint
CREATE INDEX `tasks_project_completed` ON `tasks` (`project_id`,`deleted_at`,`completed_at`);--> statement-breakpoint
CREATE INDEX `tasks_series` ON `tasks` (`deleted_at`,`status`,`repeat_rule`) WHERE repeat_rule is not null;--> statement-breakpoint
CREATE INDEX `tasks_detached` ON `tasks` (`series_id`,`original_date`) WHERE original_date is not null;--> statement-breakpoint
CREATE INDEX `tasks_snoozed` ON `tasks` (`deleted_at`,`snoozed_until`) WHERE snoozed_until is not null;--> statement-breakpoint
CREATE TABLE `timer_sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`user_id` text,
	`unknown_fields` text,
	`mode` text NOT NULL,
	`duration_sec` integer,
	`started_at` text NOT NULL,
	`ended_at` text,
	`paused_at` text,
	`paused_sec` integer NOT NULL,
	`task_id` text
);
--> statement-breakpoint
CREATE INDEX `timer_sessions_started` ON `timer_sessions` (`deleted_at`,`started_at`);--> statement-breakpoint
CREATE INDEX `timer_sessions_ended` ON `timer_sessions` (`deleted_at`,`ended_at`,`started_at`);--> statement-breakpoint
CREATE INDEX `timer_sessions_task` ON `timer_sessions` (`deleted_at`,`task_id`,`started_at`);--> statement-breakpoint
CREATE TABLE `outbox` (
	`record_id` text PRIMARY KEY NOT NULL,
	`record_type` text NOT NULL,
	`change_id` text NOT NULL,
	`base_updated_at` text,
	`error` text
);
--> statement-breakpoint
CREATE INDEX `outbox_error` ON `outbox` (`error`);--> statement-breakpoint
CREATE TABLE `unreadable_records` (
	`id` text PRIMARY KEY NOT NULL,
	`type` text NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `conflicts` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`user_id` text,
	`unknown_fields` text,
	`record_type` text NOT NULL,
	`superseded_record` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`user_id` text,
	`unknown_fields` text,
	`theme` text NOT NULL,
	`accent` text NOT NULL,
	`week_start` integer NOT NULL,
	`default_currency` text NOT NULL,
	`notify` text NOT NULL,
	`default_views` text NOT NULL,
	`calendar_filters` text NOT NULL
);
