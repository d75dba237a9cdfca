import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';

import type { Clock } from '@/services/clock';

// Hermes's Date keeps the old zone after travel, so the system is asked again after each absence.
let zone: string | undefined;
AppState.addEventListener('change', () => {
  zone = undefined;
});

export const deviceClock: Clock = {
  now: () => Date.now(),
  timeZone: () => (zone ??= getCalendars()[0].timeZone ?? 'UTC'),
};
