import { type ReactElement, useLayoutEffect, useRef, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { create } from 'zustand';

import { SIZE } from '@/constants/theme';
import { DOUBLE_TAP_MS } from '@/hooks/use-one-tap';

/** What shows later than this after a touch is too late for its second half. */
const SLOWEST_ARRIVAL_MS = 2000;

let lastTouch: { x: number; y: number; at: number } | null = null;

/** For `onStartShouldSetResponderCapture` at the app's root. It takes no touch. */
export function noteTouch({ nativeEvent }: GestureResponderEvent): false {
  lastTouch = { x: nativeEvent.pageX, y: nativeEvent.pageY, at: performance.now() };
  return false;
}

const recentTouch = (): typeof lastTouch =>
  lastTouch && performance.now() - lastTouch.at < SLOWEST_ARRIVAL_MS ? lastTouch : null;

/**
 * Mounted with a screen, sheet or dialog, this covers the spot under the finger for a moment, so that the
 * second half of a double tap presses nothing. Everything else answers at once.
 */
export function DoubleTapShield({ until }: { until?: number }): ReactElement | null {
  const frame = useRef<View>(null);
  const [touch, setTouch] = useState(recentTouch);
  const [spot, setSpot] = useState<{ left: number; top: number }>();

  useLayoutEffect(() => {
    if (!touch) return;
    frame.current?.measure((_x, _y, _width, _height, pageX, pageY) =>
      setSpot({ left: touch.x - pageX - SIZE.touch, top: touch.y - pageY - SIZE.touch }),
    );
    const timer = setTimeout(() => setTouch(null), until ? until - performance.now() : DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [touch, until]);

  return (
    touch && (
      <View
        ref={frame}
        testID="double-tap-shield"
        collapsable={false}
        style={spot ? [styles.spot, spot] : StyleSheet.absoluteFill}
      />
    )
  );
}

const useShieldedUntil = create<number | null>(() => null);

/** For a press, made at that time, that brings other controls under the finger with no new screen or sheet. */
export function shieldFinger(pressedAt: number): void {
  const until = pressedAt + DOUBLE_TAP_MS;
  if (performance.now() < until) useShieldedUntil.setState(until);
}

/** Above all the layers, for `shieldFinger`. */
export function FingerShield(): ReactElement | null {
  const until = useShieldedUntil();
  return until === null ? null : <DoubleTapShield key={until} until={until} />;
}

const styles = StyleSheet.create({
  spot: { position: 'absolute', width: 2 * SIZE.touch, height: 2 * SIZE.touch },
});
