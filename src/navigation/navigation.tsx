import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Overlays } from '@/components/ui/overlay/overlays';
import { refreshInView } from '@/hooks/refresh';
import { useServices } from '@/hooks/use-app';
import { useTheme } from '@/hooks/use-theme';

import { linkingFor } from './links';
import { ReminderTaps } from './reminder-taps';
import { RootStack } from './root-stack';
import { Tabs } from './tabs';

/** Requires are inlined, so naming these is what evaluates them. */
export const loadNavigators = (): unknown[] => [NavigationContainer, RootStack, Tabs];

export function Navigation(): ReactElement {
  const services = useServices();
  const client = useQueryClient();
  const { dark, page } = useTheme();
  return (
    <NavigationContainer
      linking={linkingFor(services)}
      theme={{ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background: page } }}
      onStateChange={() => refreshInView(client)}
      documentTitle={{ enabled: false }}
    >
      <Overlays>
        <RootStack />
      </Overlays>
      <ReminderTaps />
    </NavigationContainer>
  );
}
