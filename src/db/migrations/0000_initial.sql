CREATE TABLE `bill_instances` (
	`bill_id` text NOT NULL,
	`month` text NOT NULL,
	`due_date` text NOT NULL,
	`status` text NOT NULL,
	`expense_id` text,
	PRIMARY KEY(`bill_id`, `month`),
	FOREIGN KEY (`bill_id`) REFERENCES `bills`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`expense_id`) REFERENCES `expenses`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT "due_date_is_day" CHECK("bill_instances"."due_date" IS date("bill_instances"."due_date", '+0 days') AND "bill_instances"."due_date" BETWEEN '1900-01-01' AND '2199-12-31'),
	CONSTRAINT "due_date_in_month" CHECK("bill_instances"."month" = substr("bill_instances"."due_date", 1, 7)),
	CONSTRAINT "status_known" CHECK("bill_instances"."status" = 'pending' OR "bill_instances"."status" = 'confirmed' OR "bill_instances"."status" = 'skipped'),
	CONSTRAINT "expense_is_confirmed" CHECK("bill_instances"."expense_id" IS NULL OR "bill_instances"."status" = 'confirmed')
) STRICT;
--> statement-breakpoint
CREATE UNIQUE INDEX `bill_instances_expense_id_unique` ON `bill_instances` (`expense_id`);--> statement-breakpoint
CREATE INDEX `bill_instances_by_status` ON `bill_instances` (`status`,`due_date`);--> statement-breakpoint
CREATE TABLE `bills` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`kind` text NOT NULL,
	`amount` integer NOT NULL,
	`category_id` text NOT NULL,
	`day_of_month` integer NOT NULL,
	`first_month` text NOT NULL,
	`interval_months` integer NOT NULL,
	`active` integer NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`category_id`) REFERENCES `categories`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "name_length" CHECK(length("bills"."name") BETWEEN 1 AND 80),
	CONSTRAINT "kind_known" CHECK("bills"."kind" = 'water' OR "bills"."kind" = 'electricity' OR "bills"."kind" = 'gas' OR "bills"."kind" = 'internet' OR "bills"."kind" = 'rent' OR "bills"."kind" = 'other'),
	CONSTRAINT "amount_in_range" CHECK("bills"."amount" BETWEEN 1 AND 100000000000),
	CONSTRAINT "day_of_month_in_range" CHECK("bills"."day_of_month" BETWEEN 1 AND 31),
	CONSTRAINT "first_month_is_month" CHECK(("bills"."first_month" || '-01') IS date(("bills"."first_month" || '-01'), '+0 days') AND ("bills"."first_month" || '-01') BETWEEN '1900-01-01' AND '2199-12-31'),
	CONSTRAINT "interval_months_known" CHECK("bills"."interval_months" = 1 OR "bills"."interval_months" = 2 OR "bills"."interval_months" = 3 OR "bills"."interval_months" = 6 OR "bills"."interval_months" = 12),
	CONSTRAINT "active_in_range" CHECK("bills"."active" BETWEEN 0 AND 1),
	CONSTRAINT "created_at_in_range" CHECK("bills"."created_at" BETWEEN 0 AND 100000000000000)
) STRICT;
--> statement-breakpoint
CREATE TABLE `budgets` (
	`category_id` text PRIMARY KEY NOT NULL,
	`monthly_limit` integer NOT NULL,
	FOREIGN KEY (`category_id`) REFERENCES `categories`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "monthly_limit_in_range" CHECK("budgets"."monthly_limit" BETWEEN 1 AND 100000000000)
) STRICT;
--> statement-breakpoint
CREATE TABLE `categories` (
	`id` text PRIMARY KEY NOT NULL,
	`scope` text NOT NULL,
	`name` text,
	`icon` text NOT NULL,
	`sort_order` integer NOT NULL,
	CONSTRAINT "scope_known" CHECK("categories"."scope" = 'item' OR "categories"."scope" = 'expense' OR "categories"."scope" = 'place'),
	CONSTRAINT "name_length" CHECK(length("categories"."name") BETWEEN 1 AND 80),
	CONSTRAINT "icon_length" CHECK(length("categories"."icon") BETWEEN 1 AND 80),
	CONSTRAINT "sort_order_in_range" CHECK("categories"."sort_order" BETWEEN 0 AND 100000000000000)
) STRICT;
--> statement-breakpoint
CREATE TABLE `chore_tasks` (
	`chore_id` text NOT NULL,
	`date` text NOT NULL,
	`status` text NOT NULL,
	PRIMARY KEY(`chore_id`, `date`),
	FOREIGN KEY (`chore_id`) REFERENCES `chores`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "date_is_day" CHECK("chore_tasks"."date" IS date("chore_tasks"."date", '+0 days') AND "chore_tasks"."date" BETWEEN '1900-01-01' AND '2199-12-31'),
	CONSTRAINT "status_known" CHECK("chore_tasks"."status" = 'open' OR "chore_tasks"."status" = 'done' OR "chore_tasks"."status" = 'skipped')
) STRICT;
--> statement-breakpoint
CREATE INDEX `chore_tasks_by_date` ON `chore_tasks` (`date`);--> statement-breakpoint
CREATE INDEX `chore_tasks_open` ON `chore_tasks` (`date`) WHERE status = 'open';--> statement-breakpoint
CREATE TABLE `chores` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`cycle` text NOT NULL,
	`every` integer NOT NULL,
	`weekdays` text NOT NULL,
	`month_day` integer,
	`starts_on` text NOT NULL,
	`search_text` text NOT NULL,
	`created_at` integer NOT NULL,
	CONSTRAINT "title_length" CHECK(length("chores"."title") BETWEEN 1 AND 80),
	CONSTRAINT "cycle_known" CHECK("chores"."cycle" = 'daily' OR "chores"."cycle" = 'weekly' OR "chores"."cycle" = 'monthly' OR "chores"."cycle" = 'after_done'),
	CONSTRAINT "every_in_range" CHECK("chores"."every" BETWEEN 1 AND 999),
	CONSTRAINT "weekdays_is_list" CHECK(json_valid("chores"."weekdays") AND json_type("chores"."weekdays") = 'array' AND json_array_length("chores"."weekdays") <= 7),
	CONSTRAINT "weekdays_known" CHECK(ltrim("chores"."weekdays", '[], 0123456') = '' AND "chores"."weekdays" NOT GLOB '*[0-6][0-6]*'),
	CONSTRAINT "weekly_has_weekday" CHECK("chores"."cycle" <> 'weekly' OR json_array_length("chores"."weekdays") > 0),
	CONSTRAINT "month_day_in_range" CHECK("chores"."month_day" BETWEEN 1 AND 31),
	CONSTRAINT "monthly_has_day" CHECK("chores"."cycle" <> 'monthly' OR "chores"."month_day" IS NOT NULL),
	CONSTRAINT "starts_on_is_day" CHECK("chores"."starts_on" IS date("chores"."starts_on", '+0 days') AND "chores"."starts_on" BETWEEN '1900-01-01' AND '2199-12-31'),
	CONSTRAINT "created_at_in_range" CHECK("chores"."created_at" BETWEEN 0 AND 100000000000000)
) STRICT;
--> statement-breakpoint
CREATE TABLE `date_events` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`date` text NOT NULL,
	`yearly` integer NOT NULL,
	`pinned` integer NOT NULL,
	`warn_days` integer,
	`tags` text NOT NULL,
	`search_text` text NOT NULL,
	`created_at` integer NOT NULL,
	CONSTRAINT "title_length" CHECK(length("date_events"."title") BETWEEN 1 AND 80),
	CONSTRAINT "date_is_day" CHECK("date_events"."date" IS date("date_events"."date", '+0 days') AND "date_events"."date" BETWEEN '1900-01-01' AND '2199-12-31'),
	CONSTRAINT "yearly_in_range" CHECK("date_events"."yearly" BETWEEN 0 AND 1),
	CONSTRAINT "pinned_in_range" CHECK("date_events"."pinned" BETWEEN 0 AND 1),
	CONSTRAINT "warn_days_known" CHECK("date_events"."warn_days" = 0 OR "date_events"."warn_days" = 1 OR "date_events"."warn_days" = 3 OR "date_events"."warn_days" = 7),
	CONSTRAINT "tags_is_list" CHECK(json_valid("date_events"."tags") AND json_type("date_events"."tags") = 'array' AND json_array_length("date_events"."tags") <= 20),
	CONSTRAINT "created_at_in_range" CHECK("date_events"."created_at" BETWEEN 0 AND 100000000000000)
) STRICT;
--> statement-breakpoint
CREATE TABLE `expenses` (
	`id` text PRIMARY KEY NOT NULL,
	`amount` integer NOT NULL,
	`refund` integer NOT NULL,
	`category_id` text NOT NULL,
	`date` text NOT NULL,
	`note` text,
	`source` text NOT NULL,
	`deleted_on` text,
	`import_key` text,
	`search_text` text NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`category_id`) REFERENCES `categories`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "amount_in_range" CHECK("expenses"."amount" BETWEEN 1 AND 100000000000),
	CONSTRAINT "refund_in_range" CHECK("expenses"."refund" BETWEEN 0 AND 1),
	CONSTRAINT "date_is_day" CHECK("expenses"."date" IS date("expenses"."date", '+0 days') AND "expenses"."date" BETWEEN '1900-01-01' AND '2199-12-31'),
	CONSTRAINT "note_length" CHECK(length("expenses"."note") BETWEEN 1 AND 500),
	CONSTRAINT "source_known" CHECK("expenses"."source" = 'manual' OR "expenses"."source" = 'trip' OR "expenses"."source" = 'bill' OR "expenses"."source" = 'craving' OR "expenses"."source" = 'reward' OR "expenses"."source" = 'repair' OR "expenses"."source" = 'import'),
	CONSTRAINT "deleted_on_is_day" CHECK("expenses"."deleted_on" IS date("expenses"."deleted_on", '+0 days') AND "expenses"."deleted_on" BETWEEN '1900-01-01' AND '2199-12-31'),
	CONSTRAINT "created_at_in_range" CHECK("expenses"."created_at" BETWEEN 0 AND 100000000000000)
) STRICT;
--> statement-breakpoint
CREATE INDEX `expenses_live_by_date` ON `expenses` (`date`,`created_at`,`category_id`,`amount`,`refund`,`deleted_on`) WHERE deleted_on IS NULL;--> statement-breakpoint
CREATE INDEX `expenses_in_trash` ON `expenses` (`deleted_on`) WHERE deleted_on IS NOT NULL;--> statement-breakpoint
CREATE TABLE `notes` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`title` text NOT NULL,
	`pinned` integer NOT NULL,
	`open_count` integer DEFAULT 0 NOT NULL,
	`date` text NOT NULL,
	`updated_at` integer NOT NULL,
	`tags` text NOT NULL,
	`preview` text DEFAULT '' NOT NULL,
	`body` text NOT NULL,
	`search_text` text NOT NULL,
	CONSTRAINT "kind_known" CHECK("notes"."kind" = 'note' OR "notes"."kind" = 'wishlist' OR "notes"."kind" = 'moment'),
	CONSTRAINT "title_length" CHECK(length("notes"."title") BETWEEN 1 AND 80),
	CONSTRAINT "pinned_in_range" CHECK("notes"."pinned" BETWEEN 0 AND 1),
	CONSTRAINT "open_count_in_range" CHECK("notes"."open_count" BETWEEN 0 AND 100000000000000),
	CONSTRAINT "date_is_day" CHECK("notes"."date" IS date("notes"."date", '+0 days') AND "notes"."date" BETWEEN '1900-01-01' AND '2199-12-31'),
	CONSTRAINT "updated_at_in_range" CHECK("notes"."updated_at" BETWEEN 0 AND 100000000000000),
	CONSTRAINT "tags_is_list" CHECK(json_valid("notes"."tags") AND json_type("notes"."tags") = 'array' AND json_array_length("notes"."tags") <= 20),
	CONSTRAINT "preview_length" CHECK(length("notes"."preview") BETWEEN 0 AND 160),
	CONSTRAINT "body_length" CHECK(length("notes"."body") BETWEEN 0 AND 20000)
) STRICT;
--> statement-breakpoint
CREATE INDEX `notes_by_recency` ON `notes` (`pinned`,`updated_at`);--> statement-breakpoint
CREATE INDEX `notes_by_kind` ON `notes` (`kind`,`pinned`,`date`,`updated_at`);--> statement-breakpoint
CREATE INDEX `notes_by_use` ON `notes` (`pinned`,`open_count`,`updated_at`);--> statement-breakpoint
CREATE INDEX `notes_tagged` ON `notes` (`tags`,`updated_at`) WHERE tags <> '[]';--> statement-breakpoint
CREATE TABLE `repairs` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`vendor` text,
	`location` text,
	`cost` integer,
	`status` text NOT NULL,
	`opened_on` text NOT NULL,
	`closed_on` text,
	`expense_id` text,
	`search_text` text NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`expense_id`) REFERENCES `expenses`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT "title_length" CHECK(length("repairs"."title") BETWEEN 1 AND 80),
	CONSTRAINT "vendor_length" CHECK(length("repairs"."vendor") BETWEEN 1 AND 80),
	CONSTRAINT "location_length" CHECK(length("repairs"."location") BETWEEN 1 AND 80),
	CONSTRAINT "cost_in_range" CHECK("repairs"."cost" BETWEEN 1 AND 100000000000),
	CONSTRAINT "status_known" CHECK("repairs"."status" = 'open' OR "repairs"."status" = 'in_progress' OR "repairs"."status" = 'done'),
	CONSTRAINT "opened_on_is_day" CHECK("repairs"."opened_on" IS date("repairs"."opened_on", '+0 days') AND "repairs"."opened_on" BETWEEN '1900-01-01' AND '2199-12-31'),
	CONSTRAINT "closed_on_is_day" CHECK("repairs"."closed_on" IS date("repairs"."closed_on", '+0 days') AND "repairs"."closed_on" BETWEEN '1900-01-01' AND '2199-12-31'),
	CONSTRAINT "done_has_closing_day" CHECK(("repairs"."status" = 'done') = ("repairs"."closed_on" IS NOT NULL)),
	CONSTRAINT "closed_after_opened" CHECK("repairs"."closed_on" >= "repairs"."opened_on"),
	CONSTRAINT "created_at_in_range" CHECK("repairs"."created_at" BETWEEN 0 AND 100000000000000)
) STRICT;
--> statement-breakpoint
CREATE UNIQUE INDEX `repairs_expense_id_unique` ON `repairs` (`expense_id`);--> statement-breakpoint
CREATE INDEX `repairs_by_status` ON `repairs` (`status`,`closed_on`,`opened_on`);--> statement-breakpoint
CREATE TABLE `cravings` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`price` integer,
	`thought_count` integer DEFAULT 0 NOT NULL,
	`threshold` integer NOT NULL,
	`tags` text NOT NULL,
	`status` text NOT NULL,
	`decided_on` text,
	`expense_id` text,
	`last_reminded_count` integer DEFAULT 0 NOT NULL,
	`search_text` text NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`expense_id`) REFERENCES `expenses`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT "name_length" CHECK(length("cravings"."name") BETWEEN 1 AND 80),
	CONSTRAINT "price_in_range" CHECK("cravings"."price" BETWEEN 1 AND 100000000000),
	CONSTRAINT "thought_count_in_range" CHECK("cravings"."thought_count" BETWEEN 0 AND 100000000000000),
	CONSTRAINT "threshold_in_range" CHECK("cravings"."threshold" BETWEEN 1 AND 999),
	CONSTRAINT "tags_is_list" CHECK(json_valid("cravings"."tags") AND json_type("cravings"."tags") = 'array' AND json_array_length("cravings"."tags") <= 4),
	CONSTRAINT "status_known" CHECK("cravings"."status" = 'active' OR "cravings"."status" = 'resisted' OR "cravings"."status" = 'bought'),
	CONSTRAINT "decided_on_is_day" CHECK("cravings"."decided_on" IS date("cravings"."decided_on", '+0 days') AND "cravings"."decided_on" BETWEEN '1900-01-01' AND '2199-12-31'),
	CONSTRAINT "decided_has_day" CHECK(("cravings"."status" = 'active') = ("cravings"."decided_on" IS NULL)),
	CONSTRAINT "last_reminded_count_in_range" CHECK("cravings"."last_reminded_count" BETWEEN 0 AND 100000000000000),
	CONSTRAINT "created_at_in_range" CHECK("cravings"."created_at" BETWEEN 0 AND 100000000000000)
) STRICT;
--> statement-breakpoint
CREATE UNIQUE INDEX `cravings_expense_id_unique` ON `cravings` (`expense_id`);--> statement-breakpoint
CREATE INDEX `cravings_by_decision` ON `cravings` (`decided_on`,`created_at`);--> statement-breakpoint
CREATE TABLE `jar_moves` (
	`id` text PRIMARY KEY NOT NULL,
	`jar_id` text NOT NULL,
	`amount` integer NOT NULL,
	`date` text NOT NULL,
	`note` text,
	`craving_id` text,
	`expense_id` text,
	`transfer_id` text,
	`correction` integer DEFAULT false NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`jar_id`) REFERENCES `jars`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`craving_id`) REFERENCES `cravings`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`expense_id`) REFERENCES `expenses`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT "amount_in_range" CHECK("jar_moves"."amount" BETWEEN -100000000000 AND 100000000000),
	CONSTRAINT "date_is_day" CHECK("jar_moves"."date" IS date("jar_moves"."date", '+0 days') AND "jar_moves"."date" BETWEEN '1900-01-01' AND '2199-12-31'),
	CONSTRAINT "note_length" CHECK(length("jar_moves"."note") BETWEEN 1 AND 500),
	CONSTRAINT "correction_in_range" CHECK("jar_moves"."correction" BETWEEN 0 AND 1),
	CONSTRAINT "created_at_in_range" CHECK("jar_moves"."created_at" BETWEEN 0 AND 100000000000000)
) STRICT;
--> statement-breakpoint
CREATE UNIQUE INDEX `jar_moves_craving_id_unique` ON `jar_moves` (`craving_id`);--> statement-breakpoint
CREATE UNIQUE INDEX `jar_moves_expense_id_unique` ON `jar_moves` (`expense_id`);--> statement-breakpoint
CREATE INDEX `jar_moves_by_jar` ON `jar_moves` (`jar_id`,`date`,`created_at`,`amount`);--> statement-breakpoint
CREATE INDEX `jar_moves_by_transfer` ON `jar_moves` (`transfer_id`);--> statement-breakpoint
CREATE TABLE `jars` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`name` text,
	`goal` integer,
	`created_at` integer NOT NULL,
	CONSTRAINT "kind_known" CHECK("jars"."kind" = 'goal' OR "jars"."kind" = 'nest_egg' OR "jars"."kind" = 'reward'),
	CONSTRAINT "one_of_each_fund" CHECK("jars"."kind" = 'goal' OR "jars"."id" = "jars"."kind"),
	CONSTRAINT "name_length" CHECK(length("jars"."name") BETWEEN 1 AND 80),
	CONSTRAINT "goal_has_name" CHECK(("jars"."kind" = 'goal') = ("jars"."name" IS NOT NULL)),
	CONSTRAINT "goal_in_range" CHECK("jars"."goal" BETWEEN 1 AND 100000000000),
	CONSTRAINT "created_at_in_range" CHECK("jars"."created_at" BETWEEN 0 AND 100000000000000)
) STRICT;
--> statement-breakpoint
CREATE TABLE `named_cravings` (
	`craving_id` text PRIMARY KEY NOT NULL,
	`thought_count` integer NOT NULL,
	FOREIGN KEY (`craving_id`) REFERENCES `cravings`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "thought_count_in_range" CHECK("named_cravings"."thought_count" BETWEEN 0 AND 100000000000000)
) STRICT;
--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`reminder_on` integer NOT NULL,
	`reminder_time` text NOT NULL,
	`muted_subjects` text NOT NULL,
	`reminder_offered` integer NOT NULL,
	`next_reminder_at` integer,
	`reminded_on` text,
	`look_ahead_days` integer NOT NULL,
	`expiry_window` integer NOT NULL,
	`currency` text NOT NULL,
	`locale` text,
	`theme` text NOT NULL,
	`started_on` text NOT NULL,
	`exported_on` text,
	`export_snoozed_on` text,
	CONSTRAINT "id_known" CHECK("settings"."id" = 1),
	CONSTRAINT "reminder_on_in_range" CHECK("settings"."reminder_on" BETWEEN 0 AND 1),
	CONSTRAINT "reminder_time_is_time" CHECK("settings"."reminder_time" GLOB '[0-2][0-9]:[0-5][0-9]' AND "settings"."reminder_time" < '24:00'),
	CONSTRAINT "muted_subjects_is_list" CHECK(json_valid("settings"."muted_subjects") AND json_type("settings"."muted_subjects") = 'array' AND json_array_length("settings"."muted_subjects") <= 8),
	CONSTRAINT "reminder_offered_in_range" CHECK("settings"."reminder_offered" BETWEEN 0 AND 1),
	CONSTRAINT "next_reminder_at_in_range" CHECK("settings"."next_reminder_at" BETWEEN 0 AND 100000000000000),
	CONSTRAINT "reminded_on_is_day" CHECK("settings"."reminded_on" IS date("settings"."reminded_on", '+0 days') AND "settings"."reminded_on" BETWEEN '1900-01-01' AND '2199-12-31'),
	CONSTRAINT "look_ahead_days_in_range" CHECK("settings"."look_ahead_days" BETWEEN 0 AND 30),
	CONSTRAINT "expiry_window_known" CHECK("settings"."expiry_window" = 3 OR "settings"."expiry_window" = 7 OR "settings"."expiry_window" = 14 OR "settings"."expiry_window" = 30),
	CONSTRAINT "currency_is_code" CHECK("settings"."currency" GLOB '[A-Z][A-Z][A-Z]'),
	CONSTRAINT "locale_known" CHECK("settings"."locale" = 'en' OR "settings"."locale" = 'zh-Hans' OR "settings"."locale" = 'zh-Hant' OR "settings"."locale" = 'ja' OR "settings"."locale" = 'ko' OR "settings"."locale" = 'es' OR "settings"."locale" = 'fr' OR "settings"."locale" = 'de'),
	CONSTRAINT "theme_known" CHECK("settings"."theme" = 'system' OR "settings"."theme" = 'light' OR "settings"."theme" = 'dark'),
	CONSTRAINT "started_on_is_day" CHECK("settings"."started_on" IS date("settings"."started_on", '+0 days') AND "settings"."started_on" BETWEEN '1900-01-01' AND '2199-12-31'),
	CONSTRAINT "exported_on_is_day" CHECK("settings"."exported_on" IS date("settings"."exported_on", '+0 days') AND "settings"."exported_on" BETWEEN '1900-01-01' AND '2199-12-31'),
	CONSTRAINT "export_snoozed_on_is_day" CHECK("settings"."export_snoozed_on" IS date("settings"."export_snoozed_on", '+0 days') AND "settings"."export_snoozed_on" BETWEEN '1900-01-01' AND '2199-12-31')
) STRICT;
--> statement-breakpoint
CREATE TABLE `dismissed_offers` (
	`item_id` text PRIMARY KEY NOT NULL,
	`last_bought_on` text NOT NULL,
	FOREIGN KEY (`item_id`) REFERENCES `items`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "last_bought_on_is_day" CHECK("dismissed_offers"."last_bought_on" IS date("dismissed_offers"."last_bought_on", '+0 days') AND "dismissed_offers"."last_bought_on" BETWEEN '1900-01-01' AND '2199-12-31')
) STRICT;
--> statement-breakpoint
CREATE TABLE `list_lines` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`unit` text NOT NULL,
	`name_key` text NOT NULL,
	`unit_key` text NOT NULL,
	`quantity` integer NOT NULL,
	`item_id` text,
	`category_id` text,
	`price` integer,
	`price_quantity` integer,
	`status` text NOT NULL,
	`bought_at` integer,
	`bought_on` text,
	`trip_id` text,
	`search_text` text NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`item_id`) REFERENCES `items`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`category_id`) REFERENCES `categories`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`trip_id`) REFERENCES `trips`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "name_length" CHECK(length("list_lines"."name") BETWEEN 1 AND 80),
	CONSTRAINT "unit_length" CHECK(length("list_lines"."unit") BETWEEN 0 AND 24),
	CONSTRAINT "quantity_in_range" CHECK("list_lines"."quantity" BETWEEN 1 AND 1000000000),
	CONSTRAINT "price_in_range" CHECK("list_lines"."price" BETWEEN 1 AND 100000000000),
	CONSTRAINT "price_quantity_in_range" CHECK("list_lines"."price_quantity" BETWEEN 1 AND 1000000000),
	CONSTRAINT "price_has_quantity" CHECK(("list_lines"."price" IS NULL) = ("list_lines"."price_quantity" IS NULL)),
	CONSTRAINT "status_known" CHECK("list_lines"."status" = 'open' OR "list_lines"."status" = 'bought'),
	CONSTRAINT "bought_at_in_range" CHECK("list_lines"."bought_at" BETWEEN 0 AND 100000000000000),
	CONSTRAINT "bought_on_is_day" CHECK("list_lines"."bought_on" IS date("list_lines"."bought_on", '+0 days') AND "list_lines"."bought_on" BETWEEN '1900-01-01' AND '2199-12-31'),
	CONSTRAINT "bought_has_day" CHECK(("list_lines"."status" = 'bought') = ("list_lines"."bought_on" IS NOT NULL)),
	CONSTRAINT "trip_is_bought" CHECK("list_lines"."trip_id" IS NULL OR "list_lines"."status" = 'bought'),
	CONSTRAINT "created_at_in_range" CHECK("list_lines"."created_at" BETWEEN 0 AND 100000000000000)
) STRICT;
--> statement-breakpoint
CREATE UNIQUE INDEX `list_lines_one_open_per_key` ON `list_lines` (`name_key`,`unit_key`) WHERE status = 'open';--> statement-breakpoint
CREATE INDEX `list_lines_by_trip` ON `list_lines` (`trip_id`);--> statement-breakpoint
CREATE INDEX `list_lines_by_item` ON `list_lines` (`item_id`);--> statement-breakpoint
CREATE TABLE `trips` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`expense_id` text,
	FOREIGN KEY (`expense_id`) REFERENCES `expenses`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT "date_is_day" CHECK("trips"."date" IS date("trips"."date", '+0 days') AND "trips"."date" BETWEEN '1900-01-01' AND '2199-12-31')
) STRICT;
--> statement-breakpoint
CREATE UNIQUE INDEX `trips_expense_id_unique` ON `trips` (`expense_id`);--> statement-breakpoint
CREATE TABLE `items` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`unit` text NOT NULL,
	`name_key` text NOT NULL,
	`unit_key` text NOT NULL,
	`quantity` integer NOT NULL,
	`category_id` text,
	`place_id` text,
	`min_stock` integer,
	`purchase_date` text,
	`price` integer,
	`price_quantity` integer,
	`usage_count` integer DEFAULT 0 NOT NULL,
	`favourite` integer DEFAULT false NOT NULL,
	`tags` text DEFAULT '[]' NOT NULL,
	`provisional` integer DEFAULT false NOT NULL,
	`search_text` text NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`category_id`) REFERENCES `categories`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`place_id`) REFERENCES `categories`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT "name_length" CHECK(length("items"."name") BETWEEN 1 AND 80),
	CONSTRAINT "unit_length" CHECK(length("items"."unit") BETWEEN 0 AND 24),
	CONSTRAINT "quantity_in_range" CHECK("items"."quantity" BETWEEN 0 AND 1000000000),
	CONSTRAINT "min_stock_in_range" CHECK("items"."min_stock" BETWEEN 0 AND 1000000000),
	CONSTRAINT "purchase_date_is_day" CHECK("items"."purchase_date" IS date("items"."purchase_date", '+0 days') AND "items"."purchase_date" BETWEEN '1900-01-01' AND '2199-12-31'),
	CONSTRAINT "price_in_range" CHECK("items"."price" BETWEEN 1 AND 100000000000),
	CONSTRAINT "price_quantity_in_range" CHECK("items"."price_quantity" BETWEEN 1 AND 1000000000),
	CONSTRAINT "price_has_quantity" CHECK(("items"."price" IS NULL) = ("items"."price_quantity" IS NULL)),
	CONSTRAINT "usage_count_in_range" CHECK("items"."usage_count" BETWEEN 0 AND 100000000000000),
	CONSTRAINT "favourite_in_range" CHECK("items"."favourite" BETWEEN 0 AND 1),
	CONSTRAINT "tags_is_list" CHECK(json_valid("items"."tags") AND json_type("items"."tags") = 'array' AND json_array_length("items"."tags") <= 20),
	CONSTRAINT "provisional_in_range" CHECK("items"."provisional" BETWEEN 0 AND 1),
	CONSTRAINT "created_at_in_range" CHECK("items"."created_at" BETWEEN 0 AND 100000000000000)
) STRICT;
--> statement-breakpoint
CREATE UNIQUE INDEX `items_by_key` ON `items` (`name_key`,`unit_key`);--> statement-breakpoint
CREATE INDEX `items_in_order` ON `items` (`search_text`);--> statement-breakpoint
CREATE INDEX `items_low` ON `items` (`search_text`) WHERE quantity <= min_stock;--> statement-breakpoint
CREATE INDEX `items_favourite` ON `items` (`search_text`) WHERE favourite;--> statement-breakpoint
CREATE INDEX `items_by_category` ON `items` (`category_id`,`search_text`);--> statement-breakpoint
CREATE INDEX `items_by_place` ON `items` (`place_id`,`search_text`);--> statement-breakpoint
CREATE TABLE `packs` (
	`item_id` text NOT NULL,
	`expiry_date` text NOT NULL,
	`quantity` integer NOT NULL,
	PRIMARY KEY(`item_id`, `expiry_date`),
	FOREIGN KEY (`item_id`) REFERENCES `items`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "expiry_date_is_day" CHECK("packs"."expiry_date" IS date("packs"."expiry_date", '+0 days') AND "packs"."expiry_date" BETWEEN '1900-01-01' AND '2199-12-31'),
	CONSTRAINT "quantity_in_range" CHECK("packs"."quantity" BETWEEN 1 AND 1000000000)
) STRICT;
--> statement-breakpoint
CREATE INDEX `packs_by_expiry` ON `packs` (`expiry_date`,`item_id`);--> statement-breakpoint
CREATE TABLE `stock_changes` (
	`id` text PRIMARY KEY NOT NULL,
	`item_id` text NOT NULL,
	`day` text NOT NULL,
	`amount` integer NOT NULL,
	`reason` text NOT NULL,
	`price` integer,
	`price_quantity` integer,
	`expiry_date` text,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`item_id`) REFERENCES `items`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "day_is_day" CHECK("stock_changes"."day" IS date("stock_changes"."day", '+0 days') AND "stock_changes"."day" BETWEEN '1900-01-01' AND '2199-12-31'),
	CONSTRAINT "amount_in_range" CHECK("stock_changes"."amount" BETWEEN -1000000000 AND 1000000000),
	CONSTRAINT "reason_known" CHECK("stock_changes"."reason" = 'bought' OR "stock_changes"."reason" = 'used' OR "stock_changes"."reason" = 'thrown_out' OR "stock_changes"."reason" = 'corrected'),
	CONSTRAINT "price_in_range" CHECK("stock_changes"."price" BETWEEN 1 AND 100000000000),
	CONSTRAINT "price_quantity_in_range" CHECK("stock_changes"."price_quantity" BETWEEN 1 AND 1000000000),
	CONSTRAINT "price_has_quantity" CHECK(("stock_changes"."price" IS NULL) = ("stock_changes"."price_quantity" IS NULL)),
	CONSTRAINT "expiry_date_is_day" CHECK("stock_changes"."expiry_date" IS date("stock_changes"."expiry_date", '+0 days') AND "stock_changes"."expiry_date" BETWEEN '1900-01-01' AND '2199-12-31'),
	CONSTRAINT "created_at_in_range" CHECK("stock_changes"."created_at" BETWEEN 0 AND 100000000000000)
) STRICT;
--> statement-breakpoint
CREATE INDEX `stock_changes_by_item` ON `stock_changes` (`item_id`,`day`,`created_at`);--> statement-breakpoint
CREATE INDEX `stock_changes_by_reason` ON `stock_changes` (`reason`,`day`);--> statement-breakpoint
CREATE TABLE `outfit_pieces` (
	`outfit_id` text NOT NULL,
	`piece_id` text NOT NULL,
	PRIMARY KEY(`outfit_id`, `piece_id`),
	FOREIGN KEY (`outfit_id`) REFERENCES `outfits`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`piece_id`) REFERENCES `pieces`(`id`) ON UPDATE no action ON DELETE cascade
) STRICT;
--> statement-breakpoint
CREATE INDEX `outfit_pieces_by_piece` ON `outfit_pieces` (`piece_id`);--> statement-breakpoint
CREATE TABLE `outfits` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`created_at` integer NOT NULL,
	CONSTRAINT "name_length" CHECK(length("outfits"."name") BETWEEN 1 AND 80),
	CONSTRAINT "created_at_in_range" CHECK("outfits"."created_at" BETWEEN 0 AND 100000000000000)
) STRICT;
--> statement-breakpoint
CREATE INDEX `outfits_by_age` ON `outfits` (`created_at`);--> statement-breakpoint
CREATE TABLE `pieces` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`type` text NOT NULL,
	`brand` text,
	`colour` text,
	`photo` text,
	`tags` text NOT NULL,
	`search_text` text NOT NULL,
	`created_at` integer NOT NULL,
	CONSTRAINT "name_length" CHECK(length("pieces"."name") BETWEEN 1 AND 80),
	CONSTRAINT "type_known" CHECK("pieces"."type" = 'tops' OR "pieces"."type" = 'bottoms' OR "pieces"."type" = 'outerwear' OR "pieces"."type" = 'shoes' OR "pieces"."type" = 'accessories'),
	CONSTRAINT "brand_length" CHECK(length("pieces"."brand") BETWEEN 1 AND 80),
	CONSTRAINT "colour_length" CHECK(length("pieces"."colour") BETWEEN 1 AND 80),
	CONSTRAINT "photo_length" CHECK(length("pieces"."photo") BETWEEN 1 AND 80),
	CONSTRAINT "photo_is_bare_name" CHECK("pieces"."photo" GLOB '[0-9a-z]*.jpg' AND "pieces"."photo" NOT GLOB '*[^0-9a-z.-]*'),
	CONSTRAINT "tags_is_list" CHECK(json_valid("pieces"."tags") AND json_type("pieces"."tags") = 'array' AND json_array_length("pieces"."tags") <= 20),
	CONSTRAINT "created_at_in_range" CHECK("pieces"."created_at" BETWEEN 0 AND 100000000000000)
) STRICT;
--> statement-breakpoint
CREATE INDEX `pieces_by_age` ON `pieces` (`created_at`);