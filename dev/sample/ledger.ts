import type { BuiltInCategoryId } from '@/constants/categories';
import type { Writer } from '@/db/database';
import { saveExpenses } from '@/db/ledger/expenses';
import { getSettings } from '@/db/settings';
import { converted } from '@/domain/ledger/exchange';
import type { Expense } from '@/domain/ledger/expense';
import { decimalsOf, type Money } from '@/domain/money';
import { range } from '@/utils/collections';
import { addDays, dayOfMonth } from '@/utils/days';

import { daysAgo, varied } from './history';

const DAYS = 425;

type Habit = [
  note: string | null,
  category: BuiltInCategoryId,
  amount: Money,
  spread: number,
  everyDays: number,
  lastDaysAgo: number,
];

const HABITS: Habit[] = [
  ['Bakery', 'groceries', 780, 0.4, 4, 0],
  ['Supermarket', 'groceries', 6400, 0.35, 7, 3],
  ['Farmers’ market', 'groceries', 2600, 0.3, 14, 6],
  [null, 'groceries', 1200, 0.6, 11, 1],
  ['Coffee', 'eating_out', 450, 0, 3, 0],
  ['Lunch at work', 'eating_out', 1250, 0.2, 7, 2],
  ['Pizza night', 'eating_out', 4200, 0.15, 14, 7],
  ['Bus tickets', 'transport', 560, 0, 7, 1],
  ['Fuel', 'transport', 5400, 0.2, 16, 4],
  ['Pharmacy', 'health', 1800, 0.6, 23, 5],
  ['Hardware store', 'household', 2900, 0.7, 19, 6],
  ['Swimming pool', 'leisure', 1800, 0, 14, 5],
  ['Cinema', 'leisure', 4400, 0, 45, 12],
  ['Piano lesson', 'education', 3000, 0, 14, 2],
  ['Children’s clothes', 'clothing', 5200, 0.5, 38, 17],
  ['Birthday present', 'gifts', 2800, 0.5, 41, 20],
];

/** A negative amount is a refund. */
type Spent = [note: string | null, category: BuiltInCategoryId, amount: Money, daysAgo: number];

const ONE_OFFS: Spent[] = [
  ['Winter boots', 'clothing', 7995, 6],
  ['Raincoat', 'clothing', 3499, 6],
  ['Raincoat, too small', 'clothing', -3499, 3],
  ['Dentist', 'health', 14000, 52],
  ['School trip', 'education', 8500, 96],
  ['Cottage by the lake', 'travel', 68000, 151],
  ['Bike service', 'transport', 7200, 240],
  ['Bookshelf', 'household', 21900, 310],
];

const EARNED: Spent[] = [
  ['Old pram, sold', 'side_income', 9000, 33],
  ['Tax refund', 'other_income', 41200, 190],
];

/** In Swiss centimes. */
const WEEKEND_AWAY: Spent[] = [
  ['Guesthouse', 'travel', 19000, 4],
  ['Fondue', 'eating_out', 6400, 5],
  ['Cable car', 'travel', 4800, 5],
];
const FRANCS = { currency: 'CHF', rate: '1.12' };

const TRASHED: Spent[] = [
  ['Coffee, entered twice', 'eating_out', 450, 3],
  ['Parking', 'transport', 600, 26],
];

export async function addSampleLedger(writer: Writer): Promise<void> {
  const decimals = decimalsOf((await getSettings(writer)).currency);
  const rowOf = ([note, categoryId, amount, days]: Spent): Expense & { createdAt: number } => {
    const { today, now } = daysAgo(writer, days);
    return {
      id: writer.newId(),
      amount: Math.abs(amount),
      refund: amount < 0,
      categoryId,
      date: today,
      note,
      source: 'manual',
      createdAt: now,
    };
  };

  const habitual = HABITS.flatMap(([note, category, amount, spread, every, last]) =>
    range(Math.floor(DAYS / every)).map((time): Spent => [
      note,
      category,
      varied(amount, spread, time + every),
      last + time * every,
    ]),
  );
  const salaries = range(DAYS)
    .filter((days) => dayOfMonth(addDays(writer.today, -days)) === 1)
    .map((days): Spent => [null, 'salary', 340000, days]);
  const earned = [...salaries, ...EARNED].map(rowOf).map((row) => ({ ...row, income: true }));
  const abroad = WEEKEND_AWAY.map(rowOf).map((row) => ({
    ...row,
    amount: converted(row.amount, FRANCS, decimals),
    originalAmount: row.amount,
    originalCurrency: FRANCS.currency,
    rate: FRANCS.rate,
    tags: ['Alps'],
  }));
  const trashed = TRASHED.map(rowOf).map((row) => ({ ...row, deletedOn: addDays(row.date, 1) }));
  const rows = [...habitual.map(rowOf), ...ONE_OFFS.map(rowOf), ...earned, ...abroad, ...trashed];
  await saveExpenses(
    writer,
    rows.sort((a, b) => a.createdAt - b.createdAt),
  );
}
