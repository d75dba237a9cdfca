import { create } from 'zustand';

import type { PieceType } from '@/domain/wardrobe/piece';

export type WardrobeView = 'outfits' | 'all' | PieceType;

/** What the Wardrobe segment shows. The centre Add adds one more of the same. */
export const useWardrobeStore = create<{ view: WardrobeView }>(() => ({ view: 'all' }));

export const showInWardrobe = (view: WardrobeView): void => useWardrobeStore.setState({ view });
