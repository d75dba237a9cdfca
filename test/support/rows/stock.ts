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
    shop: 'Markt', picture: 'glass-of-milk', created_at: 1 }],
  packs: [{ item_id: 'milk', expiry_date: '2027-01-15', quantity: 2000 }],
  stock_changes: [{ id: 'bought', item_id: 'milk', ...priced, day: '2027-01-05', amount: 3000,
    reason: 'bought', expiry_date: '2027-01-15', created_at: 1 }],
  trips: [{ id: 'trip', date: '2027-01-05', shop: 'Markt', expense_id: 'e-trip' }],
};
