import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { LIMITS } from '@/domain/limits';
import { NOTE_KINDS, PREVIEW_LENGTH } from '@/domain/records/note';

import { hasLength, isCount, isDay, isFlag, isList, isName, isOneOf } from './checks';
import { isPhotoList } from './photos';
import { withTraits } from './traits';

export const notes = withTraits(
  sqliteTable(
    'notes',
    {
      id: text('id').primaryKey(),
      kind: text('kind', { enum: NOTE_KINDS }).notNull(),
      title: text('title').notNull(),
      titled: integer('titled', { mode: 'boolean' }).notNull().default(false),
      pinned: integer('pinned', { mode: 'boolean' }).notNull(),
      openCount: integer('open_count').notNull().default(0),
      date: text('date').notNull(),
      happenedOn: text('happened_on'),
      updatedAt: integer('updated_at').notNull(),
      tags: text('tags', { mode: 'json' }).$type<string[]>().notNull(),
      photos: text('photos', { mode: 'json' }).$type<string[]>().notNull().default([]),
      // The long columns come last, so that SQLite reaches the others without reading them.
      preview: text('preview').notNull().default(''),
      body: text('body').notNull(),
      searchText: text('search_text').notNull(),
    },
    (t) => [
      index('notes_by_recency').on(t.pinned, t.updatedAt),
      index('notes_by_kind').on(t.kind, t.pinned, t.date, t.updatedAt),
      index('notes_by_use').on(t.pinned, t.openCount, t.updatedAt),
      index('notes_tagged')
        .on(t.tags, t.updatedAt)
        .where(sql`tags <> '[]'`),
      isOneOf(t.kind, NOTE_KINDS),
      isName(t.title),
      isFlag(t.titled),
      isFlag(t.pinned),
      isCount(t.openCount),
      isDay(t.date),
      isDay(t.happenedOn),
      isCount(t.updatedAt),
      isList(t.tags),
      ...isPhotoList('notes', t.photos),
      hasLength(t.preview, 0, PREVIEW_LENGTH),
      hasLength(t.body, 0, LIMITS.noteBody),
    ],
  ),
  {
    numbers: { openCount: 'plain' },
    photos: ['photos'],
    tags: ['tags'],
    search: { group: 'notes', fields: ['title', 'tags', 'body'] },
    records: { section: 'notes' },
  },
);
