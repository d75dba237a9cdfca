import { sql } from 'drizzle-orm';
import { check, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { HOME_CARDS, type HomeCard } from '@/domain/home';
import { LANGUAGES } from '@/domain/language';
import {
  EXPIRY_WINDOWS,
  MAX_LOOK_AHEAD,
  REMINDER_SUBJECTS,
  type ReminderSubject,
  type Settings,
  THEME_CHOICES,
} from '@/domain/settings';

import { isBetween, isCount, isDay, isFlag, isList, isOneOf } from './checks';
import { cravings } from './savings';
import { withTraits } from './traits';

/** One row. */
export const settings = withTraits(
  sqliteTable(
    'settings',
    {
      id: integer('id').primaryKey(),
      reminderOn: integer('reminder_on', { mode: 'boolean' }).notNull(),
      reminderTime: text('reminder_time').notNull(),
      mutedSubjects: text('muted_subjects', { mode: 'json' }).$type<ReminderSubject[]>().notNull(),
      reminderOffered: integer('reminder_offered', { mode: 'boolean' }).notNull(),
      nextReminderAt: integer('next_reminder_at'),
      remindedOn: text('reminded_on'),
      lookAheadDays: integer('look_ahead_days').notNull(),
      expiryWindow: integer('expiry_window').$type<Settings['expiryWindow']>().notNull(),
      usualDates: integer('usual_dates', { mode: 'boolean' }).notNull().default(false),
      lineTotals: integer('line_totals', { mode: 'boolean' }).notNull().default(false),
      splitsCosts: integer('splits_costs', { mode: 'boolean' }).notNull().default(true),
      currency: text('currency').notNull(),
      monthStart: integer('month_start').notNull().default(1),
      locale: text('locale', { enum: LANGUAGES }),
      theme: text('theme', { enum: THEME_CHOICES }).notNull(),
      cardOrder: text('card_order', { mode: 'json' }).$type<HomeCard[]>().notNull().default([]),
      hiddenCards: text('hidden_cards', { mode: 'json' }).$type<HomeCard[]>().notNull().default([]),
      showsWelcome: integer('shows_welcome', { mode: 'boolean' }).notNull().default(false),
      startedOn: text('started_on').notNull(),
      exportedOn: text('exported_on'),
      exportSnoozedOn: text('export_snoozed_on'),
    },
    (t) => [
      isOneOf(t.id, [1]),
      isFlag(t.reminderOn),
      check(
        'reminder_time_is_time',
        sql`${t.reminderTime} GLOB '[0-2][0-9]:[0-5][0-9]' AND ${t.reminderTime} < '24:00'`,
      ),
      isList(t.mutedSubjects, REMINDER_SUBJECTS.length),
      isFlag(t.reminderOffered),
      isCount(t.nextReminderAt),
      isDay(t.remindedOn),
      isBetween(t.lookAheadDays, 0, MAX_LOOK_AHEAD),
      isOneOf(t.expiryWindow, EXPIRY_WINDOWS),
      isFlag(t.usualDates),
      isFlag(t.lineTotals),
      isFlag(t.splitsCosts),
      check('currency_is_code', sql`${t.currency} GLOB '[A-Z][A-Z][A-Z]'`),
      isBetween(t.monthStart, 1, 31),
      isOneOf(t.locale, LANGUAGES),
      isOneOf(t.theme, THEME_CHOICES),
      isList(t.cardOrder, HOME_CARDS.length),
      isList(t.hiddenCards, HOME_CARDS.length),
      isFlag(t.showsWelcome),
      isDay(t.startedOn),
      isDay(t.exportedOn),
      isDay(t.exportSnoozedOn),
    ],
  ),
  {
    numbers: {
      id: 'plain',
      nextReminderAt: 'plain',
      lookAheadDays: 'plain',
      expiryWindow: 'plain',
      monthStart: 'plain',
    },
    photos: [],
    tags: [],
    search: null,
    records: null,
  },
);

/** The cravings that the next reminder names, each with the count that it gives. */
export const namedCravings = withTraits(
  sqliteTable(
    'named_cravings',
    {
      cravingId: text('craving_id')
        .primaryKey()
        .references(() => cravings.id, { onDelete: 'cascade' }),
      thoughtCount: integer('thought_count').notNull(),
    },
    (t) => [isCount(t.thoughtCount)],
  ),
  { numbers: { thoughtCount: 'plain' }, photos: [], tags: [], search: null, records: null },
);
