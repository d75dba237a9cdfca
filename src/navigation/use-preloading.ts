import BottomSheet from '@gorhom/bottom-sheet';
import { zodResolver } from '@hookform/resolvers/zod';
import { startTransition, useEffect, useState } from 'react';
import { GestureDetector } from 'react-native-gesture-handler';
import { z } from 'zod';

import type { SegmentedTab } from '@/constants/routes';
import { useFirstReadsDone } from '@/hooks/use-read';

/** They open on the ledger and the shopping list. */
const TABS: SegmentedTab[] = ['Money', 'Items'];

/** Between two steps, so that a tap waits for one at most. */
const PAUSE_MS = 200;

/** Requires are inlined, so naming these is what evaluates them. */
const loadFormLibraries = (): unknown[] => [z, zodResolver, BottomSheet, GestureDetector];

/**
 * Once the first screen shows, gets the everyday tabs ready one by one, and then the forms. Gives the
 * tabs that should be mounted by now.
 */
export function usePreloading(): string[] {
  const started = useFirstReadsDone();
  const [count, setCount] = useState(0);

  useEffect(() => {
    if (!started) return;
    const mountNext = (): void => startTransition(() => setCount(count + 1));
    const timer = setTimeout(count < TABS.length ? mountNext : loadFormLibraries, PAUSE_MS);
    return () => clearTimeout(timer);
  }, [started, count]);

  return TABS.slice(0, count);
}
