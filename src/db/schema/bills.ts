import { sql } from 'drizzle-orm';
import { check, index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { BILL_INTERVALS, BILL_KINDS, BILL_STATUSES, type BillInterval } from '@/domain/bills/bill';

import { categories } from './categories';
import { isAmount, isBetween, isCount, isDay, isFlag, isMonth, isName, isOneOf } from './checks';
import { expenses } from './expenses';
import { withTraits } from './traits';

export const bills = withTraits(
  sqliteTable(
    'bills',
    {
      id: text('id').primaryKey(),
      name: text('name').notNull(),
      kind: text('kind', { enum: BILL_KINDS }).notNull(),
      amount: integer('amount').notNull(),
      categoryId: text('category_id')
        .notNull()
        .references(() => categories.id),
      dayOfMonth: integer('day_of_month').notNull(),
      firstMonth: text('first_month').notNull(),
      intervalMonths: integer('interval_months').$type<BillInterval>().notNull(),
      active: integer('active', { mode: 'boolean' }).notNull(),
      createdAt: integer('created_at').notNull(),
    },
    (t) => [
      isName(t.name),
      isOneOf(t.kind, BILL_KINDS),
      isAmount(t.amount),
      isBetween(t.dayOfMonth, 1, 31),
      isMonth(t.firstMonth),
      isOneOf(t.intervalMonths, BILL_INTERVALS),
      isFlag(t.active),
      isCount(t.createdAt),
    ],
  ),
  {
    numbers: { amount: 'money', dayOfMonth: 'plain', intervalMonths: 'plain' },
    photos: [],
    tags: [],
    search: null,
    records: { section: 'bills' },
  },
);

export const billInstances = withTraits(
  sqliteTable(
    'bill_instances',
    {
      billId: text('bill_id')
        .notNull()
        .references(() => bills.id, { onDelete: 'cascade' }),
      month: text('month').notNull(),
      dueDate: text('due_date').notNull(),
      status: text('status', { enum: BILL_STATUSES }).notNull(),
      expenseId: text('expense_id')
        .unique()
        .references(() => expenses.id, { onDelete: 'set null' }),
    },
    (t) => [
      primaryKey({ columns: [t.billId, t.month] }),
      index('bill_instances_by_status').on(t.status, t.dueDate),
      isDay(t.dueDate),
      check('due_date_in_month', sql`${t.month} = substr(${t.dueDate}, 1, 7)`),
      isOneOf(t.status, BILL_STATUSES),
      check('expense_is_confirmed', sql`${t.expenseId} IS NULL OR ${t.status} = 'confirmed'`),
    ],
  ),
  { numbers: {}, photos: [], tags: [], search: null, records: null },
);
