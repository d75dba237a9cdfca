import type { Facts } from '@/domain/goods/good';
import type { Named } from '@/domain/stock/item';
import { factsOf, type Keeping, keepingOf } from '@/domain/stock/keeping';
import type { ItemWithPast } from '@/domain/stock/probably-gone';
import { useCategories } from '@/hooks/use-categories';
import { useFormat } from '@/hooks/use-settings';
import { categoryIdFor } from '@/i18n/names';

export interface HouseholdGoods {
  find(named: Named): Facts | null;
  /** Null if the household has no such place. */
  placeId(place: Facts['place'] | undefined): string | null;
  keeping(item: Pick<ItemWithPast, 'name' | 'unit' | 'placeId' | 'shelfLife'>): Keeping;
}

/** The catalogue of goods, in the household's language and with its places. Undefined while those load. */
export function useGoods(): HouseholdGoods | undefined {
  const { language } = useFormat();
  const places = useCategories('place');
  if (!places) return undefined;
  const freezerId = categoryIdFor('freezer', places);
  return {
    find: ({ name, unit }) => factsOf(name, unit, language),
    placeId: (place) => (place ? categoryIdFor(place, places) : null),
    keeping: ({ name, unit, placeId, shelfLife }) =>
      keepingOf(shelfLife, factsOf(name, unit, language), placeId !== null && placeId === freezerId),
  };
}
