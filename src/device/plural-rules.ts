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

/** The polyfill does decimal arithmetic for every answer, and the app asks about the same few counts. */
class RememberingRules extends Intl.PluralRules {
  constructor(...args: ConstructorParameters<typeof Intl.PluralRules>) {
    super(...args);
    this.select = memoize(this.select.bind(this));
  }
}

Object.defineProperty(Intl, 'PluralRules', { value: RememberingRules });
