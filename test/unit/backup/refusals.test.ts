import { LIVE_FILE } from '@/constants/files';
import { listSafetyCopies } from '@/workflows/backup/safety-copies';
import { stageBackup } from '@/workflows/backup/stage';

import { edited, exported, importInto, loosened } from '../../support/backups';
import { openFullHousehold } from '../../support/full-household';
import { dump, openHousehold } from '../../support/household';

let backup;
beforeAll(async () => {
  backup = await exported(await openFullHousehold());
});

async function refusalOf(bytes) {
  const home = await openHousehold();
  await home.sql(`INSERT INTO outfits VALUES ('mine', 'Mine', 1)`);
  const before = await dump(home);
  const refusal = await importInto(home, bytes).catch((error) => error);
  expect(await dump(home)).toEqual(before);
  expect(await home.sql('PRAGMA foreign_keys')).toEqual([[1]]);
  expect([await home.services.photos.list(), await listSafetyCopies(home.services)]).toEqual([[], []]);
  return refusal;
}

test.each([
  ['an empty file', 'empty', () => new Uint8Array()],
  ['a line of text', 'notBackup', () => Buffer.from('- Milk 2 L')],
  ['a picture', 'notBackup', () => Buffer.concat([Buffer.from('ffd8ffe0', 'hex'), Buffer.alloc(9000, 'x')])],
  ["another app's database", 'otherApp', () => edited(undefined, 'CREATE TABLE messages (body)')],
  ['half of a backup', 'cutShort', () => backup.slice(0, backup.length / 2)],
  ['a backup without its last byte', 'cutShort', () => backup.slice(0, -1)],
  ['a backup with a hole in it', 'damaged', () => backup.slice().fill(0, 100_000, 140_000)],
  ['a missing table', 'damaged', () => edited(backup, 'DROP TABLE packs')],
  ['a missing column', 'damaged', () => edited(backup, 'ALTER TABLE expenses RENAME search_text TO other')],
  ['a newer version', 'newer', () => edited(backup, 'PRAGMA user_version = 999')],
  ['a view', 'altered', () => edited(backup, 'CREATE VIEW everything AS SELECT 1')],
  [
    'a trigger',
    'altered',
    () => edited(backup, 'CREATE TRIGGER t AFTER UPDATE ON notes BEGIN SELECT 1; END'),
  ],
])('%s is refused as %s', async (_, reason, make) => {
  expect((await refusalOf(await make())).key).toBe(`backup.refusals.${reason}`);
});

test.each([
  [2_000_000_001, 10e9, 'tooLarge', { limit: 2 }],
  [300_000_000, 450_000_000, 'noSpace', { megabytes: 150 }],
])('%d bytes with %d free are refused unread as %s', async (size, free, reason, values) => {
  const { services } = await openHousehold();
  services.backups.freeSpace = async () => free;
  const file = { name: 'large.db', uri: '', size, bytes: jest.fn() };
  await expect(stageBackup(services, file)).rejects.toMatchObject({
    key: `backup.refusals.${reason}`,
    details: { values },
  });
  expect(file.bytes).not.toHaveBeenCalled();
  expect(await services.backups.list()).toEqual([LIVE_FILE]);
});

test.each([
  ['expenses', 'amount_in_range', 'UPDATE expenses SET amount = -5'],
  ['expenses', 'amount_type', 'UPDATE expenses SET amount = 12.5'],
  ['expenses', 'date_required', 'UPDATE expenses SET date = NULL'],
  ['expenses', 'date_is_day', `UPDATE expenses SET date = '2027-02-30'`],
  ['expenses', 'source_known', `UPDATE expenses SET source = 'gift'`],
  ['expenses', 'refers_to_categories', `UPDATE expenses SET category_id = 'gone'`],
  ['expenses', 'category_id_in_scope', `UPDATE expenses SET category_id = 'fridge'`],
  ['bills', 'category_id_in_scope', `UPDATE bills SET category_id = 'dairy'`],
  ['budgets', 'category_id_in_scope', `UPDATE budgets SET category_id = 'dairy'`],
  ['list_lines', 'category_id_in_scope', `UPDATE list_lines SET category_id = 'animals'`],
  ['items', 'place_id_in_scope', `UPDATE items SET place_id = 'dairy'`],
  ['items', 'packs_within_quantity', 'UPDATE packs SET quantity = 3001'],
  ['items', 'tags_entries', `UPDATE items SET tags = '[{"a":1}]'`],
  [
    'items',
    'name_key_unique',
    `INSERT INTO items (id, name, unit, name_key, unit_key, quantity, search_text, created_at)
      VALUES ('twin', 'ÄPFEL 牛乳', 'ℓ', 'other', 'other', 0, '', 1)`,
  ],
  ['notes', 'tags_entries', `UPDATE notes SET tags = '["a","a"]'`],
  ['date_events', 'tags_entries', `UPDATE date_events SET tags = '[null]'`],
  ['pieces', 'tags_is_list', `UPDATE pieces SET tags = 'winter'`],
  ['pieces', 'photo_is_bare_name', `UPDATE pieces SET photo = 'a/../../' || photo`],
  ['pieces', 'photo_is_bare_name', `UPDATE pieces SET photo = photo || char(0) || '/..'`],
  ['pieces', 'tags_entries', `UPDATE pieces SET tags = tags || char(0) || 'x'`],
  ['stock_changes', 'malformed_json', `UPDATE stock_changes SET taken_packs = 'milk'`],
  ['chores', 'weekdays_entries', `UPDATE chores SET weekdays = '[[1]]'`],
  ['cravings', 'tags_entries', `UPDATE cravings SET tags = '["shiny"]'`],
  ['cravings', 'resisted_has_its_move', `DELETE FROM jar_moves WHERE id = 'resisted'`],
  ['jar_moves', 'craving_in_nest_egg', `UPDATE jar_moves SET jar_id = 'holiday' WHERE id = 'resisted'`],
  ['jar_moves', 'transfer_balances', `UPDATE jar_moves SET amount = 9999 WHERE id = 'in'`],
  ['jars', 'balance_in_range', `DELETE FROM jar_moves WHERE id = 'saved'`],
  ['jars', 'has_reward_fund', `UPDATE jars SET kind = 'goal', name = 'Mine' WHERE id = 'reward'`],
  ['jars', 'has_nest_egg', `UPDATE jars SET kind = 'goal', name = 'Mine' WHERE id = 'nest_egg'`],
  ['categories', 'has_uncategorized', `DELETE FROM categories WHERE id = 'uncategorized'`],
  ['categories', 'own_has_name', 'UPDATE categories SET name = NULL'],
  ['categories', 'built_in_keeps_scope', `UPDATE categories SET scope = 'place' WHERE id = 'utilities'`],
  ['settings', 'currency_known', `UPDATE settings SET currency = 'ZZZ'`],
  ['settings', 'currency_known', 'DELETE FROM settings'],
  ['settings', 'muted_subjects_entries', `UPDATE settings SET muted_subjects = '["weather"]'`],
])('a row of %s that breaks %s is named', async (table, rule, edit) => {
  expect(await refusalOf(await edited(await loosened(backup), edit))).toMatchObject({
    key: 'backup.refusals.brokenRule',
    details: { values: { table, rule } },
  });
});

test('a bad row is judged even when the file has the very same schema', async () => {
  const refusal = await refusalOf(await edited(backup, 'UPDATE budgets SET monthly_limit = 0'));
  expect(refusal.details.values).toEqual({ table: 'budgets', rule: 'monthly_limit_in_range' });
});
