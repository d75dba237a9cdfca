import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AbsentRecord } from '@/components/ui/absent-record';
import { PieceDetail } from '@/components/wardrobe/piece-detail';
import type { ScreenProps } from '@/constants/routes';
import { usePiece } from '@/hooks/wardrobe/use-wardrobe';

export function PieceScreen({ route }: ScreenProps<'Piece'>): ReactElement {
  const { t } = useTranslation();
  const piece = usePiece(route.params.id);
  return piece ? (
    <PieceDetail piece={piece} />
  ) : (
    <AbsentRecord title={t('segments.wardrobe')} record={piece} />
  );
}
