import { saveExpense } from '@/db/ledger/expenses';

/** Records an expense, or with a negative amount a refund, and gives its id. */
export async function spend(home, amount, categoryId = 'groceries', date = '2027-01-08') {
  const id = home.services.newId();
  const sum = { amount: Math.abs(amount), refund: amount < 0 };
  await home.write(saveExpense, { id, ...sum, categoryId, date, note: null, source: 'manual' });
  return id;
}

export async function earn(home, amount, date = '2027-01-08') {
  const income = { id: home.services.newId(), amount, refund: false, income: true, categoryId: 'salary' };
  await home.write(saveExpense, { ...income, date, note: null, source: 'manual' });
  return income.id;
}
