import { SHARED } from './people';

// prettier-ignore
export const ROWS = {
  bills: [
    { id: 'rent', name: 'Rent', kind: 'rent', amount: 95000, category_id: 'housing', day_of_month: 5,
      first_month: '2027-01', interval_months: 1, active: 1, caught_up_to: '2027-01-05', scheduled_on: '2027-01-02',
      created_at: 1, ...SHARED },
    { id: 'wages', name: 'Wages', kind: 'other', income: 1, amount: 80000, category_id: 'salary', day_of_month: 15,
      first_month: '2027-01', interval_months: 1, interval_weeks: 2, active: 0, caught_up_to: '2028-01-07',
      scheduled_on: '2027-01-02', clock_back_on: '2027-01-08', created_at: 2 },
  ],
  bill_instances: [{ bill_id: 'rent', due_date: '2027-01-05', amount: 95000, status: 'confirmed',
    expense_id: 'e-bill' }],
};
