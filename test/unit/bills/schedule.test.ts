import fc from 'fast-check';

import { getBill, getBillsOverview, pauseBill, resumeBill, undoPause } from '@/db/bills/bills';
import { listBillHistory, listBillsDue } from '@/db/bills/due';
import { addDueInstances } from '@/db/bills/instances';
import { confirmBills } from '@/db/bills/settling';
import { BILL_INTERVALS, typicalPayment } from '@/domain/bills/bill';
import { addDays, addMonths } from '@/utils/days';

import { openBilledHousehold } from './billing';
import { dump } from '../../support/household';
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

  test('a clock that was years ahead hides no month and leaves nothing waiting early', async () => {
    await home.saveRent();
    await home.openOn('2031-06-15');
    await home.openOn('2027-02-10');
    expect(await home.waitingDays()).toEqual(['2027-01-01', '2027-02-01']);
    expect(await home.read(listBillsDue, '2027-03-31')).toHaveLength(3);
    expect((await home.read(getBillsOverview)).rows.at(-1)).toMatchObject({ due: { dueDate: '2027-03-01' } });
  });

  test('what a wrong clock left of a bill that was paused then is foreseen, as it will wait', async () => {
    await home.saveRent();
    await home.openOn('2031-06-15');
    await home.write(pauseBill, 'rent');
    await home.openOn('2027-01-10');
    const foreseen = await home.read(listBillsDue, '2027-02-10');
    await home.openOn('2027-02-10');
    expect(await home.waiting()).toEqual(foreseen);
  });

  test('a month that is missing between others is filled', async () => {
    await home.saveRent({ firstMonth: '2026-10' });
    await home.sql(`DELETE FROM bill_instances WHERE month = '2026-11'`);
    await home.openOn('2027-01-09');
    expect(await home.waitingDays()).toEqual(['2026-10-01', '2026-11-01', '2026-12-01', '2027-01-01']);
  });

  test('what waits, and what was foreseen, match a plain calendar however the clock jumps', async () => {
    const schedule = fc.record({
      dayOfMonth: fc.oneof(fc.integer({ min: 1, max: 31 }), fc.integer({ min: 28, max: 31 })),
      firstMonth: fc.integer({ min: -20, max: 20 }).map((months) => addMonths('2027-01', months)),
      intervalMonths: fc.constantFrom(...BILL_INTERVALS),
    });
    const days = fc.array(
      fc.integer({ min: -700, max: 900 }).map((count) => addDays('2027-01-08', count)),
      { maxLength: 6 },
    );

    const plainDays = ({ dayOfMonth, firstMonth, intervalMonths }, until) =>
      Array.from({ length: 60 }, (_, time) => {
        const [year, first] = firstMonth.split('-').map(Number);
        const month = first - 1 + time * intervalMonths;
        const instant = Math.min(Date.UTC(year, month, dayOfMonth), Date.UTC(year, month + 1, 0));
        return new Date(instant).toISOString().slice(0, 10);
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

  test('with nothing new it is one statement, which reads only the index of the instances', async () => {
    for (const id of ['a', 'b', 'c']) await home.saveRent({ id, firstMonth: '2017-01' });
    const job = () => home.write(addDueInstances);
    expect(await statementsOf(home, job)).toHaveLength(1);
    const reads = (await planOf(home, job)).filter((step) => step.includes('bill_instances'));
    expect(reads).toEqual([expect.stringMatching(/^SEARCH .* COVERING INDEX/)]);

    home.clock.set('2028-01-08');
    expect(await statementsOf(home, job)).toHaveLength(2);
    expect(await home.waiting()).toHaveLength(3 * 133);
  });
});

describe('changing a template', () => {
  test('moving the day moves what waits and makes no second instance', async () => {
    await home.saveRent();
    await home.saveRent({ dayOfMonth: 5 });
    expect(await home.waitingDays()).toEqual(['2027-01-05']);
    await home.saveRent({ dayOfMonth: 20 });
    expect(await home.waitingDays()).toEqual([]);
    await home.openOn('2027-01-25');
    expect(await home.waitingDays()).toEqual(['2027-01-20']);
  });

  test('moving the day of a month that is paid asks for nothing more', async () => {
    await home.saveRent();
    await home.write(confirmBills, (await home.waiting()).map(typicalPayment));
    await home.saveRent({ dayOfMonth: 20 });
    expect(await home.read(listBillsDue, '2027-02-28')).toMatchObject([{ dueDate: '2027-02-20' }]);
    await home.openOn('2027-01-25');
    expect(await home.waitingDays()).toEqual([]);
  });

  test('a new interval starts from the present and keeps what waited, also when saved twice', async () => {
    await home.saveRent({ intervalMonths: 6 });
    await home.openOn('2027-05-10');
    await Promise.all([home.saveRent(), home.saveRent()]);
    expect(await home.read(getBill, 'rent')).toMatchObject({ firstMonth: '2027-05' });
    expect(await home.waitingDays()).toEqual(['2027-01-01', '2027-05-01']);
  });

  test('a first month chosen too early can be moved up, which takes back what it added', async () => {
    await home.saveRent({ firstMonth: '2020-01' });
    await home.saveRent();
    expect(await home.waitingDays()).toEqual(['2027-01-01']);
  });

  test('a paused bill never falls due, and resuming invents no month of the pause', async () => {
    await home.saveRent();
    await home.write(pauseBill, 'rent');
    await home.openOn('2027-04-10');
    await home.saveRent({ name: 'Flat' });
    expect(await home.read(listBillsDue, '2027-12-31')).toMatchObject([{ dueDate: '2027-01-01' }]);
    await home.write(resumeBill, 'rent');
    expect(await home.waitingDays()).toEqual(['2027-01-01', '2027-04-01']);
  });

  test.each([
    ['2027-01-08', []],
    ['2027-06-20', ['2027-06-01']],
  ])('a yearly June bill that is resumed on %s stays one of June', async (day, waiting) => {
    await home.openOn('2025-05-01');
    await home.saveRent({ firstMonth: '2025-06', intervalMonths: 12 });
    await home.write(pauseBill, 'rent');
    await home.openOn(day);
    await home.write(resumeBill, 'rent');
    expect(await home.waitingDays()).toEqual(waiting);
    expect(await home.read(listBillsDue, '2028-05-31')).toMatchObject([{ dueDate: '2027-06-01' }]);
  });

  test('undoing a pause keeps the rhythm', async () => {
    await home.saveRent({ firstMonth: '2026-06', intervalMonths: 12 });
    const before = await dump(home);
    await home.write(undoPause, await home.write(pauseBill, 'rent'));
    expect(await dump(home)).toEqual(before);
  });
});

test('no screen of bills scans the instances or the expenses', async () => {
  await home.saveRent();
  const scanned = await tablesScannedBy(home, async () => {
    await home.read(getBillsOverview);
    await home.read(listBillHistory, { limit: 40, offset: 0 }, 'rent');
    await home.write(confirmBills, (await home.read(listBillsDue, '2027-03-01')).map(typicalPayment));
  });
  expect(scanned).toEqual(['bills']);
});
