import { groupBy, sumOf } from '@/utils/collections';
import type { Day } from '@/utils/days';

import type { Quantity } from '../quantity';
import type { ReadLine } from './read-list';
import { overlap, spanOf, type TimeSpan } from './stamp';
import type { Resolved } from '../shopping/resolved';

export interface PastedLine extends Resolved<ReadLine> {
  /** How much of a purchase an earlier message has brought already. */
  arrived: Quantity;
}

/** A purchase that came from another phone. */
interface Arrival extends TimeSpan {
  itemId: string | null;
  quantity: Quantity;
}

/** The same item, bought at the same time, is the same purchase. */
export function withArrived(
  lines: readonly Resolved<ReadLine>[],
  earlier: readonly Arrival[],
  today: Day,
): PastedLine[] {
  const byItem = groupBy(earlier, ({ itemId }) => itemId);
  return lines.map((line) => {
    const ofItem = (line.ticked && line.item && byItem.get(line.item.id)) || [];
    const same = ofItem.filter((arrival) => overlap(arrival, spanOf(line.stamp, today)));
    return {
      ...line,
      arrived: Math.min(
        line.quantity,
        sumOf(same, ({ quantity }) => quantity),
      ),
    };
  });
}

export const hasArrived = ({ arrived, quantity }: PastedLine): boolean => arrived > 0 && arrived === quantity;
