import fc from 'fast-check';

import {
  createTodaysTasks,
  doChoreToday,
  listTodaysTasks,
  restoreChore,
  skipChores,
  takeTasksBack,
} from '@/db/records/chore-tasks';
import { deleteChore, getChore, listChores, saveChore } from '@/db/records/chores';
import { CHORE_CYCLES, nextDue } from '@/domain/records/chore';
import { tasksForHome } from '@/domain/records/chore-agenda';
import { onceSaved } from '@/domain/records/chore-edit';
import { choresDueByDay } from '@/domain/records/chore-forecast';
import { range } from '@/utils/collections';
import { addDays } from '@/utils/days';

import { BINS, FRIDAY, withChore } from './with-chore';
import { dump } from '../../support/household';
import { runs } from '../../support/property';
import { statementsOf, tablesScannedBy } from '../../support/query-plans';

test('one due today appears as soon as it is saved, and one that is not does not', async () => {
  const { home } = await withChore({ cycle: 'weekly', weekdays: [1, 5] });
  await home.write(saveChore, { ...BINS, id: 'beds', cycle: 'weekly', weekdays: [6] });
  expect(await home.read(listTodaysTasks)).toEqual([
    { choreId: 'bins', title: 'Bins', date: FRIDAY, done: false, anyTime: false },
  ]);
});

test('a weekly chore needs a weekday', async () => {
  await expect(withChore({ cycle: 'weekly' })).rejects.toMatchObject({ key: 'chores.chooseWeekday' });
});

test('missed days make no rows, a daily chore is never missed, and catching up twice changes nothing', async () => {
  const { home, openOn, state } = await withChore();
  await openOn('2027-01-20');
  await openOn('2027-01-20');
  expect(await home.sql('SELECT date, status FROM chore_tasks')).toEqual([['2027-01-20', 'open']]);
  expect(await state()).toMatchObject({ missed: null });
});

test('day 31 every month falls on 28 February', async () => {
  const { openOn, state, tick } = await withChore({ cycle: 'monthly', monthDay: 31 });
  await openOn('2027-02-28');
  await tick();
  expect(await state()).toEqual({ task: 'done', missed: null, next: '2027-03-31', last: '2027-02-28' });
});

test('every 3 days from done: tick, untick, tick on 8 January gives 11 January', async () => {
  const { openOn, state, tick } = await withChore({ cycle: 'after_done', every: 3 });
  await tick();
  await tick(false);
  expect(await state()).toMatchObject({ next: FRIDAY, last: null });
  await tick();
  expect(await state()).toMatchObject({ next: '2027-01-11', last: FRIDAY });
  await openOn('2027-01-10');
  expect(await state()).toMatchObject({ task: null });
  await openOn('2027-01-11');
  expect(await state()).toMatchObject({ task: 'open' });
});

describe.each([
  ['monthly', { cycle: 'monthly', monthDay: 15 }, '2027-03-15'],
  ['10 days after done', { cycle: 'after_done', every: 10, startsOn: '2027-02-15' }, '2027-03-02'],
])('a missed chore, %s', (_, schedule, next) => {
  let scene;
  beforeEach(async () => {
    scene = await withChore(schedule);
    await scene.openOn('2027-02-20');
  });

  test('was due 15 February, and "Do today" puts it on today\'s list once', async () => {
    const { home, chore, state, tick } = scene;
    expect(await state()).toMatchObject({ task: null, missed: '2027-02-15' });
    await home.write(doChoreToday, chore);
    expect(await home.write(doChoreToday, chore)).toBeNull();
    await tick();
    expect(await state()).toEqual({ task: 'done', missed: null, next, last: '2027-02-20' });
  });

  test('is missed again tomorrow if "Do today" came to nothing', async () => {
    await scene.home.write(doChoreToday, scene.chore);
    await scene.openOn('2027-02-21');
    expect(await scene.state()).toMatchObject({ missed: '2027-02-15' });
  });

  test('can be skipped once, which is not doing it, and that can be undone', async () => {
    const { home, chore, state } = scene;
    const skipped = await home.write(skipChores, [chore]);
    expect(await home.write(skipChores, [chore])).toBeNull();
    expect(await state()).toMatchObject({ missed: null, next, last: null });
    expect(await home.read(listTodaysTasks)).toEqual([]);
    await home.write(takeTasksBack, skipped);
    expect(await home.read(listTodaysTasks)).toMatchObject([{ missedOn: '2027-02-15' }]);
  });
});

test("changing the cycle drops today's open task and invents no missed day", async () => {
  const { home, chore, openOn, state } = await withChore({ cycle: 'weekly', weekdays: [5] });
  await openOn('2027-01-22');
  const edited = { ...chore, weekdays: [3] };
  expect(nextDue(onceSaved(await home.read(getChore, chore.id), edited, '2027-01-22'), '2027-01-22')).toBe(
    '2027-01-27',
  );
  await home.write(saveChore, edited);
  await home.write(saveChore, edited);
  expect(await state()).toMatchObject({ task: null, missed: null, next: '2027-01-27' });
});

test('moving the day of a quarterly chore keeps its months', async () => {
  const { home, chore, openOn, state } = await withChore({ cycle: 'monthly', every: 3, monthDay: 10 });
  await openOn('2027-02-01');
  await home.write(saveChore, { ...chore, monthDay: 20 });
  expect(await state()).toMatchObject({ missed: '2027-01-10', next: '2027-04-20' });
});

test('renaming keeps a missed day, and a task that was taken on out of turn', async () => {
  const { home, chore, openOn, state } = await withChore({ cycle: 'weekly', weekdays: [5] });
  await openOn('2027-01-10');
  await home.write(saveChore, { ...chore, title: 'Rubbish' });
  expect(await state()).toMatchObject({ missed: FRIDAY });
  await home.write(doChoreToday, chore);
  await home.write(saveChore, chore);
  expect(await state()).toMatchObject({ task: 'open' });
});

test('Undo of a deletion brings the history back', async () => {
  const { home, chore, openOn, tick } = await withChore();
  await tick();
  await openOn('2027-01-09');
  const before = await dump(home);
  const removed = await home.write(deleteChore, chore);
  expect(await home.read(listTodaysTasks)).toBeNull();
  await home.write(restoreChore, removed);
  await home.write(restoreChore, removed);
  expect(await dump(home)).toEqual(before);
});

test('one that happened once and is over can be put on today’s list again', async () => {
  const { home, chore, openOn, tick } = await withChore({ cycle: 'once', dueOn: FRIDAY });
  await tick();
  await openOn('2027-01-09');
  expect(await home.read(listChores)).toEqual([]);
  await home.write(doChoreToday, chore);
  expect(await home.read(listTodaysTasks)).toMatchObject([{ title: 'Bins', done: false }]);
});

test('the look-ahead gives what opening the app on each day gives, whatever the clock did before', async () => {
  const schedules = fc.record({
    cycle: fc.constantFrom(...CHORE_CYCLES),
    every: fc.integer({ min: 1, max: 3 }),
    weekdays: fc.uniqueArray(fc.nat(6), { minLength: 1 }),
    dueOn: fc.integer({ min: -2, max: 6 }).map((days) => addDays(FRIDAY, days)),
    monthDay: fc.integer({ min: 5, max: 20 }),
  });
  const steps = fc.array(
    fc.tuple(fc.integer({ min: -3, max: 4 }), fc.constantFrom('look', 'tick', 'do', 'skip')),
  );
  await fc.assert(
    fc.asyncProperty(schedules, steps, async (schedule, history) => {
      const { home, chore, openOn, state, tick } = await withChore(schedule);
      let today = FRIDAY;
      for (const [jump, action] of history) {
        await openOn((today = addDays(today, jump)));
        if (action === 'skip') await home.write(skipChores, [chore]);
        if (action === 'do' || action === 'tick') await home.write(doChoreToday, chore);
        if (action === 'tick') await tick();
      }
      const planned = choresDueByDay(await home.read(listChores), today, 10);
      for (const [offset, due] of planned.entries()) {
        await openOn(addDays(today, offset));
        const { task, missed } = await state();
        expect(due.map(({ missedOn = null }) => missedOn)).toEqual(task === 'open' || missed ? [missed] : []);
      }
    }),
    runs(40),
  );
});

test('Home shows five tasks, open ones by preference, and a tick there moves none', () => {
  const tasks = range(200).map((index) => ({ choreId: String(index), done: index < 3 }));
  const shown = (justTicked) =>
    tasksForHome(tasks, justTicked)
      .map(({ choreId }) => choreId)
      .join();
  expect(shown([])).toBe('3,4,5,6,7');
  tasks[4].done = true;
  expect(shown(['4'])).toBe('3,4,5,6,7');
  expect(shown([])).toBe('3,5,6,7,8');
});

test('no query reads through the history, and catching up is three statements for 200 chores', async () => {
  const { home, tick } = await withChore();
  await home.write(async (writer) => {
    for (const index of range(199)) await saveChore(writer, { ...BINS, id: String(index) });
  });
  home.clock.set('2027-01-09');
  expect(await statementsOf(home, () => home.write(createTodaysTasks))).toHaveLength(3);
  expect(await home.read(listTodaysTasks)).toHaveLength(200);
  expect(await statementsOf(home, () => home.read(listChores))).toEqual([]);
  await home.sql('SELECT 1');
  expect(await tablesScannedBy(home, () => Promise.all([home.read(listTodaysTasks), tick()]))).toEqual([
    'chores',
  ]);
  expect(await tablesScannedBy(home, () => home.write(createTodaysTasks))).toEqual(['chores']);
});
