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

function scale(whole: string, fraction: string, decimals: number, limit: number): number {
  const significant = withoutTrailingZeros(fraction);
  if (significant.length > decimals) {
    throw new RuleError(decimals === 0 ? 'errors.noDecimals' : 'errors.tooManyDecimals', {
      values: { limit: decimals },
    });
  }
  const value = Number(whole + significant.padEnd(decimals, '0'));
  if (value > limit) throw new RuleError('errors.tooLarge', { values: { limit: limit / 10 ** decimals } });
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
