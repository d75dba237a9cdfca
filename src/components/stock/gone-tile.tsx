import { type ReactElement, use } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { GoodPicture } from '@/components/pictures/good-picture';
import { Surface } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SPACE } from '@/constants/theme';
import type { Doubt } from '@/domain/stock/check';
import { totalOf } from '@/domain/stock/holding';
import { useServices } from '@/hooks/use-app';
import { useFormat } from '@/hooks/use-settings';
import { themedStyles } from '@/hooks/use-theme';

const TILE_WIDTH = 104;

/** How many tiles fit across, at the phone's text size. */
export function useTileColumns(): number {
  const { width } = useSafeAreaFrame();
  const { fontScale } = useWindowDimensions();
  return Math.max(2, Math.floor(width / (TILE_WIDTH * fontScale)));
}

interface Props {
  doubt: Doubt;
  gone: boolean;
  onChange(itemId: string, gone: boolean): void;
}

/** Some stock as a picture. A tap ticks it off as gone. */
export function GoneTile({ doubt: { item, portions, whole }, gone, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const surface = use(Surface);
  const { shell } = useServices();
  const { id, name, unit } = item;
  const part = totalOf(portions);
  const quantity =
    part < whole
      ? t('stock.check.partOf', { part: format.quantity(part), whole: format.quantity(whole, unit) })
      : format.quantity(part, unit);

  const toggle = (): void => {
    shell.tap();
    onChange(id, !gone);
  };

  return (
    <Touchable
      role="checkbox"
      aria-checked={gone}
      label={t('stock.check.gone', { name, quantity })}
      onPress={toggle}
      style={[styles.tile, styles[surface]]}
    >
      <View style={gone && styles.faded}>
        <GoodPicture name={name} picture={item.picture} categoryId={item.categoryId} />
      </View>
      <Text
        variant="caption"
        tone={gone ? 'secondary' : 'text'}
        align="center"
        style={[styles.words, gone && styles.struck]}
      >
        {name}
      </Text>
      <Text variant="tick" tone="secondary" align="center" style={styles.words}>
        {quantity}
      </Text>
      <View style={styles.mark}>
        <Icon name={gone ? 'checkmark-circle' : 'ellipse-outline'} tone={gone ? 'accentIcon' : 'outline'} />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((theme) => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACE.xxs,
    paddingHorizontal: SPACE.xxs,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.button,
  },
  page: { backgroundColor: theme.card },
  card: { backgroundColor: theme.page },
  words: { alignSelf: 'stretch' },
  faded: { opacity: 0.45 },
  struck: { textDecorationLine: 'line-through' },
  mark: { position: 'absolute', top: SPACE.xs, right: SPACE.xs },
}));
