import { LIMITS } from './limits';
import type { Money } from './money';
import { QUANTITY_DECIMALS, type Quantity } from './quantity';
import { RuleError } from './rule-error';

export type DecimalMark = '.' | ',';

/** How the user's language writes numbers. */
export interface NumberMarks {
  decimal: DecimalMark;
  group: string;
}

interface Digits {
  whole: string;
  fraction: string;
  /** A mark that stands alone before three digits, as in `1.250`, and so might be grouping. */
  doubtfulMark?: string;
}

const PLAIN = /^(\d*)(?:([.,])(\d*))?$/;
// Groups of three, or India's groups of two before the last three.
const GROUPED = /^([1-9]\d{0,2}([.,' ])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d*))?$/;

function splitDigits(typed: string): Digits {
  const text = typed.normalize('NFKC').replace(/。/g, '.').replace(/、/g, ',').replace(/’/g, "'").trim();
  if (/^[-−–]/.test(text)) throw new RuleError('errors.negative');

  const plain = /\d/.test(text) ? PLAIN.exec(text) : null;
  if (plain) {
    const [, whole = '', mark, fraction = ''] = plain;
    return { whole, fraction, doubtfulMark: GROUPED.test(text) ? mark : undefined };
  }
  const grouped = GROUPED.exec(text);
  if (!grouped) throw new RuleError('errors.notANumber');
  const [, whole = '', , fraction = ''] = grouped;
  return { whole: whole.replace(/\D/g, ''), fraction };
}

const withoutTrailingZeros = (fraction: string): string => fraction.replace(/0+$/, '');

export const tooLarge = (limit: number, decimals: number): RuleError =>
  new RuleError('errors.tooLarge', { values: { limit: limit / 10 ** decimals } });

function scale(whole: string, fraction: string, decimals: number, limit: number): number {
  const significant = withoutTrailingZeros(fraction);
  if (significant.length > decimals) {
    throw new RuleError(decimals === 0 ? 'errors.noDecimals' : 'errors.tooManyDecimals', {
      values: { limit: decimals },
    });
  }
  const value = Number(whole + significant.padEnd(decimals, '0'));
  if (value > limit) throw tooLarge(limit, decimals);
  return value;
}

const ambiguous = ({ whole, fraction }: Digits, marks: NumberMarks): RuleError =>
  new RuleError('errors.ambiguousNumber', {
    values: { large: whole + fraction, small: plainNumber(Number(whole + fraction), 3, marks.decimal) },
  });

/** Reads an amount as people type it, with either decimal mark. Throws a `RuleError` that says why not. */
export function parseMoney(typed: string, marks: NumberMarks, decimals: number): Money {
  const digits = splitDigits(typed.replace(/^\s*[$€£¥￥₩₹]|[$€£¥￥₩₹円元원]\s*$/g, ''));
  const { whole, fraction, doubtfulMark } = digits;
  if (doubtfulMark === marks.group) return scale(whole + fraction, '', decimals, LIMITS.amount);
  const amount = scale(whole, fraction, decimals, LIMITS.amount);
  if (doubtfulMark && decimals < 3) throw ambiguous(digits, marks);
  return amount;
}

/** Whether an amount was typed with a plus or a minus in it. */
export const isSum = (typed: string): boolean => /\d.*[-−–+]/.test(typed.normalize('NFKC'));

/** Like `parseMoney`, but it adds and subtracts: `12+3.50`. An operator at the end is passed over. */
export function parseSum(typed: string, marks: NumberMarks, decimals: number): Money {
  const text = typed.normalize('NFKC').trim();
  if (text === '') throw new RuleError('errors.required');
  const [first = '', ...rest] = text.replace(/(.)[-−–+]$/, '$1').split(/(?=[-−–+])/);
  const total = rest.reduce(
    (sum, term) => sum + (term.startsWith('+') ? 1 : -1) * parseMoney(term.slice(1), marks, decimals),
    parseMoney(first.replace(/^\+/, ''), marks, decimals),
  );
  if (total < 0) throw new RuleError('ledger.keypad.belowZero');
  if (total > LIMITS.amount) throw tooLarge(LIMITS.amount, decimals);
  return total;
}

const RATE_DECIMALS = 8;
const HIGHEST_RATE = 10_000_000;

/** Reads a rate of exchange into an exact decimal with a point. As with a quantity, German `1.250` is refused. */
export function parseRate(typed: string, marks: NumberMarks): string {
  const digits = splitDigits(typed);
  if (digits.doubtfulMark === marks.group) throw ambiguous(digits, marks);
  const rate = scale(digits.whole, digits.fraction, RATE_DECIMALS, HIGHEST_RATE * 10 ** RATE_DECIMALS);
  if (rate === 0) throw new RuleError('errors.notPositive');
  return plainNumber(rate, RATE_DECIMALS, '.');
}

/** Reads a quantity. It has three decimals, so German `1.250` could be either and is refused. */
export function parseQuantity(typed: string, marks: NumberMarks): Quantity {
  const digits = splitDigits(typed);
  if (digits.doubtfulMark === marks.group) throw ambiguous(digits, marks);
  return scale(digits.whole, digits.fraction, QUANTITY_DECIMALS, LIMITS.quantity);
}

/** A scaled integer, not negative, with all its decimals and no grouping: 1250 with two is `12.50`. */
export function fixedNumber(value: number, decimals: number, mark: DecimalMark): string {
  const digits = String(value).padStart(decimals + 1, '0');
  return decimals === 0 ? digits : digits.slice(0, -decimals) + mark + digits.slice(-decimals);
}

/** Like `fixedNumber`, without trailing zeros: 1500 with three decimals is `1.5`. */
export function plainNumber(value: number, decimals: number, mark: DecimalMark): string {
  const [whole = '', fraction = ''] = fixedNumber(value, decimals, mark).split(mark);
  const significant = withoutTrailingZeros(fraction);
  return significant ? whole + mark + significant : whole;
}
