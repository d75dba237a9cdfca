import { sql } from 'drizzle-orm';

import type { Kind } from '@/domain/csv/verdicts';
import type { Money } from '@/domain/money';
import type { StockItem } from '@/domain/stock/item';
import type { Day } from '@/utils/days';

import type { Reader } from '../database';
import { isLive } from '../ledger/sums';
import { expenses } from '../schema/expenses';
import { items } from '../schema/stock';
import { itemColumns } from '../stock/items';

export type ExportedEntry = [
  date: Day,
  kind: Kind,
  amount: Money,
  categoryId: string,
  note: string | null,
  tagsAsJson: string | null,
  originalAmount: number | null,
  originalCurrency: string | null,
  rate: string | null,
];

/** All but the trash, the oldest first. As plain values, since Drizzle is slow to map ten years of rows. */
export function listExportedEntries({ db }: Reader): Promise<ExportedEntry[]> {
  const { date, income, refund, amount, categoryId, note, tags, originalAmount, originalCurrency, rate } =
    expenses;
  return db.values(sql`
    SELECT ${date}, CASE WHEN ${income} THEN 'income' WHEN ${refund} THEN 'refund' ELSE 'expense' END, ${amount},
      ${categoryId}, ${note}, nullif(${tags}, '[]'), ${originalAmount}, ${originalCurrency}, ${rate}
    FROM ${expenses} WHERE ${isLive} ORDER BY ${date}, ${expenses.createdAt}`);
}

export const listAllItems = ({ db }: Reader): Promise<StockItem[]> =>
  db.select(itemColumns).from(items).orderBy(items.nameKey, items.unitKey);
