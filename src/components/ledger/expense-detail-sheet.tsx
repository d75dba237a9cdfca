import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryIcon } from '@/components/categories/category-icon';
import { EntryShares } from '@/components/people/entry-shares';
import { PhotoStrip } from '@/components/photos/photo-strip';
import { TagList } from '@/components/tags/tag-list';
import { TripPurchases } from '@/components/trip/trip-purchases';
import { Badge } from '@/components/ui/badge';
import { Figure } from '@/components/ui/figure';
import { Inline, Stack } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/overlay/sheet';
import { Text } from '@/components/ui/text';
import { exchangeOf } from '@/domain/ledger/exchange';
import type { Entry } from '@/domain/ledger/expense';
import { useRefunded } from '@/hooks/ledger/use-ledger';
import { useMoneyIn } from '@/hooks/use-currency';
import { useFormat } from '@/hooks/use-settings';
import { amountText, exchangeText, sourceName } from '@/i18n/ledger-text';
import { categoryName } from '@/i18n/names';

import { EntryActions } from './entry-actions';

export function ExpenseDetailSheet({ entry }: { entry: Entry }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const exchange = exchangeOf(entry);
  const foreignMoney = useMoneyIn(exchange?.currency ?? format.currency);
  const refunded = useRefunded(entry.id);
  if (refunded === undefined) return null;

  const { amount, income, note, refund, tags = [] } = entry;
  const category = categoryName(t, entry.category);
  const source = sourceName(t, entry);
  return (
    <Sheet
      title={category}
      heading={
        <Inline nowrap gap="md">
          <CategoryIcon category={entry.category} />
          <Stack fill>
            <Text role="heading" variant="sheetTitle">
              {category}
            </Text>
          </Stack>
        </Inline>
      }
      footer={<EntryActions entry={entry} refunded={refunded} />}
    >
      <Figure variant="hero" tone={refund || income ? 'positive' : undefined}>
        {amountText(format, entry)}
      </Figure>
      {exchange && (
        <Text tabular variant="chip" tone="secondary">
          {`${foreignMoney(entry.originalAmount ?? 0)} · ${exchangeText(format, exchange)}`}
        </Text>
      )}
      {note !== null && <Text selectable>{note}</Text>}
      <Inline>
        <Badge icon="calendar-outline" label={format.fullDay(entry.date)} />
        {income && <Badge tone="positive" label={t('ledger.quickAdd.income')} />}
        {refund && <Badge tone="positive" label={t('ledger.refund')} />}
        {refunded > 0 && (
          <Badge
            tone="positive"
            label={
              refunded < amount
                ? t('ledger.refunded', { amount: format.money(refunded) })
                : t('ledger.refundedInFull')
            }
          />
        )}
        {source && <Badge label={source} />}
      </Inline>
      {!!entry.photos?.length && <PhotoStrip names={entry.photos} />}
      <TagList tags={tags} />
      {entry.division && <EntryShares entry={entry} />}
      {entry.source === 'trip' && <TripPurchases expenseId={entry.id} />}
    </Sheet>
  );
}
