import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GoodPicture } from '@/components/pictures/good-picture';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SPACE, TYPE, type TypeStyle, wash } from '@/constants/theme';
import { ONE } from '@/domain/quantity';
import type { Offer } from '@/domain/shopping/bought-before';
import { useFormat } from '@/hooks/use-settings';
import { themedStyles } from '@/hooks/use-theme';

const DISC = 56;

interface Props extends Offer {
  listed: boolean;
  columns: number;
  nameType: TypeStyle;
  onPick(itemId: string): void;
}

function Tile({ listed, columns, nameType, onPick, ...offer }: Props): ReactElement {
  const { itemId, name, quantity, unit, picture, categoryId, dueEvery } = offer;
  const { t } = useTranslation();
  const styles = useStyles();
  const amount = useFormat().quantity(quantity, unit);
  const isDue = dueEvery !== null && !listed;
  const caption = [(quantity !== ONE || unit !== '') && amount, isDue && t('shopping.again.due')];
  return (
    <Touchable
      label={[name, amount, isDue && t('shopping.again.every', { count: dueEvery })]
        .filter(Boolean)
        .join(' ')}
      disabled={listed}
      onPress={() => onPick(itemId)}
      style={[styles.tile, { width: `${100 / columns}%` }]}
    >
      <View style={[styles.disc, isDue && styles.due]}>
        <GoodPicture name={name} picture={picture} categoryId={categoryId} />
        {(isDue || listed) && (
          <View style={styles.mark}>
            <Icon
              name={listed ? 'checkmark-circle' : 'time'}
              size={20}
              tone={listed ? 'text' : 'accentIcon'}
            />
          </View>
        )}
      </View>
      <Text variant={nameType} align="center" style={styles.words}>
        {name}
      </Text>
      <Text
        tabular
        variant="tick"
        tone={isDue ? 'accentText' : 'secondary'}
        align="center"
        style={[styles.words, styles.caption]}
      >
        {caption.filter(Boolean).join(' · ')}
      </Text>
    </Touchable>
  );
}

/** A tap on one tile leaves the others as they are. */
export const OfferTile = memo(Tile);

const useStyles = themedStyles((theme) => ({
  tile: { alignItems: 'center', gap: SPACE.xxs, paddingHorizontal: SPACE.xxs, paddingVertical: SPACE.sm },
  disc: {
    width: DISC,
    height: DISC,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACE.xxs,
    borderRadius: RADIUS.pill,
    backgroundColor: theme.dark ? theme.muted : theme.page,
  },
  due: { backgroundColor: wash(theme.accent, 'chosen') },
  mark: {
    position: 'absolute',
    top: 0,
    right: 0,
    borderRadius: RADIUS.pill,
    backgroundColor: theme.card,
  },
  words: { alignSelf: 'stretch' },
  caption: { minHeight: TYPE.tick.lineHeight },
}));
