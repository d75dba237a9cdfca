import { sql } from 'drizzle-orm';
import { check, index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { PIECE_TYPES } from '@/domain/wardrobe/piece';

import { isAmount, isCount, isDay, isList, isName, isOneOf } from './checks';
import { withTraits } from './traits';

export const pieces = withTraits(
  sqliteTable(
    'pieces',
    {
      id: text('id').primaryKey(),
      name: text('name').notNull(),
      type: text('type', { enum: PIECE_TYPES }).notNull(),
      brand: text('brand'),
      colour: text('colour'),
      price: integer('price'),
      /** A bare file name, because iOS moves the document folder at updates. */
      photo: text('photo'),
      tags: text('tags', { mode: 'json' }).$type<string[]>().notNull(),
      searchText: text('search_text').notNull(),
      createdAt: integer('created_at').notNull(),
    },
    (t) => [
      index('pieces_by_age').on(t.createdAt),
      isName(t.name),
      isOneOf(t.type, PIECE_TYPES),
      isName(t.brand),
      isName(t.colour),
      isAmount(t.price),
      isName(t.photo),
      check(
        'photo_is_bare_name',
        sql`(${t.photo} GLOB '[0-9a-z]*.jpg' OR ${t.photo} GLOB '[0-9a-z]*.webp') AND ${t.photo} NOT GLOB '*[^0-9a-z.-]*'`,
      ),
      isList(t.tags),
      isCount(t.createdAt),
    ],
  ),
  {
    numbers: { price: 'money' },
    photos: ['photo'],
    tags: ['tags'],
    search: { group: 'wardrobe', fields: ['name', 'brand', 'colour', 'tags'] },
    records: { section: 'wardrobe' },
  },
);

/** The days on which each piece was worn. */
export const wears = withTraits(
  sqliteTable(
    'wears',
    {
      pieceId: text('piece_id')
        .notNull()
        .references(() => pieces.id, { onDelete: 'cascade' }),
      day: text('day').notNull(),
    },
    (t) => [primaryKey({ columns: [t.pieceId, t.day] }), isDay(t.day)],
  ),
  { numbers: {}, photos: [], tags: [], search: null, records: null },
);

export const outfits = withTraits(
  sqliteTable(
    'outfits',
    {
      id: text('id').primaryKey(),
      name: text('name').notNull(),
      createdAt: integer('created_at').notNull(),
    },
    (t) => [index('outfits_by_age').on(t.createdAt), isName(t.name), isCount(t.createdAt)],
  ),
  { numbers: {}, photos: [], tags: [], search: null, records: {} },
);

export const outfitPieces = withTraits(
  sqliteTable(
    'outfit_pieces',
    {
      outfitId: text('outfit_id')
        .notNull()
        .references(() => outfits.id, { onDelete: 'cascade' }),
      pieceId: text('piece_id')
        .notNull()
        .references(() => pieces.id, { onDelete: 'cascade' }),
    },
    (t) => [primaryKey({ columns: [t.outfitId, t.pieceId] }), index('outfit_pieces_by_piece').on(t.pieceId)],
  ),
  { numbers: {}, photos: [], tags: [], search: null, records: null },
);
