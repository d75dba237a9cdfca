import { and, desc, gt, isNull, or, type SQL, sql } from 'drizzle-orm';

import { isLikeCraving, type Owned, tellingWordsOf } from '@/domain/savings/craving-context';
import { withoutColours } from '@/domain/wardrobe/likeness';

import { matching } from '../conditions';
import type { Reader } from '../database';
import { cravings } from '../schema/savings';
import { items } from '../schema/stock';
import { pieces } from '../schema/wardrobe';
import { timesWorn } from '../wardrobe/pieces';

/** Each craving lengthens the search, so the list looks this far and a craving's sheet does the rest. */
const MOST_CRAVINGS = 12;

/** What is in stock or in the wardrobe and has something in common with a text. `isLikeCraving` then decides. */
async function listCandidates({ db }: Reader, text: string): Promise<Owned[]> {
  const words = [...new Set([text, withoutColours(text)].flatMap(tellingWordsOf))];
  if (words.length === 0) return [];

  const mayBeAlike = (table: typeof items | typeof pieces): SQL | undefined =>
    or(
      ...words.map((word) => matching(table.searchText, word)),
      sql`instr(lower(${text}), lower(${table.name})) > 0`,
    );
  return db
    .select({ name: pieces.name, wears: sql<number | null>`${timesWorn}` })
    .from(pieces)
    .where(mayBeAlike(pieces))
    .union(
      db
        .select({ name: items.name, wears: sql<number | null>`NULL` })
        .from(items)
        .where(and(gt(items.quantity, 0), mayBeAlike(items))),
    );
}

/** The things already owned that are like a craving's. */
export const listOwnedAlike = async (reader: Reader, name: string): Promise<Owned[]> =>
  (await listCandidates(reader, name)).filter((owned) => isLikeCraving(owned, name));

/** The same for the newest undecided cravings at once, by their ids. */
export async function getOwnedByCraving(reader: Reader): Promise<Record<string, Owned[]>> {
  const undecided = await reader.db
    .select({ id: cravings.id, name: cravings.name })
    .from(cravings)
    .where(isNull(cravings.decidedOn))
    .orderBy(desc(cravings.createdAt))
    .limit(MOST_CRAVINGS);
  const candidates = await listCandidates(reader, undecided.map(({ name }) => name).join(' '));
  return Object.fromEntries(
    undecided.map(({ id, name }) => [id, candidates.filter((owned) => isLikeCraving(owned, name))]),
  );
}
