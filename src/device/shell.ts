import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { createURL } from 'expo-linking';
import { hide } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import type { Shell } from '@/services/shell';

export const deviceShell: Shell = {
  hideSplash: hide,
  applyTheme(choice, background) {
    Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
    void setBackgroundColorAsync(background);
  },
  tap: () => void impactAsync(ImpactFeedbackStyle.Light),
  linkTo: (path) => createURL(path),
};
