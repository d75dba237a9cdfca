import { and, eq, isNull, not, sql } from 'drizzle-orm';

import type { Language } from '@/domain/language';
import type { Filing } from '@/domain/stock/item';
import { factsOf } from '@/domain/stock/keeping';
import { categoryIdFor } from '@/i18n/names';

import { listCategories } from '../categories';
import { among } from '../conditions';
import type { Reader, Writer } from '../database';
import { findItems } from './items';
import { items } from '../schema/stock';
import { likelyCategories } from '../shopping/filing';
import { type Snapshot, takeSnapshot } from '../snapshot';
import { updateMany } from '../update-many';

const MOST_OFFERED = 500;

/** Its Finish trip will file it. */
const awaitsTrip = sql`${items.id} IN (SELECT item_id FROM list_lines WHERE trip_id IS NULL AND item_id IS NOT NULL)`;

/** The unfiled items that have a likely category, each with that and its usual place. */
export async function listFilingOffer(reader: Reader, language: Language): Promise<Filing[]> {
  const unfiled = await reader.db
    .select({ id: items.id, name: items.name, unit: items.unit, placeId: items.placeId })
    .from(items)
    .where(and(isNull(items.categoryId), eq(items.leftUnfiled, false), not(awaitsTrip)))
    .orderBy(items.searchText)
    .limit(MOST_OFFERED);
  if (unfiled.length === 0) return [];

  const categoryIds = await likelyCategories(reader, unfiled);
  const places = await listCategories(reader, 'place');
  return unfiled.flatMap((item, index) => {
    const categoryId = categoryIds[index];
    if (!categoryId) return [];
    const place = factsOf(item.name, item.unit, language)?.place;
    return { ...item, categoryId, placeId: item.placeId ?? (place ? categoryIdFor(place, places) : null) };
  });
}

/** Files the items as offered, or with `accepted` false leaves them unfiled for good. */
export async function answerFilingOffer(
  writer: Writer,
  offer: readonly Filing[],
  accepted: boolean,
): Promise<Snapshot | null> {
  const ids = offer.map(({ id }) => id);
  const open = new Set(
    (await findItems(writer, ids)).flatMap((item) => (item.categoryId || item.leftUnfiled ? [] : item.id)),
  );
  if (open.size === 0) return null;
  const snapshot = await takeSnapshot(writer, [items, among(items.id, [...open])]);
  await updateMany(
    writer,
    items,
    offer
      .filter(({ id }) => open.has(id))
      .map(({ id, categoryId, placeId }) =>
        accepted ? { id, categoryId, placeId } : { id, leftUnfiled: true },
      ),
  );
  return snapshot;
}
