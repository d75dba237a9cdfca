import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { Language } from '@/domain/language';
import { memoize } from '@/utils/memoize';

import type en from './catalogues/en.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** A catalogue is evaluated only when it is needed. Metro does not put off a default import. */
export const CATALOGUES: Record<Language, () => Pick<typeof en, 'builtIn'>> = {
  en: () => require('./catalogues/en.json'),
  'zh-Hans': () => require('./catalogues/zh-Hans.json'),
  'zh-Hant': () => require('./catalogues/zh-Hant.json'),
  ja: () => require('./catalogues/ja.json'),
  ko: () => require('./catalogues/ko.json'),
  es: () => require('./catalogues/es.json'),
  fr: () => require('./catalogues/fr.json'),
  de: () => require('./catalogues/de.json'),
};

/** Components use `useTranslation`; code outside React uses `i18n.t`. */
export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: {},
  initAsync: false,
  fallbackLng: false,
  nsSeparator: false,
  interpolation: { escapeValue: false },
});

// i18next's own `number` builds a formatter for each new count.
const numberFormatIn = memoize((language: string) => new Intl.NumberFormat(language));
i18n.services.formatter?.add('number', (value, language = 'en') => numberFormatIn(language).format(value));

export function switchLanguage(language: Language): void {
  if (i18n.language === language) return;
  i18n.addResourceBundle(language, 'translation', CATALOGUES[language]());
  void i18n.changeLanguage(language);
}
