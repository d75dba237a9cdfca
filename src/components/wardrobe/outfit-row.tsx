import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { Inline } from '@/components/ui/layout';
import { Row } from '@/components/ui/row';
import { RowActions } from '@/components/ui/row-actions';
import type { Outfit } from '@/domain/wardrobe/piece';
import { useNavigator } from '@/hooks/use-navigator';

import { PiecePicture } from './piece-picture';
import { WearButtons } from './wear-buttons';

const MOST_SHOWN = 10;

/** An outfit, shown by its pieces. It opens the builder. */
export function OutfitRow({ outfit: { id, name, pieces } }: { outfit: Outfit }): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const shown = pieces.slice(0, MOST_SHOWN);
  const rest = pieces.length - shown.length;
  return (
    <>
      <Row
        chevron
        title={name}
        caption={[...shown.map((piece) => piece.name), rest > 0 && t('wardrobe.morePieces', { count: rest })]}
        onPress={() => navigator.navigate('OutfitEditor', { id })}
      >
        <Inline gap="xs">
          {shown.map((piece) => (
            <PiecePicture key={piece.id} piece={piece} size={58} />
          ))}
          {pieces.length === 0 && <Badge label={t('wardrobe.empty')} />}
        </Inline>
      </Row>
      {pieces.length > 0 && (
        <RowActions>
          <WearButtons name={name} pieces={pieces} />
        </RowActions>
      )}
    </>
  );
}
