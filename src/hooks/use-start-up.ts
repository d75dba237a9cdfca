import { useEffect, useState } from 'react';

import { resolveLocale } from '@/domain/language';
import { switchLanguage } from '@/i18n/i18n';
import type { Services } from '@/services/services';
import type { AppContext } from '@/workflows/context';
import { startUp } from '@/workflows/start-up';

import { loadSettings } from './refresh';

type Start =
  { status: 'opening' } | { status: 'ready'; app: AppContext } | { status: 'failed'; error: unknown };

async function open(services: Services): Promise<Start> {
  try {
    const app = await startUp(services);
    await loadSettings(app);
    return { status: 'ready', app };
  } catch (error) {
    switchLanguage(resolveLocale(null, services.locale().tags).language);
    return { status: 'failed', error };
  }
}

/** Opens the database, and again on `retry`. */
export function useStartUp(services: Services): [start: Start, retry: () => void] {
  const [start, setStart] = useState<Start>({ status: 'opening' });
  useEffect(() => {
    if (start.status === 'opening') void open(services).then(setStart);
  }, [services, start]);
  return [start, () => setStart({ status: 'opening' })];
}
