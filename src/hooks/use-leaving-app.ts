import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls back when the app leaves the foreground, after which the system may end it unannounced. */
export function useLeavingApp(onLeave: () => void): void {
  const leave = useEffectEvent(onLeave);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => state !== 'active' && leave());
    return () => subscription.remove();
  }, []);
}
