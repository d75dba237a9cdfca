import { readAgenda } from '@/db/reminder/agenda';
import { hasAnythingAhead } from '@/db/reminder/forecast';
import { includeSubject } from '@/db/reminder/subjects';
import { LANGUAGES } from '@/domain/language';
import { switchLanguage } from '@/i18n/i18n';

import { add, remindedHousehold } from './support';

const TODAY = '2027-01-05';

/** One record for each section, in the order that settles a tie. */
const ONE_OF_EACH = [
  ['low', 'items/stock?filter=low', (writer) => add.item(writer, 'Rice', { low: true })],
  ['bills', 'money/bills', (writer) => add.bill(writer, 'Rent', 5)],
  ['dates', 'records/dates', (writer) => add.date(writer, 'Party', '2027-01-07')],
  ['chores', 'records/chores', (writer) => add.chore(writer, 'Dishes')],
  ['budgets', 'money/budgets', (writer) => add.spending(writer, 'groceries', 10_001)],
  ['cravings', 'money/cravings', (writer) => add.craving(writer, 'Boots', 3)],
  ['repairs', 'records/repairs', (writer) => add.repair(writer, 'Tap', 'in_progress')],
];

async function busyHousehold() {
  const home = await remindedHousehold();
  for (const [, , write] of ONE_OF_EACH) await home.write(write);
  return home;
}

async function reminderOf(home, day = TODAY) {
  await home.replan();
  return home.reminders.on(day);
}

test('new and dated things lead with three names at most, and the rest follow as counts', async () => {
  const home = await busyHousehold();
  expect(await reminderOf(home)).toMatchObject({
    title: '7 things need attention',
    body: [
      'Boots: thought about 3 times',
      'Rent: due today',
      'Party: in 2 days',
      '1 item low · 1 chore to do · 1 category over budget · 1 open repair',
    ].join('\n'),
  });
  expect((await reminderOf(home, '2027-01-06')).body.split('\n')).toEqual([
    'Party: tomorrow',
    'Dishes: to do today',
    '1 item low · 1 bill to confirm · 1 category over budget · 1 craving to decide · 1 open repair',
  ]);
});

test.each(LANGUAGES)('the reminder is whole in %s, and a name stays as it was typed', async (language) => {
  const home = await busyHousehold();
  const name = '<Tom & {{count}}> $t(actions.add) $&';
  await home.write(add.item, name, { expires: ['2027-01-06'] });
  switchLanguage(language);
  const { title, body } = await reminderOf(home);
  expect(body).toContain(name);
  expect(title + body.replace(name, '')).not.toMatch(/reminder\.|\{\{/);
});

test('each section has a switch, and a tie goes to what the reminder names first', async () => {
  const home = await busyHousehold();
  for (const subject of ['cravings', 'bills', 'dates', 'chores', 'low', 'budgets', 'repairs']) {
    const [, path] = ONE_OF_EACH.find(([each]) => each === subject);
    expect((await reminderOf(home)).link).toBe(`cubbybook://${path}`);
    await Promise.all([
      home.write(includeSubject, subject, false),
      home.write(includeSubject, subject, false),
    ]);
  }
  expect(await reminderOf(home)).toBeUndefined();
});

test('"Rent: due today" opens Bills, although an old item has expired', async () => {
  const home = await remindedHousehold();
  await home.write(add.item, 'Jam', { expires: ['2026-06-01'] });
  await home.write(add.bill, 'Rent', 5);
  expect(await reminderOf(home)).toMatchObject({
    body: 'Rent: due today\n1 item expired',
    link: 'cubbybook://money/bills',
  });
});

test('a chore that nobody does is still in the reminder on the days after', async () => {
  const home = await remindedHousehold();
  await home.write(add.chore, 'Descale', { cycle: 'after_done', every: 30 });
  expect((await reminderOf(home, '2027-01-20')).body).toBe('Descale: overdue');
});

test('a budget is over until the household’s month ends', async () => {
  const home = await remindedHousehold({ settings: { monthStart: 25 } });
  await home.write(add.spending, 'groceries', 10_001);
  expect((await reminderOf(home, '2027-01-24')).link).toBe('cubbybook://money/budgets');
  expect(await reminderOf(home, '2027-01-25')).toBeUndefined();
});

test('an item that is both low and expiring counts once, with either switch on', async () => {
  const home = await remindedHousehold();
  await home.write(add.item, 'Milk', { low: true, expires: [TODAY, '2027-01-06'] });
  await home.write(add.repair, 'Tap');
  await home.write(add.repair, 'Door');
  const expected = { title: '3 things need attention', link: 'cubbybook://records/repairs' };
  expect(await reminderOf(home)).toMatchObject(expected);

  await home.write(includeSubject, 'low', false);
  expect(await reminderOf(home)).toMatchObject(expected);
});

test('a tap opens the stock filter that shows the item on that day', async () => {
  const home = await remindedHousehold({ settings: { lookAheadDays: 7, expiryWindow: 3 } });
  await home.write(add.item, 'Milk', { expires: ['2027-01-10'] });
  expect((await reminderOf(home, '2027-01-06')).link).toBe('cubbybook://items/stock?filter=all');
  expect((await reminderOf(home, '2027-01-07')).link).toBe('cubbybook://items/stock?filter=expiring');
  expect((await reminderOf(home, '2027-01-11')).link).toBe('cubbybook://items/stock?filter=expired');
});

test.each([
  ...ONE_OF_EACH.map(([subject, , write]) => [subject, write]),
  ['expiring', (writer) => add.item(writer, 'Jam', { expires: ['2027-09-01'] })],
])('Home offers the reminder once there is something under %s', async (_, write) => {
  const home = await remindedHousehold();
  await home.write(add.item, 'Salt');
  await home.write(add.date, 'Moved in', '2020-05-01');
  expect(await home.read(hasAnythingAhead)).toBe(false);
  await home.write(write);
  expect(await home.read(hasAnythingAhead)).toBe(true);
});

test('the agenda holds 30 days, sums their bills with those that wait, and lists a daily chore once', async () => {
  const home = await remindedHousehold();
  await home.write(async (writer) => {
    await add.bill(writer, 'Rent', 1);
    await add.date(writer, 'Silent', '2027-02-04', { warnDays: 0 });
    await add.date(writer, 'Too far', '2027-02-05');
    await add.item(writer, 'Milk', { expires: ['2027-02-01'] });
    await add.item(writer, 'Gone', { expires: ['2027-01-04'] });
    await add.chore(writer, 'Dishes');
    await add.chore(writer, 'Sheets', { cycle: 'weekly', every: 2, weekdays: [6] });
  });
  const agenda = await home.read(readAgenda);
  expect(agenda).toMatchObject({ billCount: 2, billTotal: 10_000 });
  expect(agenda.entries.map(({ day, id }) => `${day} ${id}`)).toEqual([
    '2027-01-01 Rent',
    '2027-01-05 Dishes',
    '2027-01-09 Sheets',
    '2027-01-23 Sheets',
    '2027-02-01 Rent',
    '2027-02-01 Milk',
    '2027-02-04 Silent',
  ]);
});
