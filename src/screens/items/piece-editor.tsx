import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AbsentRecord } from '@/components/ui/absent-record';
import { PieceForm } from '@/components/wardrobe/piece-form';
import type { ScreenProps } from '@/constants/routes';
import { usePiece } from '@/hooks/wardrobe/use-wardrobe';

export function PieceEditorScreen({ route }: ScreenProps<'PieceEditor'>): ReactElement {
  const { t } = useTranslation();
  const id = route.params?.id;
  const piece = usePiece(id);
  if (id !== undefined && !piece) return <AbsentRecord title={t('wardrobe.editPiece')} record={piece} />;
  return <PieceForm key={piece?.id} piece={piece ?? null} />;
}
