import { create } from 'zustand';

import type { Settings } from '@/domain/settings';
import type { Format } from '@/i18n/format';
import type { Day } from '@/utils/days';

/** What nearly every component needs at once, with no query. */
export interface SettingsState {
  settings: Settings;
  format: Format;
  today: Day;
}

/** Empty until start-up has read the database. No screen is drawn before that. */
export const useSettingsStore = create<Partial<SettingsState>>(() => ({}));
