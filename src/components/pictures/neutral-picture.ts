import { BUILT_IN_CATEGORIES } from '@/constants/categories';
import { PICTURE_GROUPS, type PictureName } from '@/constants/pictures';
import type { Category } from '@/domain/category';

/** Those that stand for a kind of thing, and would not be taken for the thing on the row. */
const NEUTRAL = [...PICTURE_GROUPS.aisles, ...PICTURE_GROUPS.life, ...PICTURE_GROUPS.money];

/**
 * What a good with no picture shows. Its category's picture serves unless that is another good:
 * a category may wear an apple, but the turnips in it do not.
 */
export const neutralPicture = (category: Pick<Category, 'icon'> | undefined, aisleId?: string): PictureName =>
  NEUTRAL.find((name) => name === category?.icon) ??
  BUILT_IN_CATEGORIES.find(({ id }) => id === aisleId)?.icon ??
  'paper-bag';
