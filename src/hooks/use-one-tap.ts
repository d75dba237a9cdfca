import { useRef } from 'react';

export const DOUBLE_TAP_MS = 400;

/** For an action that moves its row away: the second half of a double tap must not hit what takes its place. */
export function useOneTap<Args extends unknown[]>(
  action: (...args: Args) => unknown,
): (...args: Args) => void {
  const resting = useRef(false);
  return (...args) => {
    if (resting.current) return;
    resting.current = true;
    setTimeout(() => (resting.current = false), DOUBLE_TAP_MS);
    action(...args);
  };
}
