import type { Day } from '@/utils/days';

import type { Priced } from '../price';
import type { Quantity } from '../quantity';

export const LINE_STATUSES = ['open', 'bought'] as const;

export interface Line extends Priced {
  id: string;
  name: string;
  unit: string;
  quantity: Quantity;
  itemId: string | null;
  categoryId: string | null;
  status: (typeof LINE_STATUSES)[number];
  boughtOn: Day | null;
  tripId: string | null;
}
