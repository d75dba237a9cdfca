import { rowsOf } from '../reference/basics';

export const VIEWS = {
  'id, amount, category_id, active FROM bills': ({ bills }) =>
    rowsOf(bills, ({ amount, categoryId, active }) => [amount, categoryId, Number(active)]),
  'bill_id, due_date, status FROM bill_instances': ({ bills }) =>
    Object.entries(bills).flatMap(([id, { months }]) =>
      Object.values(months).map(({ dueDate, status }) => [id, dueDate, status]),
    ),
};
