import { getHomeSpending } from '@/db/stats/stats';

import { add, remindedHousehold } from './support';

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
