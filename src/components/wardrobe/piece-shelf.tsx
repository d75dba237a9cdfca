import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Stack } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { SPACE } from '@/constants/theme';
import type { Piece, PieceType } from '@/domain/wardrobe/piece';
import { usePieces } from '@/hooks/wardrobe/use-wardrobe';

import { PieceTile } from './piece-tile';

const PLACE_WIDTH = 116;

interface Props {
  type: PieceType;
  /** Narrows the shelf to what matches. */
  typed: string;
  chosenIds: string[];
  onToggle(piece: Piece): void;
}

/** The pieces of one type in a row that scrolls, to pick from. An empty shelf is not drawn. */
export function PieceShelf({ type, typed, chosenIds, onToggle }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { rows, loadMore } = usePieces(type, typed);
  if (!rows?.length) return null;
  return (
    <Stack gap="xs">
      <Text role="heading" aria-level={2} variant="section" style={styles.title}>
        {t(`wardrobe.types.${type}`)}
      </Text>
      <FlashList
        horizontal
        data={rows}
        keyExtractor={(piece) => piece.id}
        renderItem={({ item }) => (
          <View style={[styles.place, { width: PLACE_WIDTH * fontScale }]}>
            <PieceTile piece={item} chosen={chosenIds.includes(item.id)} onPress={() => onToggle(item)} />
          </View>
        )}
        onEndReached={loadMore}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: SPACE.sm, paddingTop: SPACE.xs },
  place: { flexGrow: 1, paddingRight: SPACE.sm },
});
