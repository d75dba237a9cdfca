import { BUILT_IN_CATEGORIES } from '@/constants/categories';
import { isCurrency } from '@/domain/money';
import { NEST_EGG_ID, REWARD_FUND_ID } from '@/domain/savings/jar';
import { defaultSettings } from '@/domain/settings';

import type { Writer } from './database';
import { categories } from './schema/categories';
import { jars } from './schema/savings';
import { settings } from './schema/settings';

/** Gives an empty database its settings, built-in categories and two funds. Leaves any other alone. */
export async function addDefaults({ db, today, now }: Writer, regionCurrency: string | null): Promise<void> {
  if ((await db.$count(settings)) > 0) return;

  const currency = regionCurrency !== null && isCurrency(regionCurrency) ? regionCurrency : 'USD';
  await db.insert(settings).values({ id: 1, ...defaultSettings(currency, today) });
  await db
    .insert(categories)
    .values(BUILT_IN_CATEGORIES.map((category, sortOrder) => ({ ...category, sortOrder })));
  await db.insert(jars).values([
    { id: NEST_EGG_ID, kind: 'nest_egg', createdAt: now },
    { id: REWARD_FUND_ID, kind: 'reward', createdAt: now },
  ]);
}
