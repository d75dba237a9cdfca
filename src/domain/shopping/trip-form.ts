import { z } from 'zod';

import type { Day } from '@/utils/days';

import type { FieldRules } from '../field-rules';
import type { Money } from '../money';
import type { Sharing } from '../people/sharing';
import { costOf } from '../price';
import { RuleError } from '../rule-error';
import type { LineEdit, SettledLine, Trip, TripLine } from './trip';
import { isOldPrice, priceOf, type PriceReading, UNPRICED } from './trip-prices';
import { type EarlierStock, earlierStockOf, usualDateOf } from './trip-stock';
import { answerTo, type Doubt } from '../stock/check';

export type TypedTrip = {
  /** By the line's id. */
  edits: Record<string, LineEdit | undefined>;
  /** The user's own answers to whether an item's earlier stock is gone, by its id. */
  gone: Record<string, boolean | undefined>;
  /** Whether other stock that is past its estimated date goes too. */
  clearsOverdue: boolean;
  date: Day | null;
  shop: string;
  recordsExpense: boolean;
  receipt: string;
  categoryId: string;
  sharing?: Sharing;
  note: string;
  /** Of the receipt. */
  photos: string[];
};

type ReadTrip = Omit<TypedTrip, 'date' | 'shop' | 'receipt' | 'note'> & {
  date: Day;
  shop: string | null;
  receipt: Money | null;
  note: string | null;
};

export const tripSchema = (rules: FieldRules): z.ZodType<ReadTrip, TypedTrip> =>
  z.object({
    edits: z.custom<TypedTrip['edits']>(),
    gone: z.custom<TypedTrip['gone']>(),
    clearsOverdue: z.boolean(),
    date: rules.day,
    shop: rules.optionalName,
    recordsExpense: z.boolean(),
    receipt: rules.optionalAmount,
    categoryId: z.string(),
    sharing: z.custom<Sharing>().optional(),
    note: rules.memo,
    photos: z.array(z.string()),
  });

export const includedOf = (lines: readonly TripLine[], edits: TypedTrip['edits']): TripLine[] =>
  lines.filter(({ id }) => !edits[id]?.leftOut);

/** What the lines come to while they are being typed. */
export function tallyOf(
  lines: readonly TripLine[],
  edits: TypedTrip['edits'],
  reading: PriceReading,
): { included: number; unpriced: number; sum: Money } {
  const goods = includedOf(lines, edits).map((line) => ({
    quantity: line.quantity,
    ...priceOf(line, edits[line.id], reading),
  }));
  return {
    included: goods.length,
    unpriced: goods.filter(({ price }) => price === null).length,
    sum: costOf(goods),
  };
}

/** The earlier stock of the items in this trip. */
export function earlierStockIn(
  lines: readonly TripLine[],
  leftOutIds: readonly string[],
  day: Day,
): EarlierStock[] {
  const itemIds = new Set(lines.flatMap(({ id, itemId }) => (leftOutIds.includes(id) ? [] : itemId)));
  return earlierStockOf(lines, day).filter(({ item }) => itemIds.has(item.id));
}

export const leftOutIdsOf = (edits: TypedTrip['edits']): string[] =>
  Object.keys(edits).filter((id) => edits[id]?.leftOut);

interface Shown {
  lines: readonly TripLine[];
  /** Other stock that is past its estimated date. */
  overdue: readonly Doubt[];
  usualDates: boolean;
}

/** What Save records: all that the form shows. */
export function tripOf(read: ReadTrip, { lines, overdue, usualDates }: Shown, reading: PriceReading): Trip {
  const { edits, gone, clearsOverdue, date, shop, sharing, recordsExpense, ...expense } = read;
  // Last time's prices count as paid only where they make up the expense.
  const sumsPrices = recordsExpense && expense.receipt === null;

  const settled = (line: TripLine): SettledLine => {
    const edit = edits[line.id];
    const { problem, ...priced } = priceOf(line, edit, reading);
    if (problem) throw new RuleError('trip.badPrice', { values: { name: line.name, problem } });
    const estimated = usualDates && edit?.expiryDate === undefined;
    return {
      id: line.id,
      ...(sumsPrices || !isOldPrice(line, edit) ? priced : UNPRICED),
      expiryDate: estimated ? usualDateOf(line, date) : (edit?.expiryDate ?? null),
      estimated,
      usualPlaceId: line.usualPlaceId,
    };
  };

  const answers = earlierStockIn(lines, leftOutIdsOf(edits), date)
    .filter(({ item, likelyGone }) => likelyGone || gone[item.id])
    .map((stock) => answerTo(stock, gone[stock.item.id] ?? true));
  return {
    date,
    shop,
    lines: includedOf(lines, edits).map(settled),
    earlier: [...answers, ...(clearsOverdue ? overdue.map((doubt) => answerTo(doubt, true)) : [])],
    sharing,
    expense: recordsExpense ? expense : null,
  };
}
