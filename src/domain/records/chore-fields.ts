import { z } from 'zod';

import { type Day, dayOfMonth, weekdayOf } from '@/utils/days';

import type { FieldRules } from '../field-rules';
import { type Chore, type ChoreCycle, MAX_EVERY } from './chore';

/** A chore as its form holds it. The fields of every cycle keep their values while another is chosen. */
export interface TypedChore {
  title: string;
  cycle: ChoreCycle;
  every: string;
  weekdays: number[];
  monthDay: string;
  startsOn: Day | null;
  dueOn: Day | null;
  rota: string[];
}

/** A new chore falls on today, whichever cycle is chosen. */
export const typedChoreOf = (chore: Chore | undefined, today: Day): TypedChore => ({
  title: chore?.title ?? '',
  cycle: chore?.cycle ?? 'daily',
  every: String(chore?.every ?? 1),
  weekdays: chore?.cycle === 'weekly' ? chore.weekdays : [weekdayOf(today)],
  monthDay: String(chore?.monthDay ?? dayOfMonth(today)),
  startsOn: chore?.startsOn ?? today,
  dueOn: (chore?.cycle === 'once' && chore.dueOn) || null,
  rota: chore?.rota ?? [],
});

/** Fields that the chosen cycle hides are neither checked nor kept. */
export const choreSchema = (rules: FieldRules): z.ZodType<Omit<Chore, 'id'>, TypedChore> =>
  z
    .custom<TypedChore>()
    .transform((typed) => ({
      ...typed,
      every: typed.cycle === 'daily' || typed.cycle === 'once' ? '1' : typed.every,
      weekdays: typed.cycle === 'weekly' ? typed.weekdays : [],
      monthDay: typed.cycle === 'monthly' ? typed.monthDay : null,
    }))
    .pipe(
      z.object({
        title: rules.name,
        cycle: z.custom<ChoreCycle>(),
        every: rules.wholeNumber(1, MAX_EVERY),
        weekdays: z.array(z.number()),
        monthDay: rules.wholeNumber(1, 31).nullable(),
        startsOn: rules.day,
        dueOn: rules.optionalDay,
        rota: z.array(z.string()),
      }),
    );
