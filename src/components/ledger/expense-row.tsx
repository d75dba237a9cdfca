import type { ReactElement } from 'react';

import { openSheet } from '@/store/sheets.store';

import { EntryRow, type EntryRowProps } from './entry-row';
import { ExpenseDetailSheet } from './expense-detail-sheet';

/** A live entry, which opens its detail. */
export function ExpenseRow({ entry, dated }: Pick<EntryRowProps, 'entry' | 'dated'>): ReactElement {
  return (
    <EntryRow entry={entry} dated={dated} onPress={() => openSheet(<ExpenseDetailSheet entry={entry} />)} />
  );
}
