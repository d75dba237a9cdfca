import type { ReactElement } from 'react';

import { IconDisc, type IconName, isIconName } from '@/components/ui/icon';
import { BUILT_IN_CATEGORIES, UNCATEGORIZED } from '@/constants/categories';
import type { Category } from '@/domain/category';
import { useTheme } from '@/hooks/use-theme';
import { sumOf } from '@/utils/collections';

type Pictured = Pick<Category, 'id' | 'icon'> | null | undefined;

export const iconOf = (category: Pictured): IconName =>
  category && isIconName(category.icon) ? category.icon : 'ellipsis-horizontal';

/** Built-in categories take the tints in turn, so that neighbours differ. */
function tintNumberOf(id: string): number {
  const index = BUILT_IN_CATEGORIES.findIndex((builtIn) => builtIn.id === id);
  return index >= 0 ? index : sumOf([...id], (letter) => letter.charCodeAt(0));
}

/** A category's symbol on a disc. Its id picks the tint, so renaming and reordering keep it. */
export function CategoryIcon({ category, size }: { category: Pictured; size?: number }): ReactElement {
  const { series } = useTheme();
  const other = series.length - 1;
  const plain = !category || category.id === UNCATEGORIZED;
  const tint = plain ? other : tintNumberOf(category.id) % other;
  return <IconDisc name={iconOf(category)} size={size} colour={series[tint]} />;
}
