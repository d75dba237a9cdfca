import { daysFrom } from './basics';
import { purgeOld } from './ledger';

/** The days that each life's phone has shown. They are the phone's, so no restore or erase changes them. */
const shown = new WeakMap();

/** Deletions on a day that the clock has come back from move to today. The last three days must agree on a purge. */
export function ageTrash(ref) {
  const { today } = ref;
  const seen = shown.get(ref) ?? ['2027-01-08'];
  if (seen.at(-1) === today) return;
  for (const expense of Object.values(ref.expenses)) {
    const day = expense.deletedOn;
    const passed = seen.slice(0, Math.max(0, seen.indexOf(day))).filter((before) => before <= today);
    if (passed.some((before) => day > today || daysFrom(day, before) > 1)) expense.deletedOn = today;
  }
  shown.set(ref, [...seen, today].slice(-10));
  if (seen.length < 2) return;
  [ref.today] = [...seen.slice(-2), today].sort();
  purgeOld(ref);
  ref.today = today;
}
