import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect, useRef } from 'react';

const HOLD_MS = 1000;

interface HeldEnd {
  onResize(width: number, height: number): void;
  /** For the next moment, rows that are added push the top of the list away and leave its end where it is. */
  hold(): void;
}

export function useHeldEnd<Row>(): [RefObject<FlashListRef<Row> | null>, HeldEnd] {
  const list = useRef<FlashListRef<Row>>(null);
  const height = useRef(0);
  const fromEnd = useRef<number | null>(null);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);

  const onResize = (_: number, resized: number): void => {
    height.current = resized;
    if (fromEnd.current !== null)
      list.current?.scrollToOffset({ offset: Math.max(0, resized - fromEnd.current), animated: false });
  };
  const hold = (): void => {
    fromEnd.current = height.current - (list.current?.getAbsoluteLastScrollOffset() ?? 0);
    clearTimeout(timer.current);
    timer.current = setTimeout(() => (fromEnd.current = null), HOLD_MS);
  };
  return [list, { onResize, hold }];
}
