import { and, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { wordsOf } from '@/domain/search';

/** Like `inArray`, with one parameter however many values there are. */
export const among = (column: SQLiteColumn, values: readonly string[]): SQL =>
  sql`${column} IN (SELECT value FROM json_each(${JSON.stringify(values)}))`;

/** Rows whose `search_text` holds each typed word. No condition at all when nothing is typed. */
export function matching(searchText: SQLiteColumn, typed: string): SQL | undefined {
  // instr, unlike LIKE, gives `%` and `_` no meaning.
  return and(...wordsOf(typed).map((word) => sql`instr(${searchText}, ${word}) > 0`));
}
