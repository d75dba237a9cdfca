import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EntryList } from '@/components/ledger/entry-list';
import { ExpenseSheet } from '@/components/ledger/expense-sheet';
import { SelectButton } from '@/components/ledger/selection-bar';
import { TotalCard } from '@/components/ledger/total-card';
import { AbsentRecord } from '@/components/ui/absent-record';
import { IconButton } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import type { ScreenProps } from '@/constants/routes';
import { ALL_ENTRIES, entryFilterOf } from '@/domain/ledger/entry-filter';
import { dayWithin } from '@/domain/months';
import { useEntries } from '@/hooks/ledger/use-ledger';
import { useMoneyCategories } from '@/hooks/use-categories';
import { useMonths } from '@/hooks/use-months';
import { useFormat, useToday } from '@/hooks/use-settings';
import { monthTitle } from '@/i18n/month-text';
import { categoryName } from '@/i18n/names';
import { openSheet } from '@/store/sheets.store';
import { yearOf } from '@/utils/days';

export function EntriesScreen({ route }: ScreenProps<'Entries'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const months = useMonths();
  const today = useToday();
  // A holiday does not stop at the end of a month.
  const [allTime, setAllTime] = useState(false);
  const asked = entryFilterOf(months, route.params);
  const filter = allTime ? { ...asked, ...ALL_ENTRIES } : asked;
  const { categoryId, tag } = filter;
  const categories = useMoneyCategories();
  const { summary: sum, ...entries } = useEntries(filter);

  const category = categories && (categories.find(({ id }) => id === categoryId) ?? null);
  if (categoryId && !category) return <AbsentRecord title={t('ledger.entries.title')} record={category} />;

  const span = {
    day: () => format.fullDay(filter.from),
    month: () => monthTitle(format, months, months.of(filter.from)),
    year: () => format.year(yearOf(filter.from)),
    all: () => t('ledger.entries.allTime'),
  }[filter.span]();
  const title = [category && categoryName(t, category), tag && `#${tag}`].filter(Boolean).join(' ');
  const income = category?.scope === 'income';
  const add = (): void =>
    openSheet(
      <ExpenseSheet draft={{ categoryId, income, tags: tag ? [tag] : [], date: dayWithin(filter, today) }} />,
    );

  return (
    <Screen
      title={title || t('ledger.entries.title')}
      actions={
        <>
          <SelectButton list="entries" />
          <IconButton
            icon="add"
            label={t(income ? 'ledger.new.income' : 'ledger.entries.add')}
            onPress={add}
          />
        </>
      }
    >
      <EntryList
        name="entries"
        {...entries}
        header={
          sum && (
            <TotalCard label={span} sum={sum} ofIncome={income}>
              {!!tag && asked.span !== 'all' && (
                <Chip
                  label={t('ledger.entries.allTime')}
                  selected={allTime}
                  onPress={() => setAllTime(!allTime)}
                />
              )}
            </TotalCard>
          )
        }
        empty={
          <EmptyState
            icon="receipt-outline"
            message={t('ledger.entries.empty')}
            action={{ label: t(income ? 'ledger.new.income' : 'ledger.addFirst'), onPress: add }}
          />
        }
      />
    </Screen>
  );
}
