import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE, type Tone } from '@/constants/theme';

import { Caption, Text } from './text';
import { wholeWords } from './whole-words';

interface Props {
  label: string;
  /** Blank while it loads. The line keeps its height. */
  figure: string;
  tone?: Tone;
}

/** A lesser figure at the right of its label. */
export function FigureLine({ label, figure, tone }: Props): ReactElement {
  return (
    <View accessible role="group" aria-label={`${label} ${figure}`} style={styles.line}>
      <Caption style={wholeWords(label, 'caption')}>{label}</Caption>
      <Text tabular variant="row" tone={tone} style={styles.figure}>
        {figure || '\u00a0'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm },
  figure: { flexShrink: 1 },
});
