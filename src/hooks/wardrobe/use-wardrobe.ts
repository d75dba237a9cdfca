import { restoreRows } from '@/db/removal';
import { deleteOutfit, getOutfit, listOutfits, listOutfitsWith, saveOutfit } from '@/db/wardrobe/outfits';
import { deletePiece, getPiece, listPieces, savePiece } from '@/db/wardrobe/pieces';
import { NEWEST_FIRST, type Outfit, type PieceType, type WornPiece } from '@/domain/wardrobe/piece';
import { type Paged, usePagedRead, useRead } from '@/hooks/use-read';
import { type ActionOf, useWrite } from '@/hooks/use-write';
import { i18n } from '@/i18n/i18n';

export const usePieces = (
  type: PieceType | 'all',
  typed = '',
  arrangement = NEWEST_FIRST,
): Paged<WornPiece> => usePagedRead(listPieces, type, typed, arrangement);

export const usePiece = (id = ''): WornPiece | null | undefined => useRead(getPiece, id);

export const useSavePiece = (): ActionOf<typeof savePiece> => useWrite(savePiece);

export const useDeletePiece = (name: string): ActionOf<typeof deletePiece> =>
  useWrite(deletePiece, {
    message: () => i18n.t('actions.deleted', { name }),
    undo: restoreRows,
  });

export const useOutfits = (): Paged<Outfit> => usePagedRead(listOutfits);

export const useOutfitsWith = (pieceId: string): Paged<Outfit> => usePagedRead(listOutfitsWith, pieceId);

export const useOutfit = (id = ''): Outfit | null | undefined => useRead(getOutfit, id);

export const useSaveOutfit = (): ActionOf<typeof saveOutfit> => useWrite(saveOutfit);

export const useDeleteOutfit = (name: string): ActionOf<typeof deleteOutfit> =>
  useWrite(deleteOutfit, {
    message: () => i18n.t('actions.deleted', { name }),
    undo: restoreRows,
  });
