import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryIcon } from '@/components/categories/category-icon';
import { Row, type RowProps } from '@/components/ui/row';
import type { Entry } from '@/domain/ledger/expense';
import { usePayers } from '@/hooks/people/use-sharing';
import { useMoneyIn } from '@/hooks/use-currency';
import { useFormat } from '@/hooks/use-settings';
import { amountText, entryTitle, shortNote, sourceName } from '@/i18n/ledger-text';
import { categoryName } from '@/i18n/names';
import { payerText } from '@/i18n/people-text';

export interface EntryRowProps extends Pick<RowProps, 'onPress' | 'children' | 'leading'> {
  entry: Entry;
  /** Names the day, in a list that is not grouped by it. */
  dated?: boolean;
}

/** How an entry reads, in the ledger or in the trash. A `leading` control takes its picture's place. */
export function EntryRow(props: EntryRowProps): ReactElement {
  const { originalCurrency, paidBy } = props.entry;
  return originalCurrency || paidBy ? <DetailedRow {...props} /> : <PlainRow {...props} />;
}

/** Adds a foreign amount, and a payer other than me. Apart, so that only these rows read the locale and the people. */
function DetailedRow(props: EntryRowProps): ReactElement {
  const { originalAmount, originalCurrency, paidBy, refund } = props.entry;
  const { t } = useTranslation();
  const { currency } = useFormat();
  const money = useMoneyIn(originalCurrency ?? currency);
  const payer = usePayers()?.find(({ id, me }) => id === paidBy && !me);
  const details = [
    originalAmount ? money(originalAmount) : null,
    payer ? payerText(t, payer.name, refund) : null,
  ];
  return <PlainRow {...props} details={details} />;
}

function PlainRow({
  entry,
  dated,
  details = [],
  ...row
}: EntryRowProps & { details?: (string | null)[] }): ReactElement {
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
        ...details,
        !!entry.photos?.length && t('photos.count', { count: entry.photos.length }),
        shortNote(tags.map((tag) => `#${tag}`).join(' ')),
      ]}
      figure={amountText(format, entry)}
      figureTone={refund || income ? 'positive' : undefined}
    />
  );
}
