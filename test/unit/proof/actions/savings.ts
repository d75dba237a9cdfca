import { undoRecorded } from '@/db/linked-expenses/record';
import { listCravings } from '@/db/savings/craving-queries';
import {
  addThoughts,
  applyDecision,
  decideCraving,
  deleteCraving,
  recordCravingExpense,
  saveCraving,
  saveResisted,
} from '@/db/savings/cravings';
import { deleteJar, listJars, restoreJar, restoreSavings, saveJar } from '@/db/savings/jars';
import { deleteMove, listMoves, recordRewardExpense, saveMove } from '@/db/savings/moves';
import { CRAVING_STATUSES } from '@/domain/savings/craving';
import { isRewardSpent } from '@/domain/savings/jar';

import { without } from '../reference/basics';
import * as savings from '../reference/savings';
import { ALL, byId } from '../user';

const listGoals = async (reader) => (await listJars(reader)).filter(({ kind }) => kind === 'goal');
const aCraving = (user) => user.oneOf(listCravings, ALL);

/** A craving's move is changed only through the craving. */
async function listOwnMoves(reader) {
  const moves = await Promise.all((await listJars(reader)).map(({ id }) => listMoves(reader, ALL, id)));
  return moves.flat().filter(({ craving }) => !craving);
}

const aRewardSpent = async (user) => user.pick((await user.home.read(listOwnMoves)).filter(isRewardSpent));

/** For the writes that record the one expense of a craving, a treat or a repair. */
export const offeredExpense = (chooseRecord) => ({
  undo: undoRecorded,
  choose: async (user) => ({
    record: await chooseRecord(user),
    expense: {
      id: user.newId(),
      amount: user.amount(),
      refund: false,
      categoryId: await user.categoryId(),
      date: user.day(-20, 5),
      note: user.text(),
    },
  }),
  args: ({ record, expense }) => [record.id, expense],
});

const cravingForm = (user, saved?) => ({
  id: saved?.id ?? user.newId(),
  name: user.text(),
  price: user.maybe(user.amount()),
  threshold: user.int(1, 3),
  tags: [],
});

async function moveForm(user) {
  const saved = await user.edited(listOwnMoves);
  const jars = await user.home.read(listJars);
  const jar = user.pick(jars);
  const other = saved ? null : user.maybe(user.pick(without(jars, jar)));
  const drawn = -user.pick([jar.balance, user.int(0, jar.balance)]);
  const { id, jarId, note } = saved ?? { id: user.newId(), jarId: jar.id, note: user.text() };
  const amount = user.maybe(drawn) || user.amount();
  return { saved, move: { id, jarId, note, amount, date: user.day() }, otherJarId: other?.id };
}

export const JARS = [
  {
    write: saveJar,
    odds: 0.4,
    choose: async (user) => ({
      id: (await user.edited(listGoals))?.id ?? user.newId(),
      name: user.text(),
      goal: user.maybe(user.price()),
      targetDate: user.chance(0.3) ? user.day(-30, 400) : null,
    }),
    effect: savings.saveJar,
  },
  {
    write: deleteJar,
    undo: restoreJar,
    odds: 0.2,
    choose: async (user) => ({
      jar: await user.oneOf(listGoals),
      heirId: user.pick(['nest_egg', 'reward', null]),
    }),
    args: ({ jar, heirId }) => [jar, heirId],
    effect: savings.deleteJar,
  },
  {
    write: saveMove,
    choose: moveForm,
    args: ({ move, otherJarId }) => [move, otherJarId],
    effect: savings.saveMove,
  },
  {
    write: deleteMove,
    undo: restoreSavings,
    odds: 0.2,
    choose: (user) => user.oneOf(listOwnMoves),
    args: byId,
    effect: savings.deleteMove,
  },
  { write: recordRewardExpense, odds: 0.5, ...offeredExpense(aRewardSpent), effect: savings.recordTreat },
];

export const CRAVINGS = [
  {
    write: saveCraving,
    choose: async (user) => ({ ...cravingForm(user, await user.edited(listCravings, ALL)), day: user.day() }),
    args: ({ day, ...details }) => [details, day],
    effect: savings.saveCraving,
  },
  { write: saveResisted, undo: deleteCraving, odds: 0.3, choose: cravingForm, effect: savings.saveResisted },
  {
    write: addThoughts,
    everyTapCounts: true,
    choose: async (user) => ({ craving: await aCraving(user), count: user.pick([1, 1, 1, -1]) }),
    args: ({ craving, count }) => [craving.id, count],
    effect: savings.think,
  },
  {
    write: decideCraving,
    undo: applyDecision,
    async choose(user) {
      const craving = await aCraving(user);
      return { craving, status: user.pick(without(CRAVING_STATUSES, craving.status)) };
    },
    args: ({ craving, status }) => [craving, status],
    effect: savings.decide,
  },
  { write: deleteCraving, undo: restoreSavings, odds: 0.4, choose: aCraving, effect: savings.deleteCraving },
  { write: recordCravingExpense, ...offeredExpense(aCraving), effect: savings.recordPurchase },
];
