import { sql } from 'drizzle-orm';

import { type Invariant, listOf } from './rules';
import { chores } from '../schema/chores';

export const RECORDS_INVARIANTS: Invariant[] = [
  listOf(chores.weekdays, sql`entry.type = 'integer' AND entry.value BETWEEN 0 AND 6`),
];
