import { createContext, use } from 'react';

import type { Services } from '@/services/services';
import type { AppContext } from '@/workflows/context';

export const RunningApp = createContext<AppContext | null>(null);

export function useApp(): AppContext {
  const app = use(RunningApp);
  if (!app) throw new Error('The app has not started');
  return app;
}

export const useServices = (): Services => useApp().services;
