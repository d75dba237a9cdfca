import { sql } from 'drizzle-orm';

import { forbidden, inScope, type Invariant } from './rules';
import { items, packs } from '../schema/stock';

export const STOCK_INVARIANTS: Invariant[] = [
  inScope(items.categoryId, 'item'),
  inScope(items.placeId, 'place'),
  forbidden(
    items,
    'packs_within_quantity',
    sql`${items.quantity} < (SELECT sum(${packs.quantity}) FROM ${packs} WHERE ${packs.itemId} = ${items.id})`,
  ),
];
