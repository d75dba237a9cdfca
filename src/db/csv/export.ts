import type { Expense } from '@/domain/ledger/expense';
import type { StockItem } from '@/domain/stock/item';

import type { Reader } from '../database';
import { isLive } from '../ledger/sums';
import { expenses } from '../schema/expenses';
import { items } from '../schema/stock';
import { itemColumns } from '../stock/items';

/** All but the trash, the oldest first. */
export function listAllExpenses({ db }: Reader): Promise<Omit<Expense, 'id' | 'source'>[]> {
  const { date, amount, refund, categoryId, note, createdAt } = expenses;
  return db
    .select({ date, amount, refund, categoryId, note })
    .from(expenses)
    .where(isLive)
    .orderBy(date, createdAt);
}

export const listAllItems = ({ db }: Reader): Promise<StockItem[]> =>
  db.select(itemColumns).from(items).orderBy(items.nameKey, items.unitKey);
