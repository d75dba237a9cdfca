import { sql } from 'drizzle-orm';
import { index, integer, primaryKey, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import { LIMITS } from '@/domain/limits';
import { CHANGE_REASONS } from '@/domain/stock/item';

import { categories } from './categories';
import {
  hasLength,
  isBetween,
  isCount,
  isDay,
  isFlag,
  isList,
  isName,
  isOneOf,
  isPriced,
  isQuantity,
} from './checks';
import { withTraits } from './traits';

export const items = withTraits(
  sqliteTable(
    'items',
    {
      id: text('id').primaryKey(),
      name: text('name').notNull(),
      unit: text('unit').notNull(),
      nameKey: text('name_key').notNull(),
      unitKey: text('unit_key').notNull(),
      quantity: integer('quantity').notNull(),
      categoryId: text('category_id').references(() => categories.id, { onDelete: 'set null' }),
      placeId: text('place_id').references(() => categories.id, { onDelete: 'set null' }),
      /** Where it is usually bought. */
      shop: text('shop'),
      /** The picture that the user chose. Without one, it shows the one that its name suggests. */
      picture: text('picture'),
      minStock: integer('min_stock'),
      purchaseDate: text('purchase_date'),
      price: integer('price'),
      priceQuantity: integer('price_quantity'),
      usageCount: integer('usage_count').notNull().default(0),
      favourite: integer('favourite', { mode: 'boolean' }).notNull().default(false),
      tags: text('tags', { mode: 'json' }).$type<string[]>().notNull().default([]),
      /** Set while a tick made the item and nothing has touched it since, so that Undo may remove it. */
      provisional: integer('provisional', { mode: 'boolean' }).notNull().default(false),
      searchText: text('search_text').notNull(),
      createdAt: integer('created_at').notNull(),
    },
    (t) => [
      uniqueIndex('items_by_key').on(t.nameKey, t.unitKey),
      // The search text starts with the name less its accents, so it also gives the list's order.
      index('items_in_order').on(t.searchText),
      index('items_low')
        .on(t.searchText)
        .where(sql`quantity <= min_stock`),
      index('items_favourite')
        .on(t.searchText)
        .where(sql`favourite`),
      index('items_by_category').on(t.categoryId, t.searchText),
      index('items_by_place').on(t.placeId, t.searchText),
      isName(t.name),
      hasLength(t.unit, 0, LIMITS.unit),
      hasLength(t.shop, 1, LIMITS.name),
      hasLength(t.picture, 1, LIMITS.name),
      isQuantity(t.quantity, 0),
      isQuantity(t.minStock, 0),
      isDay(t.purchaseDate),
      ...isPriced(t),
      isCount(t.usageCount),
      isFlag(t.favourite),
      isList(t.tags),
      isFlag(t.provisional),
      isCount(t.createdAt),
    ],
  ),
  {
    numbers: {
      quantity: 'plain',
      minStock: 'plain',
      price: 'money',
      priceQuantity: 'plain',
      usageCount: 'plain',
    },
    photos: [],
    tags: ['tags'],
    search: { group: 'stock', fields: ['name', 'unit', 'tags'] },
    records: { section: 'stock' },
  },
);

export const packs = withTraits(
  sqliteTable(
    'packs',
    {
      itemId: text('item_id')
        .notNull()
        .references(() => items.id, { onDelete: 'cascade' }),
      expiryDate: text('expiry_date').notNull(),
      quantity: integer('quantity').notNull(),
    },
    (t) => [
      primaryKey({ columns: [t.itemId, t.expiryDate] }),
      index('packs_by_expiry').on(t.expiryDate, t.itemId),
      isDay(t.expiryDate),
      isQuantity(t.quantity, 1),
    ],
  ),
  { numbers: { quantity: 'plain' }, photos: [], tags: [], search: null, records: null },
);

export const stockChanges = withTraits(
  sqliteTable(
    'stock_changes',
    {
      id: text('id').primaryKey(),
      itemId: text('item_id')
        .notNull()
        .references(() => items.id, { onDelete: 'cascade' }),
      day: text('day').notNull(),
      /** Negative when stock went down. */
      amount: integer('amount').notNull(),
      reason: text('reason', { enum: CHANGE_REASONS }).notNull(),
      price: integer('price'),
      priceQuantity: integer('price_quantity'),
      /** The date on what was bought, which tells its shelf life. */
      expiryDate: text('expiry_date'),
      createdAt: integer('created_at').notNull(),
    },
    (t) => [
      index('stock_changes_by_item').on(t.itemId, t.day, t.createdAt),
      index('stock_changes_by_reason').on(t.reason, t.day),
      isDay(t.day),
      isBetween(t.amount, -LIMITS.quantity, LIMITS.quantity),
      isOneOf(t.reason, CHANGE_REASONS),
      ...isPriced(t),
      isDay(t.expiryDate),
      isCount(t.createdAt),
    ],
  ),
  {
    numbers: { amount: 'plain', price: 'money', priceQuantity: 'plain' },
    photos: [],
    tags: [],
    search: null,
    records: null,
  },
);
