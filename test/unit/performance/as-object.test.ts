import { sql } from 'drizzle-orm';

import { asObject } from '@/db/as-object';
import { readForecast } from '@/db/reminder/forecast';
import { bills } from '@/db/schema/bills';
import { chores } from '@/db/schema/chores';
import { dateEvents } from '@/db/schema/dates';

import { openHousehold } from '../../support/household';
import { add } from '../reminder/support';

const ODD_TEXT = '{"a": \\ [1]}\n🎂';

let home;
beforeAll(async () => {
  home = await openHousehold();
  await home.write(add.bill, ODD_TEXT, 20, { division: { weights: [] } });
  await home.write(add.chore, 'true', { cycle: 'weekly', weekdays: [1, 4] });
  await home.write(add.date, '12', '2027-01-20', { yearly: true, tags: ['null'] });
});

test('a row as one cell equals the row as Drizzle reads it', async () => {
  for (const table of [bills, chores, dateEvents]) {
    const [plain] = await home.read(async ({ db }) => db.select().from(table));
    const row = asObject(table, { more: sql`json('[1]')` });
    expect(await home.read(async ({ db }) => db.select({ row }).from(table))).toEqual([
      { row: { ...plain, more: [1] } },
    ]);
  }
});

test('the reminder reads each bill, chore and date as one cell', async () => {
  home.database.outdateAll();
  const query = jest.spyOn(await home.services.database.open(), 'query');
  await home.read(readForecast, ['bills', 'chores', 'dates'], { length: 30, lookAheadDays: 3 });
  expect((await Promise.all(query.mock.results.map(({ value }) => value))).flat(2)).toHaveLength(3);
});
