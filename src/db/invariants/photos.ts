import { sql } from 'drizzle-orm';

import { forbidden, hasNul, type Invariant, listOf } from './rules';
import { PHOTO_COLUMNS } from '../schema/all';

const IS_BARE_NAME = sql`entry.type = 'text' AND NOT instr(CAST(entry.value AS BLOB), x'00')
  AND (entry.value GLOB '[0-9a-z]*.jpg' OR entry.value GLOB '[0-9a-z]*.webp')
  AND entry.value NOT GLOB '*[^0-9a-z.-]*'`;

export const PHOTOS_INVARIANTS: Invariant[] = PHOTO_COLUMNS.map((column) =>
  column.dataType === 'json'
    ? listOf(column, IS_BARE_NAME)
    : forbidden(column.table, `${column.name}_is_bare_name`, hasNul(column)),
);
