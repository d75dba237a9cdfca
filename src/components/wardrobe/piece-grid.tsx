import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { EmptyState } from '@/components/ui/empty-state';
import { List } from '@/components/ui/list';
import type { PieceType } from '@/domain/wardrobe/piece';
import { useNavigator } from '@/hooks/use-navigator';
import { usePieces } from '@/hooks/wardrobe/use-wardrobe';

import { PieceTile } from './piece-tile';

const ROOM_FOR_THREE = 360;

export function PieceGrid({ type }: { type: PieceType | 'all' }): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { width, fontScale } = useWindowDimensions();
  const { rows, loadMore } = usePieces(type);
  return (
    <List
      rows={rows}
      loadMore={loadMore}
      columns={width / fontScale < ROOM_FOR_THREE ? 2 : 3}
      keyOf={(piece) => piece.id}
      renderRow={(piece) => (
        <PieceTile piece={piece} onPress={() => navigator.navigate('Piece', { id: piece.id })} />
      )}
      empty={
        <EmptyState
          icon="shirt-outline"
          message={t(type === 'all' ? 'wardrobe.noPieces' : 'wardrobe.noneOfType')}
          action={{ label: t('wardrobe.addFirstPiece'), onPress: () => navigator.navigate('PieceEditor') }}
        />
      }
    />
  );
}
