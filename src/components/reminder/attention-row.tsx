import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Chip, ChipRow } from '@/components/ui/chip';
import type { IconName } from '@/components/ui/icon';
import { Caption } from '@/components/ui/text';
import { SPACE } from '@/constants/theme';
import { useTodaysSummary } from '@/hooks/reminder/use-reminder';
import { useOpenSegment } from '@/hooks/use-navigator';

/** Stock and chores have cards of their own on Home. */
const SUBJECTS = ['bills', 'budgets', 'cravings', 'repairs', 'dates'] as const;

const ICONS: Record<(typeof SUBJECTS)[number], IconName> = {
  bills: 'receipt-outline',
  budgets: 'trending-up',
  cravings: 'heart-outline',
  repairs: 'construct-outline',
  dates: 'calendar-outline',
};

/** Today's summary, whether or not the reminder is on. */
export function AttentionRow(): ReactElement | null {
  const { t } = useTranslation();
  const openSegment = useOpenSegment();
  const counts = useTodaysSummary(SUBJECTS)?.counts;
  const waiting = SUBJECTS.filter((subject) => counts?.[subject]);
  if (!counts || waiting.length === 0) return null;

  return (
    <Card>
      <View role="group" aria-label={t('reminder.attention')} style={styles.row}>
        <Caption role="heading" aria-level={2} tone="accentText">
          {t('reminder.attention')}
        </Caption>
        <ChipRow>
          {waiting.map((subject) => (
            <Chip
              key={subject}
              icon={ICONS[subject]}
              label={t(`reminder.counts.${subject}`, { count: counts[subject] })}
              onPress={() => openSegment(subject)}
            />
          ))}
        </ChipRow>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.md, paddingBottom: SPACE.sm },
});
