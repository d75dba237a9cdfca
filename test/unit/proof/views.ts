import { datesOf, quantityOf } from './reference/lots';
import { resistedPrices } from './reference/savings';

const rowsOf = (records, cells) => Object.entries(records).map(([id, record]) => [id, ...cells(record)]);

/** Each query of the database, with the rows that the reference expects of it. */
const VIEWS = {
  [`name_key || '|' || unit_key, quantity, min_stock, price, usage_count FROM items`]: ({ items }) =>
    items.map((item) => [item.key, quantityOf(item), item.minStock, item.price, item.usageCount]),
  [`name_key || '|' || unit_key, expiry_date, packs.quantity FROM packs JOIN items ON id = item_id`]: ({
    items,
  }) => items.flatMap((item) => datesOf(item).map((date) => [item.key, date, item.lots[date]])),
  [`name_key || '|' || unit_key, (SELECT total(amount) FROM stock_changes WHERE item_id = items.id) FROM items`]:
    ({ items }) => items.map((item) => [item.key, quantityOf(item)]),
  [`status, name_key || '|' || unit_key, quantity FROM list_lines WHERE trip_id IS NULL`]: (ref) =>
    ['open', 'bought'].flatMap((status) => ref[status].map(({ key, quantity }) => [status, key, quantity])),
  'note, iif(refund, -amount, amount), category_id, date, deleted_on FROM expenses': ({ expenses }) =>
    rowsOf(expenses, ({ amount, categoryId, date, deletedOn }) => [amount, categoryId, date, deletedOn]),
  'category_id, monthly_limit FROM budgets': ({ budgets }) => rowsOf(budgets, ({ limit }) => [limit]),
  'id, amount, category_id, active FROM bills': ({ bills }) =>
    rowsOf(bills, ({ amount, categoryId, active }) => [amount, categoryId, Number(active)]),
  'bill_id, due_date, status FROM bill_instances': ({ bills }) =>
    Object.entries(bills).flatMap(([id, { months }]) =>
      Object.values(months).map(({ dueDate, status }) => [id, dueDate, status]),
    ),
  'id, goal FROM jars': ({ jars }) => rowsOf(jars, ({ goal }) => [goal]),
  'jar_id, amount, note FROM jar_moves': (ref) => [
    ...ref.moves.map(({ jarId, amount, note }) => [jarId, amount, note]),
    ...resistedPrices(ref).map((price) => ['nest_egg', price, null]),
  ],
  'id, status, price, thought_count FROM cravings': ({ cravings }) =>
    rowsOf(cravings, ({ status, price, thoughts }) => [status, price, thoughts]),
  'id, title FROM chores': ({ chores }) => rowsOf(chores, ({ title }) => [title]),
  'chore_id, date, status FROM chore_tasks': ({ chores }) =>
    Object.values(chores).flatMap(({ id, tasks }) => Object.entries(tasks).map((task) => [id, ...task])),
  'id, title, date FROM date_events': ({ dates }) => rowsOf(dates, ({ title, date }) => [title, date]),
  'id, body, open_count FROM notes': ({ notes }) =>
    rowsOf(notes, ({ body, openings = 0 }) => [body, openings]),
  'id, status, cost FROM repairs': ({ repairs }) => rowsOf(repairs, ({ status, cost }) => [status, cost]),
  'id, name, photo FROM pieces': ({ pieces }) => rowsOf(pieces, ({ name, photo }) => [name, photo]),
  'id, name FROM outfits': ({ outfits }) => rowsOf(outfits, ({ name }) => [name]),
  'outfit_id, piece_id FROM outfit_pieces': ({ outfits }) =>
    Object.values(outfits).flatMap(({ id, pieces }) => pieces.map((piece) => [id, piece.id])),
};

const textOf = (query, rows) => [query, ...rows.map((row) => JSON.stringify(row)).sort()].join('\n  ');

/** The household as text, in the same words from either side. */
export const viewOfReference = (ref) =>
  Object.entries(VIEWS)
    .map(([query, rows]) => textOf(query, rows(ref)))
    .join('\n');

export async function viewOfDatabase(connection) {
  const views = Object.keys(VIEWS).map(async (query) =>
    textOf(query, await connection.query(`SELECT ${query}`)),
  );
  return (await Promise.all(views)).join('\n');
}
