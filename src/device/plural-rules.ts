// Hermes has no Intl.PluralRules, and without it i18next silently uses English plurals.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/de.js';
import '@formatjs/intl-pluralrules/locale-data/es.js';
import '@formatjs/intl-pluralrules/locale-data/fr.js';
import '@formatjs/intl-pluralrules/locale-data/ja.js';
import '@formatjs/intl-pluralrules/locale-data/ko.js';
import '@formatjs/intl-pluralrules/locale-data/zh.js';

import { memoize } from '@/utils/memoize';

/** In all eight languages, a whole count from two to below a million takes the same form. */
const alike = (count: number): number => (Number.isInteger(count) && count > 2 && count < 1e6 ? 2 : count);

/** The polyfill does decimal arithmetic for every answer, so it is asked about only a few counts, once each. */
class RememberingRules extends Intl.PluralRules {
  constructor(...args: ConstructorParameters<typeof Intl.PluralRules>) {
    super(...args);
    const select = memoize(this.select.bind(this));
    this.select = args[1]?.type === 'ordinal' ? select : (count) => select(alike(count));
  }
}

Object.defineProperty(Intl, 'PluralRules', { value: RememberingRules });
