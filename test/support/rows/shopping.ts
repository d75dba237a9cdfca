import { milk, priced } from './stock';

// prettier-ignore
export const ROWS = {
  list_lines: [
    { id: 'bought', ...milk, ...priced, quantity: 3000, item_id: 'milk', category_id: 'dairy',
      status: 'bought', bought_at: 1799150400000, bought_on: '2027-01-05', trip_id: 'trip', created_at: 1 },
    { id: 'open', ...milk, quantity: 500, status: 'open', created_at: 2 },
  ],
  dismissed_offers: [{ item_id: 'milk', last_bought_on: '2027-01-05' }],
};
