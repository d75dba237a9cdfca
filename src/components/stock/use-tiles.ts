import { useWindowDimensions } from 'react-native';

import { roomFor } from '@/components/ui/whole-words';
import { SPACE, type TypeStyle } from '@/constants/theme';

const FEWEST_COLUMNS = 2;
const LEAST_WIDTH = 82;
const KINDS = { bare: { mostColumns: 4, padding: 0 }, boxed: { mostColumns: 3, padding: 10 } };

interface Tiles {
  columns: number;
  /** A name with a long word is set smaller. */
  typeOf(name: string): TypeStyle;
}

/** Lays out a grid of named pictures, with fewer columns rather than a word broken in the middle. */
export function useTiles(names: readonly string[], kind: keyof typeof KINDS): Tiles {
  const { mostColumns, padding } = KINDS[kind];
  const { width, fontScale } = useWindowDimensions();
  const room = width - SPACE.xl;
  const needed = Math.max(LEAST_WIDTH * fontScale, roomFor(names.join(' '), 'tick') + padding);
  const columns = Math.max(FEWEST_COLUMNS, Math.min(mostColumns, Math.floor(room / needed)));
  return {
    columns,
    typeOf: (name) => (roomFor(name, 'caption') + padding <= room / columns ? 'caption' : 'tick'),
  };
}
