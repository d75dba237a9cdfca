import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SPACE } from '@/constants/theme';
import { colourOf, COLOURS } from '@/domain/wardrobe/likeness';
import { themedStyles } from '@/hooks/use-theme';

import { CLOTHS } from './drawings';

interface Props {
  typed: string;
  onPick(name: string): void;
}

/** The common colours. A tap types the colour's name. */
export function ColourSwatches({ typed, onPick }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const chosen = colourOf(typed);
  return (
    <View role="radiogroup" aria-label={t('wardrobe.commonColours')} style={styles.swatches}>
      {COLOURS.map((colour) => (
        <Touchable
          key={colour}
          role="radio"
          label={t(`wardrobe.colours.${colour}`)}
          aria-checked={colour === chosen}
          onPress={() => onPick(t(`wardrobe.colours.${colour}`))}
          style={[styles.ring, colour === chosen && styles.chosen]}
        >
          <View style={[styles.swatch, { backgroundColor: CLOTHS[colour].fill }]} />
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  swatches: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 6,
    paddingHorizontal: SPACE.md,
    paddingBottom: SPACE.sm,
  },
  ring: { padding: 3, borderRadius: RADIUS.pill, borderWidth: 2, borderColor: 'transparent' },
  chosen: { borderColor: theme.accentIcon },
  swatch: { flex: 1, borderRadius: RADIUS.pill, borderWidth: 1, borderColor: theme.outline },
}));
