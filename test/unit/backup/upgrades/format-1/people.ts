const given = (rows, cells) => rows.map((row) => ({ ...row, ...cells }));

export const upgrade = ({ bills, chores, chore_tasks, expenses, settings }) => ({
  people: [],
  repayments: [],
  bills: given(bills, { paid_by: null, division: null }),
  expenses: given(expenses, { paid_by: null, division: null }),
  chores: given(chores, { rota: '[]' }),
  chore_tasks: given(chore_tasks, { done_by: null, turn_of: null }),
  settings: given(settings, { splits_costs: 1 }),
});
