import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import {
  BILL_KINDS,
  BILL_STATUSES,
  type Interval,
  MONTH_INTERVALS,
  WEEK_INTERVALS,
} from '@/domain/bills/bill';
import type { Division } from '@/domain/people/division';

import { categories } from './categories';
import { isAmount, isBetween, isCount, isDay, isFlag, isMonth, isName, isOneOf } from './checks';
import { expenses } from './expenses';
import { people } from './people';
import { withTraits } from './traits';

export const bills = withTraits(
  sqliteTable(
    'bills',
    {
      id: text('id').primaryKey(),
      name: text('name').notNull(),
      kind: text('kind', { enum: BILL_KINDS }).notNull(),
      income: integer('income', { mode: 'boolean' }).notNull().default(false),
      amount: integer('amount').notNull(),
      categoryId: text('category_id')
        .notNull()
        .references(() => categories.id),
      dayOfMonth: integer('day_of_month').notNull(),
      firstMonth: text('first_month').notNull(),
      intervalMonths: integer('interval_months').$type<Interval['intervalMonths']>().notNull(),
      intervalWeeks: integer('interval_weeks').$type<Interval['intervalWeeks']>(),
      paidBy: text('paid_by').references(() => people.id),
      division: text('division', { mode: 'json' }).$type<Division>(),
      active: integer('active', { mode: 'boolean' }).notNull(),
      caughtUpTo: text('caught_up_to'),
      scheduledOn: text('scheduled_on'),
      clockBackOn: text('clock_back_on'),
      createdAt: integer('created_at').notNull(),
    },
    (t) => [
      isName(t.name),
      isOneOf(t.kind, BILL_KINDS),
      isAmount(t.amount),
      isBetween(t.dayOfMonth, 1, 31),
      isMonth(t.firstMonth),
      isOneOf(t.intervalMonths, MONTH_INTERVALS),
      isOneOf(t.intervalWeeks, WEEK_INTERVALS),
      isFlag(t.income),
      isFlag(t.active),
      isDay(t.caughtUpTo),
      isDay(t.scheduledOn),
      isDay(t.clockBackOn),
      isCount(t.createdAt),
    ],
  ),
  {
    numbers: { amount: 'money', dayOfMonth: 'plain', intervalMonths: 'plain', intervalWeeks: 'plain' },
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
      dueDate: text('due_date').notNull(),
      /** The bill's typical amount when this fell due. What was paid is in the ledger. */
      amount: integer('amount').notNull(),
      status: text('status', { enum: BILL_STATUSES }).notNull(),
      expenseId: text('expense_id')
        .unique()
        .references(() => expenses.id, { onDelete: 'set null' }),
    },
    (t) => [
      primaryKey({ columns: [t.billId, t.dueDate] }),
      index('bill_instances_by_status').on(t.status, t.dueDate),
      isDay(t.dueDate),
      isAmount(t.amount),
      isOneOf(t.status, BILL_STATUSES),
    ],
  ),
  { numbers: { amount: 'money' }, photos: [], tags: [], search: null, records: null },
);
