import { and, desc, eq, gte } from 'drizzle-orm';

import type { Craving } from '@/domain/savings/craving';

import type { Reader } from '../database';
import { cravings } from '../schema/savings';

/** The undecided cravings that have reached their threshold, the most thought about first. */
export const listCravingsPastThreshold = ({ db }: Reader): Promise<Craving[]> =>
  db
    .select()
    .from(cravings)
    .where(and(eq(cravings.status, 'active'), gte(cravings.thoughtCount, cravings.threshold)))
    .orderBy(desc(cravings.thoughtCount), cravings.createdAt);
