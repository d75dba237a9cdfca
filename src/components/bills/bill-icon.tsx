import type { ReactElement } from 'react';

import { IconDisc, type IconName } from '@/components/ui/icon';
import type { BillKind } from '@/domain/bills/bill';
import { useTheme } from '@/hooks/use-theme';

export const BILL_ICONS: Record<BillKind, IconName> = {
  water: 'water',
  electricity: 'flash',
  gas: 'flame',
  internet: 'wifi',
  rent: 'key',
  other: 'receipt',
};

/** Places in the theme's chart series. */
const TINTS: Record<BillKind, number> = { water: 0, gas: 1, internet: 2, electricity: 3, rent: 4, other: 5 };

export function BillIcon({ kind }: { kind: BillKind }): ReactElement {
  return <IconDisc name={BILL_ICONS[kind]} colour={useTheme().series[TINTS[kind]]} />;
}
