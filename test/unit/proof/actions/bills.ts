import { deleteBill, pauseBill, restoreBill, resumeBill, saveBill, undoPause } from '@/db/bills/bills';
import { listBillHistory, listDues, listTrackedBills } from '@/db/bills/due';
import { confirmBills, reopenBills, skipBills, undoConfirm } from '@/db/bills/settling';
import { restoreExpenses } from '@/db/ledger/trash';

import * as bills from '../reference/bills';
import { ALL, byId } from '../user';

const aBill = (user) => user.oneOf(listTrackedBills);
const aBillThat = (test) => async (user) => user.pick((await user.home.read(listTrackedBills)).filter(test));
const someDue = async (user) => user.someOf(await user.home.read(listDues, user.day(0, 40)));

async function listSettled(reader) {
  const histories = (await listTrackedBills(reader)).map(({ id }) => listBillHistory(reader, ALL, id));
  return (await Promise.all(histories)).flat().filter(({ status }) => status !== 'pending');
}

export const BILLS = [
  {
    write: saveBill,
    async choose(user) {
      const saved = await user.edited(listTrackedBills);
      const income = saved?.income ?? user.chance(0.25);
      return {
        id: saved?.id ?? user.newId(),
        name: user.text(),
        kind: 'other',
        amount: user.price(),
        income,
        categoryId: await user.categoryId(income ? 'income' : 'expense'),
        dayOfMonth: user.pick([user.int(1, 28), user.int(29, 31)]),
        firstMonth: user.maybe(saved)?.firstMonth ?? user.day(-90, 40).slice(0, 7),
        intervalMonths: user.maybe(saved)?.intervalMonths ?? user.pick([1, 1, 2, 3, 6, 12]),
        intervalWeeks: user.maybe(saved) ? saved.intervalWeeks : user.pick([null, null, null, null, 1, 2, 4]),
        alsoWaiting: Boolean(saved) && user.chance(0.3),
      };
    },
    args: ({ alsoWaiting, ...bill }) => [bill, alsoWaiting],
    effect: bills.save,
  },
  {
    write: pauseBill,
    undo: undoPause,
    odds: 0.6,
    choose: aBillThat(({ active }) => active),
    args: byId,
    effect: bills.pause,
  },
  {
    write: resumeBill,
    odds: 0.5,
    choose: aBillThat(({ active }) => !active),
    args: byId,
    effect: bills.resume,
  },
  { write: deleteBill, undo: restoreBill, odds: 0.4, choose: aBill, args: byId, effect: bills.deleteBill },
  {
    write: confirmBills,
    undo: undoConfirm,
    choose: async (user) =>
      (await someDue(user)).map((due) => ({
        due,
        amount: user.price(),
        date: due.dueDate,
        note: user.text(),
      })),
    effect: bills.confirm,
  },
  { write: skipBills, undo: reopenBills, odds: 0.5, choose: someDue, effect: bills.skip },
  {
    write: reopenBills,
    undo: restoreExpenses,
    choose: async (user) => user.someOf(await user.home.read(listSettled)),
    effect: bills.reopen,
  },
];
