import { registerRootComponent } from 'expo';

import { i18n } from '@/i18n/i18n';

import { BrowserApp } from './browser-app';
import { controls } from './controls';
import { dropClicksAfterDrags } from './drags';
import { keepKeysOnTopLayer } from './top-layer';

Object.assign(window, { controls });

// The page's language picks the browser's Chinese, Japanese or Korean font.
i18n.on('languageChanged', (language) => document.documentElement.setAttribute('lang', language));

document.addEventListener('keydown', keepKeysOnTopLayer, true);
dropClicksAfterDrags();

registerRootComponent(BrowserApp);
