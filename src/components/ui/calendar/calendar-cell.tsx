import type { ReactElement } from 'react';

import { RADIUS } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

import { Text } from '../text';
import { Touchable } from '../touchable';

export interface CellBehaviour {
  /** A radio unless several can be chosen. */
  role?: 'radio' | 'checkbox';
  selected: boolean;
  disabled?: boolean;
  onPress(): void;
}

interface Props extends CellBehaviour {
  label: string;
  spokenLabel?: string;
  /** Whether today falls in it. */
  current?: boolean;
}

/** A day, month or year to pick. */
export function CalendarCell({ label, spokenLabel, selected, current, ...target }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      label={spokenLabel ?? label}
      aria-checked={selected}
      {...target}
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
