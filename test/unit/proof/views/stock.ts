import { datesOf, quantityOf } from '../reference/lots';

export const VIEWS = {
  [`name_key || '|' || unit_key, quantity, min_stock, price, usage_count FROM items`]: ({ items }) =>
    items.map((item) => [item.key, quantityOf(item), item.minStock, item.price, item.usageCount]),
  [`name_key || '|' || unit_key, expiry_date, packs.quantity FROM packs JOIN items ON id = item_id`]: ({
    items,
  }) => items.flatMap((item) => datesOf(item).map((date) => [item.key, date, item.lots[date]])),
  [`name_key || '|' || unit_key, (SELECT total(amount) FROM stock_changes WHERE item_id = items.id) FROM items`]:
    ({ items }) => items.map((item) => [item.key, quantityOf(item)]),
};
