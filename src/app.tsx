import Ionicons from '@expo/vector-icons/Ionicons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { useUpkeep } from '@/hooks/backup/use-upkeep';
import { createQueryClient } from '@/hooks/refresh';
import { useReminderPlanning } from '@/hooks/reminder/use-reminder-planning';
import { RunningApp } from '@/hooks/use-app';
import { useCatchUp } from '@/hooks/use-catch-up';
import { Restart, useStartUp } from '@/hooks/use-start-up';
import { ThemeContext, useChosenTheme } from '@/hooks/use-theme';
import { Navigation } from '@/navigation/navigation';
import { RecoveryScreen } from '@/screens/recovery';
import type { Services } from '@/services/services';

const FONTS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold, ...Ionicons.font };

/** The whole app. An entry point hands in everything that touches the device. */
export function App({ services }: { services: Services }): ReactElement | null {
  const [start, retry] = useStartUp(services);
  const [fontsLoaded, fontError] = useFonts(FONTS);
  const [choice, theme] = useChosenTheme();
  const hasFonts = fontsLoaded || fontError !== null;
  const waiting = start.status === 'opening' || !hasFonts;

  useEffect(() => {
    if (waiting) return;
    services.shell.applyTheme(choice, theme.page);
    services.shell.hideSplash();
  }, [services, waiting, choice, theme]);

  if (!hasFonts) return null;

  const recovery = ({ error }: { error: unknown }): ReactElement => (
    <RecoveryScreen services={services} error={error} retry={retry} />
  );

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ThemeContext value={theme}>
            <StatusBar style={theme.dark ? 'light' : 'dark'} />
            {start.status === 'failed' && recovery(start)}
            {start.status === 'ready' && (
              <ErrorBoundary fallbackRender={recovery}>
                <RunningApp value={start.app}>
                  <Restart value={retry}>
                    <Cached />
                  </Restart>
                </RunningApp>
              </ErrorBoundary>
            )}
          </ThemeContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function Cached(): ReactElement {
  const [client] = useState(createQueryClient);
  return (
    <QueryClientProvider client={client}>
      <BackgroundWork />
      <Navigation />
    </QueryClientProvider>
  );
}

function BackgroundWork(): null {
  useCatchUp();
  useReminderPlanning();
  useUpkeep();
  return null;
}
