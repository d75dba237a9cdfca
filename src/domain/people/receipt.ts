import { type Day, isDay } from '@/utils/days';
import type { Time } from '@/utils/local-time';
import { tidy } from '@/utils/text';

import { LIMITS } from '../limits';
import { decimalsOf, isCurrency, type Money } from '../money';
import { type DecimalMark, fixedNumber } from '../typed-number';

// The last line of a finished trip's text: `Total (Lidl): 23.40 EUR, 2027-01-09 10:31. Paid by: Ben`.
// Only its two labels are translated, so it reads back in every language.

const RECEIPT =
  /^\p{L}{1,20}(?: \((.{1,80})\))?: (\d{1,12})(?:[.,](\d{1,4}))? ([A-Z]{3}), (\d{4}-\d\d-\d\d) (\d\d:\d\d)(?:\. [^:]{1,20}: (.{1,80}))?$/u;

export interface Receipt {
  shop: string | null;
  /** In minor units of its own currency. */
  amount: Money;
  currency: string;
  date: Day;
  /** Of the last purchase. It tells two trips of one day and total apart. */
  time: Time;
  payer: string | null;
}

export interface PastedReceipt extends Receipt {
  /** The id of the entry that records it, which is how it is recorded only once. */
  id: string;
  source: string;
}

export interface ReceiptOffer extends PastedReceipt {
  status: 'new' | 'recorded' | 'trashed';
}

export function receiptText(
  { shop, amount, currency, date, time, payer }: Receipt,
  { total, paidBy, mark }: { total: string; paidBy: string; mark: DecimalMark },
): string {
  const sum = `${fixedNumber(amount, decimalsOf(currency), mark)} ${currency}`;
  return `${total}${shop ? ` (${shop})` : ''}: ${sum}, ${date} ${time}${payer ? `. ${paidBy}: ${payer}` : ''}`;
}

/** Null for any other line. */
export function readReceipt(source: string): PastedReceipt | null {
  const [, shop = null, whole, fraction = '', currency = '', date = '', time = '', payer = null] =
    RECEIPT.exec(source) ?? [];
  if (!whole || !isCurrency(currency) || !isDay(date) || fraction.length > decimalsOf(currency)) return null;
  const amount = Number(whole + fraction.padEnd(decimalsOf(currency), '0'));
  if (amount === 0 || amount > LIMITS.amount) return null;
  const id = `receipt-${date}-${time}-${amount}-${currency}`;
  return { id, source, shop, amount, currency, date, time, payer };
}

export function receiptsIn(text: string): PastedReceipt[] {
  const read = text
    .split(/[\n\r\v\f\u2028\u2029]/)
    .flatMap((line) => (line.includes(':') && readReceipt(tidy(line))) || []);
  return [...new Map(read.map((receipt) => [receipt.id, receipt])).values()];
}
