import { useRef } from 'react';

import type { Craving, CravingStatus } from '@/domain/savings/craving';
import { useDecideCraving } from '@/hooks/use-cravings';
import { showFailure } from '@/hooks/use-write';
import { openSheet } from '@/store/sheets.store';

import { CravingExpenseSheet } from './craving-expense-sheet';

/** A decided craving gives its place to the next, which the second half of a double tap must not hit. */
const DOUBLE_TAP_MS = 400;

export type Decide = (craving: Craving, status: CravingStatus) => void;

/** Resists, buys or reopens a craving. One that is bought then offers its expense. */
export function useDecide(onDecided?: () => void): Decide {
  const decide = useDecideCraving();
  const resting = useRef(false);
  return (craving, status) => {
    if (resting.current) return;
    resting.current = true;
    setTimeout(() => (resting.current = false), DOUBLE_TAP_MS);

    decide.attempt(craving, status).then(() => {
      onDecided?.();
      if (status === 'bought') openSheet(<CravingExpenseSheet craving={craving} />);
    }, showFailure);
  };
}
