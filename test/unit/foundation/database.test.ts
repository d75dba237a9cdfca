import { eq, sql } from 'drizzle-orm';

import { applyMigrations, migrate, versionOf } from '@/db/migrate';
import { removeRows, restoreRows } from '@/db/removal';
import { outfits } from '@/db/schema/wardrobe';

import { memoryConnection } from '../../fakes/database';
import { dump, openHousehold } from '../../support/household';

const addOutfit = ({ db }, id, name = id, createdAt = 1) =>
  db.insert(outfits).values({ id, name, createdAt });

test('every table is STRICT and foreign keys are on', async () => {
  const home = await openHousehold();
  expect(
    await home.sql(`SELECT name FROM pragma_table_list WHERE NOT strict AND name NOT LIKE 'sqlite%'`),
  ).toEqual([]);
  expect(await home.sql('PRAGMA foreign_keys')).toEqual([[1]]);
});

test('of two writes at once, the one that fails leaves nothing and the other is whole', async () => {
  const home = await openHousehold();
  const pair = async (writer, first, second) => {
    await addOutfit(writer, first);
    await addOutfit(writer, second);
  };
  const results = await Promise.allSettled([home.write(pair, 'a', 'a'), home.write(pair, 'b', 'c')]);
  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
  expect(await home.sql('SELECT id FROM outfits')).toEqual([['b'], ['c']]);
});

test('reads overlap, but never with a write, and none jumps the queue', async () => {
  const home = await openHousehold();
  const steps = [];
  const job = async ({ db }, name) => {
    steps.push(`+${name}`);
    await db.$count(outfits);
    steps.push(`-${name}`);
  };
  await Promise.all([home.read(job, 'a'), home.read(job, 'b'), home.write(job, 'W'), home.read(job, 'c')]);
  expect(steps.join(' ')).toBe('+a +b -a -b +W -W +c -c');
});

test('a failed rollback does not hide the first error', async () => {
  const home = await openHousehold();
  const write = async ({ db }) => {
    await db.run(sql`ROLLBACK`);
    throw new Error('the cause');
  };
  await expect(home.write(write)).rejects.toThrow('the cause');
});

test('NULs are stripped, and only integers are bound', async () => {
  const home = await openHousehold();
  await home.write(addOutfit, 'a', 'Sun\0day');
  expect(await home.sql('SELECT name FROM outfits')).toEqual([['Sunday']]);
  await expect(home.write(addOutfit, 'b', 'Monday', NaN)).rejects.toThrow('Only integers');
});

test('30 February is refused', async () => {
  const home = await openHousehold();
  await expect(home.sql(`UPDATE settings SET exported_on = '2027-02-30'`)).rejects.toThrow(
    'exported_on_is_day',
  );
});

test('undoing a deletion twice has one effect', async () => {
  const home = await openHousehold();
  await home.write(addOutfit, 'a', '7');
  const before = await dump(home);
  const removed = await home.write(removeRows, [outfits, eq(outfits.id, 'a')]);
  expect((await dump(home)).outfits).toEqual([]);
  await Promise.all([home.write(restoreRows, removed), home.write(restoreRows, removed)]);
  expect(await dump(home)).toEqual(before);
});

describe('migrations', () => {
  const first = `CREATE TABLE parent (id TEXT PRIMARY KEY);
    CREATE TABLE child (parent TEXT REFERENCES parent ON DELETE CASCADE);
    INSERT INTO parent VALUES ('p'); INSERT INTO child VALUES ('p')`;

  test('rebuilding a table keeps its children', async () => {
    const connection = await memoryConnection();
    await applyMigrations(connection, [first]);
    await applyMigrations(connection, [
      first,
      `CREATE TABLE next (id TEXT PRIMARY KEY, name TEXT); INSERT INTO next SELECT id, '' FROM parent;
       DROP TABLE parent; ALTER TABLE next RENAME TO parent`,
    ]);
    expect(await connection.query('SELECT * FROM child')).toEqual([['p']]);
    expect(await versionOf(connection)).toBe(2);
  });

  test('one that orphans rows is rolled back, and those before it stay', async () => {
    const connection = await memoryConnection();
    await expect(applyMigrations(connection, [first, 'DELETE FROM parent'])).rejects.toThrow(
      'foreign key of child',
    );
    expect(await connection.query('SELECT * FROM parent')).toEqual([['p']]);
    expect(await versionOf(connection)).toBe(1);
  });

  test('data from a newer version is refused', async () => {
    const connection = await memoryConnection();
    await connection.exec('PRAGMA user_version = 99');
    await expect(migrate(connection)).rejects.toThrow('errors.newerData');
  });
});
