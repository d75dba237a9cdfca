import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/button';
import { Divider } from '@/components/ui/card';
import { HeroFigure } from '@/components/ui/figure';
import { Inline, Stack } from '@/components/ui/layout';
import { ShareSheet } from '@/components/ui/overlay/share-sheet';
import { StatColumns } from '@/components/ui/stat-columns';
import { SPACE } from '@/constants/theme';
import type { Stats } from '@/domain/stats/stats';
import { useFormat } from '@/hooks/use-settings';
import { averageText, reportText } from '@/i18n/stats-text';
import { openSheet } from '@/store/sheets.store';
import { yearOf } from '@/utils/days';

import { changeFigure } from './change-figure';

/** A period's total, daily average and changes, and the way to share them. */
export function PeriodFigures({ stats }: { stats: Stats }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { unit, month } = stats.period;

  const share = (): void =>
    openSheet(
      <ShareSheet
        title={t('stats.shareReport')}
        text={reportText(t, format, stats)}
        fileName={`cubbybook-report-${unit === 'month' ? month : yearOf(month)}.txt`}
      />,
    );

  return (
    <View style={styles.figures}>
      <Inline nowrap>
        <Stack fill>
          <HeroFigure label={t('stats.total')}>{format.money(stats.total)}</HeroFigure>
        </Stack>
        <IconButton icon="share-outline" label={t('stats.shareReport')} onPress={share} />
      </Inline>
      <Divider />
      <StatColumns
        stats={[
          { label: t('stats.dailyAverage'), figure: averageText(format, stats.dailyAverage) },
          { label: t(`stats.change.${unit}`), ...changeFigure(format, stats.change) },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs, paddingBottom: SPACE.md },
});
