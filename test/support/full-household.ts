import { openHousehold } from './household';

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
const milk = {
  name: 'Äpfel 牛乳',
  unit: 'L',
  name_key: 'äpfel 牛乳',
  unit_key: 'l',
  search_text: 'apfel 牛乳',
};
const priced = { price: 129, price_quantity: 1000 };
const move = (id, jar, amount, rest = {}) => ({
  id,
  jar_id: jar,
  amount,
  date: '2027-01-04',
  created_at: 1,
  ...rest,
});
const craving = (id, name, status, rest) => ({
  id,
  name,
  status,
  threshold: 3,
  tags: '[]',
  search_text: name.toLowerCase(),
  created_at: 1,
  ...rest,
});

/** A value in every column of every table, with nothing left for the catch-up of 8 January 2027 to do. */
// prettier-ignore
const ROWS = {
  categories: [{ id: 'pets', scope: 'expense', name: 'Pets 🐾', icon: 'paw', sort_order: 30 }],
  expenses: [
    expense('e-trip', 'trip', 1250, { note: `O'Brien's "market"`, search_text: `o'brien's "market"` }),
    expense('e-bill', 'bill', 95000, { category_id: 'housing' }),
    expense('e-craving', 'craving', 2999),
    expense('e-reward', 'reward', 450),
    expense('e-repair', 'repair', 8000),
    expense('e-refund', 'import', 30, { refund: 1, category_id: 'pets', import_key: 'key' }),
    expense('e-trash', 'manual', 700, { deleted_on: '2027-01-06' }),
  ],
  budgets: [{ category_id: 'groceries', monthly_limit: 60000 }],
  bills: [{ id: 'rent', name: 'Rent', kind: 'rent', amount: 95000, category_id: 'housing', day_of_month: 5,
    first_month: '2027-01', interval_months: 1, active: 1, created_at: 1 }],
  bill_instances: [{ bill_id: 'rent', month: '2027-01', due_date: '2027-01-05', status: 'confirmed',
    expense_id: 'e-bill' }],
  items: [{ id: 'milk', ...milk, ...priced, quantity: 3000, category_id: 'dairy', place_id: 'fridge',
    min_stock: 1000, purchase_date: '2027-01-05', usage_count: 2, favourite: 1, tags: '["daily","朝"]',
    created_at: 1 }],
  packs: [{ item_id: 'milk', expiry_date: '2027-01-15', quantity: 2000 }],
  stock_changes: [{ id: 'bought', item_id: 'milk', ...priced, day: '2027-01-05', amount: 3000,
    reason: 'bought', expiry_date: '2027-01-15', created_at: 1 }],
  trips: [{ id: 'trip', date: '2027-01-05', expense_id: 'e-trip' }],
  list_lines: [
    { id: 'bought', ...milk, ...priced, quantity: 3000, item_id: 'milk', category_id: 'dairy',
      status: 'bought', bought_at: 1799150400000, bought_on: '2027-01-05', trip_id: 'trip', created_at: 1 },
    { id: 'open', ...milk, quantity: 500, status: 'open', created_at: 2 },
  ],
  dismissed_offers: [{ item_id: 'milk', last_bought_on: '2027-01-05' }],
  pieces: ['coat', 'scarf'].map((id) => ({ id, name: id, type: 'outerwear', brand: 'Harlow', colour: 'Red',
    photo: `${id}.jpg`, tags: '["winter"]', search_text: id, created_at: 1 })),
  outfits: [{ id: 'walk', name: 'Sunday walk', created_at: 1 }],
  outfit_pieces: [{ outfit_id: 'walk', piece_id: 'coat' }],
  date_events: [{ id: 'wedding', title: 'Wedding', date: '2019-03-14', yearly: 1, pinned: 1, warn_days: 7,
    tags: '["us"]', search_text: 'wedding\nus', created_at: 1 }],
  chores: [
    { id: 'bins', title: 'Bins', cycle: 'weekly', every: 1, weekdays: '[1,4]', starts_on: '2027-01-04',
      search_text: 'bins', created_at: 1 },
    { id: 'filter', title: 'Filter', cycle: 'monthly', every: 2, weekdays: '[]', month_day: 31,
      starts_on: '2027-01-04', search_text: 'filter', created_at: 1 },
  ],
  chore_tasks: [{ chore_id: 'bins', date: '2027-01-07', status: 'done' }],
  notes: [{ id: 'wifi', kind: 'note', title: 'Wi-Fi', pinned: 1, open_count: 3, date: '2027-01-02',
    updated_at: 1, tags: '["home"]', preview: '007', body: '007', search_text: 'wi-fi\nhome\n007' }],
  repairs: [{ id: 'tap', title: 'Tap', vendor: 'Pipes & Co', location: 'Kitchen', cost: 8000, status: 'done',
    opened_on: '2027-01-02', closed_on: '2027-01-05', expense_id: 'e-repair', search_text: 'tap',
    created_at: 1 }],
  cravings: [
    craving('lamp', 'Lamp', 'active', { thought_count: 4, last_reminded_count: 3, tags: '["wait_sale"]' }),
    craving('boots', 'Boots', 'resisted', { price: 4000, decided_on: '2027-01-04' }),
    craving('game', 'Game', 'bought', { price: 2999, decided_on: '2027-01-05', expense_id: 'e-craving' }),
  ],
  named_cravings: [{ craving_id: 'lamp', thought_count: 4 }],
  jars: [{ id: 'holiday', kind: 'goal', name: 'Holiday', goal: 150000, created_at: 1 }],
  jar_moves: [
    move('resisted', 'nest_egg', 4000, { craving_id: 'boots' }),
    move('saved', 'holiday', 10000, { note: 'Birthday money' }),
    move('out', 'holiday', -2050, { transfer_id: 'out' }),
    move('in', 'reward', 2050, { transfer_id: 'out' }),
    move('treat', 'reward', -450, { expense_id: 'e-reward' }),
    move('mended', 'reward', 100, { correction: 1 }),
  ],
};

export const PHOTOS = new Map([
  ['coat.jpg', Uint8Array.from({ length: 40_000 }, (_, index) => (index * 7) % 256)],
  ['scarf.jpg', Uint8Array.of(0xff, 0xd8, 0, 0, 0xff, 0xd9)],
]);

export async function openFullHousehold() {
  const home = await openHousehold();
  for (const [table, rows] of Object.entries(ROWS)) {
    for (const row of rows) {
      const columns = Object.keys(row);
      await home.sql(
        `INSERT INTO ${table} (${columns}) VALUES (${columns.map(() => '?')})`,
        Object.values(row),
      );
    }
  }
  await home.sql(`UPDATE settings SET reminder_on = 1, muted_subjects = '["low"]', locale = 'en', theme = 'dark',
    exported_on = '2027-01-08', export_snoozed_on = '2027-01-03', next_reminder_at = 1799485200000,
    reminded_on = '2027-01-08'`);
  for (const [name, bytes] of PHOTOS) await home.services.photos.write(name, bytes);
  return home;
}

/** Every column of the schema, as `[table, column, type]`. */
export const columnsOf = (home) =>
  home.sql(`SELECT own.name, field.name, field.type
    FROM sqlite_schema AS own, pragma_table_info(own.name) AS field WHERE own.type = 'table'`);
