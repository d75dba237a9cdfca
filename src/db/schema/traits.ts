import type { SQL } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { CountedSection } from '@/domain/backup/backup';
import type { SearchGroup } from '@/domain/search';
import { searchTextOf } from '@/utils/text';

type FieldOf<Row, Value> = {
  [Field in keyof Row]: NonNullable<Row[Field]> extends Value ? Field : never;
}[keyof Row];

/** What the jobs that span all tables must know of one. */
export interface Traits<Numeric extends PropertyKey = string, Text = string, Searched = string> {
  /** Every column of numbers but the usual instants. A change of currency rescales those of money. */
  numbers: Record<Exclude<Numeric, 'createdAt' | 'updatedAt'>, 'money' | 'plain'>;
  /** The columns that name a photo's file, which is then backed up and never swept away. */
  photos: readonly Text[];
  /** The columns of tags that the user types. */
  tags: readonly Text[];
  /** Where Search lists its rows, and the columns that make up their `search_text`. */
  search: { group: SearchGroup; fields: readonly Searched[] } | null;
  /**
   * The rows that the user would miss, and that so call for a safety copy. A backup's preview counts
   * them under `section`. Null if each row only belongs to a record of another table.
   */
  records: { section?: CountedSection; where?: SQL } | null;
}

/** A symbol, because a table's other properties are its columns. */
export const TRAITS = Symbol('traits');

export interface HasTraits<Searched = string> {
  [TRAITS]: Traits<string, string, Searched>;
}

export function withTraits<
  Table extends SQLiteTable,
  Searched extends FieldOf<Table['$inferSelect'], string | string[]> = never,
>(
  table: Table,
  traits: Traits<
    FieldOf<Table['$inferSelect'], number>,
    FieldOf<Table['$inferSelect'], string | string[]>,
    Searched
  >,
): Table & HasTraits<Searched> {
  return Object.assign(table, { [TRAITS]: traits as Traits<string, string, Searched> });
}

/** A row's `search_text`. */
export const searchTextFor = <Searched extends string>(
  table: HasTraits<Searched>,
  row: Record<NoInfer<Searched>, string | readonly string[] | null>,
): string =>
  searchTextOf(...(table[TRAITS].search?.fields ?? []).flatMap<string | null>((field) => row[field]));
