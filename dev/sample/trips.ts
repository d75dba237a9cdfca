import type { Writer } from '@/db/database';
import { addLines } from '@/db/shopping/add-lines';
import { listLines } from '@/db/shopping/list';
import { tickLine } from '@/db/shopping/ticks';
import { finishTrip } from '@/db/shopping/trips';
import type { NewLine } from '@/domain/shopping/line';
import type { Trip } from '@/domain/shopping/trip';
import type { Day } from '@/utils/days';

/** Lists the lines and ticks them. */
export async function buy(writer: Writer, wanted: NewLine[]): Promise<void> {
  const { made } = await addLines(writer, wanted);
  for (const [index, { id }] of made.entries()) await tickLine({ ...writer, now: writer.now + index }, id);
}

/** Finishes a trip of all that is ticked, by default with no expense. */
export async function endTrip(
  writer: Writer,
  trip: Partial<Trip> = {},
  expiryDate: Day | null = null,
): Promise<void> {
  const lines = (await listLines(writer, 'bought')).map((bought) => ({ ...bought, expiryDate }));
  await finishTrip(writer, { date: writer.today, lines, expense: null, ...trip });
}
