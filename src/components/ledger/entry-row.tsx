import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryIcon } from '@/components/categories/category-icon';
import { Row, type RowProps } from '@/components/ui/row';
import { type Entry, signedAmountOf } from '@/domain/ledger/expense';
import { useFormat } from '@/hooks/use-settings';
import { categoryName } from '@/i18n/names';

export interface EntryRowProps extends Pick<RowProps, 'onPress' | 'children'> {
  entry: Entry;
  /** Names the day, in a list that is not grouped by it. */
  dated?: boolean;
}

/** How an entry reads, in the ledger or in the trash. */
export function EntryRow({ entry, dated, ...row }: EntryRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const category = categoryName(t, entry.category);
  return (
    <Row
      {...row}
      icon={<CategoryIcon category={entry.category} />}
      title={entry.note ?? category}
      caption={[
        dated && format.day(entry.date),
        entry.note && category,
        entry.refund && t('ledger.refund'),
        entry.source !== 'manual' && t(`ledger.sources.${entry.source}`),
      ]}
      figure={format.money(signedAmountOf(entry))}
      figureTone={entry.refund ? 'positive' : undefined}
    />
  );
}
