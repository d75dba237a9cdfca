import type { ReactElement } from 'react';
import { Image } from 'react-native';

import { PICTURE_FILES } from '@/constants/picture-files';
import type { PictureName } from '@/constants/pictures';
import { SIZE } from '@/constants/theme';

export const isPictureName = (name: string | null | undefined): name is PictureName =>
  !!name && Object.hasOwn(PICTURE_FILES, name);

/** A bundled picture of a good or a category. Always decoration: the text beside it carries the meaning. */
export function Picture({ name, size = SIZE.iconSlot }: { name: PictureName; size?: number }): ReactElement {
  return (
    <Image
      aria-hidden
      accessibilityIgnoresInvertColors
      source={PICTURE_FILES[name]()}
      fadeDuration={0}
      style={{ width: size, height: size }}
    />
  );
}
