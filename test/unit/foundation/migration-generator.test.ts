import { getTableColumns, getTableName } from 'drizzle-orm';
import { readFileSync } from 'node:fs';

import { applyMigrations, migrate } from '@/db/migrate';
import bundled from '@/db/migrations/bundle.json';
import { PHOTO_COLUMNS, TABLES } from '@/db/schema/all';
import { TRAITS } from '@/db/schema/traits';

import { migrationFor, structureOf } from '../../../dev/migration/rebuild';
import { memoryConnection } from '../../fakes/database';
import { cellsOf } from '../../support/household';

const [first] = bundled;
const fixture = () => memoryConnection(readFileSync('test/fixtures/format-1/database.db'));

async function structureAfter(migrations) {
  const connection = await memoryConnection();
  await applyMigrations(connection, migrations);
  return structureOf(connection);
}

/** Format 1's fixture, migrated to a schema in which the expenses' `import_key` is replaced by some columns. */
async function migratedTo(columns, steps = []) {
  const wanted = await structureAfter([first.replace('`import_key` text', columns)]);
  const connection = await fixture();
  await applyMigrations(connection, [first, await migrationFor(await fixture(), wanted, steps)]);
  expect(await structureOf(connection)).toEqual(wanted);
  return cellsOf(connection);
}

const SHOP = '`shop` text CHECK (length(`shop`) BETWEEN 1 AND 80)';

test('a new column with a CHECK is empty in the old rows, and no other cell changes', async () => {
  const old = await cellsOf(await fixture());
  const expenses = old.expenses.map((row) => ({ ...row, shop: null }));
  expect(await migratedTo(`\`import_key\` text, ${SHOP}`)).toEqual({ ...old, expenses });
});

test('a column goes only when a step says so', async () => {
  await expect(migratedTo(SHOP)).rejects.toThrow('would lose expenses.import_key');
  const step = `-- drops expenses.import_key
ALTER TABLE expenses ADD shop text;
UPDATE expenses SET shop = import_key;
-- rebuild
UPDATE expenses SET shop = upper(shop);`;
  expect((await migratedTo(SHOP, [step])).expenses.flatMap(({ shop }) => shop ?? [])).toEqual(['KEY']);
});

test('a migration that names an unknown column in double quotes fails, rather than storing the name', async () => {
  const connection = await fixture();
  await expect(applyMigrations(connection, [first, 'UPDATE expenses SET note = "shop"'])).rejects.toThrow(
    'no such column: shop',
  );
});

test('a new database has the structure that the migrations lead to', async () => {
  const connection = await memoryConnection();
  await migrate(connection);
  expect(await structureOf(connection)).toEqual(await structureAfter(bundled));
});

test('the bundled migrations lead to the schema, whose traits name each photo and searchable table', async () => {
  const { tables } = await structureAfter(bundled);
  expect([...tables.keys()]).toEqual(TABLES.map(getTableName).sort());
  for (const table of TABLES) {
    const { columns, definition } = tables.get(getTableName(table));
    const declared = Object.values(getTableColumns(table));
    expect(columns).toEqual(declared.map(({ name }) => name));
    expect(columns.includes('search_text')).toBe(table[TRAITS].search !== null);
    for (const column of declared) {
      expect(PHOTO_COLUMNS.includes(column)).toBe(definition.includes(`\`${column.name}_is_bare_name`));
    }
  }
});
