import { LIMITS } from '../limits';
import { decimalsOf, divideRounded, type Money } from '../money';
import { type DecimalMark, fixedNumber, type NumberMarks, parseSum, tooLarge } from '../typed-number';
import { type Expense, type ExpenseDraft, PAID_AT_HOME } from './expense';

/** A foreign currency, and what one unit of it costs in the household's, as an exact decimal. */
export interface Exchange {
  currency: string;
  rate: string;
}

/** What an expense says of money. */
export type Paid = Pick<Expense, 'amount' | 'originalAmount' | 'originalCurrency' | 'rate'>;

export const exchangeOf = ({ originalCurrency, rate }: ExpenseDraft): Exchange | null =>
  originalCurrency && rate ? { currency: originalCurrency, rate } : null;

/** A foreign amount in the household's minor units: rounded half up, and never to zero. */
export function converted(original: number, { currency, rate }: Exchange, decimals: number): Money {
  const [whole = '', fraction = ''] = rate.split('.');
  const product = BigInt(original) * BigInt(whole + fraction) * BigInt(10 ** decimals);
  const amount = divideRounded(product, BigInt(`1${'0'.repeat(fraction.length + decimalsOf(currency))}`));
  return Math.max(Math.sign(original), amount);
}

/** What the keypad's line starts with: the amount in the currency that it was paid in. */
export function typedAmountOf(
  { amount, originalAmount, originalCurrency }: ExpenseDraft,
  mark: DecimalMark,
  decimals: number,
): string {
  if (originalAmount && originalCurrency)
    return fixedNumber(originalAmount, decimalsOf(originalCurrency), mark);
  return typeof amount === 'number' ? fixedNumber(amount, decimals, mark) : '';
}

/** Reads the keypad's line, in a foreign currency or with null in the household's. Throws a `RuleError`. */
export function readPaid(
  typed: string,
  exchange: Exchange | null,
  marks: NumberMarks,
  decimals: number,
): Paid {
  if (!exchange) return { amount: parseSum(typed, marks, decimals), ...PAID_AT_HOME };
  const originalAmount = parseSum(typed, marks, decimalsOf(exchange.currency));
  const amount = converted(originalAmount, exchange, decimals);
  if (amount > LIMITS.amount) throw tooLarge(LIMITS.amount, decimals);
  return { amount, originalAmount, originalCurrency: exchange.currency, rate: exchange.rate };
}

/** An edit that leaves the foreign amount and rate alone keeps the ledger's, which a split may have rounded. */
export const keepingAmount = (paid: Paid, before: ExpenseDraft): Paid =>
  paid.rate &&
  paid.rate === before.rate &&
  paid.originalAmount === before.originalAmount &&
  paid.originalCurrency === before.originalCurrency
    ? { ...paid, amount: before.amount ?? paid.amount }
    : paid;
