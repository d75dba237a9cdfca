import { rowsOf } from '../reference/basics';

export const VIEWS = {
  'id, amount, category_id, income, active FROM bills': ({ bills }) =>
    rowsOf(bills, ({ amount, categoryId, income, active }) => [
      amount,
      categoryId,
      Number(income),
      Number(active),
    ]),
  'bill_id, due_date, amount, status FROM bill_instances': ({ bills }) =>
    Object.entries(bills).flatMap(([id, { dues }]) =>
      Object.entries(dues).map(([day, { amount, status }]) => [id, day, amount, status]),
    ),
};
