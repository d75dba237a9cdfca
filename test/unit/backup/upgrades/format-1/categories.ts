const PICTURES = {
  groceries: 'shopping-cart',
  eating_out: 'fork-and-knife-with-plate',
  transport: 'bus',
  housing: 'house',
  utilities: 'high-voltage',
  household: 'couch-and-lamp',
  health: 'stethoscope',
  clothing: 't-shirt',
  leisure: 'video-game',
  education: 'books',
  gifts: 'wrapped-gift',
  uncategorized: 'dots',
  produce: 'aisle-produce',
  bakery: 'aisle-bakery',
  dairy: 'aisle-dairy',
  meat_fish: 'aisle-meat-fish',
  staples: 'aisle-staples',
  frozen: 'snowflake',
  drinks: 'aisle-drinks',
  cleaning: 'aisle-cleaning',
  toiletries: 'aisle-toiletries',
  fridge: 'fridge',
  freezer: 'snowflake',
  pantry: 'shelves',
};

const ADDED = [
  ['subscriptions', 'expense', 'spiral-calendar'],
  ['travel', 'expense', 'airplane'],
  ['children', 'expense', 'teddy-bear'],
  ['pet_care', 'expense', 'dog-face'],
  ['salary', 'income', 'briefcase'],
  ['bonus', 'income', 'trophy'],
  ['side_income', 'income', 'laptop'],
  ['benefits', 'income', 'classical-building'],
  ['investments', 'income', 'chart-increasing'],
  ['gifts_received', 'income', 'red-envelope'],
  ['other_income', 'income', 'money-bag'],
  ['snacks', 'item', 'aisle-snacks'],
  ['medicine', 'item', 'aisle-medicine'],
  ['baby', 'item', 'aisle-baby'],
  // The household's own expense category has the id `pets`, and stays as it is.
  ['item_pets', 'item', 'paw', 'Pets'],
];

export const upgrade = ({ categories }) => ({
  categories: [
    ...categories.map((row) => ({ ...row, icon: PICTURES[row.id] ?? row.icon })),
    ...ADDED.map(([id, scope, icon, name = null], at) => ({ id, scope, name, icon, sort_order: 31 + at })),
  ],
});
