import { App } from '@/app';
import { i18n } from '@/i18n/i18n';
import { registerRootComponent } from 'expo';

import { controls } from './controls';
import { services } from './services';

Object.assign(window, { controls });

// The page's language picks the browser's Chinese, Japanese or Korean font.
i18n.on('languageChanged', (language) => document.documentElement.setAttribute('lang', language));

registerRootComponent(() => <App services={services} />);
