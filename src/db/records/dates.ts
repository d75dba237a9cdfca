import { eq, gte, or } from 'drizzle-orm';

import {
  type CountedDate,
  countedDates,
  type DateEvent,
  PLAIN_DATE,
  soonestOf,
} from '@/domain/records/date-event';

import { asObject } from '../as-object';
import { type Reader, remembered, type Writer } from '../database';
import { type Removed, removeRows } from '../removal';
import { dateEvents } from '../schema/dates';
import { searchTextFor } from '../schema/traits';

export const listDateEvents = ({ db }: Reader): Promise<DateEvent[]> =>
  db.select().from(dateEvents).orderBy(dateEvents.createdAt);

/** Those that can still fall, which spares Home and the reminder years of past ones. */
export const listDatesAhead = remembered(async ({ db, today }): Promise<DateEvent[]> => {
  const rows = await db
    .select({ event: asObject(dateEvents) })
    .from(dateEvents)
    .where(or(eq(dateEvents.yearly, true), gte(dateEvents.date, today)))
    .orderBy(dateEvents.createdAt);
  return rows.map(({ event }) => event);
});

/** The dates of the next day that has any. Null while the household has no dates at all. */
export async function listNextDates(reader: Reader): Promise<CountedDate[] | null> {
  const next = soonestOf(countedDates(await listDatesAhead(reader), reader.today));
  return next.length > 0 || (await reader.db.$count(dateEvents)) > 0 ? next : null;
}

export const listCountedDates = async (reader: Reader): Promise<CountedDate[]> =>
  countedDates(await listDateEvents(reader), reader.today);

export async function getDateEvent({ db }: Reader, id: string): Promise<DateEvent | null> {
  return (await db.select().from(dateEvents).where(eq(dateEvents.id, id)).get()) ?? null;
}

type Entered = Pick<DateEvent, 'id' | 'title' | 'date'> & Partial<Omit<DateEvent, 'countsUp'>>;

/** Whether it counts up is settled when its day is entered. */
export async function saveDateEvent(writer: Writer, entered: Entered): Promise<void> {
  const { db, now, today } = writer;
  const before = await getDateEvent(writer, entered.id);
  const countsUp = before?.date === entered.date ? before.countsUp : entered.date <= today;
  const event = { ...PLAIN_DATE, ...entered, countsUp };
  const row = { ...event, searchText: searchTextFor(dateEvents, event) };
  await db
    .insert(dateEvents)
    .values({ ...row, createdAt: now })
    .onConflictDoUpdate({ target: dateEvents.id, set: row });
}

export const deleteDateEvent = (
  writer: Writer,
  { id }: Pick<DateEvent, 'id' | 'title'>,
): Promise<Removed | null> => removeRows(writer, [dateEvents, eq(dateEvents.id, id)]);
