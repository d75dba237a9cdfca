import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EntryList } from '@/components/ledger/entry-list';
import { ExpenseSheet } from '@/components/ledger/expense-sheet';
import { TotalCard } from '@/components/ledger/total-card';
import { IconButton } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { useLedger } from '@/hooks/ledger/use-ledger';
import { useNavigator } from '@/hooks/use-navigator';
import { useFormat, useToday } from '@/hooks/use-settings';
import { openSheet } from '@/store/sheets.store';
import { monthOf } from '@/utils/days';

import type { Segment } from '../segment';

const add = (): void => openSheet(<ExpenseSheet />);

function Body(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const label = format.month(monthOf(useToday()));
  const { rows, summary: sum, loadMore } = useLedger();
  return (
    <EntryList
      rows={rows}
      loadMore={loadMore}
      header={sum && rows?.length !== 0 && <TotalCard label={label} {...sum} />}
      empty={
        <EmptyState
          icon="receipt-outline"
          message={t('ledger.empty')}
          action={{ label: t('ledger.addFirst'), onPress: add }}
        />
      }
    />
  );
}

function Actions(): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  return (
    <>
      <IconButton icon="search" label={t('actions.search')} onPress={() => navigator.navigate('Search')} />
      <IconButton
        icon="pricetags-outline"
        label={t('ledger.categories')}
        onPress={() => navigator.navigate('Categories', { scope: 'expense' })}
      />
      <IconButton
        icon="trash-outline"
        label={t('ledger.trash.title')}
        onPress={() => navigator.navigate('Trash')}
      />
    </>
  );
}

export const ledgerSegment: Segment = { Body, Actions, add };
