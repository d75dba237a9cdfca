import type { Day } from '@/utils/days';

import type { FieldRules } from '../field-rules';
import { LIMITS } from '../limits';
import type { DecimalMark } from '../typed-number';

/** What every form on the keypad holds. */
export interface KeypadFields {
  amount: string;
  date: Day | null;
  note: string;
}

export const keypadRules = (
  rules: FieldRules,
): { amount: FieldRules['amount']; date: FieldRules['day']; note: FieldRules['memo'] } => ({
  amount: rules.amount,
  date: rules.day,
  note: rules.memo,
});

/** A digit, the decimal mark or backspace. */
export type Key = number | 'mark' | 'erase';

/** The amount's text after a key. A key that would make it an invalid amount changes nothing. */
export function afterKey(typed: string, key: Key, mark: DecimalMark, decimals: number): string {
  if (key === 'erase') return typed.slice(0, -1);
  if (key === 'mark') return decimals === 0 || typed.includes(mark) ? typed : (typed || '0') + mark;

  const next = (typed === '0' ? '' : typed) + String(key);
  const [whole = '', fraction = ''] = next.split(mark);
  const tooLarge = Number(whole + fraction.padEnd(decimals, '0')) > LIMITS.amount;
  return fraction.length > decimals || tooLarge ? typed : next;
}
