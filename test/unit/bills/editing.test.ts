import { pauseBill, resumeBill, undoPause } from '@/db/bills/bills';
import { getBill, listBillsDue } from '@/db/bills/due';
import { startAfterNewInterval } from '@/domain/bills/schedule';

import { openBilledHousehold } from './billing';
import { dump } from '../../support/household';

let home;
beforeEach(async () => {
  home = await openBilledHousehold();
});

async function payUpTo(day) {
  await home.openOn(day);
  await home.confirm(await home.waiting());
}

describe('with three months of 1,000 waiting', () => {
  const edit = (changes, alsoWaiting?) =>
    home.saveRent({ firstMonth: '2026-11', amount: 1000, ...changes }, alsoWaiting);
  const DAYS = ['2026-11-01', '2026-12-01', '2027-01-01'];
  beforeEach(() => edit({}));

  test('a new amount and day reach only later ones', async () => {
    await edit({ amount: 1200, dayOfMonth: 20 });
    await home.openOn('2027-01-25');
    expect(await home.waitingDays()).toEqual(DAYS);
    await payUpTo('2027-01-25');
    expect(await home.sql('SELECT sum(amount) FROM expenses')).toEqual([[3000]]);
    expect(await home.nextRent()).toMatchObject({ dueDate: '2027-02-20', amount: 1200 });
  });

  test('a later first month keeps them, and an earlier one adds none', async () => {
    await edit({ firstMonth: '2027-04' });
    expect(await home.nextRent()).toMatchObject({ dueDate: '2027-04-01' });
    await edit({ firstMonth: '2020-01' });
    expect(await home.waitingDays()).toEqual(DAYS);
  });

  test('they take the edit too if the user says so, also when it is saved twice', async () => {
    const changes = { amount: 1200, dayOfMonth: 20, firstMonth: '2026-12' };
    await Promise.all([edit(changes, true), edit(changes, true)]);
    expect(await home.waiting()).toMatchObject([{ dueDate: '2026-12-20', amount: 1200 }]);
    await home.openOn('2027-01-20');
    expect(await home.waitingDays()).toEqual(['2026-12-20', '2027-01-20']);
  });
});

test('a day that is moved to one already past misses no month, and repeats none that is paid', async () => {
  await home.saveRent({ dayOfMonth: 20 });
  await home.saveRent({ dayOfMonth: 5 });
  expect(await home.waitingDays()).toEqual(['2027-01-05']);
  await payUpTo('2027-01-08');
  await home.saveRent({ dayOfMonth: 20 });
  await home.openOn('2027-02-25');
  expect(await home.waitingDays()).toEqual(['2027-02-20']);
});

test('first month February on a quarterly bill paid up to July invents no February or May', async () => {
  await home.saveRent({ intervalMonths: 3 });
  await payUpTo('2027-07-20');
  await home.saveRent({ intervalMonths: 3, firstMonth: '2027-02' });
  expect(await home.waitingDays()).toEqual([]);
  expect(await home.nextRent()).toMatchObject({ dueDate: '2027-08-01' });
});

test.each([
  [12, { intervalMonths: 6 }, '2027-04-15', '2027-07-10'],
  [12, { intervalMonths: 1 }, '2027-04-15', '2027-05-10'],
  [12, { intervalMonths: 1 }, '2027-04-05', '2027-04-10'],
  [1, { intervalMonths: 3 }, '2027-03-15', '2027-06-10'],
  [1, { intervalWeeks: 2 }, '2027-03-15', '2027-03-24'],
])(
  'paid on the 10th every %i months and changed to %o on %s, it is next due on %s',
  async (old, change, today, next) => {
    await home.saveRent({ intervalMonths: old, dayOfMonth: 10 });
    await payUpTo(today);
    const interval = { intervalMonths: 1, intervalWeeks: null, ...change };
    const { firstMonth, dayOfMonth } = startAfterNewInterval(
      await home.read(getBill, 'rent'),
      interval,
      today,
    );
    await home.saveRent({ ...interval, firstMonth, dayOfMonth });
    expect(await home.waitingDays()).toEqual([]);
    await home.openOn(next);
    expect(await home.waitingDays()).toEqual([next]);
  },
);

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
  [{ intervalMonths: 12 }, '2029-01-08', '2029-06-01'],
  [{ intervalWeeks: 2 }, '2027-07-20', '2027-07-27'],
])('a bill of %o that is resumed on %s keeps its rhythm', async (interval, day, next) => {
  await home.saveRent({ firstMonth: '2027-06', ...interval });
  await home.write(pauseBill, 'rent');
  await home.openOn(day);
  await home.write(resumeBill, 'rent');
  await home.openOn(next);
  expect(await home.waitingDays()).toEqual([next]);
});

test('undoing a pause leaves no trace', async () => {
  await home.saveRent({ firstMonth: '2026-06', intervalMonths: 12 });
  const before = await dump(home);
  await home.write(undoPause, await home.write(pauseBill, 'rent'));
  expect(await dump(home)).toEqual(before);
});
