import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Caption, Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SPACE } from '@/constants/theme';
import type { Piece } from '@/domain/wardrobe/piece';
import { themedStyles } from '@/hooks/use-theme';

import { PiecePicture } from './piece-picture';

interface Props {
  piece: Piece;
  /** Set it, either way, and the tile is a checkbox rather than a button. */
  chosen?: boolean;
  caption?: string | null;
  onPress(): void;
}

export function PieceTile({ piece, chosen, caption, onPress }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      label={null}
      role={chosen === undefined ? 'button' : 'checkbox'}
      aria-checked={chosen}
      onPress={onPress}
      style={[styles.tile, chosen && styles.chosen]}
    >
      <View style={styles.picture}>
        <PiecePicture piece={piece} />
      </View>
      <View style={styles.words}>
        <Text variant="chip" tone={chosen ? 'onAccent' : 'text'}>
          {piece.name}
        </Text>
        {caption ? <Caption>{caption}</Caption> : null}
      </View>
      {chosen && (
        <View style={styles.tick}>
          <Icon name="checkmark" size={16} tone="onAccent" />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((theme) => ({
  tile: { flexGrow: 1, borderRadius: RADIUS.card, backgroundColor: theme.card, overflow: 'hidden' },
  chosen: { backgroundColor: theme.accent },
  picture: { backgroundColor: theme.card },
  words: { paddingHorizontal: 10, paddingVertical: SPACE.sm },
  tick: {
    position: 'absolute',
    top: SPACE.sm,
    right: SPACE.sm,
    padding: SPACE.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: theme.accent,
  },
}));
