import { inScope, type Invariant } from './rules';
import { lines } from '../schema/shopping';

export const SHOPPING_INVARIANTS: Invariant[] = [inScope(lines.categoryId, 'item')];
