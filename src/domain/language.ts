export const LANGUAGES = ['en', 'zh-Hans', 'zh-Hant', 'ja', 'ko', 'es', 'fr', 'de'] as const;
export type Language = (typeof LANGUAGES)[number];

/** The shipped language that a BCP 47 tag asks for. For Chinese the script wins over the region. */
function languageOfTag(tag: string): Language | undefined {
  const [base, ...rest] = tag.split('-');
  if (base !== 'zh') return LANGUAGES.find((language) => language === base);
  if (rest.includes('Hans')) return 'zh-Hans';
  return rest.some((part) => ['Hant', 'TW', 'HK', 'MO'].includes(part)) ? 'zh-Hant' : 'zh-Hans';
}

interface ResolvedLocale {
  language: Language;
  /** The tag for formatters. It keeps the phone's region, so `en-GB` writes 8 Jan and `es-MX` 1.5. */
  tag: string;
}

/** The chosen language, or with none chosen the first of the phone's that we ship. */
export function resolveLocale(chosen: Language | null, systemTags: readonly string[]): ResolvedLocale {
  const language = chosen ?? systemTags.map(languageOfTag).find(Boolean) ?? 'en';
  return { language, tag: systemTags.find((tag) => languageOfTag(tag) === language) ?? language };
}
