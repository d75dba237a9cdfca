import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EntryList } from '@/components/ledger/entry-list';
import { ExpenseSheet } from '@/components/ledger/expense-sheet';
import { TotalCard } from '@/components/ledger/total-card';
import { AbsentRecord } from '@/components/ui/absent-record';
import { IconButton } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import type { ScreenProps } from '@/constants/routes';
import { dayWithin, entryFilterOf } from '@/domain/ledger/entry-filter';
import { useEntries } from '@/hooks/ledger/use-ledger';
import { useCategories } from '@/hooks/use-categories';
import { useFormat, useToday } from '@/hooks/use-settings';
import { categoryName } from '@/i18n/names';
import { openSheet } from '@/store/sheets.store';
import { monthOf, yearOf } from '@/utils/days';

export function EntriesScreen({ route }: ScreenProps<'Entries'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const filter = entryFilterOf(route.params);
  const categories = useCategories('expense');
  const { rows, summary: sum, loadMore } = useEntries(filter);

  const category = categories && (categories.find(({ id }) => id === filter.categoryId) ?? null);
  if (filter.categoryId && !category)
    return <AbsentRecord title={t('ledger.entries.title')} record={category} />;

  const span = {
    day: () => format.fullDay(filter.from),
    month: () => format.month(monthOf(filter.from)),
    year: () => format.year(yearOf(filter.from)),
    all: () => t('ledger.entries.allTime'),
  }[filter.span]();
  const add = (): void =>
    openSheet(<ExpenseSheet draft={{ categoryId: category?.id, date: dayWithin(filter, today) }} />);

  return (
    <Screen
      title={category ? categoryName(t, category) : t('ledger.entries.title')}
      actions={<IconButton icon="add" label={t('ledger.entries.add')} onPress={add} />}
    >
      <EntryList
        rows={rows}
        loadMore={loadMore}
        header={sum && <TotalCard label={span} {...sum} />}
        empty={
          <EmptyState
            icon="receipt-outline"
            message={t('ledger.entries.empty')}
            action={{ label: t('ledger.addFirst'), onPress: add }}
          />
        }
      />
    </Screen>
  );
}
