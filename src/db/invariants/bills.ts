import { inScope, type Invariant } from './rules';
import { bills } from '../schema/bills';

export const BILLS_INVARIANTS: Invariant[] = [inScope(bills.categoryId, 'expense')];
