import { z } from 'zod';

import type { FieldRules } from '../field-rules';
import type { Money } from '../money';
import { type Division, MOST_SHARES, sharesOf } from './division';
import type { Person } from './person';
import { divisionAmong } from './sharing';

export const SPLIT_MODES = ['equally', 'shares', 'amounts', 'none'] as const;
export type SplitMode = (typeof SPLIT_MODES)[number];

/** A division as its form holds it, with a row for each person. Every mode keeps its values while another is chosen. */
export interface TypedDivision {
  mode: SplitMode;
  rows: { included: boolean; shares: string; amount: string }[];
  remembers: boolean;
}

export function modeOf(division: Division | null): SplitMode {
  if (!division) return 'none';
  if (division.exact) return 'amounts';
  return new Set(division.weights.map(([, weight]) => weight)).size > 1 ? 'shares' : 'equally';
}

export function typedDivisionOf(
  division: Division,
  people: readonly Person[],
  amount: Money | null,
  typedMoney: (amount: Money | null) => string,
): TypedDivision {
  const mode = modeOf(division);
  const weights = mode === 'amounts' && amount ? sharesOf(amount, division) : new Map(division.weights);
  const rows = people.map(({ id }) => ({
    included: weights.has(id),
    shares: String(mode === 'shares' ? (weights.get(id) ?? 0) : Number(weights.has(id))),
    amount: mode === 'amounts' ? typedMoney(weights.get(id) ?? null) : '',
  }));
  return { mode, rows, remembers: false };
}

/** Only the chosen mode's fields are checked, and a blank one counts as 0. */
export const divisionSchema = (
  rules: FieldRules,
  people: readonly Person[],
): z.ZodType<{ division: Division | null; remembers: boolean }, TypedDivision> =>
  z
    .custom<TypedDivision>()
    .transform(({ mode, rows, remembers }) => ({
      mode,
      remembers,
      rows: rows.map(({ included, shares, amount }) => ({
        shares: mode === 'shares' ? shares.trim() || '0' : String(Number(included)),
        amount: mode === 'amounts' ? amount : '',
      })),
    }))
    .pipe(
      z.object({
        mode: z.custom<SplitMode>(),
        remembers: z.boolean(),
        rows: z.array(
          z.object({ shares: rules.wholeNumber(0, MOST_SHARES), amount: rules.optionalAmountOrZero }),
        ),
      }),
    )
    .transform(({ mode, rows, remembers }) => {
      if (mode === 'none') return { division: null, remembers };
      const exact = mode === 'amounts';
      const weights = rows.map(({ amount, shares }) => (exact ? amount : shares));
      const division = divisionAmong(people.map((person, index) => [person, weights[index] ?? 0]));
      return { division: exact ? { ...division, exact } : division, remembers };
    });
