import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DURATION, RADIUS, SIZE, SPACE } from '@/constants/theme';
import { DOUBLE_TAP_MS } from '@/hooks/use-one-tap';
import { themedStyles } from '@/hooks/use-theme';
import { hideToast, type Toast, useToastStore } from '@/store/toast.store';

import { Button } from '../button';
import { Icon } from '../icon';
import { Text } from '../text';

/** Draws the message that `showToast` set: above the tab bar, or at the top while that is covered. */
export function ToastPill({ overSheet }: { overSheet: boolean }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const typing = useKeyboardState((state) => state.isVisible);
  const toast = useToastStore((state) => state.toast);
  // Undo may appear under the finger, so it waits out the second half of a double tap.
  const [settled, setSettled] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return;
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(toast.message);
    const timers = [
      setTimeout(() => setSettled(toast), DOUBLE_TAP_MS),
      setTimeout(hideToast, DURATION.toast),
    ];
    return () => timers.forEach((timer) => clearTimeout(timer));
  }, [toast]);

  const choose = (choice: (() => void) | undefined): void => {
    if (useToastStore.getState().toast !== toast) return;
    hideToast();
    choice?.();
  };

  const place =
    overSheet || typing ? { top: insets.top + SPACE.sm } : { bottom: insets.bottom + SIZE.tabBar + SPACE.xl };
  return (
    <View role="status" aria-live="polite" style={[styles.region, place]}>
      {toast && (
        <View style={[styles.pill, toast.action && styles.wraps]}>
          <View style={styles.message}>
            {toast.failed && <Icon name="alert-circle" tone="negative" />}
            <Text variant="chip" style={styles.words}>
              {toast.message}
            </Text>
          </View>
          <View style={[styles.buttons, settled !== toast && styles.waiting]}>
            {toast.undo && (
              <Button variant="plain" label={t('actions.undo')} onPress={() => choose(toast.undo)} />
            )}
            {toast.action && (
              <Button variant="plain" label={toast.action.label} onPress={() => choose(toast.action?.run)} />
            )}
          </View>
        </View>
      )}
    </View>
  );
}

// Only its buttons take touches, so a toast never blocks what is under it.
const useStyles = themedStyles((theme) => ({
  region: {
    position: 'absolute',
    left: SPACE.lg,
    right: SPACE.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    minHeight: SIZE.touch,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.sheet,
    backgroundColor: theme.muted,
    pointerEvents: 'box-none',
  },
  message: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    padding: SPACE.sm,
    pointerEvents: 'none',
  },
  wraps: { flexWrap: 'wrap', justifyContent: 'center' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', maxWidth: '100%' },
  waiting: { pointerEvents: 'box-only' },
  words: { flexShrink: 1 },
}));
