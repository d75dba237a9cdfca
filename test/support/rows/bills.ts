// prettier-ignore
export const ROWS = {
  bills: [{ id: 'rent', name: 'Rent', kind: 'rent', amount: 95000, category_id: 'housing', day_of_month: 5,
    first_month: '2027-01', interval_months: 1, active: 1, created_at: 1 }],
  bill_instances: [{ bill_id: 'rent', month: '2027-01', due_date: '2027-01-05', status: 'confirmed',
    expense_id: 'e-bill' }],
};
