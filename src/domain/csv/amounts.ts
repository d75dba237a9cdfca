import { foldKey } from '@/utils/text';

import { LIMITS } from '../limits';
import { isCurrency, type Money } from '../money';
import type { DecimalMark } from '../typed-number';
import { CURRENCY_SIGNS } from './cell-words';

/** An amount as a cell writes it. What its marks mean is decided for the whole column. */
export interface WrittenAmount {
  digits: string;
  negative: boolean;
  /** Marked "CR" or with a plus, which is money coming in whatever the column's signs mean. */
  credit: boolean;
  /** What the sign or code beside it can mean. Empty when it has none. */
  currencies: string[];
}

const LONGEST_AMOUNT = 40;
const WRITTEN = /^(\D*?)([.,]?\d(?:[\d.,' ]*\d)?)(\D*)$/;
const MINUS = /[-‐−–—▲△(]|\bdr\b/;
// Groups of three, or India's groups of two before the last three.
const WHOLE = /^(\d*|[1-9]\d{0,2}([.,' ]\d{2,3})*[.,' ]\d{3})$/;

/** The currencies that a sign, a word or a code can mean. Empty for any other text. */
export function currenciesOf(text: string): string[] {
  const code = text.toUpperCase();
  return CURRENCY_SIGNS.get(foldKey(text)) ?? (code.length === 3 && isCurrency(code) ? [code] : []);
}

/** Reads `-12.50`, `12,50 €`, `(12.50)`, `12.50-`, `12.50 DR` and `12,–`. Null for anything else. */
export function writtenAmountOf(cell: string): WrittenAmount | null {
  if (cell.length > LONGEST_AMOUNT) return null;
  const text = foldKey(cell)
    .replaceAll('’', "'")
    .replace(/(\d)[.,][-–]+|([a-z])\./g, '$1$2');
  const [, before = '', digits, after = ''] = WRITTEN.exec(text) ?? [];
  if (digits === undefined) return null;

  const beside = `${before} ${after}`;
  const sign = beside.replace(/\b[cd]r\b|[-‐−–—▲△()+ ]/g, '');
  const currencies = currenciesOf(sign);
  if (sign !== '' && currencies.length === 0) return null;
  return { digits, negative: MINUS.test(beside), credit: /\+|\bcr\b/.test(beside), currencies };
}

export const isZero = ({ digits }: WrittenAmount): boolean => !/[1-9]/.test(digits);

function split(digits: string, mark: DecimalMark): [whole: string, fraction: string] | null {
  const [whole = '', fraction = '', extra] = digits.split(mark);
  return extra === undefined && WHOLE.test(whole) && /^\d*$/.test(fraction) ? [whole, fraction] : null;
}

/**
 * The mark under which most of a column reads. When that leaves both, as `1.250` does, a mark is
 * grouping unless the currency has three decimals.
 */
export function decimalMarkOf(amounts: readonly WrittenAmount[], decimals: number): DecimalMark {
  const readable = (mark: DecimalMark): number => amounts.filter(({ digits }) => split(digits, mark)).length;
  const lead = readable('.') - readable(',');
  if (lead !== 0) return lead > 0 ? '.' : ',';
  return amounts.some(({ digits }) => digits.includes(decimals === 3 ? ',' : '.')) ? ',' : '.';
}

/** Null when the digits do not fit the mark, the currency's decimals or the limit. Nothing is rounded. */
export function moneyOf({ digits }: WrittenAmount, mark: DecimalMark, decimals: number): Money | null {
  const [whole, fraction = ''] = split(digits, mark) ?? [];
  if (whole === undefined || /[1-9]/.test(fraction.slice(decimals))) return null;
  const amount = Number(whole.replace(/\D/g, '') + fraction.slice(0, decimals).padEnd(decimals, '0'));
  return amount > LIMITS.amount ? null : amount;
}
