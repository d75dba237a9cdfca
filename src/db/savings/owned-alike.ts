import { and, gt, or, type SQL, sql } from 'drizzle-orm';

import { areAlike, tellingWordsOf } from '@/domain/savings/craving-context';

import type { Reader } from '../database';
import { matching } from '../matching';
import { items } from '../schema/stock';
import { pieces } from '../schema/wardrobe';

/** The names of the things in stock and in the wardrobe that are like a craving's. */
export async function listOwnedAlike({ db }: Reader, name: string): Promise<string[]> {
  const words = tellingWordsOf(name);
  if (words.length === 0) return [];

  // SQL only narrows the field, and the rule decides.
  const mayBeAlike = (table: typeof items | typeof pieces): SQL | undefined =>
    or(
      ...words.map((word) => matching(table.searchText, word)),
      sql`instr(lower(${name}), lower(${table.name})) > 0`,
    );
  const candidates = await db
    .select({ name: pieces.name })
    .from(pieces)
    .where(mayBeAlike(pieces))
    .union(
      db
        .select({ name: items.name })
        .from(items)
        .where(and(gt(items.quantity, 0), mayBeAlike(items))),
    );
  return candidates.map((owned) => owned.name).filter((owned) => areAlike(owned, name));
}
