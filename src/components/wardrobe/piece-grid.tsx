import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/ui/empty-state';
import { List } from '@/components/ui/list';
import type { PieceType } from '@/domain/wardrobe/piece';
import { useNavigator } from '@/hooks/use-navigator';
import { usePieces } from '@/hooks/use-wardrobe';

import { PieceTile } from './piece-tile';

const NARROWEST_COLUMN = 124;

export function PieceGrid({ type }: { type: PieceType | 'all' }): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { width } = useSafeAreaFrame();
  const { fontScale } = useWindowDimensions();
  const { rows, loadMore } = usePieces(type);
  return (
    <List
      rows={rows}
      loadMore={loadMore}
      columns={Math.max(2, Math.floor(width / fontScale / NARROWEST_COLUMN))}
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
