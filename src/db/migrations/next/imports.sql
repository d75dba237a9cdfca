-- drops expenses.import_key
CREATE TEMP TABLE import_keys AS SELECT id, import_key FROM expenses WHERE import_key IS NOT NULL;

-- rebuild

-- What a file said of a row was kept on its expense, and was lost with it.
INSERT INTO imported_rows (id, key, expense_id) SELECT id, import_key, id FROM import_keys;
DROP TABLE import_keys;
