import { rowsOf } from '../reference/basics';

export const VIEWS = {
  'note, iif(refund, -amount, amount), category_id, date, deleted_on FROM expenses': ({ expenses }) =>
    rowsOf(expenses, ({ amount, categoryId, date, deletedOn }) => [amount, categoryId, date, deletedOn]),
  'category_id, monthly_limit FROM budgets': ({ budgets }) => rowsOf(budgets, ({ limit }) => [limit]),
};
