import { type ReactElement, use } from 'react';
import { type LayoutChangeEvent, ScrollView, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import useLatestCallback from 'use-latest-callback';

import { DURATION, RADIUS, SPACE } from '@/constants/theme';
import { useChosenInView } from '@/hooks/use-chosen-in-view';
import { SheetContext } from '@/hooks/use-sheet';
import { themedStyles } from '@/hooks/use-theme';

import { shieldFinger } from './double-tap-shield';
import { Icon } from './icon';
import type { Option } from './option';
import { Text } from './text';
import { Touchable } from './touchable';

const THUMB_INSET = 3;

interface Props<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  /** An icon takes the place of its label. */
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** A track with a sliding thumb. Cells fit their labels, and the track scrolls when they overflow. */
export function Segments<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  const inSheet = use(SheetContext) !== null;
  const choose = useLatestCallback((chosen: Value) => {
    // A sheet fits its content, so it may move from under the finger.
    if (inSheet) shieldFinger(performance.now());
    onChange(chosen);
  });
  const still = useReducedMotion();
  const [track, { left, width, measure }] = useChosenInView(
    options.findIndex((option) => option.value === value),
  );

  return (
    <ScrollView
      ref={track}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.track}
      contentContainerStyle={styles.content}
    >
      <View role="tablist" aria-label={label} style={styles.cells}>
        {width !== undefined && (
          <Animated.View
            style={[
              styles.thumb,
              {
                left: left + THUMB_INSET,
                width: width - 2 * THUMB_INSET,
                transitionProperty: ['left', 'width'],
                transitionDuration: still ? 0 : DURATION.thumb,
              },
            ]}
          />
        )}
        {options.map((option, index) => (
          <Cell
            key={option.value}
            {...option}
            index={index}
            chosen={option.value === value}
            onChoose={choose}
            onMeasure={measure}
          />
        ))}
      </View>
    </ScrollView>
  );
}

interface CellProps<Value> extends Option<Value> {
  index: number;
  chosen: boolean;
  onChoose(value: Value): void;
  onMeasure(index: number, event: LayoutChangeEvent): void;
}

function Cell<Value>({
  value,
  label,
  icon,
  index,
  chosen,
  onChoose,
  onMeasure,
}: CellProps<Value>): ReactElement {
  return (
    <Touchable
      role="tab"
      label={label}
      aria-selected={chosen}
      onPress={() => onChoose(value)}
      onLayout={(event) => onMeasure(index, event)}
      style={useStyles().cell}
    >
      {icon ? (
        <Icon name={icon} size={20} tone="text" />
      ) : (
        <Text variant={chosen ? 'chipActive' : 'chip'}>{label}</Text>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((theme) => ({
  track: { flexGrow: 0, flexShrink: 0, borderRadius: RADIUS.key + THUMB_INSET, backgroundColor: theme.muted },
  content: { flexGrow: 1 },
  cells: { flexGrow: 1, flexDirection: 'row' },
  cell: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.sm,
  },
  thumb: {
    position: 'absolute',
    top: THUMB_INSET,
    bottom: THUMB_INSET,
    borderRadius: RADIUS.key,
    backgroundColor: theme.thumb,
  },
}));
