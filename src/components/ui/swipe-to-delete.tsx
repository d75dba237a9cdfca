import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  type AnimatedStyle,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';

import { DURATION, SPACE, wash } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

import { Icon } from './icon';

/** How far a finger moves before it counts as swiping or as scrolling. */
const SLOP = 10;
/** How far to the left a row must be let go to be deleted. */
const THRESHOLD = 96;
const TIMING = { duration: DURATION.thumb };

interface Swipe {
  swipedId: string | null;
  sliding: AnimatedStyle<ViewStyle>;
  /** Tells which row the finger has landed on. It takes no touch. */
  noteTouch(id: string | null): false;
  forget(id: string): void;
}

const SwipeContext = createContext<Swipe | null>(null);

interface Props {
  /** Resolves to false when the record is still there. */
  onDelete(id: string): Promise<boolean>;
  children: ReactNode;
}

/**
 * Goes round a list whose `SwipeRow`s are deleted by a swipe to the left. One gesture serves them all,
 * because a `ReanimatedSwipeable` takes as long to mount as the row inside it.
 */
export function SwipeToDelete({ onDelete, children }: Props): ReactElement {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const [swipedId, setSwipedId] = useState<string | null>(null);
  const touchedId = useRef<string | null>(null);
  const heldId = useRef<string | null>(null);
  const shift = useSharedValue(0);
  const sliding = useAnimatedStyle(() => ({ transform: [{ translateX: shift.get() }] }));

  const noteTouch = useLatestCallback((id: string | null): false => {
    touchedId.current = id;
    return false;
  });
  const forget = useLatestCallback((id: string) => setSwipedId((swiped) => (swiped === id ? null : swiped)));

  const takeHold = useLatestCallback(() => {
    heldId.current = touchedId.current;
    setSwipedId(heldId.current);
  });
  const letGo = useLatestCallback(async (isFar: boolean) => {
    const id = heldId.current;
    if (id === null) return;
    if (isFar) {
      shift.set(withTiming(-width, TIMING));
      if (await onDelete(id)) return;
    }
    shift.set(
      withTiming(0, TIMING, (finished) => {
        'worklet';
        if (finished) scheduleOnRN(forget, id);
      }),
    );
  });

  const swipe = Gesture.Pan()
    .activeOffsetX(-SLOP)
    .failOffsetY([-SLOP, SLOP])
    .onStart(() => {
      'worklet';
      scheduleOnRN(takeHold);
    })
    .onUpdate(({ translationX }) => {
      'worklet';
      shift.set(Math.min(0, translationX));
    })
    .onEnd(({ translationX }, lifted) => {
      'worklet';
      scheduleOnRN(letGo, lifted && translationX < -THRESHOLD);
    })
    .onFinalize(() => {
      'worklet';
      scheduleOnRN(noteTouch, null);
    });

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false} style={styles.list} onStartShouldSetResponderCapture={() => noteTouch(null)}>
        <SwipeContext value={{ swipedId, sliding, noteTouch, forget }}>{children}</SwipeContext>
      </View>
    </GestureDetector>
  );
}

export function SwipeRow({ id, children }: { id: string; children: ReactNode }): ReactElement {
  const styles = useStyles();
  const swipe = use(SwipeContext);
  if (!swipe) throw new Error('Put the list in a SwipeToDelete');
  const { swipedId, sliding, noteTouch, forget } = swipe;
  const swiped = id === swipedId;

  // The list reuses this view for other records.
  useLayoutEffect(() => (swiped ? () => forget(id) : undefined), [swiped, id, forget]);

  return (
    <View onStartShouldSetResponderCapture={() => noteTouch(id)}>
      {children}
      {swiped && (
        // What slides is a copy, so that the other rows need no animated view.
        <View aria-hidden style={styles.cover}>
          <View style={styles.behind}>
            <Icon name="trash" size={22} tone="negative" />
          </View>
          <Animated.View style={[styles.cover, sliding]}>{children}</Animated.View>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  list: { flex: 1 },
  cover: { ...StyleSheet.absoluteFill, backgroundColor: theme.card, pointerEvents: 'none' },
  behind: {
    ...StyleSheet.absoluteFill,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: SPACE.xl,
    backgroundColor: wash(theme.negative, 'chosen'),
  },
}));
