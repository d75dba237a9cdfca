import { sumOf } from '@/utils/collections';
import { compareDays, type Day } from '@/utils/days';

import type { DueBill } from '../bills/bill';
import type { Money } from '../money';
import type { Forecast } from './forecast';
import type { Person } from '../people/person';
import { comingTurns } from '../people/turns';
import type { DueChore } from '../records/chore-forecast';
import type { CountedDate } from '../records/date-event';
import type { Goods } from '../stock/item';
import { noticeDayOf, type Warranty } from '../warranty';

/** Today and the 30 days after it. */
export const AGENDA_LENGTH = 31;

type Expiry = Goods & { id: string; expiryDate: Day };

export type AgendaEntry = { id: string; day: Day } & (
  | { kind: 'date'; date: CountedDate }
  | { kind: 'bill'; bill: DueBill }
  | { kind: 'warranty'; warranty: Warranty }
  | { kind: 'expiry'; item: Expiry }
  | { kind: 'chore'; chore: DueChore; turn?: Person }
);

export interface Agenda {
  /** By day. Only bills and chores that still wait lie before today. */
  entries: AgendaEntry[];
  billCount: number;
  billTotal: Money;
}

export function agendaOf(
  { today, bills, chores }: Forecast,
  expiries: readonly Expiry[],
  dates: readonly CountedDate[],
  warranties: readonly Warranty[],
): Agenda {
  // A daily chore is listed on its first day alone, or it would bury the rest.
  const listedDailies = new Set<string>();
  const choreEntries = comingTurns(chores, today).flatMap(({ day, chore, turn }): AgendaEntry[] => {
    if (listedDailies.has(chore.id)) return [];
    if (chore.cycle === 'daily') listedDailies.add(chore.id);
    return [{ kind: 'chore', id: chore.id, day: chore.missedOn ?? day, chore, turn }];
  });

  const toPay = bills.filter(({ income }) => !income);
  return {
    entries: [
      ...dates.map((date): AgendaEntry => ({ kind: 'date', id: date.id, day: date.day, date })),
      ...bills.map((bill): AgendaEntry => ({ kind: 'bill', id: bill.billId, day: bill.dueDate, bill })),
      ...expiries.map((item): AgendaEntry => ({ kind: 'expiry', id: item.id, day: item.expiryDate, item })),
      // Once the day of its notice has passed, a warranty stands on its last day.
      ...warranties.map((warranty): AgendaEntry => {
        const notice = noticeDayOf(warranty);
        return { kind: 'warranty', id: warranty.id, day: notice < today ? warranty.until : notice, warranty };
      }),
      ...choreEntries,
    ].sort((a, b) => compareDays(a.day, b.day)),
    billCount: toPay.length,
    billTotal: sumOf(toPay, ({ amount }) => amount),
  };
}
