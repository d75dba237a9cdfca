import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CardFooter } from '@/components/ui/card';
import { Inline } from '@/components/ui/layout';
import { StatColumns } from '@/components/ui/stat-columns';
import { Caption, Text } from '@/components/ui/text';
import { SPACE } from '@/constants/theme';
import { budgetStateOf, shareUsed } from '@/domain/budgets/budget';
import type { Pace } from '@/domain/budgets/pace';
import { useFormat } from '@/hooks/use-settings';

import { BudgetBadge, BudgetBar } from './budget-bar';

/** The end of a card: all budgets on one bar against today's place in the month, then the daily figures. */
export function BudgetPace({ pace }: { pace: Pace }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { running, elapsed, spentPerDay, leftPerDay } = pace;
  const used = shareUsed(pace);
  const onTrack = used <= elapsed;
  return (
    <>
      <View style={styles.pace}>
        {running && (
          <View aria-hidden style={styles.today}>
            <View style={{ flex: elapsed }} />
            <Text variant="tick">{t('days.today')}</Text>
            <View style={{ flex: 1 - elapsed }} />
          </View>
        )}
        <BudgetBar pace={pace} />
        <Inline spread>
          <Text variant="chipActive" style={styles.used}>
            {t('budgets.used', { percent: format.percent(used) })}
          </Text>
          <BudgetBadge pace={pace} />
          {running && budgetStateOf(pace) === 'fine' && (
            <Caption tone={onTrack ? 'positive' : 'secondary'}>
              {t(onTrack ? 'budgets.onTrack' : 'budgets.fast')}
            </Caption>
          )}
        </Inline>
      </View>
      {running && (
        <CardFooter>
          <StatColumns
            stats={[
              { label: t('budgets.spentPerDay'), figure: format.money(spentPerDay) },
              {
                label: t('budgets.leftPerDay'),
                figure: format.money(leftPerDay),
                tone: leftPerDay > 0 ? 'accentText' : 'negative',
              },
            ]}
          />
        </CardFooter>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pace: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
  today: { flexDirection: 'row', marginVertical: -SPACE.xs },
  used: { flexShrink: 1 },
});
