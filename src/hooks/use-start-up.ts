import { createContext, useEffect, useState } from 'react';

import { resolveLocale } from '@/domain/language';
import { switchLanguage } from '@/i18n/i18n';
import type { Services } from '@/services/services';
import { useDialogStore } from '@/store/dialog.store';
import { useSheetsStore } from '@/store/sheets.store';
import { hideToast } from '@/store/toast.store';
import type { AppContext } from '@/workflows/context';
import { startUp } from '@/workflows/start-up';

import { loadSettings } from './refresh';
import { showFailure } from './use-write';

type Start =
  { status: 'opening' } | { status: 'ready'; app: AppContext } | { status: 'failed'; error: unknown };

async function open(services: Services): Promise<Start> {
  try {
    const skipped: unknown[] = [];
    const app = await startUp(services, (error) => skipped.push(error));
    // Nothing has been read yet, so what start-up changed outdates nothing.
    app.database.takeChanges();
    await loadSettings(app);
    skipped.forEach(showFailure);
    return { status: 'ready', app };
  } catch (error) {
    switchLanguage(resolveLocale(null, services.locale().tags).language);
    return { status: 'failed', error };
  }
}

/** A sheet may be what failed, and an Undo must not outlive the data that it was for. */
function closeOverlays(): void {
  useSheetsStore.setState({ sheets: [] });
  useDialogStore.getState().dialog?.answer(false);
  hideToast();
}

/** Starts the app again, as it must once its database file has been replaced. */
export const Restart = createContext<() => void>(() => undefined);

/** Opens the database, and again on `retry`. Any sign of damage later on counts as a failed start. */
export function useStartUp(services: Services): [start: Start, retry: () => void] {
  const [start, setStart] = useState<Start>({ status: 'opening' });
  useEffect(() => {
    if (start.status === 'opening') void open(services).then(setStart);
    if (start.status !== 'ready') return;
    return start.app.database.onDamage((error) => setStart({ status: 'failed', error }));
  }, [services, start]);
  const retry = (): void => {
    closeOverlays();
    setStart({ status: 'opening' });
  };
  return [start, retry];
}
