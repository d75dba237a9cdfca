export const upgrade = ({ budgets, expenses, settings }) => ({
  expenses: expenses.map((expense) => ({
    ...expense,
    income: 0,
    tags: '[]',
    photos: '[]',
    original_amount: null,
    original_currency: null,
    rate: null,
    refund_of: null,
    split_id: null,
  })),
  budgets: budgets.map((budget, index) => ({
    ...budget,
    id: index + 1,
    since: '1900-01-01',
    until: null,
    carried_since: null,
    opening: 0,
  })),
  settings: settings.map((row) => ({ ...row, month_start: 1 })),
});
