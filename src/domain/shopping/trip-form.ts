import { z } from 'zod';

import type { Day } from '@/utils/days';

import type { FieldRules } from '../field-rules';
import type { Money } from '../money';
import { costOf, type Priced } from '../price';
import type { Quantity } from '../quantity';
import type { Trip } from './trip';

type TypedTripLine = {
  id: string;
  included: boolean;
  quantity: Quantity;
  price: string;
  priceQuantity: Quantity;
  expiryDate: Day | null;
};

export type TypedTrip = {
  lines: TypedTripLine[];
  date: Day | null;
  recordsExpense: boolean;
  receipt: string;
  categoryId: string;
  note: string;
};

const pricedAs = (price: Money | null, priceQuantity: Quantity): Priced => ({
  price,
  priceQuantity: price === null ? null : priceQuantity,
});

export const tripSchema = (rules: FieldRules): z.ZodType<Trip, TypedTrip> =>
  z
    .object({
      lines: z.array(
        z.object({
          id: z.string(),
          included: z.boolean(),
          quantity: z.number(),
          price: rules.optionalAmount,
          priceQuantity: z.number(),
          expiryDate: rules.optionalDay,
        }),
      ),
      date: rules.day,
      recordsExpense: z.boolean(),
      receipt: rules.optionalAmount,
      categoryId: z.string(),
      note: rules.memo,
    })
    .transform(({ lines, date, recordsExpense, ...expense }) => ({
      date,
      lines: lines
        .filter(({ included }) => included)
        .map(({ id, price, priceQuantity, expiryDate }) => ({
          id,
          expiryDate,
          ...pricedAs(price, priceQuantity),
        })),
      expense: recordsExpense ? expense : null,
    }));

/** A price while it is being typed. One that cannot be read yet counts as none. */
export const priceSoFar = ({ price, priceQuantity }: TypedTripLine, rules: FieldRules): Priced =>
  pricedAs(rules.optionalAmount.safeParse(price).data ?? null, priceQuantity);

interface Tally {
  included: number;
  unpriced: number;
  sum: Money;
  receipt: Money | null;
}

/** What the form comes to while it is being typed. */
export function tallyOf({ lines, receipt }: Pick<TypedTrip, 'lines' | 'receipt'>, rules: FieldRules): Tally {
  const goods = lines
    .filter(({ included }) => included)
    .map((line) => ({ ...line, ...priceSoFar(line, rules) }));
  return {
    included: goods.length,
    unpriced: goods.filter(({ price }) => price === null).length,
    sum: costOf(goods),
    receipt: rules.optionalAmount.safeParse(receipt).data ?? null,
  };
}
