import fc from 'fast-check';

import { listBillsDue } from '@/db/bills/due';
import { skipBills } from '@/db/bills/settling';
import { listTodaysTasks, tickTask } from '@/db/records/chore-tasks';
import { listDateEvents } from '@/db/records/dates';
import { readForecast } from '@/db/reminder/forecast';
import { countedDates } from '@/domain/records/date-event';
import { YEAR_AHEAD } from '@/domain/reminder/plan';
import { summaryFor } from '@/domain/reminder/summary';
import { REMINDER_SUBJECTS } from '@/domain/settings';
import { addDays, monthOf } from '@/utils/days';

import { add, remindedHousehold } from './support';
import { runs } from '../../support/property';

const whole = (min, max) => fc.integer({ min, max });
const some = (arbitrary) => fc.array(arbitrary, { maxLength: 3 });
const rarely = (arbitrary) => fc.oneof(fc.constant([]), some(arbitrary));

const scenes = fc.record({
  start: whole(0, 500).map((days) => addDays('2027-01-01', days)),
  daysInUse: whole(0, 40),
  lookAheadDays: whole(0, 30),
  items: rarely(fc.record({ low: fc.boolean(), expires: fc.uniqueArray(whole(-5, 120), { maxLength: 2 }) })),
  dates: some(
    fc.record({ days: whole(-400, 120), yearly: fc.boolean(), warnDays: fc.constantFrom(null, 0, 1, 3, 7) }),
  ),
  bills: rarely(fc.record({ day: whole(1, 31), intervalMonths: fc.constantFrom(1, 2, 3, 6, 12) })),
  chores: some(
    fc.oneof(
      fc.constant({ cycle: 'daily' }),
      fc.record({
        cycle: fc.constant('weekly'),
        every: whole(1, 3),
        weekdays: fc.uniqueArray(whole(0, 6), { minLength: 1, maxLength: 3 }),
      }),
      fc.record({ cycle: fc.constant('monthly'), every: whole(1, 3), monthDay: whole(1, 31) }),
      fc.record({ cycle: fc.constant('after_done'), every: whole(1, 50) }),
    ),
  ),
  spending: rarely(
    fc.record({
      category: fc.constantFrom('groceries', 'health'),
      amount: whole(4000, 12_000),
      days: whole(0, 90),
    }),
  ),
  cravings: rarely(whole(1, 5)),
  repairs: rarely(fc.constantFrom('open', 'in_progress', 'done')),
  ticksChores: fc.boolean(),
  skipsBills: fc.boolean(),
  /** Days after the app was last closed, and a choice among the planned reminders. */
  visits: fc.array(whole(0, 29), { minLength: 3, maxLength: 3 }),
  pick: whole(0, 59),
});

async function tickAll(home) {
  for (const [choreId, date] of await home.sql(
    `SELECT chore_id, date FROM chore_tasks WHERE status = 'open'`,
  )) {
    await home.write(tickTask, { choreId, date }, true);
  }
}

async function liveIn(scene) {
  const { start, lookAheadDays } = scene;
  const after = (days) => addDays(start, days);
  const home = await remindedHousehold({ now: `${start}T08:00Z`, settings: { lookAheadDays } });
  await home.write(async (writer) => {
    const name = writer.newId;
    for (const { low, expires } of scene.items)
      await add.item(writer, name(), { low, expires: expires.map(after) });
    for (const { days, ...more } of scene.dates) await add.date(writer, name(), after(days), more);
    for (const { day, ...more } of scene.bills) await add.bill(writer, name(), day, more);
    for (const chore of scene.chores) await add.chore(writer, name(), chore);
    for (const { category, amount, days } of scene.spending)
      await add.spending(writer, category, amount, after(days));
    for (const thoughts of scene.cravings) await add.craving(writer, name(), thoughts);
    for (const status of scene.repairs) await add.repair(writer, name(), status);
  });
  if (scene.ticksChores) await tickAll(home);

  const closedOn = after(scene.daysInUse);
  await home.reopen(`${closedOn}T08:00Z`);
  if (scene.ticksChores) await tickAll(home);
  if (scene.skipsBills) await home.write(skipBills, await home.read(listBillsDue, addDays(closedOn, 15)));
  await home.replan();
  return { home, closedOn };
}

/** From the rows that the screens show after a catch-up, with none of the reminder's look-ahead. */
async function countsOnOpening(home, day, lookAheadDays) {
  const count = async (rows, ...params) =>
    (await home.sql(`SELECT count(*) FROM (SELECT 1 FROM ${rows})`, params))[0][0];
  const byEarliestPack = 'packs GROUP BY item_id HAVING min(expiry_date)';
  return {
    expired: await count(`${byEarliestPack} < ?`, day),
    expiring: await count(`${byEarliestPack} BETWEEN ? AND ?`, day, addDays(day, lookAheadDays)),
    low: await count('items WHERE quantity <= min_stock'),
    bills: await count(`bill_instances WHERE status = 'pending'`),
    dates: countedDates(await home.read(listDateEvents), day).filter(
      ({ days, warnDays }) => warnDays !== 0 && days >= 0 && days <= (warnDays ?? lookAheadDays),
    ).length,
    chores: ((await home.read(listTodaysTasks)) ?? []).filter(({ done }) => !done).length,
    budgets: await count(
      'expenses WHERE date LIKE ? GROUP BY category_id HAVING sum(amount) > 10000',
      `${monthOf(day)}%`,
    ),
    cravings: await count('cravings WHERE thought_count >= threshold'),
    repairs: await count(`repairs WHERE status <> 'done'`),
    warranties: await count('items WHERE warranty_until = ?', addDays(day, 30)),
  };
}

test(
  'the reminder planned for a day has the counts that opening the app on that day gives',
  () =>
    fc.assert(
      fc.asyncProperty(scenes, async (scene) => {
        const { lookAheadDays } = scene;
        const { home, closedOn } = await liveIn(scene);
        const forecast = await home.read(readForecast, REMINDER_SUBJECTS, {
          length: YEAR_AHEAD,
          lookAheadDays,
        });
        const { daily, dated = [] } = home.reminders.planned ?? {};
        const farDay = dated[scene.pick % dated.length]?.day ?? addDays(closedOn, 300);

        for (const day of [...scene.visits.map((days) => addDays(closedOn, days)), farDay].sort()) {
          await home.reopen(`${day}T08:00Z`);
          const counts = await countsOnOpening(home, day, lookAheadDays);
          expect(summaryFor(forecast, day).counts).toEqual(counts);

          const planned = daily ?? dated.find((reminder) => reminder.day === day);
          const fresh = home.reminders.on(day);
          expect(planned !== undefined).toBe(Object.values(counts).some(Boolean));
          expect([planned?.title, planned?.body, planned?.link]).toEqual([
            fresh?.title,
            fresh?.body,
            fresh?.link,
          ]);
        }
      }),
      runs(30),
    ),
  600_000,
);
