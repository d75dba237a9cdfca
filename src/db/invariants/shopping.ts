import { inScope, type Invariant } from './rules';
import { filings, lines } from '../schema/shopping';

export const SHOPPING_INVARIANTS: Invariant[] = [
  inScope(lines.categoryId, 'item'),
  inScope(filings.categoryId, 'item'),
];
