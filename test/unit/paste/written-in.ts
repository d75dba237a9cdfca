import { formatFor } from '@/i18n/format';

/** A text as the reader gets it from an app in that language. */
export const writtenIn = (language, text) => ({
  text,
  language,
  marks: formatFor({ locale: language, currency: 'EUR' }, { tags: [], firstWeekday: 1 }, '2027-01-08').marks,
});
