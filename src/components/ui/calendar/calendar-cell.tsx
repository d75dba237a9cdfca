import type { ReactElement } from 'react';

import { RADIUS } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

import { Text } from '../text';
import { Touchable } from '../touchable';

interface Props {
  label: string;
  spokenLabel?: string;
  selected: boolean;
  /** Whether today falls in it. */
  current?: boolean;
  onPress(): void;
}

/** A day, month or year to pick. */
export function CalendarCell({ label, spokenLabel, selected, current, onPress }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      label={spokenLabel ?? label}
      aria-checked={selected}
      onPress={onPress}
      style={[styles.cell, current && styles.current, selected && styles.selected]}
    >
      <Text
        align="center"
        variant={selected || current ? 'chipActive' : 'chip'}
        tone={selected ? 'onAccent' : 'text'}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((theme) => ({
  // Seven days share the width, however narrow the phone.
  cell: { minWidth: 0, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.button },
  current: { backgroundColor: theme.muted },
  selected: { backgroundColor: theme.accent },
}));
