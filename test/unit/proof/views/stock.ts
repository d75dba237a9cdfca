import { packsOf, quantityOf } from '../reference/lots';

export const VIEWS = {
  [`name_key || '|' || unit_key, quantity, min_stock, price, usage_count FROM items`]: ({ items }) =>
    items.map((item) => [item.key, quantityOf(item), item.minStock, item.price, item.usageCount]),
  [`name_key || '|' || unit_key, printf('%s %s %d', expiry_date, coalesce(opened_on, 'sealed'), estimated),
    sum(packs.quantity) FROM packs JOIN items ON id = item_id GROUP BY 1, 2`]: ({ items }) =>
    items.flatMap((item) => packsOf(item).map((lot) => [item.key, lot, item.lots[lot]])),
  [`name_key || '|' || unit_key, (SELECT total(amount) FROM stock_changes WHERE item_id = items.id) FROM items`]:
    ({ items }) => items.map((item) => [item.key, quantityOf(item)]),
};
