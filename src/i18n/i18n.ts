import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { Language } from '@/domain/language';

import de from './catalogues/de';
import en from './catalogues/en';
import es from './catalogues/es';
import fr from './catalogues/fr';
import ja from './catalogues/ja';
import ko from './catalogues/ko';
import zhHans from './catalogues/zh-Hans';
import zhHant from './catalogues/zh-Hant';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Each is a function, so that a catalogue is evaluated only when it is needed. */
export const CATALOGUES: Record<Language, () => Pick<typeof en, 'builtIn'>> = {
  en: () => en,
  'zh-Hans': () => zhHans,
  'zh-Hant': () => zhHant,
  ja: () => ja,
  ko: () => ko,
  es: () => es,
  fr: () => fr,
  de: () => de,
};

/** Components use `useTranslation`; code outside React uses `i18n.t`. */
export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: {},
  initAsync: false,
  fallbackLng: false,
  interpolation: { escapeValue: false },
});

export function switchLanguage(language: Language): void {
  if (i18n.language === language) return;
  i18n.addResourceBundle(language, 'translation', CATALOGUES[language]());
  void i18n.changeLanguage(language);
}
