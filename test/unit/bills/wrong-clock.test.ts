import { pauseBill, resumeBill } from '@/db/bills/bills';

import { openBilledHousehold } from './billing';
import { dump } from '../../support/household';

const [TODAY, YEAR_AHEAD] = ['2027-01-08', '2028-01-08'];
const UP_TO_MARCH = ['2027-01-01', '2027-02-01', '2027-03-01'];

let home;
beforeEach(async () => {
  home = await openBilledHousehold();
});

/** Does something while the phone shows a wrong day, and corrects that. */
async function whilePhoneSays(day, job = async () => {}, today = TODAY) {
  await home.openOn(day);
  await job();
  await home.openOn(today);
}

test.each([TODAY, '2001-01-01'])(
  'a bill made in "2001" starts now, in a household begun on %s',
  async (now) => {
    home = await openBilledHousehold({ now });
    await whilePhoneSays('2001-01-01', () => home.saveRent({ firstMonth: '2001-01' }));
    expect(await home.waitingDays()).toEqual(['2027-01-01']);
  },
);

test('a bill resumed in "2001" asks for no month of its pause', async () => {
  await home.saveRent();
  await home.write(pauseBill, 'rent');
  await whilePhoneSays('2001-01-01', () => home.write(resumeBill, 'rent'), '2027-06-10');
  expect(await home.waitingDays()).toEqual(['2027-01-01', '2027-06-01']);
});

test('a bill edited in "2001" keeps what waits as it was', async () => {
  await home.saveRent({ firstMonth: '2026-12', amount: 1000 });
  await whilePhoneSays('2001-01-01', () =>
    home.saveRent({ firstMonth: '2026-12', amount: 1200, dayOfMonth: 3 }),
  );
  await home.openOn('2027-02-03');
  expect(await home.waitingAmounts()).toEqual([1000, 1000, 1200]);
});

test.each([
  ['made', () => home.saveRent({ firstMonth: '2028-01' }), async () => {}],
  ['edited', () => home.saveRent({ amount: 1 }), () => home.saveRent()],
  [
    'given a new interval',
    () => home.saveRent({ firstMonth: '2028-02' }),
    () => home.saveRent({ intervalMonths: 6 }),
  ],
  [
    'resumed',
    () => home.write(resumeBill, 'rent'),
    () => home.saveRent().then(() => home.write(pauseBill, 'rent')),
  ],
])('a bill %s a year ahead misses no month', async (_, job, before) => {
  await before();
  await whilePhoneSays(YEAR_AHEAD, job);
  expect(await home.nextRent()).toMatchObject({ dueDate: '2027-02-01' });
  await home.openOn('2027-03-10');
  expect(await home.waitingDays()).toEqual(UP_TO_MARCH);
  expect(await home.sql('SELECT count(*) FROM bill_instances')).toEqual([[3]]);
});

test.each([
  ['a year', YEAR_AHEAD],
  ['a month', '2027-02-05'],
])('an opening %s ahead freezes no amount', async (_, day) => {
  await home.saveRent({ amount: 1000 });
  await whilePhoneSays(day);
  await home.saveRent({ amount: 1200 });
  expect(await home.nextRent()).toMatchObject({ dueDate: '2027-02-01', amount: 1200 });
  await home.openOn('2027-03-10');
  expect(await home.waitingAmounts()).toEqual([1000, 1200, 1200]);
});

test('an amount that was changed under a clock a month ahead reaches the next turn once it is saved again', async () => {
  await home.saveRent({ amount: 1000 });
  await whilePhoneSays('2027-02-05', () => home.saveRent({ amount: 1200 }));
  await home.saveRent({ amount: 1200 });
  await home.openOn('2027-03-10');
  expect(await home.waitingAmounts()).toEqual([1000, 1200, 1200]);
});

test('an amount that was changed under a clock a month ahead shows at once, and holds from the second day', async () => {
  await home.saveRent({ amount: 1000 });
  await whilePhoneSays('2027-02-05', () => home.saveRent({ amount: 1200 }));
  expect(await home.nextRent()).toMatchObject({ dueDate: '2027-02-01', amount: 1200 });
  await home.openOn('2027-01-09');
  await home.openOn('2027-03-10');
  expect(await home.waitingAmounts()).toEqual([1000, 1200, 1200]);
});

test('a flight back over the day on which a bill fell due and was repriced leaves what it fell due at', async () => {
  await home.saveRent({ amount: 1000 });
  await whilePhoneSays('2027-02-01', () => home.saveRent({ amount: 1200 }), '2027-01-31');
  await home.openOn('2027-02-01');
  expect(await home.waitingAmounts()).toEqual([1000, 1000]);
});

test('a bill paused a year ahead is paused from now', async () => {
  await home.saveRent();
  await whilePhoneSays(YEAR_AHEAD, () => home.write(pauseBill, 'rent'));
  await home.openOn('2027-03-10');
  expect(await home.waitingDays()).toEqual(['2027-01-01']);
});

test.each(['2001-01-01', '2027-03-10'])('a visit back to %s changes no bill', async (day) => {
  await home.saveRent({ amount: 1000 });
  await home.write(pauseBill, 'rent');
  await home.openOn('2027-10-10');
  await home.write(resumeBill, 'rent');
  await home.openOn(YEAR_AHEAD);
  await home.saveRent({ amount: 1200 });
  const { bills, bill_instances } = await dump(home);
  await whilePhoneSays(day, undefined, YEAR_AHEAD);
  expect(await dump(home)).toMatchObject({ bills, bill_instances });
});
