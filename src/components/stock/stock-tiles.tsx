import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyCard } from '@/components/home/empty-card';
import { Card, Divider } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Figure } from '@/components/ui/figure';
import { IconDisc, type IconName } from '@/components/ui/icon';
import { Caption } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { wholeWords } from '@/components/ui/whole-words';
import { SPACE, type Tone } from '@/constants/theme';
import { useStockCounts } from '@/hooks/stock/use-stock';
import { useIsStartingOut } from '@/hooks/use-home';
import { useNavigator, useOpenSegment } from '@/hooks/use-navigator';
import { useFormat } from '@/hooks/use-settings';
import { themedStyles } from '@/hooks/use-theme';

import { STATE_TONES } from './stock-badges';

/** Home's four counts: to buy, low, expiring and expired. Each opens what it counts. */
export function StockTiles(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const openSegment = useOpenSegment();
  const counts = useStockCounts();
  if (!counts) return null;
  if (!counts.hasStock && counts.toBuy === 0) return <NothingYet />;

  const stateTile = (state: keyof typeof STATE_TONES, icon: IconName): ReactElement => (
    <Tile
      label={t(`stock.filters.${state}`)}
      count={counts[state]}
      icon={icon}
      tone={STATE_TONES[state]}
      onPress={() => openSegment('stock', state)}
    />
  );

  return (
    <Card>
      <View style={styles.pair}>
        <Tile
          label={t('stock.home.toBuy')}
          count={counts.toBuy}
          icon="cart"
          tone="positive"
          onPress={() => openSegment('shopping')}
        />
        <View style={styles.hairline} />
        {stateTile('low', 'trending-down')}
      </View>
      <Divider />
      <View style={styles.pair}>
        {stateTile('expiring', 'hourglass')}
        <View style={styles.hairline} />
        {stateTile('expired', 'alert-circle')}
      </View>
    </Card>
  );
}

/** Once folded it has one way on, which is the list, since shopping fills the stock. */
function NothingYet(): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const openSegment = useOpenSegment();
  const action = useIsStartingOut()
    ? { label: t('stock.addFirst'), onPress: () => navigator.navigate('ItemEditor') }
    : { label: t('shopping.addFirst'), onPress: () => openSegment('shopping') };
  return (
    <EmptyCard title={t('stock.home.title')} segment="shopping">
      <EmptyState icon="basket-outline" message={t('stock.home.empty')} action={action} />
    </EmptyCard>
  );
}

interface TileProps {
  label: string;
  count: number;
  icon: IconName;
  tone: Tone;
  onPress(): void;
}

function Tile({ label, count, icon, tone, onPress }: TileProps): ReactElement {
  const styles = useStyles();
  const figure = useFormat().number(count);
  return (
    <Touchable label={`${label} ${figure}`} onPress={onPress} style={styles.tile}>
      <IconDisc name={icon} size={34} tone={count > 0 ? tone : 'outline'} />
      <View style={wholeWords(label, 'caption')}>
        <Caption>{label}</Caption>
        <Figure tone={count > 0 ? 'text' : 'secondary'}>{figure}</Figure>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((theme) => ({
  pair: { flexDirection: 'row' },
  hairline: { width: StyleSheet.hairlineWidth, backgroundColor: theme.muted },
  tile: {
    flex: 1,
    minWidth: 'auto',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.md,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.xs,
    paddingVertical: SPACE.md,
  },
}));
