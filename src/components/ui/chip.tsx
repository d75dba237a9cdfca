import { type ReactElement, type ReactNode, type Ref, use } from 'react';
import { ScrollView, View, type ViewProps } from 'react-native';

import type { PictureName } from '@/constants/pictures';
import { RADIUS, SPACE } from '@/constants/theme';
import { useChosenInView } from '@/hooks/use-chosen-in-view';
import { themedStyles } from '@/hooks/use-theme';

import { Surface } from './card';
import { Icon, type IconName } from './icon';
import type { Option } from './option';
import { Picture } from './picture';
import { Text } from './text';
import { Touchable } from './touchable';

interface ChipProps extends Pick<ViewProps, 'onLayout'> {
  label: string;
  spokenLabel?: string;
  icon?: IconName;
  picture?: PictureName;
  /** Set it, either way, and the chip is a checkbox rather than a button. */
  selected?: boolean;
  /** One of several, of which one is chosen. */
  radio?: boolean;
  onPress(): void;
}

export function Chip(props: ChipProps): ReactElement {
  const { label, spokenLabel, icon, picture, selected, radio, ...target } = props;
  const styles = useStyles();
  const surface = use(Surface);
  const tone = selected ? 'onAccent' : 'text';
  const role = radio ? 'radio' : 'checkbox';
  return (
    <Touchable
      label={spokenLabel ?? label}
      role={selected === undefined ? 'button' : role}
      aria-checked={selected}
      {...target}
      style={styles.target}
    >
      <View style={[styles.chip, styles[surface], selected && styles.selected]}>
        {icon && <Icon name={icon} size={16} tone={tone} />}
        {picture && <Picture name={picture} size={20} />}
        <Text variant={selected ? 'chipActive' : 'chip'} tone={tone} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface ChipRowProps {
  /** Keeps to one line that scrolls, rather than wrapping. */
  scrolls?: boolean;
  ref?: Ref<ScrollView>;
  children: ReactNode;
}

export function ChipRow({ scrolls, ref, children }: ChipRowProps): ReactElement {
  const styles = useStyles();
  if (!scrolls) return <View style={[styles.row, styles.wrap]}>{children}</View>;
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {children}
    </ScrollView>
  );
}

interface ChoiceChipsProps<Value> extends Pick<ChipRowProps, 'scrolls'> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** One choice among a few. */
export function ChoiceChips<Value>({
  label,
  options,
  value,
  onChange,
  scrolls,
}: ChoiceChipsProps<Value>): ReactElement {
  const [scroller, { measure }] = useChosenInView(options.findIndex((option) => option.value === value));
  return (
    <View role="radiogroup" aria-label={label}>
      <ChipRow ref={scroller} scrolls={scrolls}>
        {options.map((option, index) => (
          <Chip
            radio
            key={String(option.value)}
            label={option.label}
            icon={option.icon}
            picture={option.picture}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
            onLayout={scrolls ? (event) => measure(index, event) : undefined}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  target: { justifyContent: 'center', maxWidth: '100%', paddingVertical: SPACE.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md,
    paddingVertical: 7,
    borderRadius: RADIUS.dialog,
  },
  page: { backgroundColor: theme.card },
  card: { backgroundColor: theme.page },
  selected: { backgroundColor: theme.accent },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', columnGap: SPACE.sm },
  wrap: { flexWrap: 'wrap' },
  scroller: { flexGrow: 0, flexShrink: 0 },
}));
