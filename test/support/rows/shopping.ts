import { milk, priced } from './stock';

// prettier-ignore
export const ROWS = {
  list_lines: [
    { id: 'bought', ...milk, ...priced, quantity: 3000, item_id: 'milk', category_id: 'dairy', shop: 'Dairy',
      note: 'Whole', search_text: 'milk\nwhole',
      status: 'bought', bought_at: 1799150400000, bought_on: '2027-01-05', trip_id: 'trip', created_at: 1 },
    { id: 'open', ...milk, quantity: 500, status: 'open', created_at: 2 },
  ],
  filings: [{ name: 'milk', category_id: 'dairy' }, { name: 'tea' }],
  arrivals: [{ id: 'bought', earliest: '2027-01-05 10:02', latest: '2027-01-05 10:31' }],
  dismissed_offers: [{ item_id: 'milk', last_bought_on: '2027-01-05' }],
};
