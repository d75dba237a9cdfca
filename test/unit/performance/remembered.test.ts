import { sql } from 'drizzle-orm';

import { remembered } from '@/db/database';
import { updateSettings } from '@/db/settings';

import { openHousehold } from '../../support/household';
import { statementsOf } from '../../support/query-plans';

const getSetting = remembered(async ({ db, today }, column = 'look_ahead_days') => {
  const [value] = await db.get(sql`SELECT ${sql.raw(column)} FROM settings`);
  return { today, value };
});
const getTwice = remembered(async (reader) => 2 * (await getSetting(reader)).value);

let home;
beforeEach(async () => {
  home = await openHousehold();
  await home.write(updateSettings, { lookAheadDays: 3 });
  await home.read(getTwice);
});

test('an answer outlasts writes to other tables, and serves writes too', async () => {
  await home.write(({ db }) => db.run(sql`UPDATE jars SET goal = goal`));
  expect(await statementsOf(home, () => home.write(getTwice))).toEqual([]);
});

test('two who ask at once share one statement, and other arguments get their own answer', async () => {
  const ask = () => home.read(getSetting, 'month_start');
  expect(await statementsOf(home, () => Promise.all([ask(), ask()]))).toHaveLength(1);
  expect(await ask()).toMatchObject({ value: 1 });
});

test('a query that hands back Drizzle’s own statement runs it once', async () => {
  const listJars = remembered(({ db }) => db.values(sql`SELECT id FROM jars`));
  await home.read(listJars);
  expect(await statementsOf(home, () => home.read(listJars))).toEqual([]);
});

test('a write sees its own change, even through another remembered query, and a rollback takes that back', async () => {
  const failing = home.write(async (writer) => {
    await updateSettings(writer, { lookAheadDays: 5 });
    throw new Error(`saw ${await getTwice(writer)}`);
  });
  const next = home.read(getTwice);
  await expect(failing).rejects.toThrow('saw 10');
  expect(await next).toBe(6);
});

test('work on the bare connection is seen at once, and by the read that waited behind it', async () => {
  const within = home.database.exclusive(async (connection, writer) => {
    await getTwice(writer);
    await connection.exec('UPDATE settings SET look_ahead_days = 7');
    return getTwice(writer);
  });
  expect(await Promise.all([within, home.read(getTwice)])).toEqual([14, 14]);
});

test('another day gets another answer', async () => {
  expect(await home.read((reader) => getSetting({ ...reader, today: '2020-02-02' }))).toMatchObject({
    today: '2020-02-02',
  });
});

test('a screen that was given an old answer is still outdated by its tables', async () => {
  const screen = (reader) => getTwice(reader);
  await home.read(screen);
  home.database.takeChanges();
  await home.write(updateSettings, { lookAheadDays: 5 });
  expect(home.database.takeChanges()(screen)).toBe(true);
});
