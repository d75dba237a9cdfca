import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Band } from '@/components/ui/band';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Inline } from '@/components/ui/layout';
import { List } from '@/components/ui/list';
import { useHeldEnd } from '@/hooks/shopping/use-held-end';
import { useShopLines } from '@/hooks/shopping/use-shop-lines';
import {
  useClearList,
  useCountToRepeat,
  useEditLine,
  useRepeatLastTrip,
  useStepLine,
} from '@/hooks/shopping/use-shopping';
import { type TickedLine, useTicking } from '@/hooks/shopping/use-ticking';
import { useCategories } from '@/hooks/use-categories';
import { useNavigator } from '@/hooks/use-navigator';
import { useToday } from '@/hooks/use-settings';
import { categoryName } from '@/i18n/names';
import { openSheet } from '@/store/sheets.store';

import { BoughtBefore } from './bought-before';
import { LineRow } from './line-row';
import { LineSheet } from './line-sheet';
import { ListSummary } from './list-summary';
import { ShopChips } from './shop-chips';

type ShownLine = TickedLine & { stepping: boolean };

/** The open lines by category, then Bought, then what was bought before. */
export function ShoppingList(): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  const categories = useCategories('item');
  const { summary, shop, showShop, reachedEnd, ...lines } = useShopLines();
  const { rows, toggle } = useTicking(lines.rows);
  const [steppingId, setSteppingId] = useState<string | null>(null);
  const [scroller, { onResize, hold }] = useHeldEnd<ShownLine>();
  const step = useStepLine();
  const edit = useEditLine();
  if (!categories || !summary) return null;
  const isEmpty = summary.open + summary.bought === 0;
  const firstId = rows?.[0]?.id;

  const renderBand = ({ id, status, categoryId }: ShownLine): ReactElement | null => {
    if (status === 'bought') return <Band title={t('shopping.bought')} />;
    // Uncategorized comes last, so when it is also first there is nothing to tell it from.
    if (categoryId === null && id === firstId) return null;
    const category = categories.find((known) => known.id === categoryId);
    return <Band title={categoryName(t, category)} />;
  };

  return (
    <List
      ref={scroller}
      onResize={onResize}
      inset="control"
      rows={rows?.map((line) => ({ ...line, stepping: line.id === steppingId }))}
      loadMore={lines.loadMore}
      keyOf={(line) => line.id}
      groupOf={({ status, categoryId }) => (status === 'bought' ? status : categoryId)}
      renderBand={renderBand}
      renderRow={(line) => (
        <LineRow
          line={line}
          ticked={line.ticked}
          stepping={line.stepping}
          onToggle={toggle}
          onOpenStepper={setSteppingId}
          onStep={step.run}
          onEdit={edit.attempt}
        />
      )}
      header={
        isEmpty ? (
          <EmptyList />
        ) : (
          <>
            <ListSummary {...summary} />
            <ShopChips shops={summary.shops} value={shop} onChange={showShop} />
          </>
        )
      }
      footer={
        <>
          {summary.open > 1 && shop === undefined && <ListTools />}
          {reachedEnd && <BoughtBefore key={today} offersRepeat={!isEmpty} onPick={hold} />}
        </>
      }
    />
  );
}

function EmptyList(): ReactElement | null {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const count = useCountToRepeat();
  const repeat = useRepeatLastTrip();
  if (count === undefined) return null;
  return (
    <Card padded>
      <EmptyState
        icon="cart-outline"
        message={count > 0 ? t('shopping.emptyAgain', { count }) : t('shopping.empty')}
        action={
          count > 0
            ? { variant: 'primary', icon: 'repeat', label: t('shopping.again.repeat'), onPress: repeat.run }
            : { label: t('shopping.addFirst'), onPress: () => openSheet(<LineSheet />) }
        }
        alternative={{
          icon: 'clipboard-outline',
          label: t('shopping.pasteWhole'),
          onPress: () => navigator.navigate('PasteList'),
        }}
      />
    </Card>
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
