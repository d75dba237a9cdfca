import { jars } from '@/db/schema/savings';
import { items } from '@/db/schema/stock';
import { getSettings } from '@/db/settings';
import { getHomeSpending } from '@/db/stats/stats';
import { reminderPlanner } from '@/workflows/plan-reminder';
import { planReader } from '@/workflows/read-plan';

import { add, remindedHousehold } from './support';
import { statementsOf } from '../../support/query-plans';

test("a new plan whose first reminder keeps its time does not outdate Home's figures", async () => {
  const home = await remindedHousehold();
  await home.write(add.chore, 'Dishes');
  await home.replan();
  await home.write(add.chore, 'Bins');
  await home.read(getHomeSpending);
  home.database.takeChanges();

  await home.replan();
  expect(JSON.stringify(home.reminders.planned)).toContain('Bins');
  expect(home.database.takeChanges()(getHomeSpending)).toBe(false);
});

describe('a busy household', () => {
  let home;
  beforeEach(async () => {
    home = await remindedHousehold();
    await home.write(add.item, 'Milk', { expires: ['2027-01-15'] });
    await home.write(add.spending, 'groceries', 4000);
    for (const weekday of [0, 1, 2, 3, 4, 5, 6]) {
      await home.write(add.chore, `Chore ${weekday}`, { cycle: 'weekly', weekdays: [weekday] });
    }
  });

  test.each([
    ['a jar', 0, ({ db }) => db.update(jars).set({ goal: null })],
    ['an expense within its budget', 1, (writer) => add.spending(writer, 'groceries', 100)],
    ['more of an item that was not low', 3, ({ db }) => db.update(items).set({ quantity: 9000 })],
  ])('is not planned again after %s, which takes %d statements to tell', async (_, statements, write) => {
    const [readPlan, settings] = [planReader(home), await home.read(getSettings)];
    const plan = await readPlan(settings);
    await home.write(write);
    expect(await statementsOf(home, () => readPlan(settings))).toHaveLength(statements);
    expect(await readPlan(settings)).toBe(plan);
  });

  test('is planned again after the expense that breaks a budget, and once the reminder’s time has passed', async () => {
    await home.replan();
    await home.write(add.spending, 'groceries', 6001);
    await home.replan();
    expect(home.reminders.on('2027-01-05').body).toMatch('1 category over budget');

    home.clock.set('2027-01-05T09:30Z');
    await home.replan();
    expect(home.plannedDays()[0]).toBe('2027-01-06');
  });

  test('a write waits for one subject at most, and is in the plan that it interrupted', async () => {
    const query = jest.spyOn(await home.services.database.open(), 'query');
    const planning = home.replan();
    while (query.mock.calls.length < 2) await Promise.resolve();
    const ranBefore = await home.write(async (writer) => {
      const { length } = query.mock.calls;
      await add.item(writer, 'Rice', { low: true });
      return length;
    });
    await planning;
    expect(ranBefore).toBeLessThanOrEqual(3);
    expect(home.reminders.on('2027-01-05').body).toMatch('1 item low');
  });

  test('its 60 reminders are worded ten at a time', async () => {
    const worded = jest.spyOn(home.services.shell, 'linkTo');
    const pausedAt = new Set();
    await reminderPlanner(home, async () => void pausedAt.add(worded.mock.calls.length))();
    expect([...pausedAt]).toEqual([0, 10, 20, 30, 40, 50]);
  });
});
