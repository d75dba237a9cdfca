import { rowsOf } from '../reference/basics';
import { ruleOf } from '../reference/budgets';

/** The parts of a split entry share its note, so those that were added go by their ids. */
const keyOf = (table) => `iif(${table}.id GLOB 'part-*', ${table}.id, ${table}.note)`;

export const VIEWS = {
  [`${keyOf('own')}, iif(own.refund, -own.amount, own.amount), own.category_id, own.date, own.deleted_on, own.income,
    own.tags, ${keyOf('paid')} FROM expenses AS own LEFT JOIN expenses AS paid ON paid.id = own.refund_of`]:
    ({ expenses }) =>
      rowsOf(expenses, ({ amount, categoryId, date, deletedOn, income, tags, refundOf }) => [
        amount,
        categoryId,
        date,
        deletedOn,
        Number(income),
        JSON.stringify(tags),
        expenses[refundOf] ? refundOf : null,
      ]),
  "coalesce(category_id, 'total'), monthly_limit, carried_since FROM budgets WHERE until IS NULL": (ref) =>
    Object.keys(ref.budgets)
      .filter((id) => ruleOf(ref, id))
      .map((id) => [id, ruleOf(ref, id).limit, ruleOf(ref, id).restart]),
};
