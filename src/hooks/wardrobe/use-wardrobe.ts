import { useTranslation } from 'react-i18next';

import { restoreRows } from '@/db/removal';
import { deleteOutfit, getOutfit, listOutfits, listOutfitsWith, saveOutfit } from '@/db/wardrobe/outfits';
import { deletePiece, getPiece, listPieces, savePiece } from '@/db/wardrobe/pieces';
import type { Outfit, Piece, PieceType } from '@/domain/wardrobe/piece';
import { type Paged, usePagedRead, useRead } from '@/hooks/use-read';
import { type ActionOf, useWrite } from '@/hooks/use-write';

export const usePieces = (type: PieceType | 'all', typed = ''): Paged<Piece> =>
  usePagedRead(listPieces, type, typed);

export const usePiece = (id = ''): Piece | null | undefined => useRead(getPiece, id);

export const useSavePiece = (): ActionOf<typeof savePiece> => useWrite(savePiece);

export function useDeletePiece(name: string): ActionOf<typeof deletePiece> {
  const { t } = useTranslation();
  return useWrite(deletePiece, {
    message: () => t('actions.deleted', { name }),
    undo: restoreRows,
  });
}

export const useOutfits = (): Paged<Outfit> => usePagedRead(listOutfits);

export const useOutfitsWith = (pieceId: string): Outfit[] | undefined => useRead(listOutfitsWith, pieceId);

export const useOutfit = (id = ''): Outfit | null | undefined => useRead(getOutfit, id);

export const useSaveOutfit = (): ActionOf<typeof saveOutfit> => useWrite(saveOutfit);

export function useDeleteOutfit(name: string): ActionOf<typeof deleteOutfit> {
  const { t } = useTranslation();
  return useWrite(deleteOutfit, {
    message: () => t('actions.deleted', { name }),
    undo: restoreRows,
  });
}
