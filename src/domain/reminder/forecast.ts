import type { Day } from '@/utils/days';

import type { DueBill } from '../bills/bill';
import type { Span } from '../months';
import type { DueChore } from '../records/chore-forecast';
import type { CountedDate } from '../records/date-event';
import type { Craving } from '../savings/craving';
import type { Goods } from '../stock/item';
import type { Warranty } from '../warranty';

/** What the coming days will bring if nobody touches the app. */
export interface Forecast {
  today: Day;
  /** How many days it covers, today included. */
  length: number;
  lookAheadDays: number;
  /** Each item by its earliest pack, soonest first, the expired included. */
  expiries: (Goods & { id: string; expiryDate: Day; low: boolean })[];
  /** By the one day on which each is mentioned. */
  warranties: Map<Day, Warranty[]>;
  lowItems: number;
  /** Soonest first, the overdue included. */
  bills: DueBill[];
  /** For each day, the dates that warn on it. */
  dates: CountedDate[][];
  /** For each day, the chores to do on it, the missed included. */
  chores: DueChore[][];
  /** One for each budget and month in which it is over. */
  overBudgets: Span[];
  /** Those past their threshold. */
  cravings: Craving[];
  openRepairs: number;
}

export type Horizon = Pick<Forecast, 'length' | 'lookAheadDays'>;

export const quietForecast = (today: Day, horizon: Horizon): Forecast => ({
  today,
  ...horizon,
  expiries: [],
  warranties: new Map(),
  lowItems: 0,
  bills: [],
  dates: [],
  chores: [],
  overBudgets: [],
  cravings: [],
  openRepairs: 0,
});

export const isQuiet = (forecast: Forecast): boolean =>
  forecast.lowItems + forecast.openRepairs + forecast.warranties.size === 0 &&
  [
    forecast.expiries,
    forecast.bills,
    forecast.overBudgets,
    forecast.cravings,
    ...forecast.dates,
    ...forecast.chores,
  ].every((records) => records.length === 0);
