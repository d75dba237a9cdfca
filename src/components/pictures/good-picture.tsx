import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isPictureName, Picture } from '@/components/ui/picture';
import { findGood } from '@/domain/goods/match';
import type { Language } from '@/domain/language';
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
export function GoodPicture({ name, picture, categoryId, size }: Props): ReactElement {
  const { i18n } = useTranslation();
  if (isPictureName(picture)) return <Picture name={picture} size={size} />;
  const good = findGood(name, i18n.language as Language);
  if (isPictureName(good?.picture)) return <Picture name={good.picture} size={size} />;
  return <AislePicture categoryId={categoryId} usualAisle={good?.aisle} size={size} />;
}

/** A component of its own, so that only the rows that need the categories follow them. */
function AislePicture(props: Pick<Props, 'categoryId' | 'size'> & { usualAisle?: string }): ReactElement {
  const category = useCategories('item')?.find(({ id }) => id === props.categoryId);
  return <Picture name={neutralPicture(category, props.categoryId ?? props.usualAisle)} size={props.size} />;
}
