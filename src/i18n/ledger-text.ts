import type { TFunction } from 'i18next';

import type { Category } from '@/domain/category';
import type { Exchange } from '@/domain/ledger/exchange';
import type { Entry, Expense } from '@/domain/ledger/expense';
import type { Money } from '@/domain/money';
import type { Sums } from '@/domain/stats/totals';

import type { Format } from './format';
import { categoryName } from './names';

/** In Latin letters. Chinese, Japanese and Korean ones count twice. */
const NOTE_WIDTH = 60;

/** A note's beginning, for a row or a chip. The entry's detail has it whole. */
export function shortNote(note: string): string {
  let width = 0;
  const letters = [...note];
  const end = letters.findIndex((letter) => (width += letter >= '\u2e80' ? 2 : 1) > NOTE_WIDTH);
  return end < 0 ? note : `${letters.slice(0, end).join('').trimEnd()}…`;
}

export const entryTitle = (t: TFunction, { note, category }: Entry): string =>
  note === null ? categoryName(t, category) : shortNote(note);

/** What made an entry, or null if the user typed it. */
export const sourceName = (t: TFunction, { source, income }: Expense): string | null =>
  source === 'manual' ? null : t(`ledger.sources.${income && source === 'bill' ? 'recurring' : source}`);

export const signedMoney = (format: Format, amount: Money): string =>
  (amount > 0 ? '+' : '') + format.money(amount);

/** Income has a plus, and a refund a minus. */
export const amountText = (
  format: Format,
  { amount, income, refund }: { amount: Money; income?: boolean; refund?: boolean },
): string => (income ? signedMoney(format, amount) : format.money(refund ? -amount : amount));

/** What was spent, after any income: `+€2,400.00 · €35.20`. */
export const sumsText = (format: Format, { total, income }: Sums): string =>
  [income > 0 && signedMoney(format, income), (total !== 0 || income === 0) && format.money(total)]
    .filter(Boolean)
    .join(' · ');

export const rateText = (format: Format, rate: string): string => rate.replace('.', format.marks.decimal);

export const exchangeText = (format: Format, { currency, rate }: Exchange): string =>
  `1 ${currency} = ${rateText(format, rate)} ${format.currency}`;

export const budgetName = (t: TFunction, category: Pick<Category, 'id' | 'name'> | null): string =>
  category ? categoryName(t, category) : t('budgets.total');

export const carriedText = (t: TFunction, format: Format, carried: Money): string =>
  t('budgets.carry.carried', { amount: signedMoney(format, carried) });
