import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { refresh } from '@/hooks/refresh';
import { useApp } from '@/hooks/use-app';
import { useSettings } from '@/hooks/use-settings';
import { i18n } from '@/i18n/i18n';
import { onDataChange } from '@/store/changes.store';
import { showToast, useToastStore } from '@/store/toast.store';
import { reminderPlanner } from '@/workflows/plan-reminder';

/** Long enough for a run of taps to be over, and for the screen to have answered the last. */
const PAUSE_MS = 700;
/** A start's plan is the costliest, and would otherwise meet the first tap. The last one holds meanwhile. */
const AFTER_START_MS = 2500;

/** Gives way to another toast, which may hold an Undo. */
function reportFailure(): void {
  if (!useToastStore.getState().toast) showToast({ message: i18n.t('reminder.failed'), failed: true });
}

/** Android stops timers while the app is left, so leaving ends the wait, and there is none until it is back. */
function letScreenAnswer(): Promise<void> {
  if (AppState.currentState !== 'active') return Promise.resolve();
  return new Promise((resolve) => {
    const carryOn = (): void => {
      clearTimeout(timer);
      leaving.remove();
      resolve();
    };
    const timer = setTimeout(carryOn);
    const leaving = AppState.addEventListener('change', carryOn);
  });
}

/** Replans at the start, after writes and catch-ups, and at once on leaving. While it is off, cancels once. */
export function useReminderPlanning(): void {
  const app = useApp();
  const client = useQueryClient();
  const { reminderOn } = useSettings();
  const [replan] = useState(() => reminderPlanner(app, letScreenAnswer));
  const firstPause = useRef(AFTER_START_MS);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const now = (): void => {
      clearTimeout(timer);
      replan()
        .then(() => refresh(app, client))
        .catch(reportFailure);
    };
    const soon = (): void => {
      clearTimeout(timer);
      timer = setTimeout(now, PAUSE_MS);
    };
    timer = setTimeout(now, firstPause.current);
    firstPause.current = PAUSE_MS;
    const stopListening = onDataChange(() => reminderOn && soon());
    const subscription = AppState.addEventListener('change', (state) =>
      state === 'active' ? soon() : now(),
    );
    return () => {
      clearTimeout(timer);
      stopListening();
      subscription.remove();
    };
  }, [app, client, replan, reminderOn]);
}
