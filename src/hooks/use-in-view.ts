import { createContext, use } from 'react';

import { useNavigator } from './use-navigator';

/** Tells whether the segment that a component stands in is its tab's chosen one. */
export const IsChosenSegment = createContext((): boolean => true);

/**
 * Asks whether the component's screen is on top, with its tab and segment chosen. It is a function, so
 * that going to another screen does not draw the hidden ones again.
 */
export function useInView(): () => boolean {
  const navigator = useNavigator();
  const isChosenSegment = use(IsChosenSegment);
  return () => navigator.isFocused() && isChosenSegment();
}
