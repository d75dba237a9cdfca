import type { ReactElement, ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { SIZE, SPACE, type Tone } from '@/constants/theme';

import { Icon } from './icon';
import { Caption, Text } from './text';
import { Touchable } from './touchable';
import { roomFor, wholeWords } from './whole-words';

export interface RowProps {
  title: string;
  /** Parts that are blank are left out, and the rest joined with dots. */
  caption?: string | (string | false | null | undefined)[];
  /** A disc or picture for the 38 slot. */
  icon?: ReactNode;
  figure?: string;
  figureTone?: Tone;
  /** Greys and strikes the title. */
  done?: boolean;
  chevron?: boolean;
  onPress?: () => void;
  /** Controls of their own, before and after the pressable part. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Badges or a bar, under the words. */
  children?: ReactNode;
}

export function Row(props: RowProps): ReactElement {
  const { title, icon, figure, figureTone, done, chevron, onPress, leading, trailing, children } = props;
  const caption = [props.caption].flat().filter(Boolean).join(' · ');
  const words = `${title} ${caption}`;
  const hasControls = !!(leading || trailing);
  const style = [
    styles.body,
    hasControls && styles.fill,
    !!leading && styles.afterLeading,
    !!trailing && styles.beforeTrailing,
  ];
  const content = (
    <>
      {icon ? <View style={styles.icon}>{icon}</View> : null}
      <View style={styles.main}>
        <View style={PixelRatio.getFontScale() > 1 ? wholeWords(words, 'row') : styles.words}>
          <Text variant="row" tone={done ? 'secondary' : 'text'} style={done && styles.done}>
            {title}
          </Text>
          {caption ? <Caption>{caption}</Caption> : null}
        </View>
        {figure ? (
          <Text variant="row" tone={figureTone} tabular align="right" style={styles.figure}>
            {figure}
          </Text>
        ) : null}
        {children ? <View style={styles.under}>{children}</View> : null}
      </View>
      {chevron && <Icon name="chevron-forward" size={16} />}
    </>
  );
  const body = onPress ? (
    <Touchable label={null} onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View style={style}>{content}</View>
  );
  if (!hasControls) return body;

  return (
    <View style={styles.row}>
      <View
        style={[
          styles.start,
          !!trailing && { flexBasis: (leading || icon ? 64 : 24) + roomFor(words, 'row') },
        ]}
      >
        {leading ? <View style={styles.leading}>{leading}</View> : null}
        {body}
      </View>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  start: { flexGrow: 1, flexShrink: 1, flexBasis: '100%', flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  body: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: SIZE.row,
    paddingHorizontal: SPACE.lg,
    paddingVertical: 10,
  },
  afterLeading: { paddingLeft: SPACE.xs },
  beforeTrailing: { paddingRight: SPACE.xs },
  leading: { marginLeft: SPACE.sm },
  trailing: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    marginVertical: SPACE.xs,
    marginRight: SPACE.sm,
  },
  icon: { minWidth: SIZE.iconSlot, alignItems: 'center' },
  // A figure too long to stand beside the words wraps under them.
  main: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACE.sm,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: '45%', minWidth: 'auto', maxWidth: '100%' },
  figure: { flexShrink: 1 },
  under: { width: '100%', gap: SPACE.xs, marginTop: SPACE.xs },
  done: { textDecorationLine: 'line-through' },
});
