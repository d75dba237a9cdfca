import { PixelRatio, type ViewStyle } from 'react-native';

import { GROWTH, TYPE, type TypeStyle } from '@/constants/theme';

/** As a share of the font size. */
const LETTER_WIDTH = 0.57;
const WORD_LENGTH = { least: 8, most: 20 };

/** A guess at the width of a text's longest word, at the phone's text size. */
export function roomFor(text: string, variant: TypeStyle): number {
  // Chinese, Japanese and Korean break anywhere, so they count as short words.
  const letters = Math.max(WORD_LENGTH.least, ...text.split(/[\s\u2e80-\uffef]/).map((word) => word.length));
  const fontSize = TYPE[variant].fontSize * Math.min(PixelRatio.getFontScale(), GROWTH.text);
  return Math.min(letters, WORD_LENGTH.most) * LETTER_WIDTH * fontSize;
}

/**
 * The style of words in a row that wraps: they take the room that is left, and send their neighbour to the
 * next line rather than break in the middle. `beside` is the width of any icon and padding in the same box.
 */
export const wholeWords = (
  text: string,
  variant: TypeStyle,
  beside = 0,
): Pick<ViewStyle, 'flexGrow' | 'flexShrink' | 'flexBasis' | 'minWidth' | 'maxWidth'> => ({
  flexGrow: 1,
  flexShrink: 1,
  flexBasis: beside + roomFor(text, variant),
  minWidth: 'auto',
  maxWidth: '100%',
});
