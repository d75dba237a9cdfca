import type { ReactElement } from 'react';

import { Picture } from '@/components/ui/picture';
import type { PictureName } from '@/constants/pictures';
import type { BillKind } from '@/domain/bills/bill';

/** The form offers income as one more kind. */
export type ShownKind = BillKind | 'income';

export const BILL_PICTURES: Record<ShownKind, PictureName> = {
  water: 'droplet',
  electricity: 'high-voltage',
  gas: 'fire',
  internet: 'laptop',
  rent: 'house',
  other: 'receipt',
  income: 'money-bag',
};

export function BillIcon({ kind, income }: { kind: BillKind; income?: boolean }): ReactElement {
  return <Picture name={BILL_PICTURES[income ? 'income' : kind]} />;
}
