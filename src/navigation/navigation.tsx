import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { Overlays } from '@/components/ui/overlay/overlays';
import { refreshInView } from '@/hooks/refresh';
import { useServices } from '@/hooks/use-app';
import { useTheme } from '@/hooks/use-theme';

import { IncomingLinks } from './incoming-links';
import { linkingFor } from './links';
import { OpenedFiles } from './opened-files';
import { RootStack } from './root-stack';

export function Navigation(): ReactElement {
  const services = useServices();
  const client = useQueryClient();
  const { dark, page } = useTheme();
  const [ready, setReady] = useState(false);
  return (
    <NavigationContainer
      linking={linkingFor(services)}
      theme={{ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background: page } }}
      onReady={() => setReady(true)}
      onStateChange={() => refreshInView(client)}
      documentTitle={{ enabled: false }}
    >
      <Overlays>
        <RootStack />
      </Overlays>
      <IncomingLinks />
      {ready && <OpenedFiles />}
    </NavigationContainer>
  );
}
