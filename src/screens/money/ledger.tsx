import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EntryList } from '@/components/ledger/entry-list';
import { ExpenseSheet } from '@/components/ledger/expense-sheet';
import { LedgerMenu } from '@/components/ledger/ledger-menu';
import { SelectButton } from '@/components/ledger/selection-bar';
import { TotalCard } from '@/components/ledger/total-card';
import { BalancesCard } from '@/components/people/balances-card';
import { IconButton } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { useLedger } from '@/hooks/ledger/use-ledger';
import { useMonthTitle, useThisMonth } from '@/hooks/use-months';
import { useNavigator } from '@/hooks/use-navigator';
import { openSheet } from '@/store/sheets.store';

import type { Segment } from '../segment';

const add = (): void => openSheet(<ExpenseSheet />);

function Body(): ReactElement {
  const { t } = useTranslation();
  const label = useMonthTitle()(useThisMonth());
  const { summary: sum, ...entries } = useLedger();
  return (
    <EntryList
      name="ledger"
      {...entries}
      header={
        <>
          {sum && entries.rows?.length !== 0 && <TotalCard label={label} sum={sum} />}
          <BalancesCard />
        </>
      }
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
      <SelectButton list="ledger">
        <IconButton
          icon="trash-outline"
          label={t('ledger.trash.title')}
          onPress={() => navigator.navigate('Trash')}
        />
        <IconButton
          icon="ellipsis-horizontal"
          label={t('ledger.menu')}
          onPress={() => openSheet(<LedgerMenu />)}
        />
      </SelectButton>
    </>
  );
}

export const ledgerSegment: Segment = { Body, Actions, add };
