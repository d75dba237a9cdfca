import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryIcon } from '@/components/categories/category-icon';
import { Inline } from '@/components/ui/layout';
import { Row } from '@/components/ui/row';
import { Caption } from '@/components/ui/text';
import type { Budget } from '@/domain/budgets/budget';
import { type ComingBill, paceOf } from '@/domain/budgets/pace';
import { useFormat, useToday } from '@/hooks/use-settings';
import { categoryName } from '@/i18n/names';
import { openSheet } from '@/store/sheets.store';

import { BudgetBadge, BudgetBar } from './budget-bar';
import { BudgetSheet } from './budget-sheet';

export function BudgetRow({ budget, bills }: { budget: Budget; bills: ComingBill[] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const pace = paceOf([budget], bills, useToday());
  const { limit, spent, toCome, leftPerDay } = pace;
  const over = spent > limit;
  const perDay = { amount: format.money(leftPerDay), bills: format.money(toCome) };
  return (
    <Row
      title={categoryName(t, budget.category)}
      icon={<CategoryIcon category={budget.category} />}
      figure={t(over ? 'budgets.over' : 'budgets.left', { amount: format.money(Math.abs(limit - spent)) })}
      figureTone={over ? 'negative' : 'text'}
      onPress={() => openSheet(<BudgetSheet budget={budget} />)}
    >
      <BudgetBar thin pace={pace} />
      <Inline spread gap="xs">
        <Caption>{t('budgets.spentOf', { spent: format.money(spent), limit: format.money(limit) })}</Caption>
        {!over && <Caption>{t(toCome > 0 ? 'budgets.perDayAfterBills' : 'budgets.perDay', perDay)}</Caption>}
      </Inline>
      <BudgetBadge pace={pace} />
    </Row>
  );
}
