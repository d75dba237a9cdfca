import type { SystemLocale } from '@/services/locale';

// A browser does not tell the region's currency, as a phone does.
const CURRENCIES: Record<string, string> = {
  CA: 'CAD',
  CN: 'CNY',
  DE: 'EUR',
  ES: 'EUR',
  FR: 'EUR',
  GB: 'GBP',
  HK: 'HKD',
  IE: 'EUR',
  JP: 'JPY',
  KR: 'KRW',
  KW: 'KWD',
  TW: 'TWD',
  US: 'USD',
};

export function browserLocale(): SystemLocale {
  const locale = new Intl.Locale(navigator.language).maximize();
  return {
    tags: [...navigator.languages],
    currency: CURRENCIES[locale.region ?? ''] ?? null,
    firstWeekday: locale.getWeekInfo().firstDay % 7,
  };
}
