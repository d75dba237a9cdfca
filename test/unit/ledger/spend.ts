import { saveExpense } from '@/db/ledger/expenses';

let made = 0;

export const anExpense = (fields = {}) => ({
  id: `expense-${++made}`,
  amount: 1250,
  refund: false,
  categoryId: 'groceries',
  date: '2027-01-08',
  note: null,
  source: 'manual',
  ...fields,
});

/** Records expenses, one after the other. */
export async function spend(home, ...drafts) {
  const expenses = drafts.map(anExpense);
  for (const expense of expenses) await home.write(saveExpense, expense);
  return expenses;
}
