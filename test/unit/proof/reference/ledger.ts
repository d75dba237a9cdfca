import { dayIn, daysFrom, monthNumber, refuseIf, sum } from './basics';

/** By how much the refunds of an expense exceed it. */
function excessOf({ expenses }, note) {
  if (!expenses[note]) return 0;
  const refunds = Object.values(expenses).filter((one) => one.refundOf === note && !one.deletedOn);
  const spent = expenses[note].income ? 0 : Math.max(0, expenses[note].amount);
  return Math.max(0, -sum(refunds.map(({ amount }) => amount)) - spent);
}

function limitingRefunds(ref, refunded, change) {
  const excess = () => sum([...new Set(refunded)].map((note) => excessOf(ref, note)));
  const before = excess();
  change();
  refuseIf(excess() > before);
}

export function spend(
  ref,
  { note, amount, categoryId, date, refund = false, income = false, tags = [], refunded = null },
) {
  limitingRefunds(ref, [refunded, note], () => {
    ref.expenses[note] = {
      amount: refund ? -amount : amount,
      categoryId,
      date,
      income,
      tags,
      refundOf: refunded,
      splitOf: ref.expenses[note]?.splitOf,
      deletedOn: null,
    };
  });
  return () => void delete ref.expenses[note];
}

export function edit(ref, expense) {
  const { categoryId } = ref.expenses[expense.note];
  refuseIf((expense.income || expense.refund) && !['manual', 'import', 'bill'].includes(expense.source));
  spend(ref, expense);
  for (const refund of Object.values(ref.expenses).filter(({ refundOf }) => refundOf === expense.note)) {
    if (!expense.income && refund.categoryId === categoryId) refund.categoryId = expense.categoryId;
  }
}

export function spendAll(ref, expenses) {
  const undos = expenses.map((expense) => spend(ref, expense));
  return () => undos.forEach((undo) => undo());
}

const among = (ref, entries) => entries.flatMap(({ note }) => ref.expenses[note] ?? []);

export function restore(ref, entries) {
  const found = among(ref, entries);
  refuseIf(found.length === 0);
  limitingRefunds(
    ref,
    found.map(({ refundOf }) => refundOf),
    () => found.forEach((expense) => (expense.deletedOn = null)),
  );
}

export function trash(ref, entries) {
  for (const expense of among(ref, entries)) expense.deletedOn = ref.today;
  return () => restore(ref, entries);
}

/** Changes one field of several entries. Undo puts it back on those that are still live, and that it still suits. */
function amend(ref, entries, field, valueOf, suits = (_now, _before) => true) {
  const changed = entries
    .map(({ note }) => [note, { ...ref.expenses[note] }])
    .filter(([, before]) => String(valueOf(before)) !== String(before[field]));
  for (const [note, before] of changed) ref.expenses[note][field] = valueOf(before);
  return () => {
    for (const [note, before] of changed) {
      const now = ref.expenses[note];
      if (now && !now.deletedOn && suits(now, before)) now[field] = before[field];
    }
  };
}

export const refile = (ref, { entries, category: { id, scope } }) =>
  amend(
    ref,
    entries,
    'categoryId',
    ({ income, categoryId }) => (income === (scope === 'income') ? id : categoryId),
    (now, before) => now.income === before.income && !ref.deletedCategories.includes(before.categoryId),
  );

export function refileWithRefunds(ref, { entries, category }) {
  const notes = entries.map(({ note }) => note);
  const refunds = Object.entries(ref.expenses).flatMap(([note, { refundOf, categoryId, deletedOn }]) =>
    notes.includes(refundOf) &&
    !notes.includes(note) &&
    !deletedOn &&
    categoryId === ref.expenses[refundOf].categoryId
      ? { note }
      : [],
  );
  return refile(ref, { entries: [...entries, ...refunds], category });
}

export const tag = (ref, { entries, added }) =>
  amend(ref, entries, 'tags', ({ tags }) =>
    tags.some((own) => own.toLowerCase() === added.toLowerCase()) ? tags : [...tags, added],
  );

export function split(ref, { entry: { note }, parts }) {
  const whole = ref.expenses[note];
  limitingRefunds(ref, [note], () => {
    for (const { key, categoryId, amount } of parts) {
      ref.expenses[key] = {
        ...whole,
        categoryId,
        amount: Math.sign(whole.amount) * amount,
        splitOf: whole.splitOf ?? note,
      };
    }
  });
  return () => {
    for (const { key } of parts.slice(1)) delete ref.expenses[key];
    ref.expenses[note] = whole;
  };
}

function purgeWhere(ref, test) {
  for (const [note, { deletedOn }] of Object.entries(ref.expenses)) {
    if (deletedOn && test(deletedOn, note)) delete ref.expenses[note];
  }
}

export const purge = (ref, entry) => purgeWhere(ref, (_, note) => note === entry.note);
export const emptyTrash = (ref) => purgeWhere(ref, () => true);
export const purgeOld = (ref) => purgeWhere(ref, (deletedOn) => daysFrom(deletedOn, ref.today) > 30);

/** The number of the household's month that holds a day. */
export const monthOf = ({ monthStart = 1 }, day) =>
  monthNumber(day) - Number(day < dayIn(monthNumber(day), monthStart));

/** What each month spent or earned, by its number. */
export function totalsOf(ref, test) {
  const totals = {};
  for (const expense of Object.values(ref.expenses).filter((one) => !one.deletedOn && test(one))) {
    const month = monthOf(ref, expense.date);
    totals[month] = (totals[month] ?? 0) + expense.amount;
  }
  return totals;
}
