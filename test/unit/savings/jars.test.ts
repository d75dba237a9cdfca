import { trashExpense } from '@/db/ledger/trash';
import { deleteJar, listJars, restoreSavings, saveJar } from '@/db/savings/jars';
import { recordRewardExpense } from '@/db/savings/linked-expenses';
import { deleteMove, listMoves, saveMove } from '@/db/savings/moves';
import { LIMITS } from '@/domain/limits';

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
  await twice(() => home.write(restoreSavings, removed));
  expect(await dump(home)).toEqual(before);
});

test('the two funds cannot be deleted', async () => {
  await move('in', 100, 'reward');
  await home.write(deleteJar, { id: 'reward', name: null });
  expect(await balances()).toMatchObject({ reward: 100 });
});

test('a reward is an expense only when recorded, and has one live expense at most', async () => {
  const record = (id) =>
    home.write(recordRewardExpense, 'treat', {
      id,
      amount: 1200,
      refund: false,
      categoryId: 'leisure',
      date: '2027-01-05',
      note: null,
    });
  const liveExpenses = () => home.sql('SELECT id, source FROM expenses WHERE deleted_on IS NULL');
  await move('in', 5000, 'reward');
  await move('treat', -1200, 'reward');
  expect(await liveExpenses()).toEqual([]);

  await Promise.all([record('first'), record('second')]);
  expect(await liveExpenses()).toEqual([['first', 'reward']]);
  expect((await movesOf('reward'))[0].recorded).toBe(true);

  await home.write(trashExpense, 'first');
  expect((await movesOf('reward'))[0].recorded).toBe(false);
  await record('third');
  expect(await home.sql('SELECT id, deleted_on FROM expenses')).toEqual([['first', null]]);
});

test('a page of moves is read in the order of an index', async () => {
  expect((await planOf(home, () => movesOf('trip'))).filter((step) => !step.startsWith('SEARCH'))).toEqual(
    [],
  );
});
