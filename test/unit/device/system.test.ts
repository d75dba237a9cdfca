import { impactAsync } from 'expo-haptics';
import { createURL } from 'expo-linking';
import { getCalendars, getLocales } from 'expo-localization';
import { hide } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, AppState } from 'react-native';

import { deviceClock } from '@/device/clock';
import { deviceLocale } from '@/device/locale';
import { deviceShell } from '@/device/shell';

jest.mock('expo-haptics', () => ({ impactAsync: jest.fn(), ImpactFeedbackStyle: { Light: 'light' } }));
jest.mock('expo-linking', () => ({ createURL: jest.fn() }));
jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));
jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));
jest.mock('react-native', () => ({
  Appearance: { setColorScheme: jest.fn() },
  AppState: { addEventListener: jest.fn() },
}));

test('the clock reads the zone again when the app returns', () => {
  getCalendars.mockReturnValue([{ timeZone: 'Europe/Berlin' }]);
  expect(deviceClock.timeZone()).toBe('Europe/Berlin');
  getCalendars.mockReturnValue([{ timeZone: 'Asia/Tokyo' }]);
  AppState.addEventListener.mock.calls[0][1]('active');
  expect(deviceClock.timeZone()).toBe('Asia/Tokyo');
});

test('the locale has plain tags, the first currency, Sunday as 0 and the 24-hour switch', () => {
  getCalendars.mockReturnValue([{ firstWeekday: 1, uses24hourClock: true }]);
  getLocales.mockReturnValue([
    { languageTag: 'ja-JP-u-ca-japanese', currencyCode: 'JPY' },
    { languageTag: 'en-US', currencyCode: 'USD' },
  ]);
  expect(deviceLocale()).toEqual({
    tags: ['ja-JP', 'en-US'],
    currency: 'JPY',
    firstWeekday: 0,
    uses24HourClock: true,
  });
});

test('the shell fixes the theme, and hands it back to the system', () => {
  deviceShell.applyTheme('dark', '#000000');
  deviceShell.applyTheme('system', '#F0F0F3');
  expect(Appearance.setColorScheme.mock.calls).toEqual([['dark'], ['unspecified']]);
  expect(setBackgroundColorAsync).toHaveBeenLastCalledWith('#F0F0F3');
});

test('the shell hides the splash, taps lightly and makes links', () => {
  deviceShell.hideSplash();
  deviceShell.tap();
  deviceShell.linkTo('/items/stock?filter=low');
  expect(hide).toHaveBeenCalledTimes(1);
  expect(impactAsync).toHaveBeenCalledWith('light');
  expect(createURL).toHaveBeenCalledWith('/items/stock?filter=low');
});
