import { listEntries } from '@/db/ledger/entries';
import { ALL_ENTRIES } from '@/domain/ledger/entry-filter';
import { catchUp } from '@/workflows/catch-up';

import { everydayJobs } from './everyday';
import { makeHousehold } from '../../../dev/bench/data/household';
import { insertRows } from '../../../dev/bench/data/tables';
import { openHousehold } from '../../support/household';
import { planOf, statementsOf } from '../../support/query-plans';

const TODAY = '2027-01-08';

/** A read from end to end, with no index, of a table that grows with the years. */
const LONG_SCAN =
  /^SCAN (expenses|list_lines|stock_changes|items|packs|trips|notes|pieces|chore_tasks|bill_instances|jar_moves|repairs)( LEFT-JOIN)?$|AUTOMATIC \w+ INDEX \((?!category_id)/;

const ROWS = [1000, 10_000].map((size) => makeHousehold(size, 1, TODAY));

let homes;
beforeAll(async () => {
  homes = [await openHousehold(), await openHousehold()];
  for (const [index, home] of homes.entries()) {
    await home.write(insertRows, ROWS[index]);
    await catchUp(home);
  }
});

async function expectNoGrowth(job) {
  // Work on the bare connection leaves nothing remembered.
  for (const home of homes) await home.sql('SELECT 1');
  const [few, many] = [
    await statementsOf(homes[0], () => job(homes[0], ROWS[0])),
    await statementsOf(homes[1], () => job(homes[1], ROWS[1])),
  ];
  expect(many.length).toBeGreaterThan(0);
  expect(many.length).toBeLessThanOrEqual(few.length);
  for (const [statement, params] of many) {
    const plan = await homes[1].sql(`EXPLAIN QUERY PLAN ${statement}`, params);
    expect([statement, ...plan.map((step) => step[3]).filter((step) => LONG_SCAN.test(step))]).toEqual([
      statement,
    ]);
  }
}

describe('ten times the data takes no more statements, and none reads a long table without an index', () => {
  test.each(Object.keys(everydayJobs(ROWS[0])))('%s', (name) =>
    expectNoGrowth(async (home, rows) => {
      for (const job of everydayJobs(rows)[name]) await home.write(...job);
    }),
  );

  test('catching up after a year', () =>
    expectNoGrowth((home) => {
      home.clock.set('2028-01-08');
      return catchUp(home);
    }));
});

test('a page of the ledger sums only its own days', async () => {
  const plan = await planOf(homes[1], () =>
    homes[1].read(listEntries, { limit: 40, offset: 0 }, ALL_ENTRIES),
  );
  expect(plan).toContain('SEARCH expenses USING COVERING INDEX expenses_live_by_date (date=?)');
});
