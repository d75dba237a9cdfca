import { sumOf } from '@/utils/collections';
import { type Day, daysBetween } from '@/utils/days';

import { REMINDER_SUBJECTS } from '../settings';
import type { Forecast } from './forecast';
import { expiryState } from '../stock/item';
import { WARRANTY_NOTICE } from '../warranty';

const MOST_NAMES = 3;

/** What is counted. Expired stock and warranties are counted apart, under the switch for expiring stock. */
export const TOPICS = ['expired', 'warranties', ...REMINDER_SUBJECTS] as const;
export type Topic = (typeof TOPICS)[number];

/** A record that is called by its name. */
export interface Lead {
  topic: 'warranties' | 'cravings' | 'dates' | 'expiring' | 'bills' | 'chores';
  id: string;
  name: string;
  /** A craving's thoughts, and for anything else the days that are left. */
  count: number;
  /** A chore whose day has passed. */
  missed?: true;
  /** The name of the person whose turn a chore is. */
  turn?: string;
}

export interface DaySummary {
  day: Day;
  leads: Lead[];
  counts: Record<Topic, number>;
  /** Distinct items, since one may be both low and expiring. */
  stockItems: number;
  /** Days until the soonest of the expiring items does. */
  soonestExpiry: number | null;
}

/** How many rows pass a test that, once failed, fails for all the rest. */
function countLeading<Row>(rows: readonly Row[], passes: (row: Row) => boolean): number {
  let [low, high] = [0, rows.length];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (passes(rows[middle] as Row)) low = middle + 1;
    else high = middle;
  }
  return low;
}

const lead = (topic: Lead['topic'], id: string, name: string, count = 0): Lead => ({
  topic,
  id,
  name,
  count,
});

const few = <Row>(rows: readonly Row[]): Row[] => rows.slice(0, MOST_NAMES);

/** What needs attention on any day of a forecast. The reminder and Home both say this. */
export function summaryFor(forecast: Forecast, day: Day): DaySummary {
  const { expiries, bills, cravings, lookAheadDays } = forecast;
  const index = daysBetween(forecast.today, day);
  const warranties = forecast.warranties.get(day) ?? [];
  const dates = forecast.dates[index] ?? [];
  const chores = forecast.chores[index] ?? [];

  const stateOf = ({ expiryDate }: { expiryDate: Day }) => expiryState(expiryDate, day, lookAheadDays);
  const dated = expiries.slice(
    0,
    countLeading(expiries, (item) => stateOf(item) !== null),
  );
  const expiring = dated.slice(countLeading(dated, (item) => stateOf(item) === 'expired'));
  const waiting = bills.slice(
    0,
    countLeading(bills, ({ dueDate }) => dueDate <= day),
  );
  const newBills = waiting.slice(countLeading(waiting, ({ dueDate }) => dueDate < day));
  const newCravings = cravings.filter((craving) => craving.thoughtCount > craving.lastRemindedCount);

  const soonest = few(expiring).map((item) =>
    lead('expiring', item.id, item.name, daysBetween(day, item.expiryDate)),
  );
  const deadlines = [
    ...few(dates).map((date) => lead('dates', date.id, date.title, date.days)),
    ...few(newBills).map((bill) => lead('bills', bill.billId, bill.name)),
    ...soonest,
  ].sort((a, b) => a.count - b.count);

  return {
    day,
    // A warranty or a craving has one chance to be named, and a chore would crowd out a birthday every day.
    leads: few([
      ...few(warranties).map(({ id, name }) => lead('warranties', id, name, WARRANTY_NOTICE)),
      ...few(newCravings).map(({ id, name, thoughtCount }) => lead('cravings', id, name, thoughtCount)),
      ...deadlines,
      ...few(chores).map((chore) => ({
        ...lead('chores', chore.id, chore.title),
        turn: chore.takers?.[0]?.name,
        ...(chore.missedOn && { missed: true as const }),
      })),
    ]),
    counts: {
      expired: dated.length - expiring.length,
      warranties: warranties.length,
      expiring: expiring.length,
      low: forecast.lowItems,
      bills: waiting.length,
      dates: dates.length,
      chores: chores.length,
      budgets: forecast.overBudgets.filter(({ from, to }) => from <= day && day <= to).length,
      cravings: cravings.length,
      repairs: forecast.openRepairs,
    },
    // While low stock is switched off, it counts none of the items that are both.
    stockItems: Math.max(dated.length, forecast.lowItems + dated.filter(({ low }) => !low).length),
    soonestExpiry: soonest[0]?.count ?? null,
  };
}

/** In the order in which the reminder counts them. */
export const SECTIONS = ['stock', 'bills', 'dates', 'chores', 'budgets', 'cravings', 'repairs'] as const;
export type Section = (typeof SECTIONS)[number];

export const recordsIn = (summary: DaySummary, section: Section): number =>
  section === 'stock' ? summary.stockItems + summary.counts.warranties : summary.counts[section];

export const totalOf = (summary: DaySummary): number =>
  sumOf(SECTIONS, (section) => recordsIn(summary, section));
