import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { PhotoImage } from '@/components/photos/photo-image';
import { RADIUS, wash } from '@/constants/theme';
import { likenessOf } from '@/domain/wardrobe/likeness';
import type { Piece } from '@/domain/wardrobe/piece';
import { usePhoto } from '@/hooks/photos/use-photo';
import { useTheme } from '@/hooks/use-theme';

import { CLOTHS, DRAWINGS } from './drawings';

export interface PictureProps {
  piece: Pick<Piece, 'name' | 'type' | 'colour' | 'photo'>;
  /** Makes it a rounded square of its own. Otherwise it is as wide as its parent. */
  size?: number;
  /** Shows all of the photo itself, which is too heavy for a list, rather than the middle of its thumbnail. */
  whole?: boolean;
}

/** A piece's photo or, when it has none that can be shown, a drawing of it. Always decoration. */
export function PiecePicture({ piece, size, whole }: PictureProps): ReactElement {
  return (
    <View aria-hidden style={[styles.square, size !== undefined && [styles.rounded, { width: size }]]}>
      {piece.photo === null ? <Drawing piece={piece} /> : <Photo piece={piece} whole={whole} />}
    </View>
  );
}

function Photo({ piece, whole }: PictureProps): ReactElement | null {
  const { uri, reportUnreadable } = usePhoto(piece.photo, whole ? 'full' : 'thumbnail');
  if (uri === undefined) return null;
  if (uri === null) return <Drawing piece={piece} />;
  return <PhotoImage uri={uri} contentFit={whole ? 'contain' : 'cover'} onError={reportUnreadable} />;
}

function Drawing({ piece }: PictureProps): ReactElement {
  const theme = useTheme();
  const { shape, colour } = likenessOf(piece);
  const cloth = colour
    ? CLOTHS[colour]
    : { fill: theme.thumb, seam: theme.accentIcon, backdrop: theme.accent };
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: wash(cloth.backdrop, 'chosen') }]}>
      <Svg width="100%" height="100%" viewBox="-4 -4 108 108">
        <G stroke={cloth.seam} strokeWidth={1.3} strokeLinecap="round" strokeLinejoin="round">
          <Path d={DRAWINGS[shape].outline} fill={cloth.fill} fillRule="evenodd" />
          <Path d={DRAWINGS[shape].seams} fill="none" />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  square: { aspectRatio: 1 },
  rounded: { borderRadius: RADIUS.field, overflow: 'hidden' },
});
