import { sql } from 'drizzle-orm';
import { check, index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import { LIMITS } from '@/domain/limits';
import { LINE_STATUSES } from '@/domain/shopping/line';

import { categories } from './categories';
import { hasLength, isCount, isDay, isName, isOneOf, isPriced, isQuantity } from './checks';
import { expenses } from './expenses';
import { items } from './stock';
import { withTraits } from './traits';

export const trips = withTraits(
  sqliteTable(
    'trips',
    {
      id: text('id').primaryKey(),
      date: text('date').notNull(),
      shop: text('shop'),
      expenseId: text('expense_id')
        .unique()
        .references(() => expenses.id, { onDelete: 'set null' }),
    },
    (t) => [index('trips_by_date').on(t.date), isDay(t.date), hasLength(t.shop, 1, LIMITS.name)],
  ),
  { numbers: {}, photos: [], tags: [], search: null, records: null },
);

export const lines = withTraits(
  sqliteTable(
    'list_lines',
    {
      id: text('id').primaryKey(),
      name: text('name').notNull(),
      unit: text('unit').notNull(),
      nameKey: text('name_key').notNull(),
      unitKey: text('unit_key').notNull(),
      quantity: integer('quantity').notNull(),
      itemId: text('item_id').references(() => items.id, { onDelete: 'set null' }),
      /** Where it was filed, which counts while its item has no category. */
      categoryId: text('category_id').references(() => categories.id, { onDelete: 'set null' }),
      /** Its shop, while it has no item to keep one. */
      shop: text('shop'),
      note: text('note'),
      price: integer('price'),
      priceQuantity: integer('price_quantity'),
      status: text('status', { enum: LINE_STATUSES }).notNull(),
      boughtAt: integer('bought_at'),
      boughtOn: text('bought_on'),
      tripId: text('trip_id').references(() => trips.id),
      searchText: text('search_text').notNull(),
      createdAt: integer('created_at').notNull(),
    },
    (t) => [
      uniqueIndex('list_lines_one_open_per_key')
        .on(t.nameKey, t.unitKey)
        .where(sql`status = 'open'`),
      index('list_lines_by_trip').on(t.tripId),
      index('list_lines_by_item').on(t.itemId),
      isName(t.name),
      hasLength(t.unit, 0, LIMITS.unit),
      hasLength(t.shop, 1, LIMITS.name),
      hasLength(t.note, 1, LIMITS.memo),
      isQuantity(t.quantity, 1),
      ...isPriced(t),
      isOneOf(t.status, LINE_STATUSES),
      isCount(t.boughtAt),
      isDay(t.boughtOn),
      check('bought_has_day', sql`(${t.status} = 'bought') = (${t.boughtOn} IS NOT NULL)`),
      check('trip_is_bought', sql`${t.tripId} IS NULL OR ${t.status} = 'bought'`),
      isCount(t.createdAt),
    ],
  ),
  {
    numbers: { quantity: 'plain', price: 'money', priceQuantity: 'plain', boughtAt: 'plain' },
    photos: [],
    tags: [],
    search: { group: 'shopping', fields: ['name', 'note'] },
    records: { section: 'shopping', where: sql`status = 'open'` },
  },
);

/** Offers to buy again that the user waved away. Each holds until the item is next bought. */
export const dismissedOffers = withTraits(
  sqliteTable(
    'dismissed_offers',
    {
      itemId: text('item_id')
        .primaryKey()
        .references(() => items.id, { onDelete: 'cascade' }),
      lastBoughtOn: text('last_bought_on').notNull(),
    },
    (t) => [isDay(t.lastBoughtOn)],
  ),
  { numbers: {}, photos: [], tags: [], search: null, records: null },
);

/** The category that the household chose for a name. Null is its choice to leave the name unfiled. */
export const filings = withTraits(
  sqliteTable('filings', {
    /** Folded as for a search. */
    name: text('name').primaryKey(),
    categoryId: text('category_id').references(() => categories.id, { onDelete: 'cascade' }),
  }),
  { numbers: {}, photos: [], tags: [], search: null, records: null },
);

/** Purchases that came from another phone, with the two minutes between which each was made. */
export const arrivals = withTraits(
  sqliteTable(
    'arrivals',
    {
      /** That of its row in the stock history, without which it means nothing. */
      id: text('id').primaryKey(),
      earliest: text('earliest').notNull(),
      latest: text('latest').notNull(),
    },
    (t) => [index('arrivals_by_time').on(t.latest)],
  ),
  { numbers: {}, photos: [], tags: [], search: null, records: null },
);
