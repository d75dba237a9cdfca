import type { TFunction } from 'i18next';

import type { Schedule } from '@/domain/records/chore';
import type { Format } from '@/i18n/format';
import { range } from '@/utils/collections';

/** The seven weekdays, as the user's calendar orders them. */
export const weekOf = ({ firstWeekday }: Format): number[] => range(7, firstWeekday).map((day) => day % 7);

/** "Every 2 weeks on Mon, Thu" and the like. */
export function cycleWords(
  t: TFunction,
  format: Format,
  { cycle, every, weekdays, monthDay, dueOn }: Schedule,
): string {
  switch (cycle) {
    case 'once':
      return dueOn ? t('chores.rhythm.onceOn', { day: format.day(dueOn) }) : t('chores.rhythm.once');
    case 'daily':
      return t('chores.rhythm.daily');
    case 'weekly': {
      const days = weekOf(format)
        .filter((day) => weekdays.includes(day))
        .map((day) => format.weekday(day, weekdays.length > 1 ? 'short' : 'long'))
        .join(t('chores.rhythm.betweenDays'));
      return every === 1
        ? t('chores.rhythm.weekly', { days })
        : t('chores.rhythm.everyWeeks', { every, days });
    }
    case 'monthly':
      return every === 1
        ? t('chores.rhythm.monthly', { day: monthDay })
        : t('chores.rhythm.everyMonths', { every, day: monthDay });
    case 'after_done':
      return t('chores.rhythm.afterDone', { count: every });
  }
}
