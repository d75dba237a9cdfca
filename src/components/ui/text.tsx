import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';

import { GROWTH, type Tone, TONES, TYPE, type TypeStyle } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

interface Props extends TextProps {
  variant?: TypeStyle;
  tone?: Tone;
  align?: 'center' | 'right';
  /** Digits of equal width, for figures. */
  tabular?: boolean;
}

export function Text({
  variant = 'body',
  tone = 'text',
  align,
  tabular,
  style,
  ...props
}: Props): ReactElement {
  const tones = useTones();
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'pageTitle' ? GROWTH.pageTitle : GROWTH.text}
      {...props}
      style={[styles[variant], tones[tone], align && styles[align], tabular && styles.tabular, style]}
    />
  );
}

/** Small grey text, under a title or beside a figure. */
export function Caption(props: Props): ReactElement {
  return <Text variant="caption" tone="secondary" {...props} />;
}

const useTones = themedStyles(
  (theme) =>
    Object.fromEntries(TONES.map((tone) => [tone, { color: theme[tone] }])) as Record<
      Tone,
      { color: string }
    >,
);

const styles = StyleSheet.create({
  ...TYPE,
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  tabular: { fontVariant: ['tabular-nums'] },
});
