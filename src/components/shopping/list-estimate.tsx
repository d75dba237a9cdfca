import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Caption } from '@/components/ui/text';
import { SPACE } from '@/constants/theme';
import type { Money } from '@/domain/money';
import { fitOf } from '@/domain/shopping/estimate';
import { useGroceryBudget } from '@/hooks/shopping/use-shopping-hints';
import { useFormat } from '@/hooks/use-settings';
import { categoryName } from '@/i18n/names';

const TONES = { fits: 'secondary', short: 'warning', over: 'negative' } as const;

/** "About €74, 3 unpriced" beside "€58 left in Groceries". */
export function ListEstimate({ total, unpriced }: { total: Money; unpriced: number }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const amount = format.roundMoney(total);
  return (
    <View style={styles.estimate}>
      <Caption tone="text">
        {unpriced > 0
          ? t('shopping.estimate.partly', { amount, count: unpriced })
          : t('shopping.estimate.about', { amount })}
      </Caption>
      <BudgetLeft total={total} />
    </View>
  );
}

function BudgetLeft({ total }: { total: Money }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const budget = useGroceryBudget();
  if (!budget) return null;
  const fit = fitOf(total, budget);
  const gap = Math.abs(budget.limit - budget.spent);
  return (
    <Caption tone={TONES[fit]}>
      {t(`shopping.estimate.${fit}`, {
        amount: fit === 'over' ? format.money(gap) : format.roundMoney(gap),
        category: categoryName(t, budget.category),
      })}
    </Caption>
  );
}

const styles = StyleSheet.create({
  estimate: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACE.sm },
});
