import { A_DAY_MS } from './days';
import { type LocalTime, localTimeAt } from './local-time';

const asUtc = ({ day, time }: LocalTime): number => Date.parse(`${day}T${time}:00Z`);

/**
 * The instant at which the wall clock reads a time. One that the clocks skip comes as much later as
 * they jump, and of one that they repeat this is the first.
 */
export function instantOf(local: LocalTime, timeZone: string): number {
  const wall = asUtc(local);
  const offsetAt = (instant: number): number => asUtc(localTimeAt(instant, timeZone)) - instant;
  const reads = (instant: number): boolean => instant + offsetAt(instant) === wall;

  const byOldOffset = wall - offsetAt(wall - A_DAY_MS);
  if (reads(byOldOffset)) return byOldOffset;
  const byNewOffset = wall - offsetAt(wall + A_DAY_MS);
  return reads(byNewOffset) ? byNewOffset : byOldOffset;
}
