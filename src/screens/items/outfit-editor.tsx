import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AbsentRecord } from '@/components/ui/absent-record';
import { OutfitBuilder } from '@/components/wardrobe/outfit-builder';
import type { ScreenProps } from '@/constants/routes';
import { useOutfit, usePiece } from '@/hooks/wardrobe/use-wardrobe';

export function OutfitEditorScreen({ route }: ScreenProps<'OutfitEditor'>): ReactElement {
  const { t } = useTranslation();
  const { id, pieceId } = route.params ?? {};
  const outfit = useOutfit(id);
  const firstPiece = usePiece(pieceId);
  if (outfit) return <OutfitBuilder key={outfit.id} outfit={outfit} />;
  if (id !== undefined) return <AbsentRecord title={t('wardrobe.editOutfit')} record={outfit} />;
  if (firstPiece === undefined) return <AbsentRecord title={t('wardrobe.newOutfit')} record={firstPiece} />;
  return <OutfitBuilder outfit={{ name: '', pieces: firstPiece ? [firstPiece] : [] }} />;
}
