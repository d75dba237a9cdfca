import { withoutDoubles } from '@/domain/date-files/doubles';
import { isLeftOut, type ReadDate, type Reading } from '@/domain/date-files/reading';

import { among } from '../conditions';
import type { Reader, Writer } from '../database';
import { insertMany } from '../insert-many';
import { dateEvents } from '../schema/dates';
import { searchTextFor } from '../schema/traits';

export async function markKnownDates({ db }: Reader, readings: readonly Reading[]): Promise<Reading[]> {
  const { id, title, date, yearly, time, importKey } = dateEvents;
  return withoutDoubles(
    readings,
    await db.select({ id, title, date, yearly, time, importKey }).from(dateEvents),
  );
}

/** Adds those that are not here yet, and gives their ids. Null if there are none. */
export async function importDates(writer: Writer, dates: readonly ReadDate[]): Promise<string[] | null> {
  const rows = (await markKnownDates(writer, dates)).flatMap((date) =>
    isLeftOut(date)
      ? []
      : { ...date, id: writer.newId(), searchText: searchTextFor(dateEvents, date), createdAt: writer.now },
  );
  await insertMany(writer, dateEvents, rows);
  return rows.length > 0 ? rows.map(({ id }) => id) : null;
}

export async function takeDatesBack({ db }: Writer, ids: readonly string[]): Promise<void> {
  await db.delete(dateEvents).where(among(dateEvents.id, ids));
}
