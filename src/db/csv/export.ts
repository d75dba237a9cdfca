import type { Expense } from '@/domain/ledger/expense';
import type { StockItem } from '@/domain/stock/item';

import type { Reader } from '../database';
import { expenseColumns } from '../ledger/entries';
import { isLive } from '../ledger/sums';
import { expenses } from '../schema/expenses';
import { items } from '../schema/stock';
import { itemColumns } from '../stock/items';

/** All but the trash, the oldest first. */
export const listAllExpenses = ({ db }: Reader): Promise<Expense[]> =>
  db.select(expenseColumns).from(expenses).where(isLive).orderBy(expenses.date, expenses.createdAt);

export const listAllItems = ({ db }: Reader): Promise<StockItem[]> =>
  db.select(itemColumns).from(items).orderBy(items.nameKey, items.unitKey);
