import type { Craving, CravingStatus } from '@/domain/savings/craving';
import { useDecideCraving } from '@/hooks/savings/use-cravings';
import { useOneTap } from '@/hooks/use-one-tap';
import { showFailure } from '@/hooks/use-write';
import { openSheet } from '@/store/sheets.store';

import { CravingExpenseSheet } from './craving-expense-sheet';

export type Decide = (craving: Craving, status: CravingStatus) => void;

/** Resists, buys or reopens a craving. One that is bought then offers its expense. */
export function useDecide(onDecided?: () => void): Decide {
  const decide = useDecideCraving();
  return useOneTap((craving: Craving, status: CravingStatus) =>
    decide.attempt(craving, status).then(() => {
      onDecided?.();
      if (status === 'bought') openSheet(<CravingExpenseSheet craving={craving} />);
    }, showFailure),
  );
}
