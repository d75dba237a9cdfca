import { tickTask } from '@/db/records/chore-tasks';
import { addThoughts } from '@/db/savings/cravings';
import { getSettings, updateSettings } from '@/db/settings';
import { range } from '@/utils/collections';
import { addDays } from '@/utils/days';
import { reminderPlanner } from '@/workflows/plan-reminder';

import { add, remindedHousehold } from './support';
import { openHousehold } from '../../support/household';
import { statementsOf, tablesScannedBy } from '../../support/query-plans';

const daysFrom = (first, length) => range(length).map((index) => addDays(first, index));

test('the reminder is off at first, and then reads nothing', async () => {
  const home = await openHousehold();
  await home.write(add.repair, 'Tap');
  expect((await home.read(getSettings)).reminderOn).toBe(false);
  expect(await statementsOf(home, reminderPlanner(home))).toEqual([]);
  expect(home.services.reminders.calls).toEqual(['cancelAll']);
});

test('nothing is scheduled when nothing needs attention', async () => {
  const home = await remindedHousehold();
  await home.replan();
  expect(home.reminders.planned).toBeNull();
});

test('a date with a warning of 7 days is told from the 8th to the 15th with the app closed', async () => {
  const home = await remindedHousehold();
  await home.write(add.date, 'Party', '2027-01-15', { warnDays: 7 });
  await home.replan();
  expect(home.plannedDays()).toEqual(daysFrom('2027-01-08', 8));
  expect(home.reminders.on('2027-01-08').body).toBe('Party: in 7 days');
  expect(home.reminders.on('2027-01-14').body).toBe('Party: tomorrow');
  expect(home.reminders.on('2027-01-15').body).toBe('Party: today');
});

test.each([
  [null, 5, daysFrom('2027-01-10', 6)],
  [null, 0, ['2027-01-15']],
  [1, 5, daysFrom('2027-01-14', 2)],
  [0, 5, []],
])('a warning of %s with a look-ahead of %s', async (warnDays, lookAheadDays, days) => {
  const home = await remindedHousehold({ settings: { lookAheadDays } });
  await home.write(add.date, 'Party', '2027-01-15', { warnDays });
  await home.replan();
  expect(home.plannedDays()).toEqual(days);
});

test('the look-ahead, and not the expiry window, says when an expiry is first told', async () => {
  const home = await remindedHousehold({ settings: { expiryWindow: 30 } });
  await home.write(add.item, 'Milk', { expires: ['2027-01-15'] });
  await home.replan();
  expect(home.plannedDays()[0]).toBe('2027-01-12');
  expect(home.reminders.on('2027-01-12').body).toBe('Milk: expires in 3 days');
  expect(home.reminders.on('2027-01-16').body).toBe('1 item expired');
});

test('January’s over-limit budget is absent on 1 February', async () => {
  const home = await remindedHousehold();
  await home.write(add.spending, 'groceries', 10_001);
  await home.replan();
  expect(home.plannedDays()).toEqual(daysFrom('2027-01-05', 27));
});

test('one reminder repeats only while the whole coming year reads the same', async () => {
  const home = await remindedHousehold();
  await home.write(add.item, 'Rice', { low: true });
  await home.write(add.chore, 'Feed the cat');
  await home.replan();
  expect(home.reminders.planned).toMatchObject({
    time: '09:00',
    daily: { body: 'Feed the cat: to do today\n1 item low' },
  });

  await home.write(add.date, 'Birthday', '1990-01-04', { yearly: true });
  await home.replan();
  expect(home.plannedDays()).toEqual([...daysFrom('2027-01-05', 30), '2028-01-01', '2028-01-04']);
});

test('after 30 days only news is planned, and 60 reminders at most', async () => {
  const home = await remindedHousehold();
  await home.write(add.bill, 'Insurance', 5, { intervalMonths: 6 });
  await home.replan();
  expect(home.plannedDays()).toEqual([...daysFrom('2027-01-05', 30), '2027-07-05', '2028-01-05']);
  expect(home.reminders.on('2027-07-05').body).toBe('Insurance: due today\n2 bills to confirm');

  await home.write(add.chore, 'Bins', { cycle: 'weekly', weekdays: [1, 4] });
  await home.replan();
  expect(home.plannedDays()).toHaveLength(60);
});

test('with the reminder at 20:00 and the only chore ticked at 19:00, none comes today', async () => {
  const home = await remindedHousehold({ now: '2027-01-05T19:00Z', settings: { reminderTime: '20:00' } });
  await home.write(add.chore, 'Dishes');
  await home.replan();
  expect(home.reminders.on('2027-01-05')).toBeDefined();

  await home.write(tickTask, { choreId: 'Dishes', date: '2027-01-05' }, true);
  await home.replan();
  expect(home.plannedDays()[0]).toBe('2027-01-06');
});

test('a time that has passed is skipped, and moving it later gives no second reminder that day', async () => {
  const home = await remindedHousehold({ now: '2027-01-05T09:00Z' });
  await home.write(add.date, 'Party', '2027-01-07');
  await home.replan();
  expect(home.plannedDays()).toEqual(['2027-01-06', '2027-01-07']);

  await home.reopen('2027-01-06T10:00Z');
  await home.write(updateSettings, { reminderTime: '20:00' });
  await home.replan();
  expect(home.plannedDays()).toEqual(['2027-01-07']);
});

test('each reminder keeps its wall-clock time when the clocks change', async () => {
  const home = await remindedHousehold({ now: '2027-03-26T12:00Z', timeZone: 'Europe/Berlin' });
  await home.write(add.date, 'Easter', '2027-03-28');
  await home.replan();
  expect(home.reminders.planned.dated.map(({ at }) => at)).toEqual(
    ['2027-03-27T08:00Z', '2027-03-28T07:00Z'].map(Date.parse),
  );
});

describe('a craving past its threshold', () => {
  const named = (count) => `Headphones: thought about ${count} times`;
  const counted = '1 craving to decide';
  let home;
  beforeEach(async () => {
    home = await remindedHousehold();
    await home.write(add.craving, 'Headphones', 3);
    await home.replan();
  });

  test('is named once and then counted, and opening the app early does not use that up', async () => {
    await home.reopen('2027-01-05T08:59Z');
    expect(home.reminders.on('2027-01-05').body).toBe(named(3));
    expect(home.reminders.on('2027-01-06').body).toBe(counted);

    await home.reopen('2027-01-05T09:01Z');
    expect(await home.sql('SELECT last_reminded_count FROM cravings')).toEqual([[3]]);
    expect(home.reminders.planned.daily.body).toBe(counted);
  });

  test('is named again for a thought that came after the reminder', async () => {
    home.clock.set('2027-01-05T09:30Z');
    await home.write(addThoughts, 'Headphones', 1);
    await home.replan();
    expect(home.reminders.on('2027-01-06').body).toBe(named(4));
  });

  test('keeps its turn while the reminder is off', async () => {
    await home.write(updateSettings, { reminderOn: false });
    await home.replan();
    expect(home.reminders.planned).toBeNull();

    await home.write(updateSettings, { reminderOn: true });
    await home.reopen('2027-01-09T08:00Z');
    expect(home.reminders.on('2027-01-09').body).toBe(named(3));
  });
});

test('nothing is scheduled without permission, and everything once it is given', async () => {
  const home = await remindedHousehold();
  await home.write(add.repair, 'Tap');
  home.reminders.permission = 'denied';
  await home.replan();
  expect(home.reminders.planned).toBeNull();

  home.reminders.permission = 'granted';
  await home.replan();
  expect(home.reminders.planned.daily.body).toBe('1 open repair');
});

test('an unchanged plan is scheduled again only after a failure or a cold start', async () => {
  const home = await remindedHousehold();
  await home.write(add.repair, 'Tap');
  const schedule = jest.spyOn(home.reminders, 'schedule').mockRejectedValueOnce(new Error('Refused'));
  await expect(home.replan()).rejects.toThrow('Refused');
  await Promise.all([home.replan(), home.replan()]);
  expect(schedule).toHaveBeenCalledTimes(2);

  await reminderPlanner(home)();
  expect(schedule).toHaveBeenCalledTimes(3);
});

test('replanning reads no history from end to end, and more records take no more statements', async () => {
  const home = await remindedHousehold();
  const grow = (count, first) =>
    home.write(async (writer) => {
      for (const index of range(count, first)) {
        await add.item(writer, `Item ${index}`, { expires: [addDays(writer.today, index)] });
        await add.bill(writer, `Bill ${index}`, 1 + (index % 28));
        await add.chore(writer, `Chore ${index}`);
      }
    });
  await grow(2, 0);
  const few = await statementsOf(home, home.replan);
  await grow(40, 2);
  expect((await statementsOf(home, home.replan)).length).toBeLessThanOrEqual(few.length);

  await home.sql('SELECT 1');
  const scanned = await tablesScannedBy(home, home.replan);
  for (const table of ['items', 'packs', 'expenses', 'bill_instances', 'chore_tasks']) {
    expect(scanned).not.toContain(table);
  }
});
