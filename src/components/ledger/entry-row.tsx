import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryIcon } from '@/components/categories/category-icon';
import { Row, type RowProps } from '@/components/ui/row';
import type { Entry } from '@/domain/ledger/expense';
import { useMoneyIn } from '@/hooks/use-currency';
import { useFormat } from '@/hooks/use-settings';
import { amountText, entryTitle, shortNote, sourceName } from '@/i18n/ledger-text';
import { categoryName } from '@/i18n/names';

export interface EntryRowProps extends Pick<RowProps, 'onPress' | 'children' | 'leading'> {
  entry: Entry;
  /** Names the day, in a list that is not grouped by it. */
  dated?: boolean;
}

/** How an entry reads, in the ledger or in the trash. A `leading` control takes its picture's place. */
export function EntryRow(props: EntryRowProps): ReactElement {
  const { originalAmount, originalCurrency } = props.entry;
  if (!originalAmount || !originalCurrency) return <PlainRow {...props} />;
  return <ForeignRow {...props} amount={originalAmount} currency={originalCurrency} />;
}

/** Apart, so that only these rows ask the phone for its locale. */
function ForeignRow({
  amount,
  currency,
  ...row
}: EntryRowProps & { amount: number; currency: string }): ReactElement {
  const money = useMoneyIn(currency);
  return <PlainRow {...row} original={money(amount)} />;
}

function PlainRow({ entry, dated, original, ...row }: EntryRowProps & { original?: string }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { income, refund, tags = [] } = entry;
  return (
    <Row
      {...row}
      icon={!row.leading && <CategoryIcon category={entry.category} />}
      title={entryTitle(t, entry)}
      caption={[
        dated && format.day(entry.date),
        entry.note && categoryName(t, entry.category),
        refund && t('ledger.refund'),
        sourceName(t, entry),
        original,
        !!entry.photos?.length && t('photos.count', { count: entry.photos.length }),
        shortNote(tags.map((tag) => `#${tag}`).join(' ')),
      ]}
      figure={amountText(format, entry)}
      figureTone={refund || income ? 'positive' : undefined}
    />
  );
}
