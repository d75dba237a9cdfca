import { sql } from 'drizzle-orm';

import { forbidden, hasNul, type Invariant, listOf } from './rules';
import { chores } from '../schema/chores';
import { dateEvents } from '../schema/dates';

export const RECORDS_INVARIANTS: Invariant[] = [
  listOf(chores.weekdays, sql`entry.type = 'integer' AND entry.value BETWEEN 0 AND 6`),
  forbidden(dateEvents, 'lunar_is_day', hasNul(dateEvents.lunar)),
];
