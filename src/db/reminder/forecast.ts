import { choresDueByDay } from '@/domain/records/chore-forecast';
import { dateWarningsByDay } from '@/domain/records/date-event';
import { isQuiet, type Forecast, quietForecast, type Horizon } from '@/domain/reminder/forecast';
import { YEAR_AHEAD } from '@/domain/reminder/plan';
import { type DaySummary, summaryFor } from '@/domain/reminder/summary';
import type { ReminderSubject } from '@/domain/settings';
import { noticeDayOf } from '@/domain/warranty';
import { groupBy } from '@/utils/collections';
import { addDays, type Day } from '@/utils/days';

import { listBillsDue } from '../bills/due';
import { listOverBudgets } from '../budgets/budgets';
import { type Query, type Reader, remembered } from '../database';
import { getMonths } from '../months';
import { listChores } from '../records/chores';
import { listDatesAhead } from '../records/dates';
import { listOpenRepairs } from '../records/repairs';
import { listCravingsPastThreshold } from '../savings/craving-queries';
import { countLowItems, listExpiries } from '../stock/alerts';
import { listEndingWarranties } from '../warranty/warranties';

/** Each subject's part of a forecast, in a statement or two. The cheapest come first. */
const PARTS: Record<ReminderSubject, Query<[Horizon & { last: Day }], Partial<Forecast>>> = {
  low: async (reader) => ({ lowItems: await countLowItems(reader) }),
  repairs: async (reader) => ({ openRepairs: (await listOpenRepairs(reader)).length }),
  cravings: async (reader) => ({ cravings: await listCravingsPastThreshold(reader) }),
  budgets: async (reader, { last }) => {
    const months = await getMonths(reader);
    const over = await listOverBudgets(reader, months.of(reader.today), months.of(last));
    return { overBudgets: over.map(({ month }) => months.span(month)) };
  },
  dates: async (reader, { length, lookAheadDays }) => ({
    dates: dateWarningsByDay(await listDatesAhead(reader), reader.today, length, lookAheadDays),
  }),
  chores: async (reader, { length }) => ({
    chores: choresDueByDay(await listChores(reader), reader.today, length),
  }),
  bills: async (reader, { last }) => ({ bills: await listBillsDue(reader, last) }),
  expiring: async (reader, { last, lookAheadDays }) => ({
    // Without the quantities, which change with every step of an item and are never told.
    expiries: (await listExpiries(reader, addDays(last, lookAheadDays))).map(
      ({ id, name, expiryDate, low }) => ({ id, name, expiryDate, low }),
    ),
    warranties: groupBy(
      (await listEndingWarranties(reader, last)).filter((one) => noticeDayOf(one) >= reader.today),
      noticeDayOf,
    ),
  }),
};

const readPart = remembered((reader, subject: ReminderSubject, horizon: Horizon) =>
  PARTS[subject](reader, { ...horizon, last: addDays(reader.today, horizon.length - 1) }),
);

/** Only the given subjects are read. The others are quiet. */
export async function readForecast(
  reader: Reader,
  subjects: readonly ReminderSubject[],
  horizon: Horizon,
): Promise<Forecast> {
  const parts = await Promise.all(subjects.map((subject) => readPart(reader, subject, horizon)));
  return Object.assign(quietForecast(reader.today, horizon), ...parts);
}

export const readTodaysSummary = async (
  reader: Reader,
  subjects: readonly ReminderSubject[],
  lookAheadDays: number,
): Promise<DaySummary> =>
  summaryFor(await readForecast(reader, subjects, { length: 1, lookAheadDays }), reader.today);

/** Whether the reminder would have something to say within a year. */
export async function hasAnythingAhead(reader: Reader): Promise<boolean> {
  for (const subject of Object.keys(PARTS) as ReminderSubject[]) {
    if (!isQuiet(await readForecast(reader, [subject], { length: YEAR_AHEAD, lookAheadDays: 0 })))
      return true;
  }
  return false;
}
