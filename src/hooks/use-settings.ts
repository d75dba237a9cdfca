import { updateSettings } from '@/db/settings';
import type { Settings } from '@/domain/settings';
import type { Format } from '@/i18n/format';
import { type SettingsState, useSettingsStore } from '@/store/settings.store';
import type { Day } from '@/utils/days';

import { type ActionOf, useWrite } from './use-write';

const useLoaded = <Value>(select: (state: SettingsState) => Value): Value =>
  useSettingsStore((state) => select(state as SettingsState));

export const useSettings = (): Settings => useLoaded((state) => state.settings);

export const useFormat = (): Format => useLoaded((state) => state.format);

/** The local day. It moves on at midnight while the app is open. */
export const useToday = (): Day => useLoaded((state) => state.today);

export const useUpdateSettings = (): ActionOf<typeof updateSettings> => useWrite(updateSettings);
