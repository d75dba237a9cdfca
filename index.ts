import '@/device/plural-rules';
import '@/device/text-decoder';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from '@/app';
import { deviceServices } from '@/device/services';

void preventAutoHideAsync();

registerRootComponent(() => createElement(App, { services: deviceServices }));
