import { useRecyclingState } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { Animated, type GestureResponderEvent, View } from 'react-native';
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
 * A row that is deleted by a swipe to the left. At rest it is one plain view: a gesture detector or
 * an animated view in every row would make a long list slow to open.
 */
export function SwipeToDelete({ id, onDelete, children }: Props): ReactElement {
  const styles = useStyles();
  const duration = useReducedMotion() ? 0 : DURATION.thumb;
  const start = useRef({ pageX: 0, pageY: 0 });
  const [shift, setShift] = useRecyclingState(0, [id]);

  // The row keeps its height, so the list is spared a new layout.
  const moveTo = (distance: number): void => setShift(distance, true);

  const pulled = ({ nativeEvent }: GestureResponderEvent): number =>
    Math.max(0, start.current.pageX - nativeEvent.pageX);

  const slide = (from: number, toValue: number): Promise<unknown> =>
    new Promise((resolve) => {
      const distance = new Animated.Value(from);
      distance.addListener(({ value }) => moveTo(value));
      Animated.timing(distance, { toValue, duration, useNativeDriver: false }).start(resolve);
    });

  const letGo = async (distance: number): Promise<void> => {
    const deletes = distance >= DELETES;
    await slide(distance, deletes ? GONE : 0);
    if (deletes && !(await onDelete(id))) await slide(GONE, 0);
  };

  return (
    <View
      style={[styles.row, shift > 0 && [styles.moving, { transform: [{ translateX: -shift }] }]]}
      onStartShouldSetResponderCapture={({ nativeEvent: { pageX, pageY } }) => {
        start.current = { pageX, pageY };
        return false;
      }}
      onMoveShouldSetResponderCapture={(event) =>
        pulled(event) > Math.max(BEGINS, 2 * Math.abs(event.nativeEvent.pageY - start.current.pageY))
      }
      // True keeps Android's scroll view from taking the touch over.
      onResponderGrant={() => true}
      onResponderMove={(event) => moveTo(pulled(event))}
      onResponderTerminationRequest={() => false}
      onResponderRelease={(event) => void letGo(pulled(event))}
      onResponderTerminate={() => void slide(shift, 0)}
    >
      {children}
      {shift > 0 && (
        <View style={[styles.wake, shift >= DELETES && styles.armed, { width: shift }]}>
          <Icon name={shift >= DELETES ? 'trash' : 'trash-outline'} size={22} tone="negative" />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  row: { userSelect: 'none' },
  // Deaf to the pointer, or a swipe with a mouse would end in a click on the row.
  moving: { pointerEvents: 'none' },
  wake: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: '100%',
    justifyContent: 'center',
    paddingLeft: SPACE.xl,
    backgroundColor: wash(theme.negative, 'badge'),
  },
  armed: { backgroundColor: wash(theme.negative, 'chosen') },
}));
