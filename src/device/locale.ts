import { getCalendars, getLocales } from 'expo-localization';

import type { SystemLocale } from '@/services/locale';

const MONDAY = 2;

export function deviceLocale(): SystemLocale {
  const locales = getLocales();
  const [calendar] = getCalendars();
  return {
    // Regional preferences arrive as a `-u-` extension, which could switch the digits or the calendar.
    tags: locales.map(({ languageTag }) => languageTag.replace(/-u-.*/, '')),
    currency: locales[0].currencyCode,
    // expo-localization counts Sunday as 1.
    firstWeekday: (calendar.firstWeekday ?? MONDAY) - 1,
    uses24HourClock: calendar.uses24hourClock ?? undefined,
  };
}
