import type { ReactElement } from 'react';
import { type LayoutChangeEvent, StyleSheet, useWindowDimensions, View } from 'react-native';

import { type Tone, TYPE, type TypeStyle } from '@/constants/theme';
import { useWidth } from '@/hooks/use-width';
import { sumOf } from '@/utils/collections';

import { Caption, Text } from './text';

const SIGN_SCALE = 2 / 3;
/** Whatever in a formatted amount is not its number or its minus. */
const CURRENCY_SIGN = /([^\d\s.,'’−-][^\d−-]*)/;

/** A generous guess at a character's width, as a share of the font size. */
function widthOf(character: string): number {
  if (/\d/.test(character)) return 0.68;
  return /[\s.,]/.test(character) ? 0.36 : 1;
}

/** A style's font size, or the smaller one at which a text fits a width. */
export function fittedSize(text: string, variant: TypeStyle, width: number, fontScale: number): number {
  const fontSize = Math.floor(width / (sumOf([...text], widthOf) * Math.min(fontScale, 2)));
  return Math.min(fontSize, TYPE[variant].fontSize);
}

function useFittedSize(
  text: string,
  variant: TypeStyle,
): [fontSize: number, onLayout: (event: LayoutChangeEvent) => void] {
  const { fontScale } = useWindowDimensions();
  const [width = Infinity, onLayout] = useWidth();
  return [fittedSize(text, variant, width, fontScale), onLayout];
}

interface Props {
  children: string;
  variant?: TypeStyle;
  tone?: Tone;
  align?: 'center' | 'right';
}

/** A number on one line, as wide as its column. It shrinks rather than wrap or be cut. */
export function Figure({ children, variant = 'tile', tone, align }: Props): ReactElement {
  const [fontSize, onLayout] = useFittedSize(children, variant);
  return (
    <View style={styles.column} onLayout={onLayout}>
      <Text tabular variant={variant} tone={tone} align={align} style={{ fontSize }}>
        {children}
      </Text>
    </View>
  );
}

/** A screen's one large amount under its label, with the currency's sign small and in the accent. */
export function HeroFigure({ label, children }: { label: string; children: string }): ReactElement {
  const [fontSize, onLayout] = useFittedSize(children, 'hero');
  const [before, sign, ...after] = children.split(CURRENCY_SIGN);
  return (
    <View
      accessible
      role="group"
      aria-label={`${label} ${children}`}
      style={styles.column}
      onLayout={onLayout}
    >
      <Caption>{label}</Caption>
      <Text tabular variant="hero" style={{ fontSize }}>
        {before}
        <Text
          variant="hero"
          // The brighter accent has enough contrast only at full size.
          tone={fontSize < TYPE.hero.fontSize ? 'accentText' : 'accentIcon'}
          style={[styles.sign, { fontSize: fontSize * SIGN_SCALE }]}
        >
          {sign}
        </Text>
        {after}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignSelf: 'stretch' },
  sign: { letterSpacing: 2 },
});
