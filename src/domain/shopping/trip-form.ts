import { z } from 'zod';

import type { Day } from '@/utils/days';

import type { FieldRules } from '../field-rules';
import type { Money } from '../money';
import { costOf, defaultPriceQuantity, type Priced } from '../price';
import { ONE, type Quantity } from '../quantity';
import { RuleError } from '../rule-error';
import type { SettledLine, Trip, TripLine } from './trip';
import { type EarlierStock, earlierStockOf, usualDateOf } from './trip-stock';
import { answerTo, type Doubt } from '../stock/check';

/** What the user changed on a line. The rest follows the line, so lines may come and go under the form. */
export interface LineEdit {
  leftOut?: boolean;
  price?: string;
  priceQuantity?: Quantity;
  /** Null refuses the usual date too. */
  expiryDate?: Day | null;
}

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
  note: string;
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
    note: rules.memo,
  });

const UNPRICED: Priced = { price: null, priceQuantity: null };

/** The quantity that a price typed on this line is for. */
export function priceQuantityOf(line: TripLine, edit: LineEdit | undefined, lineTotals: boolean): Quantity {
  const usual = line.priceQuantity ?? defaultPriceQuantity(line.unit, line.quantity);
  return edit?.priceQuantity ?? (lineTotals ? line.quantity : usual);
}

/** A line's price as it stands. One that cannot be read counts as none, and says why. */
export function priceOf(
  line: TripLine,
  edit: LineEdit | undefined,
  rules: FieldRules,
): Priced & { problem?: string } {
  if (edit?.price === undefined) return { price: line.price, priceQuantity: line.priceQuantity };
  const { data: price, error } = rules.optionalAmount.safeParse(edit.price);
  if (!price) return { ...UNPRICED, problem: error?.issues[0]?.message };

  const priceQuantity = priceQuantityOf(line, edit, false);
  // A total of 2.38 for 2 L is kept as 1.19 per L.
  const each = (price * ONE) / priceQuantity;
  const isTotal = priceQuantity === line.quantity && defaultPriceQuantity(line.unit, line.quantity) === ONE;
  return isTotal && Number.isInteger(each) && each < price
    ? { price: each, priceQuantity: ONE }
    : { price, priceQuantity };
}

/** Whether a line's price is just what it cost last time. */
export const isOldPrice = (line: TripLine, edit: LineEdit | undefined): boolean =>
  line.price !== null && !line.ownPrice && edit?.price === undefined;

export const includedOf = (lines: readonly TripLine[], edits: TypedTrip['edits']): TripLine[] =>
  lines.filter(({ id }) => !edits[id]?.leftOut);

/** What the lines come to while they are being typed. */
export function tallyOf(
  lines: readonly TripLine[],
  edits: TypedTrip['edits'],
  rules: FieldRules,
): { included: number; unpriced: number; sum: Money } {
  const goods = includedOf(lines, edits).map((line) => ({
    quantity: line.quantity,
    ...priceOf(line, edits[line.id], rules),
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
export function tripOf(read: ReadTrip, { lines, overdue, usualDates }: Shown, rules: FieldRules): Trip {
  const { edits, gone, clearsOverdue, date, shop, recordsExpense, ...expense } = read;
  // Last time's prices count as paid only where they make up the expense.
  const sumsPrices = recordsExpense && expense.receipt === null;

  const settled = (line: TripLine): SettledLine => {
    const edit = edits[line.id];
    const { problem, ...priced } = priceOf(line, edit, rules);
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
    expense: recordsExpense ? expense : null,
  };
}
