import type { Aisle, Facts } from '../good';

type Keeping = Partial<Facts['keeps'] & Pick<Facts, 'place' | 'durable'>>;

/** Kinds of goods that share an aisle and keep alike, each with its picture. */
export function shelf<Kind extends string>(
  aisle: Aisle,
  { place = null, fresh = null, opened = null, frozen = null, durable = false }: Keeping,
  pictures: Record<Kind, string | null>,
): Record<Kind, Facts> {
  const keeps = { fresh, opened, frozen };
  return Object.fromEntries(
    Object.entries(pictures).map(([kind, picture]) => [kind, { aisle, picture, place, keeps, durable }]),
  ) as Record<Kind, Facts>;
}
