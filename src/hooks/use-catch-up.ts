import { useEffect, useEffectEvent, useRef } from 'react';
import { AppState } from 'react-native';

import { resetViews } from '@/store/segments.store';
import type { Day } from '@/utils/days';
import { localTimeAt } from '@/utils/local-time';
import { catchUp } from '@/workflows/catch-up';

import { useServices } from './use-app';
import { useToday } from './use-settings';
import { showFailure, useWorkflow } from './use-write';

const DAY_CHECK_MS = 5000;

/** Catches up when the app returns to the foreground, and when the day changes while it is open. */
export function useCatchUp(): void {
  const { clock } = useServices();
  const today = useToday();
  // The screens move on to the new day even when a full disk refuses the write.
  const { run } = useWorkflow(async (app) => {
    await catchUp(app).catch(showFailure);
    // A return to the app also follows the phone's language.
    app.database.outdateAll();
  });

  // Any write after midnight moves `today` on, so that does not say whether the day has had its catch-up.
  const caughtUpTo = useRef(today);
  const dayNow = (): Day => localTimeAt(clock.now(), clock.timeZone()).day;
  const catchUpNow = useEffectEvent(() => {
    caughtUpTo.current = dayNow();
    run();
  });
  const checkDay = useEffectEvent(() => {
    if (dayNow() !== caughtUpTo.current) catchUpNow();
  });

  // A phone keeps the app alive for weeks, and yesterday's month or filter is long forgotten.
  useEffect(() => resetViews, [today]);

  useEffect(() => {
    const timer = setInterval(() => checkDay(), DAY_CHECK_MS);
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && catchUpNow());
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, []);
}
