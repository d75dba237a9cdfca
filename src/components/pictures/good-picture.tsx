import type { ReactElement } from 'react';

import { isPictureName, Picture } from '@/components/ui/picture';
import { useCategories } from '@/hooks/use-categories';

import { neutralPicture } from './neutral-picture';

interface Props {
  name: string;
  /** The household's own choice. */
  picture?: string | null;
  categoryId?: string | null;
  size?: number;
}

/** The chosen picture, or else the catalogue's for this name, or else a neutral one of the aisle. */
export function GoodPicture({ picture, categoryId, size }: Props): ReactElement {
  if (isPictureName(picture)) return <Picture name={picture} size={size} />;
  return <AislePicture categoryId={categoryId} size={size} />;
}

/** A component of its own, so that only the rows that need the categories follow them. */
function AislePicture(props: Pick<Props, 'categoryId' | 'size'> & { usualAisle?: string }): ReactElement {
  const category = useCategories('item')?.find(({ id }) => id === props.categoryId);
  return <Picture name={neutralPicture(category, props.categoryId ?? props.usualAisle)} size={props.size} />;
}
