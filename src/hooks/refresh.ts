import { type QueryClient, replaceEqualDeep } from '@tanstack/react-query';

import { getSettings } from '@/db/settings';
import { formatFor } from '@/i18n/format';
import { switchLanguage } from '@/i18n/i18n';
import { noteChange } from '@/store/changes.store';
import { useSettingsStore } from '@/store/settings.store';
import type { AppContext } from '@/workflows/context';

/** Copies the settings and the day into the store, and follows their language. */
export async function loadSettings({ database, services }: AppContext): Promise<void> {
  const [settings, today] = await database.read(
    async (reader) => [await getSettings(reader), reader.today] as const,
  );
  const format = formatFor(settings, services.locale(), today);
  switchLanguage(format.language);
  useSettingsStore.setState((state) => ({
    settings: replaceEqualDeep(state.settings, settings),
    format,
    today,
  }));
}

/**
 * Runs after every change. What is on screen is read again and the rest is forgotten, so no write
 * has to know which queries it touches and no screen can open on stale data.
 */
export async function refresh(app: AppContext, client: QueryClient): Promise<void> {
  noteChange();
  client.removeQueries({ type: 'inactive' });
  await Promise.all([client.invalidateQueries(), loadSettings(app)]);
}
