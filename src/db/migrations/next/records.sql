-- rebuild
-- A date that had come when it was entered keeps counting up.
UPDATE date_events SET counts_up = 1 WHERE date <= date(created_at / 1000, 'unixepoch');
UPDATE notes SET happened_on = date WHERE kind = 'moment';
