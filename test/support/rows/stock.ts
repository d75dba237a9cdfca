export const milk = {
  name: 'Äpfel 牛乳',
  unit: 'L',
  name_key: 'äpfel 牛乳',
  unit_key: 'l',
  search_text: 'apfel 牛乳',
};
export const priced = { price: 129, price_quantity: 1000 };

// prettier-ignore
export const ROWS = {
  items: [{ id: 'milk', ...milk, ...priced, quantity: 3000, category_id: 'dairy', place_id: 'fridge',
    min_stock: 1000, purchase_date: '2027-01-05', usage_count: 2, favourite: 1, tags: '["daily","朝"]',
    shop: 'Markt', picture: 'glass-of-milk', keeps_opened: 3, checked_on: '2027-01-06', left_unfiled: 1,
    note: 'Lot 7', warranty_until: '2029-01-05', created_at: 1 }],
  packs: [{ item_id: 'milk', expiry_date: '2027-01-15', quantity: 2000, place_id: 'freezer',
    opened_on: '2027-01-06', estimated: 1 }],
  stock_changes: [{ id: 'bought', item_id: 'milk', ...priced, day: '2027-01-05', amount: 3000,
    reason: 'bought', expiry_date: '2027-01-15', guessed: 1, taken_packs: '[]', created_at: 1 }],
  past_waste: [{ id: 'wasted', name: 'Crème', unit: 'pot', day: '2026-12-05', quantity: 1000, ...priced }],
  trips: [{ id: 'trip', date: '2027-01-05', shop: 'Markt', expense_id: 'e-trip' }],
};
