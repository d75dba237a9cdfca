import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { EmptyState } from '@/components/ui/empty-state';
import { List } from '@/components/ui/list';
import type { PieceType, WornPiece } from '@/domain/wardrobe/piece';
import { useNavigator } from '@/hooks/use-navigator';
import { useFormat } from '@/hooks/use-settings';
import { usePieces } from '@/hooks/wardrobe/use-wardrobe';

import { ArrangementChips, type ArrangementProps } from './arrangement-chips';
import { PieceTile } from './piece-tile';

const ROOM_FOR_THREE = 360;

interface Props extends ArrangementProps {
  type: PieceType | 'all';
}

export function PieceGrid({ type, arrangement, onArrange }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigator = useNavigator();
  const { width, fontScale } = useWindowDimensions();
  const { rows, loadMore } = usePieces(type, '', arrangement);
  const { order, unworn } = arrangement;

  /** A tile shows what the grid is arranged by. */
  const captionOf = ({ brand, wears, lastWorn }: WornPiece): string | null => {
    if (order === 'newest' && !unworn) return brand;
    if (lastWorn === null) return t('wear.never');
    return order === 'newest'
      ? t('wear.last', { day: format.day(lastWorn) })
      : t('wear.count', { count: wears });
  };

  return (
    <List
      rows={rows}
      loadMore={loadMore}
      columns={width / fontScale < ROOM_FOR_THREE ? 2 : 3}
      header={
        (unworn || !!rows?.length) && <ArrangementChips arrangement={arrangement} onArrange={onArrange} />
      }
      keyOf={(piece) => piece.id}
      renderRow={(piece) => (
        <PieceTile
          piece={piece}
          caption={captionOf(piece)}
          onPress={() => navigator.navigate('Piece', { id: piece.id })}
        />
      )}
      empty={
        unworn ? (
          <EmptyState icon="shirt-outline" message={t('wear.noneUnworn')} />
        ) : (
          <EmptyState
            icon="shirt-outline"
            message={t(type === 'all' ? 'wardrobe.noPieces' : 'wardrobe.noneOfType')}
            action={{ label: t('wardrobe.addFirstPiece'), onPress: () => navigator.navigate('PieceEditor') }}
          />
        )
      }
    />
  );
}
