import { and, isNotNull, isNull } from 'drizzle-orm';

import type { Language } from '@/domain/language';
import type { NewLine } from '@/domain/shopping/line';
import { resolve } from '@/domain/shopping/resolve';
import type { Resolved } from '@/domain/shopping/resolved';
import { groupBy } from '@/utils/collections';
import { foldSearch } from '@/utils/text';

import type { Reader } from '../database';
import { languageInUse, lookUp } from './filing';
import { lines } from '../schema/shopping';
import { items } from '../schema/stock';

/** A shop is spelled as it first was, so that it has one chip. */
async function withKnownShops<Wanted extends NewLine>(
  { db }: Reader,
  wanted: readonly Wanted[],
): Promise<readonly Wanted[]> {
  if (!wanted.some(({ shop }) => shop)) return wanted;
  const known = await db
    .select({ shop: items.shop })
    .from(items)
    .where(isNotNull(items.shop))
    .union(
      db
        .select({ shop: lines.shop })
        .from(lines)
        .where(and(isNotNull(lines.shop), isNull(lines.tripId))),
    );
  const spellings = groupBy([...known, ...wanted], ({ shop }) => foldSearch(shop ?? ''));
  return wanted.map((line) =>
    line.shop ? { ...line, shop: spellings.get(foldSearch(line.shop))?.[0]?.shop } : line,
  );
}

interface Options<Wanted> {
  language?: Language;
  /** Lines of different groups are not summed. */
  groupOf?: (line: Wanted) => string;
}

/** What lines would become on the list. Every way of adding shows this, and then saves it. */
export async function resolveLines<Wanted extends NewLine>(
  reader: Reader,
  wanted: readonly Wanted[],
  { language = languageInUse(), groupOf }: Options<Wanted> = {},
): Promise<Resolved<Wanted>[]> {
  if (wanted.length === 0) return [];
  const sought = wanted.flatMap(({ name, note, phrase, exact }) => {
    const names = phrase ? [name, phrase, ...(note ? [`${name} (${note})`] : [])] : [name];
    return names.map((form) => ({ name: form, exact }));
  });
  const knowledge = await lookUp(reader, sought, language);
  // A line that is being edited does not meet itself.
  const ownIds = new Set(wanted.map(({ lineId }) => lineId));
  const open = knowledge.open.filter(({ id }) => !ownIds.has(id));
  return resolve(await withKnownShops(reader, wanted), { ...knowledge, open }, groupOf);
}
