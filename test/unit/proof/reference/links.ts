import { MOST_MONEY, refuseIf, sum } from './basics';
import { spend } from './ledger';

// A record names its expense in `paidBy`. The parts of a split expense name the first in `splitOf`.

function partsOf({ expenses }, { paidBy }) {
  const wholeOf = (key) => expenses[key].splitOf ?? key;
  return expenses[paidBy] ? Object.keys(expenses).filter((key) => wholeOf(key) === wholeOf(paidBy)) : [];
}

export const livePartsOf = (ref, record) =>
  partsOf(ref, record).filter((key) => !ref.expenses[key].deletedOn);

const recordsOf = (ref) => [
  ...Object.values(ref.bills).flatMap(({ dues }) => Object.values(dues).map((due) => [due, null])),
  ...Object.values(ref.repairs).map((repair) => [repair, (cost) => ({ cost })]),
  ...Object.values(ref.cravings).map((craving) => [
    craving,
    (price, date) => ({ status: 'bought', price, date }),
  ]),
  ...ref.moves.map((move) => [move, (amount, date) => ({ amount: -amount, date })]),
];

/** Each record whose expense has changed in the ledger takes what that now says. */
export function followLedger(ref, { onlyRescaled }) {
  for (const [record, takes] of recordsOf(ref)) {
    const keys = livePartsOf(ref, record);
    const parts = keys.map((key) => ref.expenses[key]);
    const { seen } = record;
    record.seen = JSON.stringify(parts);
    if (parts.length === 0 || seen === record.seen || onlyRescaled) continue;

    const total = sum(parts.map(({ amount }) => Math.abs(amount)));
    refuseIf(total > MOST_MONEY || (takes && parts.some(({ amount, income }) => amount < 0 || income)));
    Object.assign(record, takes?.(total, parts[0].date) ?? { status: 'confirmed' }, { paidBy: keys[0] });
  }
}

/** Gives the way back, or nothing if the ledger held nothing for the record. */
export function trashExpenseOf(ref, record) {
  const keys = livePartsOf(ref, record);
  const mark = (deletedOn) =>
    keys.forEach((key) => ref.expenses[key] && (ref.expenses[key].deletedOn = deletedOn));
  mark(ref.today);
  if (keys.length === 0) return undefined;
  return () => {
    refuseIf(!keys.some((key) => ref.expenses[key]));
    mark(null);
  };
}

/** `changes` has the amount or date only if the record's was edited. */
export function amendExpenseOf(ref, record, changes) {
  const keys = livePartsOf(ref, record);
  if ('amount' in changes && !(changes.amount > 0)) return void trashExpenseOf(ref, record);
  refuseIf('amount' in changes && keys.length > 1);
  for (const key of keys) Object.assign(ref.expenses[key], changes);
}

export const changesBetween = (before, after) =>
  Object.fromEntries(Object.entries(after).filter(([field, value]) => value !== before[field]));

/** Puts a new expense in place of the record's trashed one. */
export function replaceExpenseOf(ref, findRecord, expense) {
  const before = { ...findRecord() };
  const replaced = partsOf(ref, before).map((key) => [key, ref.expenses[key]]);
  for (const [key] of replaced) delete ref.expenses[key];
  spend(ref, expense);
  const paidBy = (findRecord().paidBy = expense.note);

  /** Puts these fields of the record back too. False if the expense was gone. */
  return (...fields) => {
    const keys = partsOf(ref, { paidBy });
    if (keys.length === 0) return false;
    for (const key of keys) delete ref.expenses[key];
    for (const [key, part] of replaced) ref.expenses[key] = refiled(ref, part);
    for (const field of findRecord() ? ['paidBy', ...fields] : []) findRecord()[field] = before[field];
    return true;
  };
}

/** What comes back after its category was deleted. */
export const refiled = (ref, record) =>
  ref.deletedCategories.includes(record.categoryId)
    ? { ...record, categoryId: record.income ? 'other_income' : 'uncategorized' }
    : record;

/** Gives a record its expense unless it has one. Undo also puts back the fields that followed. */
export function recordFor(ref, findRecord, expense, ...fields) {
  if (livePartsOf(ref, findRecord()).length > 0) return undefined;
  const undo = replaceExpenseOf(ref, findRecord, expense);
  return () => undo(...fields);
}
