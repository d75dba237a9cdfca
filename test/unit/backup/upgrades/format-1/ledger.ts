export const upgrade = ({ expenses, settings }) => ({
  expenses: expenses.map((expense) => ({
    ...expense,
    income: 0,
    tags: '[]',
    original_amount: null,
    original_currency: null,
    rate: null,
    refund_of: null,
    split_id: null,
  })),
  settings: settings.map((row) => ({ ...row, month_start: 1 })),
});
