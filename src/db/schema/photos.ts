import { sql } from 'drizzle-orm';
import {
  check,
  type CheckBuilder,
  index,
  type IndexBuilder,
  type SQLiteColumn,
} from 'drizzle-orm/sqlite-core';

import { MOST_PHOTOS } from '@/domain/photo';

import { isList } from './checks';

/**
 * For a `photos` column: a JSON list of bare file names. It is on the record's own row, so whatever trashes,
 * copies or restores the row does the same to its photos. The index finds all names without reading the table.
 */
export const isPhotoList = (table: string, column: SQLiteColumn): (CheckBuilder | IndexBuilder)[] => [
  index(`${table}_with_photos`)
    .on(column)
    .where(sql`photos <> '[]'`),
  isList(column, MOST_PHOTOS),
  check('photos_is_bare_name', sql`instr(${column}, '/') = 0`),
];
