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
  currencies: readonly string[];
}

const NO_CURRENCY: readonly string[] = [];
const LONGEST_AMOUNT = 40;
const PLAIN = /^-?\d+([.,]\d+)?$/;
const SCIENTIFIC = /^-?\d(\.\d+)?e[-+]0?\d$/i;
const WRITTEN = /^(\D*?)([.,]?\d(?:[\d.,' ]*\d)?)(\D*)$/;
const MINUS = /[-‐−–—▲△(]|\bdr\b/;

/** The currencies that a sign, a word or a code can mean. Empty for any other text. */
export function currenciesOf(text: string): string[] {
  const code = text.toUpperCase();
  return CURRENCY_SIGNS.get(foldKey(text)) ?? (code.length === 3 && isCurrency(code) ? [code] : []);
}

/** Reads `-12.50`, `12,50 €`, `(12.50)`, `12.50-`, `12.50 DR`, `12.50 D` and `12,–`. Null for anything else. */
export function writtenAmountOf(cell: string): WrittenAmount | null {
  if (cell === '' || cell.length > LONGEST_AMOUNT) return null;
  if (PLAIN.test(cell)) {
    const negative = cell[0] === '-';
    return { digits: negative ? cell.slice(1) : cell, negative, credit: false, currencies: NO_CURRENCY };
  }
  if (!/[\d０-９]/.test(cell)) return null;
  if (SCIENTIFIC.test(cell)) return writtenAmountOf(Number(cell).toFixed(4));
  const text = foldKey(cell)
    .replaceAll('’', "'")
    .replace(/([.,]\d\d) ?([cd])$/, '$1 $2r')
    .replace(/(\d)[.,][-–]+|([a-z])\./g, '$1$2');
  const [, before = '', digits, after = ''] = WRITTEN.exec(text) ?? [];
  if (digits === undefined) return null;

  const beside = `${before} ${after}`;
  const sign = beside.replace(/\b[cd]r\b|[-‐−–—▲△()+ ]/g, '');
  const currencies = currenciesOf(sign);
  if (sign !== '' && currencies.length === 0) return null;
  return { digits, negative: MINUS.test(beside), credit: /\+|\bcr\b/.test(beside), currencies };
}

/** Splits `150.00 (40.00 refunded)` into the amount and the remark, which is blank if it has none. */
export function withoutRemark(cell: string): [amount: string, remark: string] {
  const last = cell[cell.length - 1];
  if ((last !== ')' && last !== '）') || cell.length > 2 * LONGEST_AMOUNT) return [cell, ''];
  const [, amount, remark] = /^(\D*\d[^(（]*)[(（](.+).$/.exec(cell) ?? [];
  if (amount === undefined || remark === undefined) return [cell, ''];
  return writtenAmountOf(amount + remark) && /^\D+$/.test(remark)
    ? [amount + remark, '']
    : [amount.trim(), remark];
}

export const amountIn = (cell: string): WrittenAmount | null => writtenAmountOf(withoutRemark(cell)[0]);

// Groups of three, or India's groups of two before the last three.
const SPELLED: Record<DecimalMark, RegExp> = {
  '.': /^(\d*|[1-9]\d{0,2}(?:[,' ]\d{2,3})*[,' ]\d{3})(?:\.(\d*))?$/,
  ',': /^(\d*|[1-9]\d{0,2}(?:[.' ]\d{2,3})*[.' ]\d{3})(?:,(\d*))?$/,
};

/**
 * The mark under which most of a column reads. When that leaves both, as `1.250` does, the currency
 * decides, or else the mark that is `usual` in such a file. Null if that would give three decimals.
 */
export function decimalMarkOf(
  amounts: readonly WrittenAmount[],
  decimals: number,
  usual: DecimalMark,
): DecimalMark | null {
  const readable = (mark: DecimalMark): number =>
    amounts.filter(({ digits }) => SPELLED[mark].test(digits)).length;
  const lead = readable('.') - readable(',');
  if (lead !== 0) return lead > 0 ? '.' : ',';
  const holds = (mark: DecimalMark): boolean => amounts.some(({ digits }) => digits.includes(mark));
  if (decimals === 0) return holds('.') ? ',' : '.';
  if (decimals === 3) return holds(',') ? ',' : '.';
  return holds(usual) ? null : usual;
}

/** Rounded half up, as a formula's result must be. Null when the digits do not fit the mark or the limit. */
export function moneyOf({ digits }: WrittenAmount, mark: DecimalMark, decimals: number): Money | null {
  // Most amounts have just the currency's decimals and no other mark, and need no pattern.
  const at = digits.length - decimals - 1;
  const units = digits[at] === mark ? Number(digits.slice(0, at) + digits.slice(at + 1)) : NaN;
  if (units <= LIMITS.amount && (mark === ',' ? !digits.includes('.') : digits.indexOf('.') === at))
    return units;

  // A sheet that two people keep may have both marks, and one or two decimals leave no doubt.
  const other = /[.,]\d\d?$/.test(digits) ? SPELLED[mark === '.' ? ',' : '.'] : undefined;
  const parts = SPELLED[mark].exec(digits) ?? other?.exec(digits);
  if (!parts) return null;
  const whole = parts[1] ?? '';
  const fraction = (parts[2] ?? '').padEnd(decimals, '0');
  const cut = Number((whole.length > 4 ? whole.replace(/\D/g, '') : whole) + fraction.slice(0, decimals));
  const amount = fraction.charAt(decimals) >= '5' ? cut + 1 : cut;
  return amount > LIMITS.amount ? null : amount;
}
