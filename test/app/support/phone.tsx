import { act, fireEventAsync, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { App } from '@/app';

import { fakeServices } from '../../fakes/services';

export const PATIENCE = { timeout: 30_000 };

export const find = (role, name) => screen.findByRole(role, { name }, PATIENCE);

export const findText = (text) => screen.findByText(text, {}, PATIENCE);

export const press = async (name, role = 'button') => fireEventAsync.press(await find(role, name));

export async function goTo(...tabs) {
  for (const name of tabs) await press(name, 'tab');
}

/** Opens a link as the system would. */
export function follow(path) {
  const listeners = Linking.addEventListener.mock.calls.map(([, listener]) => listener);
  return act(async () => listeners.forEach((listener) => listener({ url: `cubbybook://${path}` })));
}

export async function fill(values) {
  for (const [label, text] of Object.entries(values)) {
    await fireEventAsync.changeText(await screen.findByLabelText(label, {}, PATIENCE), text);
  }
}

/** Starts the whole app on fakes, and gives them back. */
export async function startApp(given?) {
  const services = given ?? (await fakeServices());
  // The app runs on real timers, so it also updates between one step of a test and the next.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  Linking.addEventListener.mockClear();
  render(<App services={services} />);
  await find('tab', 'Home');
  return services;
}
