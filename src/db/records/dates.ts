import { eq } from 'drizzle-orm';

import { type CountedDate, countedDates, type DateEvent } from '@/domain/records/date-event';

import type { Reader, Writer } from '../database';
import { type Removed, removeRows } from '../removal';
import { dateEvents } from '../schema/dates';
import { searchTextFor } from '../schema/traits';

export const listDateEvents = ({ db }: Reader): Promise<DateEvent[]> =>
  db.select().from(dateEvents).orderBy(dateEvents.createdAt);

export const listCountedDates = async (reader: Reader): Promise<CountedDate[]> =>
  countedDates(await listDateEvents(reader), reader.today);

export async function getDateEvent({ db }: Reader, id: string): Promise<DateEvent | null> {
  return (await db.select().from(dateEvents).where(eq(dateEvents.id, id)).get()) ?? null;
}

export async function saveDateEvent({ db, now }: Writer, event: DateEvent): Promise<void> {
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
