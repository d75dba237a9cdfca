import { archivePerson } from '@/db/people/people';
import { tallyChores } from '@/db/people/turns';
import { createTodaysTasks, listTodaysTasks, skipChores, tickTask } from '@/db/records/chore-tasks';
import { getChore, listChores, saveChore } from '@/db/records/chores';
import { readAgenda } from '@/db/reminder/agenda';
import { readTodaysSummary } from '@/db/reminder/forecast';
import { comingTurns } from '@/domain/people/turns';
import { choresDueByDay } from '@/domain/records/chore-forecast';
import { formatFor } from '@/i18n/format';
import { i18n, switchLanguage } from '@/i18n/i18n';
import { rotaText } from '@/i18n/people-text';
import { reminderText } from '@/i18n/reminder-text';

import { openFlat } from './flat';

let home;
const tick = async (done, personId?) =>
  home.write(tickTask, (await home.read(listTodaysTasks))[0], done, personId);
const next = async () => (await home.read(getChore, 'bath')).takers[0].name;
const tally = async () => (await home.read(tallyChores)).map(({ done }) => done);

beforeEach(async () => {
  home = await openFlat();
  const fridays = { cycle: 'weekly', every: 1, weekdays: [5], monthDay: null, startsOn: '2027-01-08' };
  await home.write(saveChore, { ...fridays, id: 'bath', title: 'Bathroom', rota: ['ben', 'cleo', 'ana'] });
});

test('the turn moves on when it is done, and not for an undone tick or a skip', async () => {
  await tick(true);
  expect([await next(), await tally()]).toEqual(['Cleo', [0, 1, 0]]);
  await tick(false);
  await home.write(skipChores, [{ id: 'bath' }]);
  expect([await next(), await tally()]).toEqual(['Ben', [0, 0, 0]]);
});

test('done by someone else, even late, it counts for them for 30 days and the turn stays', async () => {
  home.clock.set('2027-01-10');
  await home.write(createTodaysTasks);
  await tick(true);
  await tick(true, 'ana');
  home.clock.set('2027-02-08');
  expect([await next(), await tally()]).toEqual(['Ben', [1, 0, 0]]);
  home.clock.set('2027-02-09');
  expect(await tally()).toEqual([0, 0, 0]);
});

test('Upcoming goes round those who live here, and the reminder names whose turn it is', async () => {
  switchLanguage('en');
  await home.write(archivePerson, { id: 'cleo' });
  const { entries } = await home.read(readAgenda);
  expect(entries.map(({ turn }) => turn.name)).toEqual(['Ben', 'Ana', 'Ben', 'Ana', 'Ben']);
  const { body } = reminderText(i18n.t, await home.read(readTodaysSummary, ['chores'], 3));
  expect(body).toBe('Bathroom: to do today · Ben’s turn');
});

test('the shared rota goes round, and names nobody for a chore that is anyone’s', async () => {
  switchLanguage('en');
  const today = '2027-01-08';
  const daily = { cycle: 'daily', every: 1, weekdays: [], monthDay: null, startsOn: today };
  await home.write(saveChore, { ...daily, id: 'bath', title: 'Bathroom', rota: ['ben', 'ana'] });
  await home.write(saveChore, { ...daily, id: 'cat', title: 'Cat' });
  const turns = comingTurns(choresDueByDay(await home.read(listChores), today, 2), today);
  const format = formatFor(
    { locale: null, currency: 'USD' },
    { tags: ['en-US'], currency: 'USD', firstWeekday: 0 },
    today,
  );
  expect(rotaText(i18n.t, format, turns).split('\n\n').slice(1)).toEqual([
    'Fri, Jan 8\n- Bathroom: Ben\n- Cat',
    'Sat, Jan 9\n- Bathroom: Ana\n- Cat',
  ]);
});
