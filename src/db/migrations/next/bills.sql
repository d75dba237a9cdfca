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
