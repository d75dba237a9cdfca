import { and, eq } from 'drizzle-orm';

import { type Item, MOST_USES } from '@/domain/stock/item';

import type { Writer } from '../database';
import { requireItem, updateItem } from './items';
import { items } from '../schema/stock';

export const setFavourite = (writer: Writer, id: string, favourite: boolean): Promise<void> =>
  updateItem(writer, id, { favourite });

type CountedUse = Pick<Item, 'id' | 'usageCount'>;

/** Raises the usage count only: the quantity stays. */
export async function countUse(writer: Writer, id: string): Promise<CountedUse> {
  const usageCount = Math.min(MOST_USES, (await requireItem(writer, id)).usageCount + 1);
  await updateItem(writer, id, { usageCount });
  return { id, usageCount };
}

export async function uncountUse({ db }: Writer, { id, usageCount }: CountedUse): Promise<void> {
  await db
    .update(items)
    .set({ usageCount: usageCount - 1 })
    .where(and(eq(items.id, id), eq(items.usageCount, usageCount)));
}
