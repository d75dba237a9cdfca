import fc from 'fast-check';

import { getBillsOverview, listBillHistory, listBillsDue } from '@/db/bills/due';
import { addDueInstances, listStoredBills } from '@/db/bills/instances';
import { MONTH_INTERVALS, WEEK_INTERVALS } from '@/domain/bills/bill';
import { addDays, addMonths } from '@/utils/days';

import { openBilledHousehold } from './billing';
import { runs } from '../../support/property';
import { planOf, statementsOf, tablesScannedBy } from '../../support/query-plans';

let home;
beforeEach(async () => {
  home = await openBilledHousehold();
});

describe('catching up', () => {
  test('day 31 from January, next opened on 1 May, gives each month its last day, once', async () => {
    await home.saveRent({ dayOfMonth: 31 });
    expect(await home.waitingDays()).toEqual([]);
    await Promise.all([home.openOn('2027-05-01'), home.openOn('2027-05-01')]);
    expect(await home.waitingDays()).toEqual(['2027-01-31', '2027-02-28', '2027-03-31', '2027-04-30']);
  });

  test('day 31 falls on 29 February in a leap year, and not before', async () => {
    await home.saveRent({ dayOfMonth: 31, firstMonth: '2028-02' });
    await home.openOn('2028-02-28');
    expect(await home.waitingDays()).toEqual([]);
    await home.openOn('2028-02-29');
    expect(await home.waitingDays()).toEqual(['2028-02-29']);
  });

  test.each([
    [1, ['2026-12-25', '2027-01-01', '2027-01-08', '2027-01-15', '2027-01-22']],
    [2, ['2026-12-25', '2027-01-08', '2027-01-22']],
    [4, ['2026-12-25', '2027-01-22']],
  ])('every %i weeks, it keeps to the weekday of its first day', async (intervalWeeks, days) => {
    await home.saveRent({ intervalWeeks, firstMonth: '2026-12', dayOfMonth: 25 });
    await home.openOn('2027-01-28');
    expect(await home.waitingDays()).toEqual(days);
  });

  test('what waits, and what was foreseen, match a plain calendar however the clock jumps', async () => {
    const schedule = fc.record({
      dayOfMonth: fc.oneof(fc.integer({ min: 1, max: 31 }), fc.integer({ min: 28, max: 31 })),
      firstMonth: fc.integer({ min: -20, max: 20 }).map((months) => addMonths('2027-01', months)),
      intervalMonths: fc.constantFrom(...MONTH_INTERVALS),
      intervalWeeks: fc.constantFrom(null, null, null, ...WEEK_INTERVALS),
    });
    const days = fc.array(
      fc.integer({ min: -700, max: 900 }).map((count) => addDays('2027-01-08', count)),
      { maxLength: 6 },
    );

    const plainDays = ({ dayOfMonth, firstMonth, intervalMonths, intervalWeeks }, until) =>
      Array.from({ length: 250 }, (_, time) => {
        const [year, first] = firstMonth.split('-').map(Number);
        const month = first - 1 + (intervalWeeks ? 0 : time * intervalMonths);
        const instant = Math.min(Date.UTC(year, month, dayOfMonth), Date.UTC(year, month + 1, 0));
        return new Date(instant + time * intervalWeeks * 7 * 86_400_000).toISOString().slice(0, 10);
      }).filter((day) => day <= until);

    await fc.assert(
      fc.asyncProperty(schedule, days, async (bill, opened) => {
        const household = await openBilledHousehold();
        await household.saveRent(bill);
        for (const day of opened) {
          const foreseen = await household.read(listBillsDue, day);
          await household.openOn(day);
          expect(await household.waitingDays()).toEqual(plainDays(bill, day));
          expect(await household.waiting()).toEqual(foreseen);
        }
      }),
      runs(40),
    );
  });

  test('with nothing new it is one statement, which reads only the last instance of each bill', async () => {
    for (const id of ['a', 'b', 'c']) await home.saveRent({ id, firstMonth: '2017-01' });
    const job = () => home.write(addDueInstances);
    expect(await statementsOf(home, job)).toHaveLength(1);
    const reads = (await planOf(home, () => home.read(listStoredBills))).filter((step) =>
      step.includes('bill_instances'),
    );
    expect(reads).toEqual([expect.stringContaining('(bill_id=? AND due_date>?)')]);
    expect((await home.read(listStoredBills)).flatMap(({ recent }) => recent)).toHaveLength(3);

    home.clock.set('2028-01-08');
    expect(await statementsOf(home, job)).toHaveLength(3);
    expect(await home.waiting()).toHaveLength(3 * 133);
  });
});

test('no screen of bills scans the instances or the expenses', async () => {
  await home.saveRent();
  const scanned = await tablesScannedBy(home, async () => {
    await home.read(getBillsOverview);
    await home.read(listBillHistory, { limit: 40, offset: 0 }, 'rent');
    await home.confirm(await home.read(listBillsDue, '2027-03-01'));
  });
  expect(scanned.filter((table) => table !== 'settings')).toEqual(['bills', 'people']);
});
