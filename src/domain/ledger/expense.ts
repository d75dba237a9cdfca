import type { Day } from '@/utils/days';

import type { Money } from '../money';

export const EXPENSE_SOURCES = ['manual', 'trip', 'bill', 'craving', 'reward', 'repair', 'import'] as const;
export type ExpenseSource = (typeof EXPENSE_SOURCES)[number];

export interface Expense {
  id: string;
  /** Always above zero; a refund is told by its flag. */
  amount: Money;
  refund: boolean;
  categoryId: string;
  date: Day;
  note: string | null;
  source: ExpenseSource;
}
