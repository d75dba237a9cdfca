import { notifyManager, type Query, QueryClient, replaceEqualDeep } from '@tanstack/react-query';

import type { Reader } from '@/db/database';
import { getSettings } from '@/db/settings';
import type { Settings } from '@/domain/settings';
import { formatFor } from '@/i18n/format';
import { switchLanguage } from '@/i18n/i18n';
import { useSettingsStore } from '@/store/settings.store';
import type { Day } from '@/utils/days';
import type { AppContext } from '@/workflows/context';

/** A cache over SQLite: it needs no network, and only `refresh` ages or empties it. */
export const createQueryClient = (): QueryClient =>
  new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: Infinity,
        gcTime: Infinity,
        throwOnError: true,
      },
    },
  });

const readSettings = async (reader: Reader): Promise<[Settings, Day]> => [
  await getSettings(reader),
  reader.today,
];

const isMarked = ({ state }: Query): boolean => state.isInvalidated && !state.error;

/** Copies the settings and the day into the store, and follows their language. */
export async function loadSettings({ database, services }: AppContext): Promise<void> {
  const [settings, today] = await database.read(readSettings);
  const format = formatFor(settings, services.locale(), today);
  switchLanguage(format.language);
  useSettingsStore.setState((state) => ({
    settings: replaceEqualDeep(state.settings, settings),
    format,
    today,
  }));
}

/**
 * Runs after every change. Of the answers that it may affect, those in view are read again, those out
 * of view are marked, and the rest are forgotten. So no write has to know which queries it touches.
 */
export async function refresh(app: AppContext, client: QueryClient): Promise<void> {
  const mayDiffer = app.database.takeChanges();
  // What does not come from the database is always asked again.
  const predicate = ({ meta }: Query): boolean => !meta || mayDiffer(meta.query as object);
  client.removeQueries({ predicate: (answer) => answer.getObserversCount() === 0 && predicate(answer) });
  // A list that is being read page by page may hold a page from before the change.
  void client.cancelQueries({ predicate });
  await Promise.all([client.invalidateQueries({ predicate }), mayDiffer(readSettings) && loadSettings(app)]);
}

/** Ends when the reads that the screens are waiting for have answered, and the screens have been told. */
export async function screensRead(client: QueryClient): Promise<void> {
  await client.refetchQueries({ queryKey: ['now'], fetchStatus: 'fetching' }, { cancelRefetch: false });
  await new Promise<void>((resolve) => notifyManager.schedule(resolve));
}

/** Reads again what was marked and has since come into view. */
export const refreshInView = (client: QueryClient): Promise<void> =>
  client.refetchQueries({ predicate: isMarked }, { cancelRefetch: false });
