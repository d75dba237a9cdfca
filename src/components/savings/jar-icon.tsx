import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';

import type { Option } from '@/components/ui/option';
import { Picture } from '@/components/ui/picture';
import type { PictureName } from '@/constants/pictures';
import type { Jar } from '@/domain/savings/jar';
import { jarName } from '@/i18n/names';

const JAR_PICTURES: Record<Jar['kind'], PictureName> = {
  goal: 'coin',
  nest_egg: 'egg',
  reward: 'wrapped-gift',
};

export const jarOptions = (t: TFunction, jars: readonly Jar[]): Option<string>[] =>
  jars.map((jar) => ({ value: jar.id, label: jarName(t, jar), picture: JAR_PICTURES[jar.kind] }));

export function JarIcon({ kind }: Pick<Jar, 'kind'>): ReactElement {
  return <Picture name={JAR_PICTURES[kind]} />;
}
