import { type SQL, sql } from 'drizzle-orm';

import { keyColumnsOf, type Named } from '@/domain/stock/item';

import { among } from '../conditions';
import { lines } from '../schema/shopping';
import { searchTextFor } from '../schema/traits';

export type LineRow = typeof lines.$inferSelect;

type Derived =
  'nameKey' | 'unitKey' | 'searchText' | 'status' | 'itemId' | 'boughtAt' | 'boughtOn' | 'tripId';

export const openRow = (line: Omit<LineRow, Derived>): LineRow => ({
  ...line,
  ...keyColumnsOf(line),
  searchText: searchTextFor(lines, line),
  status: 'open',
  itemId: null,
  boughtAt: null,
  boughtOn: null,
  tripId: null,
});

/** A literal, because SQLite uses a partial index only when it can see the value. */
export const isOpen = sql`${lines.status} = 'open'`;

export const isOpenFor = (named: readonly Named[]): SQL => sql`
  ${isOpen} AND (${lines.nameKey}, ${lines.unitKey}) IN (
    SELECT value ->> 'nameKey', value ->> 'unitKey' FROM json_each(${JSON.stringify(named.map(keyColumnsOf))})
  )`;

export const isAmong = (known: readonly { id: string }[]): SQL =>
  among(
    lines.id,
    known.map(({ id }) => id),
  );

/** For a query on `items`: the item has no open line. */
export const itemIsUnlisted = sql`NOT EXISTS (
  SELECT 1 FROM ${lines} WHERE ${isOpen} AND ${lines.nameKey} = items.name_key AND ${lines.unitKey} = items.unit_key
)`;
