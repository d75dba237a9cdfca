export const upgrade = ({ expenses }) => ({
  expenses: expenses.map(({ import_key, ...expense }) => expense),
  imported_rows: expenses
    .filter(({ import_key }) => import_key !== null)
    .map(({ id, import_key: key }) => ({
      id,
      key,
      digest: null,
      reference: null,
      pending: 0,
      expense_id: id,
    })),
});
