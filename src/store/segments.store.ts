import { create } from 'zustand';

import type { SegmentName } from '@/constants/routes';
import type { NoteKind } from '@/domain/records/note';
import type { Period } from '@/domain/stats/period';
import type { PieceType } from '@/domain/wardrobe/piece';

export type WardrobeView = 'outfits' | 'all' | PieceType;

/** What a segment shows, where its header or the centre Add must know it too. */
interface Views {
  /** Null follows the present month. */
  stats: Period | null;
  /** A null kind is all. */
  notes: { kind: NoteKind | null; typed: string };
  wardrobe: WardrobeView;
}

const FIRST_VIEWS: Views = { stats: null, notes: { kind: null, typed: '' }, wardrobe: 'all' };

interface SegmentsState extends Views {
  /** How often each segment was started afresh. */
  restarts: Partial<Record<SegmentName, number>>;
}

export const useSegmentsStore = create<SegmentsState>(() => ({ ...FIRST_VIEWS, restarts: {} }));

export const useView = <Name extends keyof Views>(segment: Name): Views[Name] =>
  useSegmentsStore((state) => state[segment]);

export const setView = <Name extends keyof Views>(segment: Name, view: Views[Name]): void =>
  useSegmentsStore.setState({ [segment]: view });

export const resetViews = (): void => useSegmentsStore.setState(FIRST_VIEWS);

/** For an arrival from elsewhere: an old filter, search or scroll position would hide what was promised. */
export function restartSegment(segment: SegmentName): void {
  useSegmentsStore.setState(({ restarts }) => ({
    ...(segment in FIRST_VIEWS && { [segment]: FIRST_VIEWS[segment as keyof Views] }),
    restarts: { ...restarts, [segment]: (restarts[segment] ?? 0) + 1 },
  }));
}
