-- drops bill_instances.month
-- A due had no amount of its own, and showed its bill's.
ALTER TABLE bill_instances ADD COLUMN amount INTEGER;
UPDATE bill_instances SET amount = (SELECT bills.amount FROM bills WHERE bills.id = bill_id);

-- A bill has caught up to the end of the unbroken run of instances that starts in its first month.
ALTER TABLE bills ADD COLUMN caught_up_to TEXT;
UPDATE bills SET caught_up_to = (
  SELECT min(own.due_date) FROM bill_instances AS own
  WHERE own.bill_id = bills.id AND own.month >= bills.first_month AND NOT EXISTS (
    SELECT 1 FROM bill_instances AS later WHERE later.bill_id = bills.id
    AND later.month = strftime('%Y-%m', own.month || '-01', bills.interval_months || ' months')))
WHERE EXISTS (SELECT 1 FROM bill_instances WHERE bill_id = bills.id AND month = bills.first_month);

-- drops expenses.import_key
CREATE TEMP TABLE import_keys AS SELECT id, import_key FROM expenses WHERE import_key IS NOT NULL;

DROP INDEX `bill_instances_by_status`;
DROP INDEX `bill_instances_expense_id_unique`;
DROP INDEX `chore_tasks_by_date`;
DROP INDEX `chore_tasks_open`;
DROP INDEX `cravings_by_decision`;
DROP INDEX `cravings_expense_id_unique`;
DROP INDEX `expenses_in_trash`;
DROP INDEX `expenses_live_by_date`;
DROP INDEX `items_by_category`;
DROP INDEX `items_by_key`;
DROP INDEX `items_by_place`;
DROP INDEX `items_favourite`;
DROP INDEX `items_in_order`;
DROP INDEX `items_low`;
DROP INDEX `list_lines_by_item`;
DROP INDEX `list_lines_by_trip`;
DROP INDEX `list_lines_one_open_per_key`;
DROP INDEX `notes_by_kind`;
DROP INDEX `notes_by_recency`;
DROP INDEX `notes_by_use`;
DROP INDEX `notes_tagged`;
DROP INDEX `packs_by_expiry`;
DROP INDEX `pieces_by_age`;
DROP INDEX `repairs_by_status`;
DROP INDEX `repairs_expense_id_unique`;
DROP INDEX `stock_changes_by_item`;
DROP INDEX `stock_changes_by_reason`;
DROP INDEX `trips_expense_id_unique`;
CREATE TABLE `arrivals` (
	`id` text PRIMARY KEY NOT NULL,
	`earliest` text NOT NULL,
	`latest` text NOT NULL
) STRICT;
CREATE TABLE `new_bill_instances` (
	`bill_id` text NOT NULL,
	`due_date` text NOT NULL,
	`amount` integer NOT NULL,
	`status` text NOT NULL,
	`expense_id` text,
	PRIMARY KEY(`bill_id`, `due_date`),
	FOREIGN KEY (`bill_id`) REFERENCES `bills`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`expense_id`) REFERENCES `expenses`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT `due_date_is_day` CHECK(`due_date` IS date(`due_date`, '+0 days') AND `due_date` BETWEEN '1900-01-01' AND '2199-12-31'),
	CONSTRAINT `amount_in_range` CHECK(`amount` BETWEEN 1 AND 100000000000),
	CONSTRAINT `status_known` CHECK(`status` = 'pending' OR `status` = 'confirmed' OR `status` = 'skipped')
) STRICT;
INSERT INTO `new_bill_instances` (`bill_id`, `due_date`, `amount`, `status`, `expense_id`) SELECT `bill_id`, `due_date`, `amount`, `status`, `expense_id` FROM `bill_instances` ORDER BY rowid;
DROP TABLE `bill_instances`;
ALTER TABLE `new_bill_instances` RENAME TO `bill_instances`;
CREATE TABLE `new_bills` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`kind` text NOT NULL,
	`income` integer DEFAULT false NOT NULL,
	`amount` integer NOT NULL,
	`category_id` text NOT NULL,
	`day_of_month` integer NOT NULL,
	`first_month` text NOT NULL,
	`interval_months` integer NOT NULL,
	`interval_weeks` integer,
	`paid_by` text,
	`division` text,
	`active` integer NOT NULL,
	`caught_up_to` text,
	`scheduled_on` text,
	`clock_back_on` text,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`category_id`) REFERENCES `categories`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`paid_by`) REFERENCES `people`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT `name_length` CHECK(length(`name`) BETWEEN 1 AND 80),
	CONSTRAINT `kind_known` CHECK(`kind` = 'water' OR `kind` = 'electricity' OR `kind` = 'gas' OR `kind` = 'internet' OR `kind` = 'rent' OR `kind` = 'other'),
	CONSTRAINT `amount_in_range` CHECK(`amount` BETWEEN 1 AND 100000000000),
	CONSTRAINT `day_of_month_in_range` CHECK(`day_of_month` BETWEEN 1 AND 31),
	CONSTRAINT `first_month_is_month` CHECK((`first_month` || '-01') IS date((`first_month` || '-01'), '+0 days') AND (`first_month` || '-01') BETWEEN '1900-01-01' AND '2199-12-31'),
	CONSTRAINT `interval_months_known` CHECK(`interval_months` = 1 OR `interval_months` = 2 OR `interval_months` = 3 OR `interval_months` = 6 OR `interval_months` = 12),
	CONSTRAINT `interval_weeks_known` CHECK(`interval_weeks` = 1 OR `interval_weeks` = 2 OR `interval_weeks` = 4),
	CONSTRAINT `income_in_range` CHECK(`income` BETWEEN 0 AND 1),
	CONSTRAINT `active_in_range` CHECK(`active` BETWEEN 0 AND 1),
	CONSTRAINT `caught_up_to_is_day` CHECK(`caught_up_to` IS date(`caught_up_to`, '+0 days') AND `caught_up_to` BETWEEN '1900-01-01' AND '2199-12-31'),
	CONSTRAINT `scheduled_on_is_day` CHECK(`scheduled_on` IS date(`scheduled_on`, '+0 days') AND `scheduled_on` BETWEEN '1900-01-01' AND '2199-12-31'),
	CONSTRAINT `clock_back_on_is_day` CHECK(`clock_back_on` IS date(`clock_back_on`, '+0 days') AND `clock_back_on` BETWEEN '1900-01-01' AND '2199-12-31'),
	CONSTRAINT `created_at_in_range` CHECK(`created_at` BETWEEN 0 AND 100000000000000)
) STRICT;
INSERT INTO `new_bills` (`id`, `name`, `kind`, `amount`, `category_id`, `day_of_month`, `first_month`, `interval_months`, `active`, `caught_up_to`, `created_at`) SELECT `id`, `name`, `kind`, `amount`, `category_id`, `day_of_month`, `first_month`, `interval_months`, `active`, `caught_up_to`, `created_at` FROM `bills` ORDER BY rowid;
DROP TABLE `bills`;
ALTER TABLE `new_bills` RENAME TO `bills`;
CREATE TABLE `new_budgets` (
	`id` integer PRIMARY KEY NOT NULL,
	`category_id` text,
	`monthly_limit` integer NOT NULL,
	`since` text DEFAULT '1900-01-01' NOT NULL,
	`until` text,
	`carried_since` text,
	`opening` integer DEFAULT 0 NOT NULL,
	FOREIGN KEY (`category_id`) REFERENCES `categories`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT `id_in_range` CHECK(`id` BETWEEN 0 AND 100000000000000),
	CONSTRAINT `monthly_limit_in_range` CHECK(`monthly_limit` BETWEEN 1 AND 100000000000),
	CONSTRAINT `since_is_day` CHECK(`since` IS date(`since`, '+0 days') AND `since` BETWEEN '1900-01-01' AND '2199-12-31'),
	CONSTRAINT `until_is_day` CHECK(`until` IS date(`until`, '+0 days') AND `until` BETWEEN '1900-01-01' AND '2199-12-31'),
	CONSTRAINT `carried_since_is_day` CHECK(`carried_since` IS date(`carried_since`, '+0 days') AND `carried_since` BETWEEN '1900-01-01' AND '2199-12-31'),
	CONSTRAINT `opening_in_range` CHECK(`opening` BETWEEN -100000000000 AND 100000000000)
) STRICT;
INSERT INTO `new_budgets` (`category_id`, `monthly_limit`) SELECT `category_id`, `monthly_limit` FROM `budgets` ORDER BY rowid;
DROP TABLE `budgets`;
ALTER TABLE `new_budgets` RENAME TO `budgets`;
CREATE TABLE `new_categories` (
	`id` text PRIMARY KEY NOT NULL,
	`scope` text NOT NULL,
	`name` text,
	`icon` text NOT NULL,
	`sort_order` integer NOT NULL,
	CONSTRAINT `scope_known` CHECK(`scope` = 'item' OR `scope` = 'expense' OR `scope` = 'income' OR `scope` = 'place'),
	CONSTRAINT `name_length` CHECK(length(`name`) BETWEEN 1 AND 80),
	CONSTRAINT `icon_length` CHECK(length(`icon`) BETWEEN 1 AND 80),
	CONSTRAINT `sort_order_in_range` CHECK(`sort_order` BETWEEN 0 AND 100000000000000)
) STRICT;
INSERT INTO `new_categories` (`id`, `scope`, `name`, `icon`, `sort_order`) SELECT `id`, `scope`, `name`, `icon`, `sort_order` FROM `categories` ORDER BY rowid;
DROP TABLE `categories`;
ALTER TABLE `new_categories` RENAME TO `categories`;
CREATE TABLE `new_chore_tasks` (
	`chore_id` text NOT NULL,
	`date` text NOT NULL,
	`status` text NOT NULL,
	`stands_for` text,
	`done_by` text,
	`turn_of` text,
	PRIMARY KEY(`chore_id`, `date`),
	FOREIGN KEY (`chore_id`) REFERENCES `chores`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`done_by`) REFERENCES `people`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`turn_of`) REFERENCES `people`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT `date_is_day` CHECK(`date` IS date(`date`, '+0 days') AND `date` BETWEEN '1900-01-01' AND '2199-12-31'),
	CONSTRAINT `stands_for_is_day` CHECK(`stands_for` IS date(`stands_for`, '+0 days') AND `stands_for` BETWEEN '1900-01-01' AND '2199-12-31'),
	CONSTRAINT `status_known` CHECK(`status` = 'open' OR `status` = 'done' OR `status` = 'skipped')
) STRICT;
INSERT INTO `new_chore_tasks` (`chore_id`, `date`, `status`) SELECT `chore_id`, `date`, `status` FROM `chore_tasks` ORDER BY rowid;
DROP TABLE `chore_tasks`;
ALTER TABLE `new_chore_tasks` RENAME TO `chore_tasks`;
CREATE TABLE `new_chores` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`cycle` text NOT NULL,
	`every` integer NOT NULL,
	`weekdays` text NOT NULL,
	`week_start` integer DEFAULT 1 NOT NULL,
	`month_day` integer,
	`starts_on` text NOT NULL,
	`due_on` text,
	`rota` text DEFAULT '[]' NOT NULL,
	`search_text` text NOT NULL,
	`created_at` integer NOT NULL,
	CONSTRAINT `title_length` CHECK(length(`title`) BETWEEN 1 AND 80),
	CONSTRAINT `cycle_known` CHECK(`cycle` = 'once' OR `cycle` = 'daily' OR `cycle` = 'weekly' OR `cycle` = 'monthly' OR `cycle` = 'after_done'),
	CONSTRAINT `every_in_range` CHECK(`every` BETWEEN 1 AND 999),
	CONSTRAINT `weekdays_is_list` CHECK(`weekdays` = '[]' OR json_valid(`weekdays`) AND json_type(`weekdays`) = 'array' AND json_array_length(`weekdays`) <= 7),
	CONSTRAINT `weekdays_known` CHECK(ltrim(`weekdays`, '[], 0123456') = '' AND `weekdays` NOT GLOB '*[0-6][0-6]*'),
	CONSTRAINT `weekly_has_weekday` CHECK(`cycle` <> 'weekly' OR json_array_length(`weekdays`) > 0),
	CONSTRAINT `month_day_in_range` CHECK(`month_day` BETWEEN 1 AND 31),
	CONSTRAINT `monthly_has_day` CHECK(`cycle` <> 'monthly' OR `month_day` IS NOT NULL),
	CONSTRAINT `week_start_in_range` CHECK(`week_start` BETWEEN 0 AND 6),
	CONSTRAINT `starts_on_is_day` CHECK(`starts_on` IS date(`starts_on`, '+0 days') AND `starts_on` BETWEEN '1900-01-01' AND '2199-12-31'),
	CONSTRAINT `due_on_is_day` CHECK(`due_on` IS date(`due_on`, '+0 days') AND `due_on` BETWEEN '1900-01-01' AND '2199-12-31'),
	CONSTRAINT `rota_is_list` CHECK(`rota` = '[]' OR json_valid(`rota`) AND json_type(`rota`) = 'array' AND json_array_length(`rota`) <= 20),
	CONSTRAINT `created_at_in_range` CHECK(`created_at` BETWEEN 0 AND 100000000000000)
) STRICT;
INSERT INTO `new_chores` (`id`, `title`, `cycle`, `every`, `weekdays`, `month_day`, `starts_on`, `search_text`, `created_at`) SELECT `id`, `title`, `cycle`, `every`, `weekdays`, `month_day`, `starts_on`, `search_text`, `created_at` FROM `chores` ORDER BY rowid;
DROP TABLE `chores`;
ALTER TABLE `new_chores` RENAME TO `chores`;
CREATE TABLE `new_cravings` (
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
	CONSTRAINT `name_length` CHECK(length(`name`) BETWEEN 1 AND 80),
	CONSTRAINT `price_in_range` CHECK(`price` BETWEEN 1 AND 100000000000),
	CONSTRAINT `thought_count_in_range` CHECK(`thought_count` BETWEEN 0 AND 100000000000000),
	CONSTRAINT `threshold_in_range` CHECK(`threshold` BETWEEN 1 AND 999),
	CONSTRAINT `tags_is_list` CHECK(`tags` = '[]' OR json_valid(`tags`) AND json_type(`tags`) = 'array' AND json_array_length(`tags`) <= 4),
	CONSTRAINT `status_known` CHECK(`status` = 'active' OR `status` = 'resisted' OR `status` = 'bought'),
	CONSTRAINT `decided_on_is_day` CHECK(`decided_on` IS date(`decided_on`, '+0 days') AND `decided_on` BETWEEN '1900-01-01' AND '2199-12-31'),
	CONSTRAINT `decided_has_day` CHECK((`status` = 'active') = (`decided_on` IS NULL)),
	CONSTRAINT `last_reminded_count_in_range` CHECK(`last_reminded_count` BETWEEN 0 AND 100000000000000),
	CONSTRAINT `created_at_in_range` CHECK(`created_at` BETWEEN 0 AND 100000000000000)
) STRICT;
INSERT INTO `new_cravings` (`id`, `name`, `price`, `thought_count`, `threshold`, `tags`, `status`, `decided_on`, `expense_id`, `last_reminded_count`, `search_text`, `created_at`) SELECT `id`, `name`, `price`, `thought_count`, `threshold`, `tags`, `status`, `decided_on`, `expense_id`, `last_reminded_count`, `search_text`, `created_at` FROM `cravings` ORDER BY rowid;
DROP TABLE `cravings`;
ALTER TABLE `new_cravings` RENAME TO `cravings`;
CREATE TABLE `new_date_events` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`date` text NOT NULL,
	`yearly` integer NOT NULL,
	`pinned` integer NOT NULL,
	`warn_days` integer,
	`tags` text NOT NULL,
	`lunar` text,
	`counts_years` integer DEFAULT true NOT NULL,
	`counts_up` integer DEFAULT false NOT NULL,
	`time` text,
	`import_key` text,
	`note` text,
	`search_text` text NOT NULL,
	`created_at` integer NOT NULL,
	CONSTRAINT `title_length` CHECK(length(`title`) BETWEEN 1 AND 80),
	CONSTRAINT `date_is_day` CHECK(`date` IS date(`date`, '+0 days') AND `date` BETWEEN '1900-01-01' AND '2199-12-31'),
	CONSTRAINT `yearly_in_range` CHECK(`yearly` BETWEEN 0 AND 1),
	CONSTRAINT `pinned_in_range` CHECK(`pinned` BETWEEN 0 AND 1),
	CONSTRAINT `warn_days_known` CHECK(`warn_days` = 0 OR `warn_days` = 1 OR `warn_days` = 3 OR `warn_days` = 7 OR `warn_days` = 14 OR `warn_days` = 30 OR `warn_days` = 90),
	CONSTRAINT `tags_is_list` CHECK(`tags` = '[]' OR json_valid(`tags`) AND json_type(`tags`) = 'array' AND json_array_length(`tags`) <= 20),
	CONSTRAINT `lunar_is_day` CHECK(`lunar` IS NULL OR (json_valid(`lunar`) AND `lunar` ->> 'calendar' IN ('chinese', 'korean')
          AND json_type(`lunar`, '$.month') = 'integer' AND `lunar` ->> 'month' BETWEEN 1 AND 12
          AND json_type(`lunar`, '$.day') = 'integer' AND `lunar` ->> 'day' BETWEEN 1 AND 30
          AND json_type(`lunar`, '$.leap') IN ('true', 'false')) IS TRUE),
	CONSTRAINT `counts_years_in_range` CHECK(`counts_years` BETWEEN 0 AND 1),
	CONSTRAINT `counts_up_in_range` CHECK(`counts_up` BETWEEN 0 AND 1),
	CONSTRAINT `time_is_time` CHECK(`time` GLOB '[0-2][0-9]:[0-5][0-9]' AND `time` < '24:00'),
	CONSTRAINT `note_length` CHECK(length(`note`) BETWEEN 1 AND 20000),
	CONSTRAINT `created_at_in_range` CHECK(`created_at` BETWEEN 0 AND 100000000000000)
) STRICT;
INSERT INTO `new_date_events` (`id`, `title`, `date`, `yearly`, `pinned`, `warn_days`, `tags`, `search_text`, `created_at`) SELECT `id`, `title`, `date`, `yearly`, `pinned`, `warn_days`, `tags`, `search_text`, `created_at` FROM `date_events` ORDER BY rowid;
DROP TABLE `date_events`;
ALTER TABLE `new_date_events` RENAME TO `date_events`;
CREATE TABLE `new_expenses` (
	`id` text PRIMARY KEY NOT NULL,
	`amount` integer NOT NULL,
	`refund` integer NOT NULL,
	`income` integer DEFAULT false NOT NULL,
	`category_id` text NOT NULL,
	`date` text NOT NULL,
	`note` text,
	`tags` text DEFAULT '[]' NOT NULL,
	`photos` text DEFAULT '[]' NOT NULL,
	`original_amount` integer,
	`original_currency` text,
	`rate` text,
	`refund_of` text,
	`split_id` text,
	`paid_by` text,
	`division` text,
	`source` text NOT NULL,
	`deleted_on` text,
	`search_text` text NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`category_id`) REFERENCES `categories`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`refund_of`) REFERENCES `expenses`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`paid_by`) REFERENCES `people`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT `amount_in_range` CHECK(`amount` BETWEEN 1 AND 100000000000),
	CONSTRAINT `refund_in_range` CHECK(`refund` BETWEEN 0 AND 1),
	CONSTRAINT `income_in_range` CHECK(`income` BETWEEN 0 AND 1),
	CONSTRAINT `income_is_no_refund` CHECK(NOT (`income` AND `refund`)),
	CONSTRAINT `date_is_day` CHECK(`date` IS date(`date`, '+0 days') AND `date` BETWEEN '1900-01-01' AND '2199-12-31'),
	CONSTRAINT `note_length` CHECK(length(`note`) BETWEEN 1 AND 500),
	CONSTRAINT `tags_is_list` CHECK(`tags` = '[]' OR json_valid(`tags`) AND json_type(`tags`) = 'array' AND json_array_length(`tags`) <= 20),
	CONSTRAINT `photos_is_list` CHECK(`photos` = '[]' OR json_valid(`photos`) AND json_type(`photos`) = 'array' AND json_array_length(`photos`) <= 6),
	CONSTRAINT `photos_is_bare_name` CHECK(instr(`photos`, '/') = 0),
	CONSTRAINT `original_amount_in_range` CHECK(`original_amount` BETWEEN 1 AND 100000000000),
	CONSTRAINT `original_currency_is_code` CHECK(`original_currency` GLOB '[A-Z][A-Z][A-Z]'),
	CONSTRAINT `rate_is_decimal` CHECK(length(`rate`) <= 20 AND `rate` GLOB '*[1-9]*' AND `rate` NOT GLOB '*[^0-9.]*' AND `rate` NOT GLOB '*.*.*'),
	CONSTRAINT `original_amount_has_rate` CHECK((`original_amount` IS NULL) = (`original_currency` IS NULL) AND (`original_amount` IS NULL) = (`rate` IS NULL)),
	CONSTRAINT `payer_has_division` CHECK((`paid_by` IS NULL) = (`division` IS NULL)),
	CONSTRAINT `income_is_not_shared` CHECK(NOT `income` OR `paid_by` IS NULL),
	CONSTRAINT `source_known` CHECK(`source` = 'manual' OR `source` = 'trip' OR `source` = 'bill' OR `source` = 'craving' OR `source` = 'reward' OR `source` = 'repair' OR `source` = 'import'),
	CONSTRAINT `deleted_on_is_day` CHECK(`deleted_on` IS date(`deleted_on`, '+0 days') AND `deleted_on` BETWEEN '1900-01-01' AND '2199-12-31'),
	CONSTRAINT `created_at_in_range` CHECK(`created_at` BETWEEN 0 AND 100000000000000)
) STRICT;
INSERT INTO `new_expenses` (`id`, `amount`, `refund`, `category_id`, `date`, `note`, `source`, `deleted_on`, `search_text`, `created_at`) SELECT `id`, `amount`, `refund`, `category_id`, `date`, `note`, `source`, `deleted_on`, `search_text`, `created_at` FROM `expenses` ORDER BY rowid;
DROP TABLE `expenses`;
ALTER TABLE `new_expenses` RENAME TO `expenses`;
CREATE TABLE `filing_rules` (
	`subject` text NOT NULL,
	`key` text NOT NULL,
	`incoming` integer NOT NULL,
	`name` text NOT NULL,
	`treatment` text,
	`category_id` text,
	PRIMARY KEY(`subject`, `key`, `incoming`),
	FOREIGN KEY (`category_id`) REFERENCES `categories`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT `subject_known` CHECK(`subject` = 'payee' OR `subject` = 'category'),
	CONSTRAINT `incoming_in_range` CHECK(`incoming` BETWEEN 0 AND 1),
	CONSTRAINT `name_length` CHECK(length(`name`) BETWEEN 1 AND 80),
	CONSTRAINT `treatment_known` CHECK(`treatment` = 'expense' OR `treatment` = 'refund' OR `treatment` = 'income' OR `treatment` = 'skip')
) STRICT;
CREATE TABLE `filings` (
	`name` text PRIMARY KEY NOT NULL,
	`category_id` text,
	FOREIGN KEY (`category_id`) REFERENCES `categories`(`id`) ON UPDATE no action ON DELETE cascade
) STRICT;
CREATE TABLE `imported_rows` (
	`id` text PRIMARY KEY NOT NULL,
	`key` text NOT NULL,
	`digest` text,
	`reference` text,
	`pending` integer DEFAULT false NOT NULL,
	`expense_id` text,
	FOREIGN KEY (`expense_id`) REFERENCES `expenses`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT `pending_in_range` CHECK(`pending` BETWEEN 0 AND 1)
) STRICT;
CREATE TABLE `new_items` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`unit` text NOT NULL,
	`name_key` text NOT NULL,
	`unit_key` text NOT NULL,
	`quantity` integer NOT NULL,
	`category_id` text,
	`place_id` text,
	`shop` text,
	`picture` text,
	`min_stock` integer,
	`purchase_date` text,
	`price` integer,
	`price_quantity` integer,
	`usage_count` integer DEFAULT 0 NOT NULL,
	`favourite` integer DEFAULT false NOT NULL,
	`tags` text DEFAULT '[]' NOT NULL,
	`note` text,
	`warranty_until` text,
	`photos` text DEFAULT '[]' NOT NULL,
	`keeps_opened` integer,
	`checked_on` text,
	`left_unfiled` integer DEFAULT false NOT NULL,
	`provisional` integer DEFAULT false NOT NULL,
	`search_text` text NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`category_id`) REFERENCES `categories`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`place_id`) REFERENCES `categories`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT `name_length` CHECK(length(`name`) BETWEEN 1 AND 80),
	CONSTRAINT `unit_length` CHECK(length(`unit`) BETWEEN 0 AND 24),
	CONSTRAINT `shop_length` CHECK(length(`shop`) BETWEEN 1 AND 80),
	CONSTRAINT `picture_length` CHECK(length(`picture`) BETWEEN 1 AND 80),
	CONSTRAINT `quantity_in_range` CHECK(`quantity` BETWEEN 0 AND 1000000000),
	CONSTRAINT `min_stock_in_range` CHECK(`min_stock` BETWEEN 0 AND 1000000000),
	CONSTRAINT `purchase_date_is_day` CHECK(`purchase_date` IS date(`purchase_date`, '+0 days') AND `purchase_date` BETWEEN '1900-01-01' AND '2199-12-31'),
	CONSTRAINT `price_in_range` CHECK(`price` BETWEEN 1 AND 100000000000),
	CONSTRAINT `price_quantity_in_range` CHECK(`price_quantity` BETWEEN 1 AND 1000000000),
	CONSTRAINT `price_has_quantity` CHECK((`price` IS NULL) = (`price_quantity` IS NULL)),
	CONSTRAINT `usage_count_in_range` CHECK(`usage_count` BETWEEN 0 AND 100000000000000),
	CONSTRAINT `favourite_in_range` CHECK(`favourite` BETWEEN 0 AND 1),
	CONSTRAINT `tags_is_list` CHECK(`tags` = '[]' OR json_valid(`tags`) AND json_type(`tags`) = 'array' AND json_array_length(`tags`) <= 20),
	CONSTRAINT `note_length` CHECK(length(`note`) BETWEEN 1 AND 500),
	CONSTRAINT `warranty_until_is_day` CHECK(`warranty_until` IS date(`warranty_until`, '+0 days') AND `warranty_until` BETWEEN '1900-01-01' AND '2199-12-31'),
	CONSTRAINT `photos_is_list` CHECK(`photos` = '[]' OR json_valid(`photos`) AND json_type(`photos`) = 'array' AND json_array_length(`photos`) <= 6),
	CONSTRAINT `photos_is_bare_name` CHECK(instr(`photos`, '/') = 0),
	CONSTRAINT `keeps_opened_in_range` CHECK(`keeps_opened` BETWEEN 1 AND 2190),
	CONSTRAINT `checked_on_is_day` CHECK(`checked_on` IS date(`checked_on`, '+0 days') AND `checked_on` BETWEEN '1900-01-01' AND '2199-12-31'),
	CONSTRAINT `left_unfiled_in_range` CHECK(`left_unfiled` BETWEEN 0 AND 1),
	CONSTRAINT `provisional_in_range` CHECK(`provisional` BETWEEN 0 AND 1),
	CONSTRAINT `created_at_in_range` CHECK(`created_at` BETWEEN 0 AND 100000000000000)
) STRICT;
INSERT INTO `new_items` (`id`, `name`, `unit`, `name_key`, `unit_key`, `quantity`, `category_id`, `place_id`, `min_stock`, `purchase_date`, `price`, `price_quantity`, `usage_count`, `favourite`, `tags`, `provisional`, `search_text`, `created_at`) SELECT `id`, `name`, `unit`, `name_key`, `unit_key`, `quantity`, `category_id`, `place_id`, `min_stock`, `purchase_date`, `price`, `price_quantity`, `usage_count`, `favourite`, `tags`, `provisional`, `search_text`, `created_at` FROM `items` ORDER BY rowid;
DROP TABLE `items`;
ALTER TABLE `new_items` RENAME TO `items`;
CREATE TABLE `new_jars` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`name` text,
	`goal` integer,
	`target_date` text,
	`created_at` integer NOT NULL,
	CONSTRAINT `kind_known` CHECK(`kind` = 'goal' OR `kind` = 'nest_egg' OR `kind` = 'reward'),
	CONSTRAINT `one_of_each_fund` CHECK(`kind` = 'goal' OR `id` = `kind`),
	CONSTRAINT `name_length` CHECK(length(`name`) BETWEEN 1 AND 80),
	CONSTRAINT `goal_has_name` CHECK((`kind` = 'goal') = (`name` IS NOT NULL)),
	CONSTRAINT `goal_in_range` CHECK(`goal` BETWEEN 1 AND 100000000000),
	CONSTRAINT `target_date_is_day` CHECK(`target_date` IS date(`target_date`, '+0 days') AND `target_date` BETWEEN '1900-01-01' AND '2199-12-31'),
	CONSTRAINT `created_at_in_range` CHECK(`created_at` BETWEEN 0 AND 100000000000000)
) STRICT;
INSERT INTO `new_jars` (`id`, `kind`, `name`, `goal`, `created_at`) SELECT `id`, `kind`, `name`, `goal`, `created_at` FROM `jars` ORDER BY rowid;
DROP TABLE `jars`;
ALTER TABLE `new_jars` RENAME TO `jars`;
CREATE TABLE `new_list_lines` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`unit` text NOT NULL,
	`name_key` text NOT NULL,
	`unit_key` text NOT NULL,
	`quantity` integer NOT NULL,
	`item_id` text,
	`category_id` text,
	`shop` text,
	`note` text,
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
	CONSTRAINT `name_length` CHECK(length(`name`) BETWEEN 1 AND 80),
	CONSTRAINT `unit_length` CHECK(length(`unit`) BETWEEN 0 AND 24),
	CONSTRAINT `shop_length` CHECK(length(`shop`) BETWEEN 1 AND 80),
	CONSTRAINT `note_length` CHECK(length(`note`) BETWEEN 1 AND 500),
	CONSTRAINT `quantity_in_range` CHECK(`quantity` BETWEEN 1 AND 1000000000),
	CONSTRAINT `price_in_range` CHECK(`price` BETWEEN 1 AND 100000000000),
	CONSTRAINT `price_quantity_in_range` CHECK(`price_quantity` BETWEEN 1 AND 1000000000),
	CONSTRAINT `price_has_quantity` CHECK((`price` IS NULL) = (`price_quantity` IS NULL)),
	CONSTRAINT `status_known` CHECK(`status` = 'open' OR `status` = 'bought'),
	CONSTRAINT `bought_at_in_range` CHECK(`bought_at` BETWEEN 0 AND 100000000000000),
	CONSTRAINT `bought_on_is_day` CHECK(`bought_on` IS date(`bought_on`, '+0 days') AND `bought_on` BETWEEN '1900-01-01' AND '2199-12-31'),
	CONSTRAINT `bought_has_day` CHECK((`status` = 'bought') = (`bought_on` IS NOT NULL)),
	CONSTRAINT `trip_is_bought` CHECK(`trip_id` IS NULL OR `status` = 'bought'),
	CONSTRAINT `created_at_in_range` CHECK(`created_at` BETWEEN 0 AND 100000000000000)
) STRICT;
INSERT INTO `new_list_lines` (`id`, `name`, `unit`, `name_key`, `unit_key`, `quantity`, `item_id`, `category_id`, `price`, `price_quantity`, `status`, `bought_at`, `bought_on`, `trip_id`, `search_text`, `created_at`) SELECT `id`, `name`, `unit`, `name_key`, `unit_key`, `quantity`, `item_id`, `category_id`, `price`, `price_quantity`, `status`, `bought_at`, `bought_on`, `trip_id`, `search_text`, `created_at` FROM `list_lines` ORDER BY rowid;
DROP TABLE `list_lines`;
ALTER TABLE `new_list_lines` RENAME TO `list_lines`;
CREATE TABLE `new_notes` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`title` text NOT NULL,
	`titled` integer DEFAULT false NOT NULL,
	`pinned` integer NOT NULL,
	`open_count` integer DEFAULT 0 NOT NULL,
	`date` text NOT NULL,
	`happened_on` text,
	`updated_at` integer NOT NULL,
	`tags` text NOT NULL,
	`photos` text DEFAULT '[]' NOT NULL,
	`preview` text DEFAULT '' NOT NULL,
	`body` text NOT NULL,
	`search_text` text NOT NULL,
	CONSTRAINT `kind_known` CHECK(`kind` = 'note' OR `kind` = 'wishlist' OR `kind` = 'moment'),
	CONSTRAINT `title_length` CHECK(length(`title`) BETWEEN 1 AND 80),
	CONSTRAINT `titled_in_range` CHECK(`titled` BETWEEN 0 AND 1),
	CONSTRAINT `pinned_in_range` CHECK(`pinned` BETWEEN 0 AND 1),
	CONSTRAINT `open_count_in_range` CHECK(`open_count` BETWEEN 0 AND 100000000000000),
	CONSTRAINT `date_is_day` CHECK(`date` IS date(`date`, '+0 days') AND `date` BETWEEN '1900-01-01' AND '2199-12-31'),
	CONSTRAINT `happened_on_is_day` CHECK(`happened_on` IS date(`happened_on`, '+0 days') AND `happened_on` BETWEEN '1900-01-01' AND '2199-12-31'),
	CONSTRAINT `updated_at_in_range` CHECK(`updated_at` BETWEEN 0 AND 100000000000000),
	CONSTRAINT `tags_is_list` CHECK(`tags` = '[]' OR json_valid(`tags`) AND json_type(`tags`) = 'array' AND json_array_length(`tags`) <= 20),
	CONSTRAINT `photos_is_list` CHECK(`photos` = '[]' OR json_valid(`photos`) AND json_type(`photos`) = 'array' AND json_array_length(`photos`) <= 6),
	CONSTRAINT `photos_is_bare_name` CHECK(instr(`photos`, '/') = 0),
	CONSTRAINT `preview_length` CHECK(length(`preview`) BETWEEN 0 AND 160),
	CONSTRAINT `body_length` CHECK(length(`body`) BETWEEN 0 AND 20000)
) STRICT;
INSERT INTO `new_notes` (`id`, `kind`, `title`, `pinned`, `open_count`, `date`, `updated_at`, `tags`, `preview`, `body`, `search_text`) SELECT `id`, `kind`, `title`, `pinned`, `open_count`, `date`, `updated_at`, `tags`, `preview`, `body`, `search_text` FROM `notes` ORDER BY rowid;
DROP TABLE `notes`;
ALTER TABLE `new_notes` RENAME TO `notes`;
CREATE TABLE `new_packs` (
	`item_id` text NOT NULL,
	`expiry_date` text NOT NULL,
	`quantity` integer NOT NULL,
	`place_id` text,
	`opened_on` text,
	`estimated` integer DEFAULT false NOT NULL,
	FOREIGN KEY (`item_id`) REFERENCES `items`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`place_id`) REFERENCES `categories`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT `expiry_date_is_day` CHECK(`expiry_date` IS date(`expiry_date`, '+0 days') AND `expiry_date` BETWEEN '1900-01-01' AND '2199-12-31'),
	CONSTRAINT `quantity_in_range` CHECK(`quantity` BETWEEN 1 AND 1000000000),
	CONSTRAINT `opened_on_is_day` CHECK(`opened_on` IS date(`opened_on`, '+0 days') AND `opened_on` BETWEEN '1900-01-01' AND '2199-12-31'),
	CONSTRAINT `estimated_in_range` CHECK(`estimated` BETWEEN 0 AND 1)
) STRICT;
INSERT INTO `new_packs` (`item_id`, `expiry_date`, `quantity`) SELECT `item_id`, `expiry_date`, `quantity` FROM `packs` ORDER BY rowid;
DROP TABLE `packs`;
ALTER TABLE `new_packs` RENAME TO `packs`;
CREATE TABLE `past_waste` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`unit` text NOT NULL,
	`day` text NOT NULL,
	`quantity` integer NOT NULL,
	`price` integer,
	`price_quantity` integer,
	CONSTRAINT `name_length` CHECK(length(`name`) BETWEEN 1 AND 80),
	CONSTRAINT `unit_length` CHECK(length(`unit`) BETWEEN 0 AND 24),
	CONSTRAINT `day_is_day` CHECK(`day` IS date(`day`, '+0 days') AND `day` BETWEEN '1900-01-01' AND '2199-12-31'),
	CONSTRAINT `quantity_in_range` CHECK(`quantity` BETWEEN 1 AND 1000000000),
	CONSTRAINT `price_in_range` CHECK(`price` BETWEEN 1 AND 100000000000),
	CONSTRAINT `price_quantity_in_range` CHECK(`price_quantity` BETWEEN 1 AND 1000000000),
	CONSTRAINT `price_has_quantity` CHECK((`price` IS NULL) = (`price_quantity` IS NULL))
) STRICT;
CREATE TABLE `people` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`colour` text NOT NULL,
	`me` integer NOT NULL,
	`archived` integer NOT NULL,
	`joined_on` text,
	`left_on` text,
	`usual_share` integer NOT NULL,
	`search_text` text NOT NULL,
	`created_at` integer NOT NULL,
	CONSTRAINT `name_length` CHECK(length(`name`) BETWEEN 1 AND 80),
	CONSTRAINT `colour_known` CHECK(`colour` = 'blue' OR `colour` = 'orange' OR `colour` = 'green' OR `colour` = 'pink' OR `colour` = 'purple' OR `colour` = 'teal' OR `colour` = 'grey'),
	CONSTRAINT `me_in_range` CHECK(`me` BETWEEN 0 AND 1),
	CONSTRAINT `archived_in_range` CHECK(`archived` BETWEEN 0 AND 1),
	CONSTRAINT `joined_on_is_day` CHECK(`joined_on` IS date(`joined_on`, '+0 days') AND `joined_on` BETWEEN '1900-01-01' AND '2199-12-31'),
	CONSTRAINT `left_on_is_day` CHECK(`left_on` IS date(`left_on`, '+0 days') AND `left_on` BETWEEN '1900-01-01' AND '2199-12-31'),
	CONSTRAINT `usual_share_in_range` CHECK(`usual_share` BETWEEN 0 AND 999),
	CONSTRAINT `created_at_in_range` CHECK(`created_at` BETWEEN 0 AND 100000000000000)
) STRICT;
CREATE TABLE `new_pieces` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`type` text NOT NULL,
	`brand` text,
	`colour` text,
	`price` integer,
	`photo` text,
	`tags` text NOT NULL,
	`search_text` text NOT NULL,
	`created_at` integer NOT NULL,
	CONSTRAINT `name_length` CHECK(length(`name`) BETWEEN 1 AND 80),
	CONSTRAINT `type_known` CHECK(`type` = 'tops' OR `type` = 'bottoms' OR `type` = 'outerwear' OR `type` = 'shoes' OR `type` = 'accessories'),
	CONSTRAINT `brand_length` CHECK(length(`brand`) BETWEEN 1 AND 80),
	CONSTRAINT `colour_length` CHECK(length(`colour`) BETWEEN 1 AND 80),
	CONSTRAINT `price_in_range` CHECK(`price` BETWEEN 1 AND 100000000000),
	CONSTRAINT `photo_length` CHECK(length(`photo`) BETWEEN 1 AND 80),
	CONSTRAINT `photo_is_bare_name` CHECK((`photo` GLOB '[0-9a-z]*.jpg' OR `photo` GLOB '[0-9a-z]*.webp') AND `photo` NOT GLOB '*[^0-9a-z.-]*'),
	CONSTRAINT `tags_is_list` CHECK(`tags` = '[]' OR json_valid(`tags`) AND json_type(`tags`) = 'array' AND json_array_length(`tags`) <= 20),
	CONSTRAINT `created_at_in_range` CHECK(`created_at` BETWEEN 0 AND 100000000000000)
) STRICT;
INSERT INTO `new_pieces` (`id`, `name`, `type`, `brand`, `colour`, `photo`, `tags`, `search_text`, `created_at`) SELECT `id`, `name`, `type`, `brand`, `colour`, `photo`, `tags`, `search_text`, `created_at` FROM `pieces` ORDER BY rowid;
DROP TABLE `pieces`;
ALTER TABLE `new_pieces` RENAME TO `pieces`;
CREATE TABLE `new_repairs` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`vendor` text,
	`location` text,
	`cost` integer,
	`status` text NOT NULL,
	`opened_on` text NOT NULL,
	`closed_on` text,
	`expense_id` text,
	`item_id` text,
	`photos` text DEFAULT '[]' NOT NULL,
	`search_text` text NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`expense_id`) REFERENCES `expenses`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`item_id`) REFERENCES `items`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT `title_length` CHECK(length(`title`) BETWEEN 1 AND 80),
	CONSTRAINT `vendor_length` CHECK(length(`vendor`) BETWEEN 1 AND 80),
	CONSTRAINT `location_length` CHECK(length(`location`) BETWEEN 1 AND 80),
	CONSTRAINT `cost_in_range` CHECK(`cost` BETWEEN 0 AND 100000000000),
	CONSTRAINT `status_known` CHECK(`status` = 'open' OR `status` = 'in_progress' OR `status` = 'done'),
	CONSTRAINT `opened_on_is_day` CHECK(`opened_on` IS date(`opened_on`, '+0 days') AND `opened_on` BETWEEN '1900-01-01' AND '2199-12-31'),
	CONSTRAINT `closed_on_is_day` CHECK(`closed_on` IS date(`closed_on`, '+0 days') AND `closed_on` BETWEEN '1900-01-01' AND '2199-12-31'),
	CONSTRAINT `done_has_closing_day` CHECK((`status` = 'done') = (`closed_on` IS NOT NULL)),
	CONSTRAINT `closed_after_opened` CHECK(`closed_on` >= `opened_on`),
	CONSTRAINT `photos_is_list` CHECK(`photos` = '[]' OR json_valid(`photos`) AND json_type(`photos`) = 'array' AND json_array_length(`photos`) <= 6),
	CONSTRAINT `photos_is_bare_name` CHECK(instr(`photos`, '/') = 0),
	CONSTRAINT `created_at_in_range` CHECK(`created_at` BETWEEN 0 AND 100000000000000)
) STRICT;
INSERT INTO `new_repairs` (`id`, `title`, `vendor`, `location`, `cost`, `status`, `opened_on`, `closed_on`, `expense_id`, `search_text`, `created_at`) SELECT `id`, `title`, `vendor`, `location`, `cost`, `status`, `opened_on`, `closed_on`, `expense_id`, `search_text`, `created_at` FROM `repairs` ORDER BY rowid;
DROP TABLE `repairs`;
ALTER TABLE `new_repairs` RENAME TO `repairs`;
CREATE TABLE `repayments` (
	`id` text PRIMARY KEY NOT NULL,
	`from_id` text NOT NULL,
	`to_id` text NOT NULL,
	`amount` integer NOT NULL,
	`date` text NOT NULL,
	`note` text,
	`plan` text NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`from_id`) REFERENCES `people`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`to_id`) REFERENCES `people`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT `between_two_people` CHECK(`from_id` <> `to_id`),
	CONSTRAINT `amount_in_range` CHECK(`amount` BETWEEN 1 AND 100000000000),
	CONSTRAINT `date_is_day` CHECK(`date` IS date(`date`, '+0 days') AND `date` BETWEEN '1900-01-01' AND '2199-12-31'),
	CONSTRAINT `note_length` CHECK(length(`note`) BETWEEN 1 AND 500),
	CONSTRAINT `plan_is_list` CHECK(`plan` = '[]' OR json_valid(`plan`) AND json_type(`plan`) = 'array' AND json_array_length(`plan`) <= 1000),
	CONSTRAINT `created_at_in_range` CHECK(`created_at` BETWEEN 0 AND 100000000000000)
) STRICT;
CREATE TABLE `new_settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`reminder_on` integer NOT NULL,
	`reminder_time` text NOT NULL,
	`muted_subjects` text NOT NULL,
	`reminder_offered` integer NOT NULL,
	`next_reminder_at` integer,
	`reminded_on` text,
	`look_ahead_days` integer NOT NULL,
	`expiry_window` integer NOT NULL,
	`usual_dates` integer DEFAULT false NOT NULL,
	`line_totals` integer DEFAULT false NOT NULL,
	`splits_costs` integer DEFAULT true NOT NULL,
	`currency` text NOT NULL,
	`month_start` integer DEFAULT 1 NOT NULL,
	`locale` text,
	`theme` text NOT NULL,
	`card_order` text DEFAULT '[]' NOT NULL,
	`hidden_cards` text DEFAULT '[]' NOT NULL,
	`shows_welcome` integer DEFAULT false NOT NULL,
	`started_on` text NOT NULL,
	`exported_on` text,
	`export_snoozed_on` text,
	CONSTRAINT `id_known` CHECK(`id` = 1),
	CONSTRAINT `reminder_on_in_range` CHECK(`reminder_on` BETWEEN 0 AND 1),
	CONSTRAINT `reminder_time_is_time` CHECK(`reminder_time` GLOB '[0-2][0-9]:[0-5][0-9]' AND `reminder_time` < '24:00'),
	CONSTRAINT `muted_subjects_is_list` CHECK(`muted_subjects` = '[]' OR json_valid(`muted_subjects`) AND json_type(`muted_subjects`) = 'array' AND json_array_length(`muted_subjects`) <= 8),
	CONSTRAINT `reminder_offered_in_range` CHECK(`reminder_offered` BETWEEN 0 AND 1),
	CONSTRAINT `next_reminder_at_in_range` CHECK(`next_reminder_at` BETWEEN 0 AND 100000000000000),
	CONSTRAINT `reminded_on_is_day` CHECK(`reminded_on` IS date(`reminded_on`, '+0 days') AND `reminded_on` BETWEEN '1900-01-01' AND '2199-12-31'),
	CONSTRAINT `look_ahead_days_in_range` CHECK(`look_ahead_days` BETWEEN 0 AND 30),
	CONSTRAINT `expiry_window_known` CHECK(`expiry_window` = 3 OR `expiry_window` = 7 OR `expiry_window` = 14 OR `expiry_window` = 30),
	CONSTRAINT `usual_dates_in_range` CHECK(`usual_dates` BETWEEN 0 AND 1),
	CONSTRAINT `line_totals_in_range` CHECK(`line_totals` BETWEEN 0 AND 1),
	CONSTRAINT `splits_costs_in_range` CHECK(`splits_costs` BETWEEN 0 AND 1),
	CONSTRAINT `currency_is_code` CHECK(`currency` GLOB '[A-Z][A-Z][A-Z]'),
	CONSTRAINT `month_start_in_range` CHECK(`month_start` BETWEEN 1 AND 31),
	CONSTRAINT `locale_known` CHECK(`locale` = 'en' OR `locale` = 'zh-Hans' OR `locale` = 'zh-Hant' OR `locale` = 'ja' OR `locale` = 'ko' OR `locale` = 'es' OR `locale` = 'fr' OR `locale` = 'de'),
	CONSTRAINT `theme_known` CHECK(`theme` = 'system' OR `theme` = 'light' OR `theme` = 'dark'),
	CONSTRAINT `card_order_is_list` CHECK(`card_order` = '[]' OR json_valid(`card_order`) AND json_type(`card_order`) = 'array' AND json_array_length(`card_order`) <= 6),
	CONSTRAINT `hidden_cards_is_list` CHECK(`hidden_cards` = '[]' OR json_valid(`hidden_cards`) AND json_type(`hidden_cards`) = 'array' AND json_array_length(`hidden_cards`) <= 6),
	CONSTRAINT `shows_welcome_in_range` CHECK(`shows_welcome` BETWEEN 0 AND 1),
	CONSTRAINT `started_on_is_day` CHECK(`started_on` IS date(`started_on`, '+0 days') AND `started_on` BETWEEN '1900-01-01' AND '2199-12-31'),
	CONSTRAINT `exported_on_is_day` CHECK(`exported_on` IS date(`exported_on`, '+0 days') AND `exported_on` BETWEEN '1900-01-01' AND '2199-12-31'),
	CONSTRAINT `export_snoozed_on_is_day` CHECK(`export_snoozed_on` IS date(`export_snoozed_on`, '+0 days') AND `export_snoozed_on` BETWEEN '1900-01-01' AND '2199-12-31')
) STRICT;
INSERT INTO `new_settings` (`id`, `reminder_on`, `reminder_time`, `muted_subjects`, `reminder_offered`, `next_reminder_at`, `reminded_on`, `look_ahead_days`, `expiry_window`, `currency`, `locale`, `theme`, `started_on`, `exported_on`, `export_snoozed_on`) SELECT `id`, `reminder_on`, `reminder_time`, `muted_subjects`, `reminder_offered`, `next_reminder_at`, `reminded_on`, `look_ahead_days`, `expiry_window`, `currency`, `locale`, `theme`, `started_on`, `exported_on`, `export_snoozed_on` FROM `settings` ORDER BY rowid;
DROP TABLE `settings`;
ALTER TABLE `new_settings` RENAME TO `settings`;
CREATE TABLE `new_stock_changes` (
	`id` text PRIMARY KEY NOT NULL,
	`item_id` text NOT NULL,
	`day` text NOT NULL,
	`amount` integer NOT NULL,
	`reason` text NOT NULL,
	`price` integer,
	`price_quantity` integer,
	`expiry_date` text,
	`guessed` integer DEFAULT false NOT NULL,
	`taken_packs` text,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`item_id`) REFERENCES `items`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT `day_is_day` CHECK(`day` IS date(`day`, '+0 days') AND `day` BETWEEN '1900-01-01' AND '2199-12-31'),
	CONSTRAINT `amount_in_range` CHECK(`amount` BETWEEN -1000000000 AND 1000000000),
	CONSTRAINT `reason_known` CHECK(`reason` = 'bought' OR `reason` = 'used' OR `reason` = 'thrown_out' OR `reason` = 'corrected'),
	CONSTRAINT `price_in_range` CHECK(`price` BETWEEN 1 AND 100000000000),
	CONSTRAINT `price_quantity_in_range` CHECK(`price_quantity` BETWEEN 1 AND 1000000000),
	CONSTRAINT `price_has_quantity` CHECK((`price` IS NULL) = (`price_quantity` IS NULL)),
	CONSTRAINT `expiry_date_is_day` CHECK(`expiry_date` IS date(`expiry_date`, '+0 days') AND `expiry_date` BETWEEN '1900-01-01' AND '2199-12-31'),
	CONSTRAINT `guessed_in_range` CHECK(`guessed` BETWEEN 0 AND 1),
	CONSTRAINT `taken_packs_is_list` CHECK(json_type(`taken_packs`) = 'array'),
	CONSTRAINT `created_at_in_range` CHECK(`created_at` BETWEEN 0 AND 100000000000000)
) STRICT;
INSERT INTO `new_stock_changes` (`id`, `item_id`, `day`, `amount`, `reason`, `price`, `price_quantity`, `expiry_date`, `created_at`) SELECT `id`, `item_id`, `day`, `amount`, `reason`, `price`, `price_quantity`, `expiry_date`, `created_at` FROM `stock_changes` ORDER BY rowid;
DROP TABLE `stock_changes`;
ALTER TABLE `new_stock_changes` RENAME TO `stock_changes`;
CREATE TABLE `new_trips` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`shop` text,
	`expense_id` text,
	FOREIGN KEY (`expense_id`) REFERENCES `expenses`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT `date_is_day` CHECK(`date` IS date(`date`, '+0 days') AND `date` BETWEEN '1900-01-01' AND '2199-12-31'),
	CONSTRAINT `shop_length` CHECK(length(`shop`) BETWEEN 1 AND 80)
) STRICT;
INSERT INTO `new_trips` (`id`, `date`, `expense_id`) SELECT `id`, `date`, `expense_id` FROM `trips` ORDER BY rowid;
DROP TABLE `trips`;
ALTER TABLE `new_trips` RENAME TO `trips`;
CREATE TABLE `wears` (
	`piece_id` text NOT NULL,
	`day` text NOT NULL,
	PRIMARY KEY(`piece_id`, `day`),
	FOREIGN KEY (`piece_id`) REFERENCES `pieces`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT `day_is_day` CHECK(`day` IS date(`day`, '+0 days') AND `day` BETWEEN '1900-01-01' AND '2199-12-31')
) STRICT;
CREATE INDEX `arrivals_by_time` ON `arrivals` (`latest`);
CREATE INDEX `bill_instances_by_status` ON `bill_instances` (`status`,`due_date`);
CREATE UNIQUE INDEX `bill_instances_expense_id_unique` ON `bill_instances` (`expense_id`);
CREATE UNIQUE INDEX `budgets_in_force` ON `budgets` (`category_id`) WHERE until IS NULL;
CREATE UNIQUE INDEX `budgets_total_in_force` ON `budgets` (category_id IS NULL) WHERE until IS NULL AND category_id IS NULL;
CREATE INDEX `chore_tasks_by_date` ON `chore_tasks` (`date`);
CREATE INDEX `chore_tasks_early` ON `chore_tasks` (`chore_id`,`status`,`stands_for`) WHERE stands_for IS NOT NULL;
CREATE INDEX `chore_tasks_open` ON `chore_tasks` (`date`) WHERE status = 'open';
CREATE INDEX `cravings_by_decision` ON `cravings` (`decided_on`,`created_at`);
CREATE UNIQUE INDEX `cravings_expense_id_unique` ON `cravings` (`expense_id`);
CREATE INDEX `expenses_abroad` ON `expenses` (`original_currency`,`created_at`,`rate`) WHERE original_currency IS NOT NULL;
CREATE INDEX `expenses_by_division` ON `expenses` (`division`,`refund`,`amount`,`deleted_on`) WHERE division IS NOT NULL;
CREATE INDEX `expenses_by_payer` ON `expenses` (`paid_by`,`amount`,`refund`,`deleted_on`) WHERE paid_by IS NOT NULL;
CREATE INDEX `expenses_by_split` ON `expenses` (`split_id`) WHERE split_id IS NOT NULL;
CREATE INDEX `expenses_earned` ON `expenses` (`deleted_on`,`date`,`income`) WHERE income = 1;
CREATE INDEX `expenses_in_trash` ON `expenses` (`deleted_on`) WHERE deleted_on IS NOT NULL;
CREATE INDEX `expenses_live_by_date` ON `expenses` (`date`,`created_at`,`category_id`,`amount`,`refund`,`income`,`deleted_on`) WHERE deleted_on IS NULL;
CREATE INDEX `expenses_refunding` ON `expenses` (`refund_of`) WHERE refund_of IS NOT NULL;
CREATE INDEX `expenses_shared_by_date` ON `expenses` (`date`,`created_at`) WHERE paid_by IS NOT NULL;
CREATE INDEX `expenses_tagged` ON `expenses` (`date`,`tags`,`created_at`,`amount`,`refund`,`income`,`deleted_on`) WHERE tags <> '[]';
CREATE INDEX `expenses_with_photos` ON `expenses` (`photos`) WHERE photos <> '[]';
CREATE INDEX `imported_rows_by_expense` ON `imported_rows` (`expense_id`);
CREATE INDEX `items_by_category` ON `items` (`category_id`,`search_text`);
CREATE UNIQUE INDEX `items_by_key` ON `items` (`name_key`,`unit_key`);
CREATE INDEX `items_by_place` ON `items` (`place_id`,`search_text`);
CREATE INDEX `items_by_warranty` ON `items` (`warranty_until`) WHERE warranty_until IS NOT NULL;
CREATE INDEX `items_favourite` ON `items` (`search_text`) WHERE favourite;
CREATE INDEX `items_finished` ON `items` (`search_text`) WHERE quantity = 0 AND min_stock IS NULL;
CREATE INDEX `items_in_order` ON `items` (`search_text`);
CREATE INDEX `items_low` ON `items` (`search_text`) WHERE quantity <= min_stock;
CREATE INDEX `items_with_photos` ON `items` (`photos`) WHERE photos <> '[]';
CREATE INDEX `list_lines_by_item` ON `list_lines` (`item_id`);
CREATE INDEX `list_lines_by_trip` ON `list_lines` (`trip_id`);
CREATE UNIQUE INDEX `list_lines_one_open_per_key` ON `list_lines` (`name_key`,`unit_key`) WHERE status = 'open';
CREATE INDEX `notes_by_kind` ON `notes` (`kind`,`pinned`,`date`,`updated_at`);
CREATE INDEX `notes_by_recency` ON `notes` (`pinned`,`updated_at`);
CREATE INDEX `notes_by_use` ON `notes` (`pinned`,`open_count`,`updated_at`);
CREATE INDEX `notes_tagged` ON `notes` (`tags`,`updated_at`) WHERE tags <> '[]';
CREATE INDEX `notes_with_photos` ON `notes` (`photos`) WHERE photos <> '[]';
CREATE INDEX `packs_by_expiry` ON `packs` (`expiry_date`,`item_id`);
CREATE INDEX `packs_by_item` ON `packs` (`item_id`,`expiry_date`);
CREATE INDEX `packs_by_place` ON `packs` (`place_id`);
CREATE INDEX `past_waste_by_day` ON `past_waste` (`day`);
CREATE UNIQUE INDEX `people_one_me` ON `people` (`me`) WHERE me = 1;
CREATE INDEX `pieces_by_age` ON `pieces` (`created_at`);
CREATE INDEX `repairs_by_item` ON `repairs` (`item_id`,`opened_on`);
CREATE INDEX `repairs_by_status` ON `repairs` (`status`,`closed_on`,`opened_on`);
CREATE UNIQUE INDEX `repairs_expense_id_unique` ON `repairs` (`expense_id`);
CREATE INDEX `repairs_with_photos` ON `repairs` (`photos`) WHERE photos <> '[]';
CREATE INDEX `repayments_by_date` ON `repayments` (`date`,`created_at`);
CREATE INDEX `stock_changes_by_hand` ON `stock_changes` (`item_id`,`created_at`) WHERE reason <> 'bought' AND NOT guessed;
CREATE INDEX `stock_changes_by_item` ON `stock_changes` (`item_id`,`day`,`created_at`);
CREATE INDEX `stock_changes_by_reason` ON `stock_changes` (`reason`,`day`);
CREATE INDEX `stock_changes_dated` ON `stock_changes` (`item_id`,`day`,`created_at`) WHERE expiry_date IS NOT NULL;
CREATE INDEX `trips_by_date` ON `trips` (`date`);
CREATE UNIQUE INDEX `trips_expense_id_unique` ON `trips` (`expense_id`);

-- A built-in category that still has its first symbol takes its own picture. Any other symbol takes its
-- counterpart, which for the rest has the same name.
UPDATE categories SET icon = CASE
  WHEN id = 'household' AND icon = 'hammer' THEN 'couch-and-lamp'
  WHEN id = 'health' AND icon = 'medkit' THEN 'stethoscope'
  WHEN id = 'education' AND icon = 'school' THEN 'books'
  WHEN id = 'produce' AND icon = 'nutrition' THEN 'aisle-produce'
  WHEN id = 'bakery' AND icon = 'cafe' THEN 'aisle-bakery'
  WHEN id = 'dairy' AND icon = 'egg' THEN 'aisle-dairy'
  WHEN id = 'meat_fish' AND icon = 'fish' THEN 'aisle-meat-fish'
  WHEN id = 'staples' AND icon = 'basket' THEN 'aisle-staples'
  WHEN id = 'drinks' AND icon = 'wine' THEN 'aisle-drinks'
  WHEN id = 'cleaning' AND icon = 'sparkles' THEN 'aisle-cleaning'
  WHEN id = 'toiletries' AND icon = 'water' THEN 'aisle-toiletries'
  WHEN id = 'fridge' AND icon = 'thermometer' THEN 'fridge'
  WHEN icon = 'pricetag' THEN 'label'
  WHEN icon = 'cart' THEN 'shopping-cart'
  WHEN icon = 'restaurant' THEN 'fork-and-knife-with-plate'
  WHEN icon = 'cafe' THEN 'hot-beverage'
  WHEN icon = 'wine' THEN 'wine-glass'
  WHEN icon = 'nutrition' THEN 'red-apple'
  WHEN icon = 'home' THEN 'house'
  WHEN icon = 'file-tray-stacked' THEN 'shelves'
  WHEN icon = 'cube' THEN 'package'
  WHEN icon = 'snow' THEN 'snowflake'
  WHEN icon = 'flash' THEN 'high-voltage'
  WHEN icon = 'water' THEN 'droplet'
  WHEN icon = 'leaf' THEN 'seedling'
  WHEN icon = 'happy' THEN 'slightly-smiling-face'
  WHEN icon = 'medkit' THEN 'aisle-medicine'
  WHEN icon = 'barbell' THEN 'dumbbell'
  WHEN icon = 'shirt' THEN 't-shirt'
  WHEN icon = 'gift' THEN 'wrapped-gift'
  WHEN icon = 'school' THEN 'graduation-cap'
  WHEN icon = 'game-controller' THEN 'video-game'
  WHEN icon = 'phone-portrait' THEN 'mobile-phone'
  WHEN icon = 'car' THEN 'automobile'
  WHEN icon = 'ellipsis-horizontal' THEN 'dots'
  ELSE icon
END;

-- Each new built-in comes last in its scope, unless the household has one of its name in any language.
-- Where the household's own category has its id, it takes another id, and so needs a name of its own.
-- lower() folds only ASCII, so the other capitals of these names are replaced.
WITH added (position, id, scope, icon, names) AS (VALUES
  (1, 'subscriptions', 'expense', 'spiral-calendar', json_array('Subscriptions', '订阅', '訂閱', 'サブスク', '구독', 'Suscripciones', 'Abonnements', 'Abos')),
  (2, 'travel', 'expense', 'airplane', json_array('Travel', '旅行', '旅遊', '여행', 'Viajes', 'Voyages', 'Reisen')),
  (3, 'children', 'expense', 'teddy-bear', json_array('Children', '孩子', '小孩', '子ども', '자녀', 'Niños', 'Enfants', 'Kinder')),
  (4, 'pet_care', 'expense', 'dog-face', json_array('Pets', '宠物', '寵物', 'ペット', '반려동물', 'Mascotas', 'Animaux', 'Haustiere')),
  (5, 'salary', 'income', 'briefcase', json_array('Salary', '工资', '薪水', '給料', '급여', 'Sueldo', 'Salaire', 'Gehalt')),
  (6, 'bonus', 'income', 'trophy', json_array('Bonus', '奖金', '獎金', '賞与', '상여금', 'Paga extra', 'Prime')),
  (7, 'side_income', 'income', 'laptop', json_array('Side job', '副业', '副業', '부업', 'Trabajo extra', 'Revenu d’appoint', 'Nebenjob')),
  (8, 'benefits', 'income', 'classical-building', json_array('Benefits', '补贴养老金', '津貼年金', '年金・手当', '연금·수당', 'Prestaciones', 'Allocations', 'Leistungen')),
  (9, 'investments', 'income', 'chart-increasing', json_array('Investments', '理财', '投資', '투자', 'Inversiones', 'Placements', 'Geldanlage')),
  (10, 'gifts_received', 'income', 'red-envelope', json_array('Gifts received', '红包礼金', '紅包禮金', 'お祝い金', '용돈·축의금', 'Regalos recibidos', 'Cadeaux reçus', 'Geschenkt')),
  (11, 'other_income', 'income', 'money-bag', json_array('Other income', '其他收入', 'その他の収入', '기타 수입', 'Otros ingresos', 'Autres revenus', 'Sonstige Einnahmen')),
  (12, 'snacks', 'item', 'aisle-snacks', json_array('Snacks', '零食', 'お菓子', '간식', 'Aperitivos', 'En-cas')),
  (13, 'medicine', 'item', 'aisle-medicine', json_array('Medicine', '药品', '藥品', '薬', '의약품', 'Farmacia', 'Pharmacie', 'Medikamente')),
  (14, 'baby', 'item', 'aisle-baby', json_array('Baby', '母婴', '嬰兒用品', 'ベビー用品', '유아용품', 'Bebé', 'Bébé')),
  (15, 'pets', 'item', 'paw', json_array('Pets', '宠物', '寵物', 'ペット', '반려동물', 'Mascotas', 'Animaux', 'Haustiere'))
)
INSERT INTO categories (id, scope, name, icon, sort_order)
SELECT
  iif(holder.id IS NULL, added.id, added.scope || '_' || added.id),
  added.scope,
  iif(holder.id IS NULL, NULL, added.names ->> 0),
  added.icon,
  (SELECT max(sort_order) FROM categories) + added.position
FROM added LEFT JOIN categories AS holder ON holder.id = added.id
WHERE EXISTS (SELECT 1 FROM categories) AND NOT EXISTS (
  SELECT 1 FROM categories AS own, json_each(added.names) AS known
  WHERE own.scope = added.scope AND lower(replace(replace(own.name, 'É', 'é'), 'Ñ', 'ñ')) = lower(known.value)
)
ORDER BY added.position;

-- What a file said of a row was kept on its expense, and was lost with it.
INSERT INTO imported_rows (id, key, expense_id) SELECT id, import_key, id FROM import_keys;
DROP TABLE import_keys;

-- A date that had come when it was entered keeps counting up.
UPDATE date_events SET counts_up = 1 WHERE date <= date(created_at / 1000, 'unixepoch');
UPDATE notes SET happened_on = date WHERE kind = 'moment';
