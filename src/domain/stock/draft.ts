import type { Day } from '@/utils/days';

import { tidyTags } from '../field-rules';
import { LIMITS } from '../limits';
import { RuleError } from '../rule-error';
import { type Holding, holdingOf, resize } from './holding';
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
export function holdingAfterEdit(before: Holding, { quantity, expiryDate }: ItemDraft): Holding {
  const resized = resize(before, quantity);
  const [pack, ...others] = before.packs;
  if (others.length > 0 || expiryDate === undefined || expiryDate === expiryOf(before)) return resized;

  if (expiryDate !== null && quantity === 0) {
    throw new RuleError('stock.errors.dateWithoutStock', { field: 'expiryDate' });
  }
  const part = pack && pack.quantity < before.quantity ? resized.packs[0] : undefined;
  return { quantity, packs: holdingOf({ expiryDate, quantity: part?.quantity ?? quantity }).packs };
}

/** Two items as one, under the spelling that was there first. Where both say something, the edited one wins. */
export function mergedItem(edited: Item, other: Item): Item {
  const { price, priceQuantity } = edited.price === null ? other : edited;
  return {
    id: edited.id,
    name: other.name,
    unit: other.unit,
    quantity: edited.quantity + other.quantity,
    categoryId: edited.categoryId ?? other.categoryId,
    placeId: edited.placeId ?? other.placeId,
    shop: other.shop ?? edited.shop,
    picture: other.picture ?? edited.picture,
    minStock: edited.minStock ?? other.minStock,
    purchaseDate: edited.purchaseDate ?? other.purchaseDate,
    price,
    priceQuantity,
    usageCount: Math.min(MOST_USES, edited.usageCount + other.usageCount),
    favourite: edited.favourite || other.favourite,
    tags: tidyTags([...other.tags, ...edited.tags]).slice(0, LIMITS.tags),
  };
}
