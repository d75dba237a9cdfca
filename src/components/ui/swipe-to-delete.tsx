import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { SPACE, wash } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

import { Icon } from './icon';

/** How far to the left a row must be let go to be deleted. */
const THRESHOLD = 96;

interface Props {
  /** Of the record. A list reuses this component for another, which must not arrive swiped. */
  id: string;
  /** Resolves to false when the record is still there. */
  onDelete(id: string): Promise<boolean>;
  children: ReactNode;
}

/** A row that is deleted by a swipe to the left. */
export function SwipeToDelete({ id, onDelete, children }: Props): ReactElement {
  const styles = useStyles();
  const swipeable = useRef<SwipeableMethods>(null);
  const [swipedId, setSwipedId] = useState<string | null>(null);
  if (swipedId !== null && swipedId !== id) setSwipedId(null);

  useEffect(() => (swipedId === null ? undefined : swipeable.current?.reset), [swipedId]);

  const remove = async (): Promise<void> => {
    if (!(await onDelete(id))) swipeable.current?.close();
  };

  return (
    <Swipeable
      ref={swipeable}
      rightThreshold={THRESHOLD}
      renderRightActions={() => (
        <View style={styles.behind}>{swipedId && <Icon name="trash" size={22} tone="negative" />}</View>
      )}
      onSwipeableOpenStartDrag={() => setSwipedId(id)}
      onSwipeableWillOpen={() => void remove()}
      onSwipeableClose={() => setSwipedId(null)}
    >
      <View style={styles.row}>{children}</View>
    </Swipeable>
  );
}

const useStyles = themedStyles((theme) => ({
  row: { backgroundColor: theme.card, userSelect: 'none' },
  behind: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: SPACE.xl,
    backgroundColor: wash(theme.negative, 'chosen'),
  },
}));
