import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { GoodPicture } from '@/components/pictures/good-picture';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { roomFor } from '@/components/ui/whole-words';
import { RADIUS, SPACE, wash } from '@/constants/theme';
import type { Offer } from '@/domain/shopping/bought-before';
import { useFormat } from '@/hooks/use-settings';
import { themedStyles } from '@/hooks/use-theme';

const DISC = 56;
const LEAST_WIDTH = 92;

interface Props {
  offer: Offer;
  listed: boolean;
  onPick(offer: Offer): void;
  /** Says that it is not due after all. */
  onDismiss(offer: Offer): void;
}

export function OfferTile({ offer, listed, onPick, onDismiss }: Props): ReactElement {
  const { name, picture, categoryId, dueEvery } = offer;
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const columns = Math.max(2, Math.min(4, Math.floor(width / fontScale / LEAST_WIDTH)));
  const fits = roomFor(name, 'caption') <= width / columns - SPACE.sm;
  const amount = useFormat().quantity(offer.quantity, offer.unit);
  const isDue = dueEvery !== null && !listed;
  return (
    <Touchable
      label={[name, amount, isDue && t('shopping.again.every', { count: dueEvery })]
        .filter(Boolean)
        .join(' ')}
      disabled={listed}
      onPress={() => onPick(offer)}
      {...(isDue && {
        onLongPress: () => onDismiss(offer),
        accessibilityActions: [{ name: 'longpress', label: t('shopping.again.dismiss') }],
        onAccessibilityAction: () => onDismiss(offer),
      })}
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
      <Text variant={fits ? 'caption' : 'tick'} align="center" style={styles.words}>
        {name}
      </Text>
      <Text
        tabular
        variant="tick"
        tone={isDue ? 'accentText' : 'secondary'}
        align="center"
        style={styles.words}
      >
        {isDue ? `${amount} · ${t('shopping.again.due')}` : amount}
      </Text>
    </Touchable>
  );
}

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
}));
