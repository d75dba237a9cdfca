import { Children, createContext, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SIZE, SPACE, wash } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

import { Icon } from './icon';
import { Caption, Text } from './text';
import { Touchable } from './touchable';

/** What is behind a component. Chips and fields take the other colour, so they show on both. */
export const Surface = createContext<'page' | 'card'>('page');

export function Card({ padded, children }: { padded?: boolean; children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Surface value="card">
      <View style={[styles.card, padded && styles.padded]}>{children}</View>
    </Surface>
  );
}

interface HeaderProps {
  title: string;
  note?: string;
  /** Makes the whole header open something. */
  onPress?: () => void;
}

export function CardHeader({ title, note, onPress }: HeaderProps): ReactElement {
  const styles = useStyles();
  const words = (
    <View style={styles.headerWords}>
      <Text variant="section" role={onPress ? undefined : 'heading'} aria-level={onPress ? undefined : 2}>
        {title}
      </Text>
      {note ? <Caption tabular>{note}</Caption> : null}
    </View>
  );
  if (!onPress) return <View style={styles.header}>{words}</View>;
  return (
    <Touchable label={null} onPress={onPress} style={styles.header}>
      {words}
      <Icon name="chevron-forward" size={16} />
    </Touchable>
  );
}

/** The washed foot of a card. */
export function CardFooter({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().footer}>{children}</View>;
}

/** Where a hairline starts: at the card's edge, under the text, or under text that follows an icon or a checkbox. */
export type Inset = 'edge' | 'text' | 'icon' | 'control';

export function Divider({ inset = 'edge' }: { inset?: Inset }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.divider, styles[inset]]} />;
}

/** Its children, with a hairline between each two. */
export function Divided({ inset = 'icon', children }: { inset?: Inset; children: ReactNode }): ReactNode {
  return Children.toArray(children).map((child, index) => (
    <Fragment key={isValidElement(child) ? child.key : index}>
      {index > 0 && <Divider inset={inset} />}
      {child}
    </Fragment>
  ));
}

const useStyles = themedStyles((theme) => ({
  card: { backgroundColor: theme.card, borderRadius: RADIUS.card, overflow: 'hidden' },
  padded: { padding: SPACE.lg, gap: SPACE.md },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    minHeight: SIZE.header,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  headerWords: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
  footer: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    backgroundColor: wash(theme.accent, 'footer'),
  },
  divider: { height: StyleSheet.hairlineWidth, backgroundColor: theme.muted },
  edge: {},
  text: { marginLeft: SPACE.lg },
  control: { marginLeft: SPACE.sm + SIZE.touch + SPACE.xs },
  icon: { marginLeft: SPACE.lg + SIZE.iconSlot + SPACE.md },
}));
