import type { ReactElement } from 'react';

import { isPictureName, Picture } from '@/components/ui/picture';
import type { PictureName } from '@/constants/pictures';
import type { Category } from '@/domain/category';

type Pictured = Pick<Category, 'icon'> | null | undefined;

/** What a category shows until its picture is chosen. */
export const FIRST_PICTURE: PictureName = 'label';

export function pictureOf(category: Pictured): PictureName {
  if (!category) return 'dots';
  return isPictureName(category.icon) ? category.icon : FIRST_PICTURE;
}

export function CategoryIcon({ category, size }: { category: Pictured; size?: number }): ReactElement {
  return <Picture name={pictureOf(category)} size={size} />;
}
