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

import { linkedExpense } from './ledger';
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
    }),
    effect: savings.saveJar,
  },
  {
    write: deleteJar,
    undo: restoreJar,
    odds: 0.2,
    choose: (user) => user.oneOf(listGoals),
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
  { write: recordRewardExpense, endsUndo: true, odds: 0.2, ...linkedExpense(aRewardSpent) },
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
  { write: recordCravingExpense, endsUndo: true, odds: 0.4, ...linkedExpense(aCraving) },
];
