import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Band } from '@/components/ui/band';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Inline } from '@/components/ui/layout';
import { List } from '@/components/ui/list';
import { useClearList, useEditLine, usePagedLines, useStepLine } from '@/hooks/shopping/use-shopping';
import { type TickedLine, useTicking } from '@/hooks/shopping/use-ticking';
import { useCategories } from '@/hooks/use-categories';
import { useNavigator } from '@/hooks/use-navigator';
import { categoryName } from '@/i18n/names';
import { openSheet } from '@/store/sheets.store';

import { BuyAgainCard } from './buy-again-card';
import { LineRow } from './line-row';
import { LineSheet } from './line-sheet';
import { ListSummary } from './list-summary';

/** The open lines by category, then Bought, then what is due again. */
export function ShoppingList(): ReactElement | null {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const categories = useCategories('item');
  const { summary: counts, ...lines } = usePagedLines();
  const { rows, toggle } = useTicking(lines.rows);
  const step = useStepLine();
  const edit = useEditLine();
  if (!categories || !counts) return null;
  const isEmpty = counts.open + counts.bought === 0;
  const firstId = rows?.[0]?.id;

  const renderBand = ({ id, status, categoryId }: TickedLine): ReactElement | null => {
    if (status === 'bought') return <Band title={t('shopping.bought')} />;
    // Uncategorized comes last, so when it is also first there is nothing to tell it from.
    if (categoryId === null && id === firstId) return null;
    const category = categories.find((known) => known.id === categoryId);
    return <Band title={categoryName(t, category)} />;
  };

  return (
    <List
      inset="control"
      rows={rows}
      loadMore={lines.loadMore}
      keyOf={(line) => line.id}
      groupOf={({ status, categoryId }) => (status === 'bought' ? status : categoryId)}
      renderBand={renderBand}
      renderRow={(line) => (
        <LineRow line={line} ticked={line.ticked} onToggle={toggle} onStep={step.run} onEdit={edit.attempt} />
      )}
      header={!isEmpty && <ListSummary {...counts} />}
      footer={
        <>
          <BuyAgainCard />
          {counts.open > 1 && <ListTools />}
        </>
      }
      empty={
        isEmpty && (
          <EmptyState
            icon="cart-outline"
            message={t('shopping.empty')}
            action={{ label: t('shopping.addFirst'), onPress: () => openSheet(<LineSheet />) }}
            alternative={{
              icon: 'clipboard-outline',
              label: t('shopping.pasteWhole'),
              onPress: () => navigator.navigate('PasteList'),
            }}
          />
        )
      }
    />
  );
}

function ListTools(): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const clear = useClearList();
  return (
    <Inline spread gap="xxs">
      <Button
        variant="plain"
        icon="swap-vertical"
        label={t('shopping.orderCategories')}
        onPress={() => navigator.navigate('Categories', { scope: 'item' })}
      />
      <Button variant="plain" icon="trash-outline" label={t('shopping.clear')} onPress={clear.run} />
    </Inline>
  );
}
