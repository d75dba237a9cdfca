import { SHARED } from './people';

const expense = (id, source, amount, rest = {}) => ({
  id,
  amount,
  refund: 0,
  category_id: 'groceries',
  date: '2027-01-05',
  source,
  search_text: '',
  created_at: 1,
  ...rest,
});

// prettier-ignore
export const ROWS = {
  expenses: [
    expense('e-trip', 'trip', 1250, { note: `O'Brien's "market"`, search_text: `o'brien's "market"` }),
    expense('e-bill', 'bill', 95000, { category_id: 'housing', ...SHARED }),
    expense('e-craving', 'craving', 2999),
    expense('e-reward', 'reward', 450),
    expense('e-repair', 'repair', 8000),
    expense('e-refund', 'import', 30, { refund: 1, category_id: 'animals', refund_of: 'e-trash' }),
    expense('e-trash', 'manual', 700, {
      deleted_on: '2027-01-06', tags: '["Japan"]', search_text: 'japan', split_id: 'e-trash',
      original_amount: 1148, original_currency: 'JPY', rate: '0.0061',
    }),
  ],
  budgets: [
    { category_id: 'groceries', monthly_limit: 60000, since: '2026-12-01', carried_since: '2026-12-01', opening: -2500 },
    { monthly_limit: 250000, since: '2026-10-01', until: '2026-12-01' },
  ],
};

export const SETTINGS = { month_start: 2 };
