import type { Priced } from '../price';
import type { NewLine } from './line';
import { type Packed, quantityMeant } from './resolved';
import type { Holding } from '../stock/holding';
import type { Item, Named } from '../stock/item';

/** Something that is offered while a name is typed: from stock, from an earlier list or from the catalogue. */
export interface Suggestion extends Named, Packed, Priced, Pick<Item, 'categoryId' | 'picture'> {
  /** Null for what only the catalogue knows. */
  atHome: Holding | null;
}

/** A half-typed line, with the suggestion's name and what else it left open. */
export function completedBy(suggestion: Suggestion, { quantity, unit, omits, note, shop }: NewLine): NewLine {
  const line = { name: suggestion.name, quantity, unit, note, shop };
  if (!omits || !suggestion.atHome) return { ...line, omits };
  return { ...line, unit: suggestion.unit, quantity: quantityMeant({ quantity, omits }, suggestion) };
}
