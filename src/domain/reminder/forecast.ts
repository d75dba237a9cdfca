import type { Day } from '@/utils/days';

import type { DueBill } from '../bills/bill';
import type { Span } from '../months';
import type { DueChore } from '../records/chore-forecast';
import type { CountedDate } from '../records/date-event';
import type { Craving } from '../savings/craving';
import type { Warranty } from '../warranty';

/** What the coming days will bring if nobody touches the app. */
export interface Forecast {
  today: Day;
  /** How many days it covers, today included. */
  length: number;
  lookAheadDays: number;
  /** Each item by its earliest pack, soonest first, the expired included. */
  expiries: { id: string; name: string; expiryDate: Day; low: boolean }[];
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

const NOTHING: Omit<Forecast, 'today' | keyof Horizon> = {
  expiries: [],
  warranties: new Map(),
  lowItems: 0,
  bills: [],
  dates: [],
  chores: [],
  overBudgets: [],
  cravings: [],
  openRepairs: 0,
};

export const quietForecast = (today: Day, horizon: Horizon): Forecast => ({ today, ...horizon, ...NOTHING });

const outlineOf = ({ dates, chores, warranties, ...rest }: Forecast): string =>
  JSON.stringify([rest, ...warranties]);

/** The days of dates and chores are too long to compare, so they differ whenever they were read again. */
export const isSameForecast = (a: Forecast, b: Forecast): boolean =>
  a.dates === b.dates && a.chores === b.chores && outlineOf(a) === outlineOf(b);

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
