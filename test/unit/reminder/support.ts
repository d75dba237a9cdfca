import { saveBill } from '@/db/bills/bills';
import { saveBudget } from '@/db/budgets/budgets';
import { saveExpense } from '@/db/ledger/expenses';
import { saveChore } from '@/db/records/chores';
import { saveDateEvent } from '@/db/records/dates';
import { saveRepair } from '@/db/records/repairs';
import { addThoughts, saveCraving } from '@/db/savings/cravings';
import { items, packs } from '@/db/schema/stock';
import { updateSettings } from '@/db/settings';
import { switchLanguage } from '@/i18n/i18n';
import { monthOf } from '@/utils/days';
import { catchUp } from '@/workflows/catch-up';
import { reminderPlanner, turnReminderOn } from '@/workflows/plan-reminder';

import { openHousehold } from '../../support/household';

/** Writes that add a record, whose name is also its id. */
export const add = {
  async item({ db }, name, { expires = [], low = false } = {}) {
    const quantity = 1000 * (expires.length + 1);
    const keys = { id: name, name, nameKey: name, searchText: name, unit: '', unitKey: '' };
    await db.insert(items).values({ ...keys, quantity, minStock: low ? quantity : null, createdAt: 0 });
    for (const expiryDate of expires)
      await db.insert(packs).values({ itemId: name, expiryDate, quantity: 1000 });
  },
  date: (writer, title, date, more?) =>
    saveDateEvent(writer, {
      id: title,
      title,
      date,
      yearly: false,
      pinned: false,
      warnDays: null,
      tags: [],
      ...more,
    }),
  chore: (writer, title, more?) =>
    saveChore(writer, {
      id: title,
      title,
      cycle: 'daily',
      every: 1,
      weekdays: [],
      monthDay: null,
      startsOn: writer.today,
      ...more,
    }),
  bill: (writer, name, dayOfMonth, more?) =>
    saveBill(writer, {
      id: name,
      name,
      kind: 'other',
      amount: 5000,
      categoryId: 'housing',
      dayOfMonth,
      firstMonth: monthOf(writer.today),
      intervalMonths: 1,
      ...more,
    }),
  /** An expense against a budget of 100. */
  async spending(writer, categoryId, amount, date = writer.today) {
    await saveBudget(writer, categoryId, 10_000);
    const expense = { id: writer.newId(), refund: false, note: null, source: 'manual' };
    await saveExpense(writer, { ...expense, amount, categoryId, date });
  },
  async craving(writer, name, thoughts) {
    await saveCraving(writer, { id: name, name, price: null, threshold: 3, tags: [] });
    await addThoughts(writer, name, thoughts);
  },
  repair: (writer, title, status = 'open') =>
    saveRepair(writer, {
      id: title,
      title,
      status,
      vendor: null,
      location: null,
      cost: null,
      openedOn: writer.today,
      closedOn: null,
    }),
};

/** A household whose reminder is on for 09:00, at 08:00 on 5 January 2027 unless told otherwise. */
export async function remindedHousehold({ settings = {}, ...options } = {}) {
  switchLanguage('en');
  const home = await openHousehold({ now: '2027-01-05T08:00Z', ...options });
  await turnReminderOn(home);
  await home.write(updateSettings, { reminderOn: true, ...settings });
  const { reminders } = home.services;
  const replan = reminderPlanner(home);
  return {
    ...home,
    reminders,
    replan,
    plannedDays: () => reminders.planned?.dated.map(({ day }) => day) ?? [],
    async reopen(moment) {
      home.clock.set(moment);
      await catchUp(home);
      await replan();
    },
  };
}
