import { and, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { wordsOf } from '@/domain/search';

/** Rows whose `search_text` holds each typed word. No condition at all when nothing is typed. */
export function matching(searchText: SQLiteColumn, typed: string): SQL | undefined {
  // instr, unlike LIKE, gives `%` and `_` no meaning.
  return and(...wordsOf(typed).map((word) => sql`instr(${searchText}, ${word}) > 0`));
}
