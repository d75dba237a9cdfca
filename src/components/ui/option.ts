import type { PictureName } from '@/constants/pictures';

import type { IconName } from './icon';

/** One of the values that chips, segments or a list offer. */
export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  picture?: PictureName;
}
