import type { TFunction } from 'i18next';

import type { Jar } from '@/domain/savings/jar';

export const jarName = (t: TFunction, { kind, name }: Pick<Jar, 'kind' | 'name'>): string =>
  name ?? t(kind === 'reward' ? 'savings.rewardFund' : 'savings.nestEgg');
