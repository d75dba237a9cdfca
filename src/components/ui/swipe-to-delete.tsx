import { useRecyclingState } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useLayoutEffect, useRef, useState } from 'react';
import { Animated, type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { DURATION, SPACE, wash } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

import { Icon } from './icon';

/** Distances to the left: where a touch becomes a swipe, where letting go deletes, and where the row ends up. */
const BEGINS = 12;
const DELETES = 96;
const GONE = 600;

interface Props {
  /** Of the record. A list reuses this component for another, which must not arrive swiped. */
  id: string;
  /** Resolves to false when the record is still there. */
  onDelete(id: string): Promise<boolean>;
  children: ReactNode;
}

/**
 * A row that is deleted by a swipe to the left. It uses React Native's own responder, because a
 * gesture detector and its worklets in every row would make a long list slow to open.
 */
export function SwipeToDelete({ id, onDelete, children }: Props): ReactElement {
  const styles = useStyles();
  const still = useReducedMotion();
  const start = useRef({ pageX: 0, pageY: 0 });
  const [shift] = useState(() => new Animated.Value(0));
  const [swiping, setSwiping] = useRecyclingState(false, [id]);
  useLayoutEffect(() => () => shift.setValue(0), [id, shift]);

  const pulled = ({ nativeEvent }: GestureResponderEvent): number => start.current.pageX - nativeEvent.pageX;

  const slideTo = (toValue: number): Promise<unknown> =>
    new Promise((resolve) =>
      Animated.timing(shift, { toValue, duration: still ? 0 : DURATION.thumb, useNativeDriver: false }).start(
        resolve,
      ),
    );

  const letGo = async (distance: number): Promise<void> => {
    if (distance >= DELETES) {
      await slideTo(-GONE);
      if (await onDelete(id)) return;
    }
    await slideTo(0);
    setSwiping(false);
  };

  return (
    <View
      style={styles.frame}
      onStartShouldSetResponderCapture={({ nativeEvent: { pageX, pageY } }) => {
        start.current = { pageX, pageY };
        return false;
      }}
      onMoveShouldSetResponderCapture={(event) =>
        pulled(event) > Math.max(BEGINS, 2 * Math.abs(event.nativeEvent.pageY - start.current.pageY))
      }
      onResponderGrant={() => {
        setSwiping(true);
        // True keeps Android's scroll view from taking the touch over.
        return true;
      }}
      onResponderMove={(event) => shift.setValue(Math.min(0, -pulled(event)))}
      onResponderTerminationRequest={() => false}
      onResponderRelease={(event) => void letGo(pulled(event))}
      onResponderTerminate={() => void letGo(0)}
    >
      {swiping && (
        <View style={styles.behind}>
          <Icon name="trash" size={22} tone="negative" />
        </View>
      )}
      <Animated.View style={[swiping && styles.lifted, { transform: [{ translateX: shift }] }]}>
        {children}
      </Animated.View>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  frame: { userSelect: 'none' },
  behind: {
    ...StyleSheet.absoluteFill,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: SPACE.xl,
    backgroundColor: wash(theme.negative, 'chosen'),
  },
  // Deaf to the pointer, or a swipe with a mouse would end in a click on the row.
  lifted: { backgroundColor: theme.card, pointerEvents: 'none' },
}));
