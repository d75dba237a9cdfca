import { listTrash, trashExpense } from '@/db/ledger/trash';
import { listSafetyCopies } from '@/workflows/backup/safety-copies';
import { keepWeeklyCopy } from '@/workflows/backup/upkeep';
import { catchUp } from '@/workflows/catch-up';

import { openHousehold } from '../../support/household';

const TODAY = '2027-01-08';

let home;

async function begin(now = TODAY) {
  home = await openHousehold({ now });
  await home.sql(`INSERT INTO expenses (id, amount, refund, category_id, date, source, search_text, created_at)
    VALUES ('lunch', 5, 0, 'groceries', '${now}', 'manual', '', 1)`);
}

async function openOn(...days) {
  for (const day of days) {
    home.clock.set(day);
    await catchUp(home);
    await keepWeeklyCopy(home);
  }
}

const trash = async () =>
  (await home.read(listTrash, { limit: 9, offset: 0 })).map((entry) => entry.deletedOn);
const stored = async () => (await home.sql('SELECT id FROM expenses')).length;
const weeklyDays = async () =>
  (await listSafetyCopies(home.services)).map(({ madeAt }) => new Date(madeAt).toISOString().slice(0, 10));

describe('the Trash', () => {
  test.each([
    ['a year ahead', ['2028-01-08']],
    ['a year ahead, past its midnight', ['2028-01-08', '2028-01-09']],
    ['ahead three times', ['2028-01-08', TODAY, '2028-01-09', TODAY, '2028-01-10']],
    ['in 2001', ['2001-01-01']],
  ])('is whole after a visit %s', async (_, days) => {
    await begin();
    await home.write(trashExpense, 'lunch');
    await openOn(...days, TODAY);
    expect(await trash()).toEqual([TODAY]);
  });

  test.each([
    ['2027-01-05', '2001-01-01'],
    ['2027-01-05', '2026-10-01'],
    ['2027-01-05', '2028-01-08'],
    ['2001-01-01', '2001-01-01'],
  ])(
    'last opened on %s, an entry deleted "on %s" has its 30 days from the correction',
    async (last, wrong) => {
      await begin(last);
      await openOn(wrong);
      await home.write(trashExpense, 'lunch');
      await openOn(TODAY, '2027-01-09', '2027-01-10', '2027-02-07');
      expect(await trash()).toEqual([TODAY]);
    },
  );

  test('an entry is absent after 31 days, and deleted for good once the date has held', async () => {
    await begin();
    await home.write(trashExpense, 'lunch');
    await openOn('2027-02-08', TODAY, '2027-02-08');
    expect([await trash(), await stored()]).toEqual([[], 1]);
    await openOn('2027-02-09', '2027-02-10');
    expect(await stored()).toBe(0);
  });
});

describe('the weekly copies', () => {
  const WEEKS = ['2027-01-24', '2027-01-16', TODAY];

  test.each(['2028-01-24', '2001-01-01'])(
    'all outlast a visit on %s, whose own copy goes next',
    async (wrong) => {
      await begin();
      await openOn(...[...WEEKS].reverse(), wrong, WEEKS[0]);
      expect(await weeklyDays()).toEqual([wrong, ...WEEKS]);
      await openOn('2027-02-01');
      expect(await weeklyDays()).toEqual(['2027-02-01', WEEKS[0], WEEKS[1]]);
    },
  );

  test('outlast any number of wrong years, and stay few', async () => {
    await begin();
    await openOn(...[...WEEKS].reverse());
    for (let year = 2030; year < 2040; year++) await openOn(`${year}-01-01`, WEEKS[0]);
    expect((await weeklyDays()).slice(3)).toEqual(WEEKS);
  });
});
