import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryIcon } from '@/components/categories/category-icon';
import { IconDisc } from '@/components/ui/icon';
import { Inline } from '@/components/ui/layout';
import { Row } from '@/components/ui/row';
import { Caption } from '@/components/ui/text';
import type { AnyBudget } from '@/domain/budgets/budget';
import { type BudgetOverview, paceOf } from '@/domain/budgets/pace';
import { useNavigator } from '@/hooks/use-navigator';
import { useFormat, useToday } from '@/hooks/use-settings';
import { budgetName, carriedText } from '@/i18n/ledger-text';
import { openSheet } from '@/store/sheets.store';

import { BudgetBadge, BudgetBar } from './budget-bar';
import { BudgetSheet } from './budget-sheet';

/** It opens its form, or in a month that is over, and so cannot be changed, its entries. */
export function BudgetRow({
  budget,
  overview,
}: {
  budget: AnyBudget;
  overview: BudgetOverview;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigator = useNavigator();
  const { category, carried } = budget;
  const pace = paceOf({ ...overview, budgets: [budget] }, useToday());
  const { limit, spent, running, toCome, leftPerDay } = pace;
  const over = spent > limit;
  const perDay = { amount: format.money(leftPerDay), bills: format.money(toCome) };
  return (
    <Row
      title={budgetName(t, category)}
      icon={category ? <CategoryIcon category={category} /> : <IconDisc name="wallet" />}
      figure={t(over ? 'budgets.over' : 'budgets.left', { amount: format.money(Math.abs(limit - spent)) })}
      figureTone={over ? 'negative' : 'text'}
      onPress={() =>
        running
          ? openSheet(<BudgetSheet category={category} />)
          : navigator.navigate('Entries', {
              month: overview.month,
              ...(category && { categoryId: category.id }),
            })
      }
    >
      <BudgetBar thin pace={pace} />
      <Inline spread gap="xs">
        <Caption>{t('budgets.spentOf', { spent: format.money(spent), limit: format.money(limit) })}</Caption>
        {running && !over && (
          <Caption>{t(toCome > 0 ? 'budgets.perDayAfterBills' : 'budgets.perDay', perDay)}</Caption>
        )}
      </Inline>
      {carried !== 0 && <Caption>{carriedText(t, format, carried)}</Caption>}
      <BudgetBadge pace={pace} />
    </Row>
  );
}
