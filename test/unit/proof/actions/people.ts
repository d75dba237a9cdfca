import { listTrackedBills } from '@/db/bills/due';
import { listEntries } from '@/db/ledger/entries';
import { getBalances } from '@/db/people/balances';
import {
  archivePerson,
  bringPersonBack,
  deletePerson,
  hasHistory,
  listPeople,
  savePerson,
} from '@/db/people/people';
import { deleteRepayment, saveRepayment } from '@/db/people/repayments';
import { setUsualSplit, shareBill, shareEntries } from '@/db/people/sharing';
import { restoreRows } from '@/db/removal';
import { ALL_ENTRIES } from '@/domain/ledger/entry-filter';
import { membersOf, PERSON_COLOURS } from '@/domain/people/person';
import { NOT_SHARED } from '@/domain/people/sharing';

import { refuseIf, remove, without } from '../reference/basics';
import * as people from '../reference/people';
import { ALL } from '../user';

const NAMES = ['Ana', 'ana', 'Ben', 'Cleo', 'Dan', 'あおい'];

export const memberIds = async (user) => membersOf(await user.home.read(listPeople)).map(({ id }) => id);

const aDivision = (user, ids) => ({ weights: user.someOf(ids).map((id) => [id, user.pick([1, 1, 2, 7])]) });

export async function aSharing(user) {
  const ids = await memberIds(user);
  return ids.length > 0 && user.chance(0.8)
    ? { paidBy: user.pick(ids), division: aDivision(user, ids) }
    : NOT_SHARED;
}

const someone = async (user, archived) =>
  user.pick((await user.home.read(listPeople)).filter((person) => person.archived === archived));

const aRepayment = async (user) =>
  user.pick(await user.home.sql('SELECT id FROM repayments WHERE note IS NULL'))[0];

export const PEOPLE = [
  {
    write: savePerson,
    choose: async (user) => ({
      id: (await user.edited(listPeople))?.id ?? user.newId(),
      name: user.pick(NAMES),
      colour: user.pick(PERSON_COLOURS),
      me: user.chance(0.2),
      joinsTurns: true,
    }),
    effect: people.savePerson,
  },
  {
    write: archivePerson,
    undo: bringPersonBack,
    odds: 0.2,
    choose: (user) => someone(user, false),
    effect: people.archive,
  },
  {
    write: bringPersonBack,
    odds: 0.4,
    choose: async (user) => (await someone(user, true)).id,
    effect: people.bringBack,
  },
  {
    write: deletePerson,
    undo: restoreRows,
    untilNextWrite: true,
    odds: 0.2,
    async choose(user) {
      const person = await user.oneOf(listPeople);
      return { ...person, named: await user.home.read(hasHistory, person.id) };
    },
    effect(ref, { id, named }) {
      refuseIf(named || !people.mayLeave(ref, id));
      return remove(ref, 'people', id);
    },
  },
  { write: setUsualSplit, odds: 0.3, choose: async (user) => aDivision(user, await memberIds(user)) },
  {
    write: shareBill,
    odds: 0.5,
    choose: async (user) => [(await user.oneOf(listTrackedBills)).id, await aSharing(user)],
    args: (choice) => choice,
  },
  {
    write: shareEntries,
    undo: shareEntries,
    async choose(user) {
      const sharing = await aSharing(user);
      return user
        .someOf(await user.home.read(listEntries, ALL, ALL_ENTRIES))
        .map(({ id }) => ({ id, ...sharing }));
    },
  },
  {
    write: saveRepayment,
    undo: deleteRepayment,
    async choose(user) {
      const { accounts, plan } = await user.home.read(getBalances);
      const from = user.pick(accounts);
      const unplanned = {
        fromId: from.id,
        toId: user.pick(without(accounts, from)).id,
        amount: user.price(),
      };
      const payment = user.pick([unplanned, ...plan.filter(({ amount }) => amount < 1e9)]);
      return {
        ...payment,
        id: user.chance(0.2) ? await aRepayment(user) : user.newId(),
        date: user.day(),
        note: null,
      };
    },
    effect(ref, repayment) {
      ref.repayments[repayment.id] = { ...repayment };
      return () => delete ref.repayments[repayment.id];
    },
  },
  {
    write: deleteRepayment,
    undo: restoreRows,
    odds: 0.3,
    choose: aRepayment,
    effect: (ref, id) => remove(ref, 'repayments', id),
  },
];
