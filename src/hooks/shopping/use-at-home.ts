import { useTranslation } from 'react-i18next';

import type { Holding } from '@/domain/stock/holding';
import { expiryOf } from '@/domain/stock/item';
import { useFormat, useToday } from '@/hooks/use-settings';
import { sumOf } from '@/utils/collections';
import { daysBetween, weekdayOf } from '@/utils/days';

/** What is at home of something: "At home: 3 L, expires Tuesday". */
export function useAtHome(): (atHome: Holding, unit: string) => string {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  return (atHome, unit) => {
    const quantity = format.quantity(atHome.quantity, unit);
    const expiry = expiryOf(atHome);
    if (atHome.quantity === 0) return t('shopping.atHome.none');
    if (expiry === null) return t('shopping.atHome.some', { quantity });

    const days = daysBetween(today, expiry);
    if (days < 0) {
      const expired = sumOf(atHome.packs, (pack) => (pack.expiryDate < today ? pack.quantity : 0));
      return t('shopping.atHome.expired', { quantity, expired: format.quantity(expired, unit) });
    }
    if (days === 0) return t('shopping.atHome.today', { quantity });
    return days < 7
      ? t('shopping.atHome.weekday', { quantity, weekday: format.weekday(weekdayOf(expiry), 'long') })
      : t('shopping.atHome.date', { quantity, date: format.day(expiry) });
  };
}
