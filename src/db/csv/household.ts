import { between, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { OTHER_INCOME, UNCATEGORIZED } from '@/constants/categories';
import type { KnownRow, LedgerEntry } from '@/domain/csv/twins';
import type { Money } from '@/domain/money';
import type { Day } from '@/utils/days';

import { among } from '../conditions';
import type { Reader } from '../database';
import { isLive, liveBetween } from '../ledger/sums';
import { expenses } from '../schema/expenses';
import { importedRows } from '../schema/imports';

// What a file is held against. These may give tens of thousands of rows, which Drizzle would be slow to map.

/** Enough for every payee of ten years. */
const NOTES_JUDGED = 5000;

/** Text from what begins with `first` to what begins with `last`. A tilde sorts after all that can follow. */
export const beginsBetween = (column: SQLiteColumn, first: string, last = first): SQL =>
  between(column, first, `${last}~`);

export const hasImported = async ({ db }: Reader): Promise<boolean> =>
  (await db.select({ id: importedRows.id }).from(importedRows).limit(1)).length > 0;

/** The rows that earlier files had for those days, or with those very cells. */
export async function listKnownRows(
  { db }: Reader,
  from: Day,
  to: Day,
  digests: string[],
): Promise<KnownRow[]> {
  const { key, digest, reference, pending, expenseId } = importedRows;
  type Text = string | null;
  const rows = await db.values<[string, Text, Text, number, Text, number, Text, number]>(sql`
    SELECT ${key}, ${digest}, ${reference}, ${pending}, ${expenseId},
      ${expenseId} IS NOT NULL AND ${isLive}, ${expenses.note}, ${expenses.source} <> 'import'
    FROM ${importedRows} LEFT JOIN ${expenses} ON ${expenses.id} = ${expenseId}
    WHERE ${beginsBetween(key, from, to)} OR ${among(digest, digests)}`);
  return rows.map((row) => ({
    key: row[0],
    digest: row[1],
    reference: row[2],
    pending: row[3] === 1,
    expenseId: row[4],
    live: row[5] === 1,
    note: row[6],
    typed: row[7] === 1,
  }));
}

/** The live entries of those days that have one of those amounts, or may add up to one. */
export async function listEntriesLike(
  { db }: Reader,
  from: Day,
  to: Day,
  amounts: Money[],
): Promise<LedgerEntry[]> {
  const { id, date, amount, refund, income, note, splitId, source } = expenses;
  const rows = await db.values<[string, Day, Money, string | null, string | null, number]>(sql`
    SELECT ${id}, ${date}, iif(${refund} OR ${income}, -${amount}, ${amount}), ${note}, ${splitId},
      ${source} = 'import' OR EXISTS (SELECT 1 FROM ${importedRows} WHERE ${importedRows.expenseId} = ${id})
    FROM ${expenses} WHERE ${liveBetween(from, to)}
      AND (${amount} IN (SELECT value FROM json_each(${JSON.stringify(amounts)})) OR ${splitId} IS NOT NULL)`);
  return rows.map((row) => ({
    id: row[0],
    date: row[1],
    signed: row[2],
    note: row[3],
    splitId: row[4],
    linked: row[5] === 1,
  }));
}

/** The category that each note last had, the latest first. */
export function listFiledNotes({
  db,
}: Reader): Promise<[note: string, categoryId: string, income: number][]> {
  const { note, categoryId, income, date, createdAt } = expenses;
  // Beside max(), SQLite takes the other columns from the row that has the maximum.
  return db.values(sql`
    SELECT ${note}, ${categoryId}, ${income}, max(${date} || ${createdAt}) AS latest FROM ${expenses}
    WHERE ${isLive} AND ${note} IS NOT NULL AND ${categoryId} NOT IN (${UNCATEGORIZED}, ${OTHER_INCOME})
    GROUP BY ${note}, ${income} ORDER BY latest DESC LIMIT ${NOTES_JUDGED}`);
}
