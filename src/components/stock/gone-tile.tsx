import { type ReactElement, use } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GoodPicture } from '@/components/pictures/good-picture';
import { Surface } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SPACE, type TypeStyle } from '@/constants/theme';
import type { Doubt } from '@/domain/stock/check';
import { totalOf } from '@/domain/stock/holding';
import { useServices } from '@/hooks/use-app';
import { useFormat } from '@/hooks/use-settings';
import { themedStyles } from '@/hooks/use-theme';

interface Props {
  doubt: Doubt;
  gone: boolean;
  nameType: TypeStyle;
  onChange(itemId: string, gone: boolean): void;
}

/** Some stock as a picture. A tap ticks it off as gone, and says so, since a tick alone could mean "still here". */
export function GoneTile({
  doubt: { item, portions, whole },
  gone,
  nameType,
  onChange,
}: Props): ReactElement {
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
      <View style={styles.picture}>
        <View style={gone && styles.faded}>
          <GoodPicture name={name} picture={item.picture} categoryId={item.categoryId} />
        </View>
        {gone && (
          <View style={styles.stamp}>
            <Text variant="tick" tone="onAccent">
              {t('stock.check.stamp')}
            </Text>
          </View>
        )}
      </View>
      <Text
        variant={nameType}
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
  picture: { alignSelf: 'stretch', alignItems: 'center', justifyContent: 'flex-end' },
  stamp: {
    position: 'absolute',
    paddingHorizontal: 6,
    borderRadius: RADIUS.pill,
    backgroundColor: theme.accent,
  },
  faded: { opacity: 0.45 },
  struck: { textDecorationLine: 'line-through' },
  mark: { position: 'absolute', top: SPACE.xs, right: SPACE.xs },
}));
