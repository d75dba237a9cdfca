import { and, between, gt, sql } from 'drizzle-orm';

import { type Warranty, WARRANTY_NOTICE } from '@/domain/warranty';
import { addDays, type Day } from '@/utils/days';

import type { Reader } from '../database';
import { items } from '../schema/stock';

/** Those that still run, of things that are still there, and whose notice falls on or before a day. */
export const listEndingWarranties = ({ db, today }: Reader, last: Day): Promise<Warranty[]> =>
  db
    .select({ id: items.id, name: items.name, until: sql<Day>`${items.warrantyUntil}` })
    .from(items)
    .where(and(between(items.warrantyUntil, today, addDays(last, WARRANTY_NOTICE)), gt(items.quantity, 0)))
    .orderBy(items.warrantyUntil);
