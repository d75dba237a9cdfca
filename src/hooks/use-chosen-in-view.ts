import { type RefObject, useEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { range, sumOf } from '@/utils/collections';

/** How much of the line stays in view before the chosen cell. */
const LEAD = 96;

interface Cells {
  /** Where the chosen cell starts, leaving out any gaps. */
  left: number;
  /** The chosen cell's, once it has been measured. */
  width: number | undefined;
  /** For each cell's `onLayout`. */
  measure(index: number, event: LayoutChangeEvent): void;
}

/** Keeps the chosen one of a line of cells scrolled into view. The ref is for their ScrollView. */
export function useChosenInView(chosen: number): [RefObject<ScrollView | null>, Cells] {
  const still = useReducedMotion();
  const scroller = useRef<ScrollView>(null);
  // Widths rather than places, because a browser does not report a cell that only moves.
  const [widths, setWidths] = useState<Record<number, number>>({});
  const left = sumOf(range(chosen), (index) => widths[index] ?? 0);
  const scrolledFor = useRef(0);

  useEffect(() => {
    if (left === scrolledFor.current) return;
    scrolledFor.current = left;
    scroller.current?.scrollTo({ x: Math.max(0, left - LEAD), animated: !still });
  }, [left, still]);

  const measure = (index: number, { nativeEvent: { layout } }: LayoutChangeEvent): void =>
    setWidths((known) =>
      [0, known[index]].includes(layout.width) ? known : { ...known, [index]: layout.width },
    );

  return [scroller, { left, width: widths[chosen], measure }];
}
