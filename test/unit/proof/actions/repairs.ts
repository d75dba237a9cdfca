import { restoreRecords } from '@/db/linked-expenses/record';
import {
  deleteRepair,
  listRepairs,
  moveRepair,
  moveRepairBack,
  recordRepairExpense,
  saveRepair,
} from '@/db/records/repairs';
import { REPAIR_STATUSES } from '@/domain/records/repair';

import { offeredExpense } from './savings';
import { refuseIf, remove, without } from '../reference/basics';
import { amendExpenseOf, changesBetween, recordFor } from '../reference/links';
import { ALL } from '../user';

const aRepair = (user) => user.oneOf(listRepairs, ALL);

function save(ref, { id, cost, status }) {
  const saved = ref.repairs[id] ?? { cost };
  amendExpenseOf(ref, saved, changesBetween({ amount: saved.cost }, { amount: cost }));
  ref.repairs[id] = { ...saved, cost, status };
}

export const REPAIRS = [
  {
    write: saveRepair,
    choose: async (user) => ({
      id: (await user.edited(listRepairs, ALL))?.id ?? user.newId(),
      title: user.text(),
      vendor: null,
      location: null,
      cost: user.maybe(user.pick([0, user.price(), user.price()])),
      status: user.pick(REPAIR_STATUSES),
      openedOn: user.day(),
      closedOn: null,
    }),
    effect: save,
  },
  {
    write: deleteRepair,
    undo: restoreRecords,
    odds: 0.4,
    choose: aRepair,
    effect: (ref, { id }) => remove(ref, 'repairs', id),
  },
  {
    write: moveRepair,
    undo: moveRepairBack,
    async choose(user) {
      const repair = await aRepair(user);
      return { repair, status: user.pick(without(REPAIR_STATUSES, repair.status)) };
    },
    args: ({ repair, status }) => [repair, status],
    effect(ref, { repair: { id }, status }) {
      const before = ref.repairs[id].status;
      ref.repairs[id].status = status;
      return () => ref.repairs[id].status === status && (ref.repairs[id].status = before);
    },
  },
  {
    write: recordRepairExpense,
    ...offeredExpense(aRepair),
    effect(ref, { record: { id, status }, expense }) {
      refuseIf(status !== 'done');
      return recordFor(ref, () => ref.repairs[id], expense, 'cost');
    },
  },
];
