import { deleteJar, listJars, restoreJar, restoreSavings, saveJar } from '@/db/savings/jars';
import { deleteMove, listMoves, saveMove } from '@/db/savings/moves';
import { LIMITS } from '@/domain/limits';
import { isRewardSpent, monthlyNeedOf } from '@/domain/savings/jar';

import { dump, openHousehold } from '../../support/household';
import { planOf } from '../../support/query-plans';

const TRIP = { id: 'trip', name: 'Trip', goal: 50000 };

let home;
beforeEach(async () => {
  home = await openHousehold();
  await home.write(saveJar, TRIP);
});

const move = (id, amount, jarId = 'trip', otherJarId?) =>
  home.write(saveMove, { id, jarId, amount, date: '2027-01-05', note: null }, otherJarId);
const movesOf = (jarId) => home.read(listMoves, { limit: 40, offset: 0 }, jarId);
const balances = async () =>
  Object.fromEntries((await home.read(listJars)).map(({ id, balance }) => [id, balance]));
const twice = (job) => Promise.all([job(), job()]);

test('no withdrawal, edit or deletion takes a balance below zero', async () => {
  await move('in', 10000);
  await move('out', -8000);
  const before = await dump(home);

  await expect(move('more', -2001)).rejects.toThrow('savings.errors.overdrawn');
  await expect(move('out', -10001)).rejects.toThrow('savings.errors.overdrawn');
  await expect(move('in', 7999)).rejects.toThrow('savings.errors.leftJar');
  await expect(home.write(deleteMove, 'in')).rejects.toThrow('savings.errors.leftJar');
  expect(await dump(home)).toEqual(before);

  await move('rest', -2000);
  expect(await balances()).toMatchObject({ trip: 0 });
});

test('a deleted withdrawal does not come back once its money has gone again', async () => {
  await move('in', 100);
  await move('first', -100);
  const removed = await home.write(deleteMove, 'first');
  await move('second', -100);
  await expect(home.write(restoreSavings, removed)).rejects.toThrow('savings.errors.leftJar');
});

test('a jar holds no more than the largest amount', async () => {
  await move('in', LIMITS.amount);
  await expect(move('more', 1)).rejects.toThrow('savings.errors.tooFull');
});

test('both halves of a transfer are saved, edited, deleted and restored together, once', async () => {
  await twice(() => move('in', 10000));
  await twice(() => move('across', -4000, 'trip', 'reward'));
  expect(await balances()).toEqual({ trip: 6000, reward: 4000, nest_egg: 0 });

  const [arrival] = await movesOf('reward');
  expect(arrival).toMatchObject({ amount: 4000, otherJar: { name: 'Trip' }, craving: null });
  expect((await movesOf('trip')).map(({ otherJar }) => otherJar)).toEqual([
    { kind: 'reward', name: null },
    null,
  ]);

  await expect(move(arrival.id, 10001, 'reward')).rejects.toThrow('savings.errors.overdrawn');
  await move(arrival.id, 2500, 'reward');
  expect(await balances()).toMatchObject({ trip: 7500, reward: 2500 });

  const before = await dump(home);
  const removed = await home.write(deleteMove, arrival.id);
  expect(await balances()).toMatchObject({ trip: 10000, reward: 0 });
  await twice(() => home.write(restoreSavings, removed));
  expect(await dump(home)).toEqual(before);
});

test('deleting a jar leaves what it gave to others, and can be undone', async () => {
  await move('in', 10000);
  await move('across', -4000, 'trip', 'reward');
  const before = await dump(home);

  const removed = await home.write(deleteJar, TRIP);
  expect(await balances()).toEqual({ reward: 4000, nest_egg: 0 });
  await twice(() => home.write(restoreJar, removed));
  expect(await dump(home)).toEqual(before);
});

test('the two funds cannot be deleted', async () => {
  await move('in', 100, 'reward');
  await home.write(deleteJar, { id: 'reward', name: null });
  expect(await balances()).toMatchObject({ reward: 100 });
});

test('a transfer stays one when its other jar is deleted', async () => {
  await move('in', 5000, 'reward');
  await move('across', -4000, 'reward', 'trip');
  await move('treat', -500, 'reward');
  await home.write(deleteJar, TRIP);
  expect((await movesOf('reward')).filter(isRewardSpent)).toMatchObject([{ id: 'treat', recorded: null }]);
});

test('a deleted jar hands its money on once, and Undo takes that back', async () => {
  await move('in', 10000);
  const before = await dump(home);
  const [deleted] = await twice(() => home.write(deleteJar, TRIP, 'nest_egg'));
  expect(await balances()).toEqual({ reward: 0, nest_egg: 10000 });
  await home.write(restoreJar, deleted);
  expect(await dump(home)).toEqual(before);
});

describe('a move dated next month', () => {
  const plan = (id, amount, date = '2027-02-10') =>
    home.write(saveMove, { id, jarId: 'trip', amount, date, note: null });

  test('cannot be spent before its day', async () => {
    await plan('in', 100);
    expect((await home.read(listJars)).at(-1)).toMatchObject({ balance: 0, planned: 100 });
    await expect(move('out', -1)).rejects.toThrow('savings.errors.overdrawn');
    await expect(plan('out', -1, '2027-02-09')).rejects.toThrow('savings.errors.overdrawn');
    await plan('out', -40);
    home.clock.set('2027-02-10');
    expect(await balances()).toMatchObject({ trip: 60 });
  });

  test('keeps the money that it will take, and a deposit that is spent cannot move there', async () => {
    await move('in', 100);
    await plan('later', -70);
    await expect(move('out', -31)).rejects.toThrow('savings.errors.overdrawn');
    await move('out', -30);
    await expect(plan('in', 100)).rejects.toThrow('savings.errors.leftJar');
  });

  test('locks no jar that had spent it already', async () => {
    await move('in', 100);
    await move('out', -100);
    await home.sql(`UPDATE jar_moves SET date = '2027-02-10' WHERE id = 'in'`);
    await move('more', 10);
    expect((await home.read(listJars)).at(-1)).toMatchObject({ balance: 0, planned: 10 });
  });
});

test.each([
  ['2027-07-08', 15000],
  ['2027-07-09', 12858],
  ['2027-12-31', 7500],
  ['2027-01-08', 90000],
  ['2027-01-07', null],
])('900 to go by %s takes %s a month', (targetDate, need) => {
  expect(monthlyNeedOf({ goal: 100000, balance: 10000, targetDate }, '2027-01-08')).toBe(need);
});

test('a page of moves is read in the order of an index', async () => {
  expect((await planOf(home, () => movesOf('trip'))).filter((step) => /SCAN|TEMP/.test(step))).toEqual([]);
});
