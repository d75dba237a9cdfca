import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Caption, Text } from '@/components/ui/text';
import { SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

interface Difference {
  label: string;
  before: string;
  after: string;
}

/** What is on the phone beside what is in the backup. A figure that stays the same is grey. */
export function Comparison({ rows }: { rows: Difference[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View>
      <View aria-hidden style={[styles.pair, styles.heading]}>
        <Caption>{t('backup.restore.now')}</Caption>
        <Icon name="arrow-forward" size={14} />
        <Caption align="right" style={styles.after}>
          {t('backup.restore.after')}
        </Caption>
      </View>
      {rows.map((row) => (
        <View
          key={row.label}
          accessible
          role="group"
          aria-label={t('backup.restore.difference', { ...row })}
          style={styles.row}
        >
          <Text variant="chip">{row.label}</Text>
          <View style={styles.pair}>
            <Text tabular variant="chip" tone="secondary">
              {row.before}
            </Text>
            <Icon name="arrow-forward" size={14} tone="outline" />
            <Text
              tabular
              variant={row.before === row.after ? 'chip' : 'chipActive'}
              tone={row.before === row.after ? 'secondary' : 'text'}
              align="right"
              style={styles.after}
            >
              {row.after}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACE.sm,
    paddingVertical: SPACE.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: theme.muted,
  },
  pair: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, marginLeft: 'auto' },
  heading: { paddingBottom: SPACE.xs },
  after: { minWidth: 64 },
}));
