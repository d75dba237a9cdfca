import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** A view's width, once it has been measured. A hidden view keeps the one that it had. */
export function useWidth(): [width: number | undefined, onLayout: (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState<number>();
  return [width, ({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)];
}
