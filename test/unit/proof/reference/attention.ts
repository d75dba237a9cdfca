import { dayIn, daysFrom, monthNumber } from './basics';
import { waitingBills } from './bills';
import { budgetsIn } from './budgets';
import { waits } from './chores';
import { monthOf } from './ledger';
import { lowItems } from './list';
import { datesOf } from './lots';

function daysUntil({ date, yearly }, today) {
  let day = date;
  while (yearly && day < today) day = dayIn(monthNumber(day) + 12, Number(date.slice(8)));
  return daysFrom(today, day);
}

/** How many records need attention today, by the reminder's topics. */
export function attentionOf(ref) {
  const { today, lookAheadDays } = ref;
  const count = (records, test) => Object.values(records).filter(test).length;
  const isWithin = (days, most) => days >= 0 && days <= most;
  const daysLeft = ref.items.flatMap((item) => datesOf(item).slice(0, 1)).map((day) => daysFrom(today, day));
  return {
    expired: count(daysLeft, (days) => days < 0),
    expiring: count(daysLeft, (days) => isWithin(days, lookAheadDays)),
    warranties: 0,
    low: lowItems(ref).length,
    bills: waitingBills(ref).length,
    dates: count(
      ref.dates,
      (date) => date.warnDays !== 0 && isWithin(daysUntil(date, today), date.warnDays ?? lookAheadDays),
    ),
    chores: count(ref.chores, (chore) => waits(chore, today)),
    budgets: count(budgetsIn(ref, monthOf(ref, today)), ({ limit, spent }) => spent > limit),
    cravings: count(
      ref.cravings,
      ({ status, thoughts, threshold }) => status === 'active' && thoughts >= threshold,
    ),
    repairs: count(ref.repairs, ({ status }) => status !== 'done'),
  };
}
