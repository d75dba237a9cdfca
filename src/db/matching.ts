import { and, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { foldSearch } from '@/utils/text';

const MOST_WORDS = 12;

/** Rows whose `search_text` holds each typed word. No condition at all when nothing is typed. */
export function matching(searchText: SQLiteColumn, typed: string): SQL | undefined {
  const words = foldSearch(typed).split(' ', MOST_WORDS).filter(Boolean);
  // instr, unlike LIKE, gives `%` and `_` no meaning.
  return and(...words.map((word) => sql`instr(${searchText}, ${word}) > 0`));
}
