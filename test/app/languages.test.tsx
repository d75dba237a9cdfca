import { LANGUAGES } from '@/domain/language';
import { i18n, switchLanguage } from '@/i18n/i18n';

const SINGULARS = { en: [1], de: [1], es: [1], fr: [0, 1] };

test.each(LANGUAGES)('%s has its own plurals with only the Intl of Hermes', (language) => {
  switchLanguage(language);
  i18n.addResources(language, 'probe', { form_one: 'one', form_other: 'other' });
  const forms = [0, 1, 2].map((count) => i18n.t('form', { ns: 'probe', count }));
  expect(forms).toEqual([0, 1, 2].map((count) => (SINGULARS[language]?.includes(count) ? 'one' : 'other')));
});
