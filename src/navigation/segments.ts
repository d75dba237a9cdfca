import type { SegmentName } from '@/constants/routes';
import { shoppingSegment } from '@/screens/items/shopping';
import { stockSegment } from '@/screens/items/stock';
import { wardrobeSegment } from '@/screens/items/wardrobe';
import { billsSegment } from '@/screens/money/bills';
import { budgetsSegment } from '@/screens/money/budgets';
import { cravingsSegment } from '@/screens/money/cravings';
import { ledgerSegment } from '@/screens/money/ledger';
import { savingsSegment } from '@/screens/money/savings';
import { statsSegment } from '@/screens/money/stats';
import { choresSegment } from '@/screens/records/chores';
import { datesSegment } from '@/screens/records/dates';
import { notesSegment } from '@/screens/records/notes';
import { repairsSegment } from '@/screens/records/repairs';
import type { Segment } from '@/screens/segment';

/** Each is a function, so that a segment's code is evaluated when it is first opened. */
export const SEGMENT_SCREENS: Record<SegmentName, () => Segment> = {
  shopping: () => shoppingSegment,
  stock: () => stockSegment,
  wardrobe: () => wardrobeSegment,
  dates: () => datesSegment,
  chores: () => choresSegment,
  notes: () => notesSegment,
  repairs: () => repairsSegment,
  ledger: () => ledgerSegment,
  stats: () => statsSegment,
  budgets: () => budgetsSegment,
  bills: () => billsSegment,
  savings: () => savingsSegment,
  cravings: () => cravingsSegment,
};
