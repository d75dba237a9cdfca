import { sql } from 'drizzle-orm';
import { check, index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import { LIMITS } from '@/domain/limits';
import { LONGEST_KEEPING, type Pack } from '@/domain/stock/holding';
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
import { isPhotoList } from './photos';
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
      note: text('note'),
      warrantyUntil: text('warranty_until'),
      photos: text('photos', { mode: 'json' }).$type<string[]>().notNull().default([]),
      /** The days that it keeps once opened, as last given. */
      keepsOpened: integer('keeps_opened'),
      /** When the user last said that it is still there. */
      checkedOn: text('checked_on'),
      /** The user wants no guess at its category or place. */
      leftUnfiled: integer('left_unfiled', { mode: 'boolean' }).notNull().default(false),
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
      index('items_finished')
        .on(t.searchText)
        .where(sql`quantity = 0 AND min_stock IS NULL`),
      index('items_by_category').on(t.categoryId, t.searchText),
      index('items_by_place').on(t.placeId, t.searchText),
      index('items_by_warranty')
        .on(t.warrantyUntil)
        .where(sql`warranty_until IS NOT NULL`),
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
      hasLength(t.note, 1, LIMITS.memo),
      isDay(t.warrantyUntil),
      ...isPhotoList('items', t.photos),
      isBetween(t.keepsOpened, 1, LONGEST_KEEPING),
      isDay(t.checkedOn),
      isFlag(t.leftUnfiled),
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
      keepsOpened: 'plain',
    },
    photos: ['photos'],
    tags: ['tags'],
    search: { group: 'stock', fields: ['name', 'unit', 'tags', 'note'] },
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
      /** Null is its item's place. */
      placeId: text('place_id').references(() => categories.id, { onDelete: 'set null' }),
      openedOn: text('opened_on'),
      estimated: integer('estimated', { mode: 'boolean' }).notNull().default(false),
    },
    (t) => [
      index('packs_by_item').on(t.itemId, t.expiryDate),
      index('packs_by_place').on(t.placeId),
      index('packs_by_expiry').on(t.expiryDate, t.itemId),
      isDay(t.expiryDate),
      isQuantity(t.quantity, 1),
      isDay(t.openedOn),
      isFlag(t.estimated),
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
      /** The app proposed it, so it does not show that the user counts this item. */
      guessed: integer('guessed', { mode: 'boolean' }).notNull().default(false),
      /** Set on a step or a typed quantity: the packs that it took, which return if it was a slip. */
      takenPacks: text('taken_packs', { mode: 'json' }).$type<Pack[]>(),
      createdAt: integer('created_at').notNull(),
    },
    (t) => [
      index('stock_changes_by_item').on(t.itemId, t.day, t.createdAt),
      index('stock_changes_by_reason').on(t.reason, t.day),
      index('stock_changes_by_hand')
        .on(t.itemId, t.createdAt)
        .where(sql`reason <> 'bought' AND NOT guessed`),
      index('stock_changes_dated')
        .on(t.itemId, t.day, t.createdAt)
        .where(sql`expiry_date IS NOT NULL`),
      isDay(t.day),
      isBetween(t.amount, -LIMITS.quantity, LIMITS.quantity),
      isOneOf(t.reason, CHANGE_REASONS),
      ...isPriced(t),
      isDay(t.expiryDate),
      isFlag(t.guessed),
      check('taken_packs_is_list', sql`json_type(${t.takenPacks}) = 'array'`),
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

/** What was thrown out of items that are deleted since, so that past months keep their waste. */
export const pastWaste = withTraits(
  sqliteTable(
    'past_waste',
    {
      id: text('id').primaryKey(),
      name: text('name').notNull(),
      unit: text('unit').notNull(),
      day: text('day').notNull(),
      quantity: integer('quantity').notNull(),
      price: integer('price'),
      priceQuantity: integer('price_quantity'),
    },
    (t) => [
      index('past_waste_by_day').on(t.day),
      isName(t.name),
      hasLength(t.unit, 0, LIMITS.unit),
      isDay(t.day),
      isQuantity(t.quantity, 1),
      ...isPriced(t),
    ],
  ),
  {
    numbers: { quantity: 'plain', price: 'money', priceQuantity: 'plain' },
    photos: [],
    tags: [],
    search: null,
    records: null,
  },
);
