import type { ReactElement } from 'react';

import { RADIUS, SPACE, type Tone, wash } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const LABEL_TONES = {
  primary: 'onAccent',
  secondary: 'text',
  plain: 'accentText',
  danger: 'negative',
} as const satisfies Record<string, Tone>;

export interface ButtonProps {
  label: string;
  /** A fuller name for screen readers, such as "Confirm Rent". It should hold the label. */
  spokenLabel?: string;
  onPress(): void;
  variant?: keyof typeof LABEL_TONES;
  icon?: IconName;
  disabled?: boolean;
  /** Takes its share of a row. */
  grow?: boolean;
}

export function Button({
  label,
  spokenLabel,
  variant = 'primary',
  icon,
  grow,
  ...press
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const tone = LABEL_TONES[variant];
  return (
    <Touchable
      {...press}
      label={spokenLabel ?? label}
      style={[styles.button, styles[variant], grow && styles.grow]}
    >
      {icon && <Icon name={icon} size={18} tone={tone} />}
      <Text variant="row" tone={tone} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Pick<ButtonProps, 'label' | 'onPress' | 'disabled'> {
  icon: IconName;
  tone?: Tone;
}

export function IconButton({ icon, tone = 'text', ...press }: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable {...press} style={styles.icon}>
      <Icon name={icon} size={22} tone={tone} />
    </Touchable>
  );
}

const useStyles = themedStyles((theme) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    maxWidth: '100%',
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.button,
  },
  primary: { backgroundColor: theme.accent },
  secondary: { backgroundColor: theme.muted },
  plain: { paddingHorizontal: SPACE.sm },
  // On a wash, red text would be too faint against the page.
  danger: { backgroundColor: theme.card, borderWidth: 1, borderColor: wash(theme.negative, 'chosen') },
  grow: { flexGrow: 1 },
  label: { flexShrink: 1 },
  icon: { alignItems: 'center', justifyContent: 'center' },
}));
