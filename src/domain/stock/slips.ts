import type { Day } from '@/utils/days';

import { type Quantity, stepFor } from '../quantity';

const SLIP_MS = 10 * 60_000;

interface Adjustment {
  amount: Quantity;
  day: Day;
  createdAt: number;
}

/**
 * Whether a change by hand takes back the last one, rather than following it: it goes the other way
 * within minutes, or types the old figure again on the same day. A step an hour later is real use.
 */
export function isSlip(
  last: Adjustment,
  amount: Quantity,
  unit: string,
  { now, today }: { now: number; today: Day },
): boolean {
  if (last.day !== today || Math.sign(last.amount) === Math.sign(amount)) return false;
  const retyped = amount === -last.amount && Math.abs(amount) > stepFor(unit);
  return retyped || Math.abs(now - last.createdAt) <= SLIP_MS;
}
