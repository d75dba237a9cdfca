import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChipRow } from '@/components/ui/chip';
import { Icon } from '@/components/ui/icon';
import { Caption } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SPACE } from '@/constants/theme';
import type { Piece } from '@/domain/wardrobe/piece';
import { themedStyles } from '@/hooks/use-theme';

import { PiecePicture } from './piece-picture';

const PICTURE = 62;

interface Props {
  pieces: Piece[];
  onRemove(piece: Piece): void;
}

/** The outfit so far. It keeps its height, so the shelves stay under the thumb as pieces are picked. */
export function ChosenPieces({ pieces, onRemove }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.strip}>
      {pieces.length === 0 && <Caption align="center">{t('wardrobe.pickPieces')}</Caption>}
      <ChipRow scrolls>
        {pieces.map((piece) => (
          <Touchable
            key={piece.id}
            label={t('wardrobe.remove', { name: piece.name })}
            onPress={() => onRemove(piece)}
          >
            <PiecePicture piece={piece} size={PICTURE} />
            <View style={styles.cross}>
              <Icon name="close" size={12} tone="text" />
            </View>
          </Touchable>
        ))}
      </ChipRow>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  strip: {
    justifyContent: 'center',
    minHeight: PICTURE + 2 * SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  cross: {
    position: 'absolute',
    top: SPACE.xxs,
    right: SPACE.xxs,
    padding: SPACE.xxs,
    borderRadius: RADIUS.pill,
    backgroundColor: theme.card,
  },
}));
