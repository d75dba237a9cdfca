// prettier-ignore
export const ROWS = {
  repairs: [{ id: 'tap', title: 'Tap', vendor: 'Pipes & Co', location: 'Kitchen', cost: 8000, status: 'done',
    opened_on: '2027-01-02', closed_on: '2027-01-05', expense_id: 'e-repair', search_text: 'tap',
    item_id: 'milk', created_at: 1 }],
};
