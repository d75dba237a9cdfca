import type { Day } from '@/utils/days';

import type { FieldRules } from '../field-rules';
import { LIMITS } from '../limits';
import type { DecimalMark } from '../typed-number';

/** What every form on the keypad holds. */
export interface KeypadFields {
  /** An amount, or a sum of several: `12+3.50`. */
  amount: string;
  date: Day | null;
  note: string;
}

export const keypadRules = (
  rules: FieldRules,
): { amount: FieldRules['sum']; date: FieldRules['day']; note: FieldRules['memo'] } => ({
  amount: rules.sum,
  date: rules.day,
  note: rules.memo,
});

export const OPERATORS = { plus: '+', minus: '−' } as const;

/** A digit, the decimal mark, an operator or backspace. */
export type Key = number | 'mark' | keyof typeof OPERATORS | 'erase';

function termAfter(term: string, key: number | 'mark', mark: DecimalMark, decimals: number): string {
  if (key === 'mark') return decimals === 0 || term.includes(mark) ? term : (term || '0') + mark;

  const next = (term === '0' ? '' : term) + String(key);
  const [whole = '', fraction = ''] = next.split(mark);
  const tooLarge = Number(whole + fraction.padEnd(decimals, '0')) > LIMITS.amount;
  return fraction.length > decimals || tooLarge ? term : next;
}

/** The amount's text after a key. A key that would make its last term an invalid amount changes nothing. */
export function afterKey(typed: string, key: Key, mark: DecimalMark, decimals: number): string {
  if (key === 'erase') return typed.slice(0, -1);
  if (key === 'plus' || key === 'minus') return typed && typed.replace(/[-−+.,]$/, '') + OPERATORS[key];
  return typed.replace(/[^-−+]*$/, (term) => termAfter(term, key, mark, decimals));
}
