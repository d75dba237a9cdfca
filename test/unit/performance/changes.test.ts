import { sql } from 'drizzle-orm';

import { listTrackedBills } from '@/db/bills/due';
import { noteNextReminder } from '@/db/reminder/markers';
import { findLeftovers } from '@/workflows/backup/upkeep';
import { catchUp } from '@/workflows/catch-up';

import { everydayJobs } from './everyday';
import { makeHousehold } from '../../../dev/bench/data/household';
import { insertRows } from '../../../dev/bench/data/tables';
import { openHousehold } from '../../support/household';
import { statementsOf } from '../../support/query-plans';

const ROWS = makeHousehold(1000, 1, '2027-01-08');
const JOBS = everydayJobs(ROWS);
const SEGMENTS = ['Shopping', 'Stock', 'Wardrobe', 'Dates', 'Chores', 'Notes', 'Ledger', 'Stats', 'Savings'];

let home;
beforeAll(async () => {
  home = await openHousehold();
  await home.write(insertRows, ROWS);
  await catchUp(home);
  for (const job of SEGMENTS.flatMap((name) => JOBS[name])) await home.read(...job);
});

async function outdatedBy(change) {
  home.database.takeChanges();
  await change();
  const mayDiffer = home.database.takeChanges();
  return SEGMENTS.filter((name) => JOBS[name].some(([query]) => mayDiffer(query)));
}

const running = (statement) => () => home.write(({ db }) => db.run(sql.raw(statement)));

test.each([
  ['a chore tick', ['Chores']],
  ['a line step', ['Shopping', 'Stock']],
  ['a stock step', ['Shopping', 'Stock', 'Stats']],
  ['saving an expense', ['Shopping', 'Ledger', 'Stats']],
])('%s outdates only %j', async (tap, segments) => {
  expect(await outdatedBy(() => home.write(...JOBS[tap][0]))).toEqual(segments);
});

test('looking for stray photos outdates nothing', async () => {
  expect(await outdatedBy(() => findLeftovers(home))).toEqual([]);
});

test('planning the reminder leaves the ledger alone', async () => {
  expect(await outdatedBy(() => home.write(noteNextReminder, null, []))).not.toContain('Ledger');
});

test.each([
  ['a delete that may cascade', running(`DELETE FROM items WHERE id = ''`)],
  ['a replace', running(`INSERT OR REPLACE INTO jars SELECT * FROM jars WHERE id = ''`)],
  ['an update that may replace', running(`UPDATE OR REPLACE jars SET name = 'x' WHERE id = ''`)],
  [
    'a statement of unknown form',
    running(`WITH none AS (SELECT '') UPDATE jars SET name = 'x' WHERE id IN none`),
  ],
  ['work on the bare connection', () => home.sql('SELECT 1')],
  ['a new day', () => home.clock.set('2027-01-09')],
])('%s outdates everything', async (_, change) => {
  expect(await outdatedBy(change)).toEqual(SEGMENTS);
});

test('Home does not read again the bills that catch-up has just read', async () => {
  await catchUp(home);
  await catchUp(home);
  expect(await statementsOf(home, () => home.read(listTrackedBills))).toEqual([]);
});
