import { doChoreToday, listTodaysTasks, skipChores, takeTasksBack, tickTask } from '@/db/records/chore-tasks';
import { listChores, saveChore } from '@/db/records/chores';
import { readAgenda } from '@/db/reminder/agenda';
import { readTodaysSummary } from '@/db/reminder/forecast';
import { i18n, switchLanguage } from '@/i18n/i18n';
import { reminderText } from '@/i18n/reminder-text';

import { FRIDAY, withChore } from './with-chore';
import { dump } from '../../support/household';

const upcoming = async (home) => (await home.read(readAgenda)).entries.map(({ day }) => day);
const summaryOf = (home) => home.read(readTodaysSummary, ['chores'], 0);

test('a missed chore waits in Upcoming, in the reminder and on Home, where it can be ticked', async () => {
  const { home, openOn, state } = await withChore({ title: 'Descale', cycle: 'after_done', every: 30 });
  await openOn('2027-01-12');
  switchLanguage('en');
  expect(await upcoming(home)).toEqual([FRIDAY]);
  expect(reminderText(i18n.t, await summaryOf(home)).body).toBe('Descale: overdue');
  const [task] = await home.read(listTodaysTasks);
  await home.write(tickTask, task, true);
  expect(await state()).toMatchObject({ task: 'done', missed: null, next: '2027-02-11' });
});

test.each([
  [{ cycle: 'after_done', every: 30 }, 45, '2027-02-26'],
  [{ cycle: 'weekly', weekdays: [5] }, 2, '2027-01-22'],
  [{ cycle: 'monthly', monthDay: 8 }, 3, '2027-04-08'],
])('changing the interval of %j to %i keeps the missed turn', async (schedule, every, next) => {
  const { home, chore, openOn, state } = await withChore(schedule);
  await openOn('2027-01-12');
  await home.write(saveChore, { ...chore, every });
  expect(await state()).toMatchObject({ missed: FRIDAY });
  await home.write(skipChores, [chore]);
  expect(await state()).toMatchObject({ missed: null, next });
});

test('today’s chore can be skipped, and brought back by Undo or "Do today"', async () => {
  const { home, chore, openOn, state } = await withChore({ cycle: 'weekly', weekdays: [5] });
  const before = await dump(home);
  await home.write(takeTasksBack, await home.write(skipChores, [chore]));
  expect(await dump(home)).toEqual(before);
  await home.write(skipChores, [chore]);
  await home.write(doChoreToday, chore);
  expect(await dump(home)).toEqual(before);
  await home.write(skipChores, [chore]);
  await openOn('2027-01-09');
  expect(await state()).toEqual({ task: null, missed: null, next: '2027-01-15', last: null });
});

test.each([
  [{ cycle: 'weekly', weekdays: [6] }, '2027-01-16'],
  [{ cycle: 'monthly', monthDay: 9 }, '2027-02-09'],
  [{ cycle: 'once', dueOn: '2027-01-09' }, null],
])('%j, done a day early, is neither due nor missed after that', async (schedule, next) => {
  const { home, chore, openOn, state, tick } = await withChore(schedule);
  await home.write(doChoreToday, chore);
  await tick();
  for (const day of ['2027-01-09', '2027-01-10']) {
    await openOn(day);
    expect(await state()).toMatchObject({ task: null, missed: null, next });
  }
});

test('an extra go just after a turn does not take the place of the next', async () => {
  const { home, chore, openOn, state, tick } = await withChore({ cycle: 'monthly', monthDay: 8 });
  await tick();
  await openOn('2027-01-10');
  await home.write(doChoreToday, chore);
  await tick();
  expect(await state()).toMatchObject({ next: '2027-02-08' });
});

test('weeks start where the user’s do, and a chore that was saved otherwise keeps its days', async () => {
  const schedule = { cycle: 'weekly', every: 2, weekdays: [0, 1], startsOn: '2027-01-10' };
  const inJanuary = async (home) =>
    (await upcoming(home)).filter((day) => day < '2027-02').map((day) => Number(day.slice(8)));
  expect(await inJanuary((await withChore({ ...schedule, weekStart: 0 })).home)).toEqual([10, 11, 24, 25]);

  const { home, chore } = await withChore(schedule);
  await home.write(saveChore, { ...chore, title: 'Rubbish', weekStart: 0 });
  expect(await inJanuary(home)).toEqual([10, 18, 24]);
});

test('one that happens once waits after its day, is gone once done, and returns with a new day', async () => {
  const { home, chore, openOn, state, tick } = await withChore({ cycle: 'once', dueOn: '2027-01-10' });
  expect(await upcoming(home)).toEqual(['2027-01-10']);
  await openOn('2027-01-12');
  expect(await state()).toMatchObject({ missed: '2027-01-10' });
  await home.write(doChoreToday, chore);
  await tick();
  await openOn('2027-01-13');
  expect(await home.read(listChores)).toEqual([]);
  await home.write(saveChore, { ...chore, dueOn: '2027-01-20' });
  expect(await upcoming(home)).toEqual(['2027-01-20']);
});

test('one with no day is on offer until it is done, and never in the reminder', async () => {
  const { home, openOn, tick } = await withChore({ cycle: 'once', dueOn: null });
  await openOn('2027-03-01');
  expect(await home.read(listTodaysTasks)).toMatchObject([{ anyTime: true, done: false }]);
  expect([(await summaryOf(home)).counts.chores, await upcoming(home)]).toEqual([0, []]);
  await tick();
  await openOn('2027-03-02');
  expect(await home.read(listChores)).toEqual([]);
});
