import { daysFrom, refuseIf, remove, sum } from './basics';

export function spend(ref, { note, amount, refund = false, categoryId, date }) {
  ref.expenses[note] = { amount: refund ? -amount : amount, categoryId, date, deletedOn: null };
  return () => void delete ref.expenses[note];
}

export function spendAll(ref, expenses) {
  const undos = expenses.map((expense) => spend(ref, expense));
  return () => undos.forEach((undo) => undo());
}

export function restore(ref, { note }) {
  refuseIf(!ref.expenses[note]);
  ref.expenses[note].deletedOn = null;
}

export function trash(ref, { note }) {
  ref.expenses[note].deletedOn = ref.today;
  return () => restore(ref, { note });
}

function purgeWhere(ref, test) {
  for (const [note, { deletedOn }] of Object.entries(ref.expenses)) {
    if (deletedOn && test(deletedOn, note)) delete ref.expenses[note];
  }
}

export const purge = (ref, entry) => purgeWhere(ref, (_, note) => note === entry.note);
export const emptyTrash = (ref) => purgeWhere(ref, () => true);
export const purgeOld = (ref) => purgeWhere(ref, (deletedOn) => daysFrom(deletedOn, ref.today) > 30);

export const spentIn = (ref, month, categoryId?) =>
  sum(
    Object.values(ref.expenses)
      .filter(({ date, deletedOn }) => date.startsWith(month) && !deletedOn)
      .filter((expense) => !categoryId || expense.categoryId === categoryId)
      .map(({ amount }) => amount),
  );

export const saveBudget = (ref, { categoryId, limit }) => void (ref.budgets[categoryId] = { limit });

export function deleteBudget(ref, { id }) {
  const undo = remove(ref, 'budgets', id);
  return () => ref.deletedCategories.includes(id) || undo();
}

export function deleteCategory(ref, { category: { id }, heirId }) {
  refuseIf(id === 'uncategorized');
  for (const filed of [...Object.values(ref.expenses), ...Object.values(ref.bills)]) {
    if (filed.categoryId === id) filed.categoryId = heirId ?? 'uncategorized';
  }
  delete ref.budgets[id];
  ref.deletedCategories.push(id);
}
