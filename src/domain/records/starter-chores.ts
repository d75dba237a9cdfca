import type { Day } from '@/utils/days';

import type { Chore, Schedule } from './chore';

/** Common chores, spread over the week and the month. */
const STARTERS = {
  dishes: { cycle: 'daily' },
  bins: { cycle: 'weekly', weekdays: [1, 4] },
  laundry: { cycle: 'weekly', weekdays: [3] },
  vacuum: { cycle: 'weekly', weekdays: [6] },
  bathroom: { cycle: 'weekly', weekdays: [0] },
  towels: { cycle: 'weekly', weekdays: [5] },
  beds: { cycle: 'weekly', weekdays: [6], every: 2 },
  plants: { cycle: 'after_done', every: 5 },
  fridge: { cycle: 'monthly', monthDay: 10 },
  meters: { cycle: 'monthly', monthDay: 1 },
  kettle: { cycle: 'monthly', monthDay: 20, every: 2 },
  alarms: { cycle: 'monthly', monthDay: 15 },
} satisfies Record<string, Partial<Schedule>>;

export type Starter = keyof typeof STARTERS;

/** Each has a fixed id, so that adding it twice makes one chore. */
export const starterChores = (titleOf: (starter: Starter) => string, today: Day): Chore[] =>
  (Object.keys(STARTERS) as Starter[]).map((starter) => ({
    id: `starter-${starter}`,
    title: titleOf(starter),
    every: 1,
    weekdays: [],
    monthDay: null,
    startsOn: today,
    ...STARTERS[starter],
  }));

export const isStarter = ({ id }: Chore): boolean => id.startsWith('starter-');
