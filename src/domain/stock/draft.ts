import type { Day } from '@/utils/days';
import { lengthOf } from '@/utils/text';

import { tidyTags } from '../field-rules';
import { LIMITS } from '../limits';
import { MOST_PHOTOS } from '../photo';
import { RuleError } from '../rule-error';
import { type Holding, holdingOf } from './holding';
import { expiryOf, type Item, MOST_USES } from './item';

/** An item as its form has it, with one plain expiry date. */
export interface ItemDraft extends Item {
  /** Absent when the user left it alone, or a second Save could give a used-up pack's date to the rest. */
  expiryDate?: Day | null;
}

/**
 * What an item holds once its form is saved. A new date covers the whole quantity, unless it
 * replaces that of a pack that was only a part. Several packs keep their own dates.
 */
export function holdingAfterEdit(before: Holding, resized: Holding, { expiryDate }: ItemDraft): Holding {
  const { quantity } = resized;
  const [pack, ...others] = before.packs;
  if (others.length > 0 || expiryDate === undefined || expiryDate === expiryOf(before)) return resized;

  if (expiryDate !== null && quantity === 0) {
    throw new RuleError('stock.errors.dateWithoutStock', { field: 'expiryDate' });
  }
  const part = pack && pack.quantity < before.quantity ? resized.packs[0] : undefined;
  const dated = { ...resized.packs[0], expiryDate, estimated: false, quantity: part?.quantity ?? quantity };
  return { quantity, packs: holdingOf(dated).packs };
}

/** A serial number or a receipt cannot be had again, so both items' are kept, or the merge is refused. */
function mergedPapers(survivor: Item, other: Item): Pick<Item, 'note' | 'photos'> {
  const note = [...new Set([survivor.note, other.note])].filter(Boolean).join(' · ');
  const photos = [...new Set([...survivor.photos, ...other.photos])];
  if (lengthOf(note) > LIMITS.memo || photos.length > MOST_PHOTOS) {
    throw new RuleError('warranty.tooMuchToMerge', { values: { photos: MOST_PHOTOS, limit: LIMITS.memo } });
  }
  return { note: note || null, photos };
}

/** Two items as one. The survivor keeps what it has, and takes from the other only what it lacks. */
export function mergedItem(survivor: Item, other: Item): Item {
  const { price, priceQuantity } = survivor.price === null ? other : survivor;
  return {
    ...survivor,
    quantity: survivor.quantity + other.quantity,
    categoryId: survivor.categoryId ?? other.categoryId,
    placeId: survivor.placeId ?? other.placeId,
    shop: survivor.shop ?? other.shop,
    picture: survivor.picture ?? other.picture,
    minStock: survivor.minStock ?? other.minStock,
    purchaseDate: survivor.purchaseDate ?? other.purchaseDate,
    warrantyUntil: survivor.warrantyUntil ?? other.warrantyUntil,
    ...mergedPapers(survivor, other),
    price,
    priceQuantity,
    usageCount: Math.min(MOST_USES, survivor.usageCount + other.usageCount),
    favourite: survivor.favourite || other.favourite,
    tags: tidyTags([...survivor.tags, ...other.tags]).slice(0, LIMITS.tags),
  };
}
