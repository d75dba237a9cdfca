import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { type Tone, TYPE, type TypeStyle } from '@/constants/theme';

import { Text } from './text';

/** A generous guess at one character of an amount, as a share of the font size. */
const CHARACTER_WIDTH = 0.64;

interface Props {
  children: string;
  variant?: TypeStyle;
  tone?: Tone;
  align?: 'center' | 'right';
}

/** A number on one line, as wide as its column. It shrinks rather than wrap or be cut. */
export function Figure({ children, variant = 'tile', tone, align }: Props): ReactElement {
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(Infinity);
  const fontSize = Math.floor(width / (children.length * CHARACTER_WIDTH * Math.min(fontScale, 2)));
  return (
    <View
      style={styles.column}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
    >
      <Text
        tabular
        variant={variant}
        tone={tone}
        align={align}
        style={fontSize < TYPE[variant].fontSize && { fontSize }}
      >
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ column: { alignSelf: 'stretch' } });
