import { readForecast } from '@/db/reminder/forecast';
import { type Forecast, isSameForecast } from '@/domain/reminder/forecast';
import { isFull, type Plan, planFor, YEAR_AHEAD } from '@/domain/reminder/plan';
import { REMINDER_SUBJECTS, type Settings } from '@/domain/settings';
import { localTimeAt } from '@/utils/local-time';

import type { AppContext } from './context';

/** A busy household fills its plan within this many days, and is spared reading the whole year. */
const FIRST_LOOK = 75;

/** Comes between two pieces of work, so that the screen can answer a tap. */
export type Pause = () => Promise<void>;

/** Gives the function that tells the reminder's plan. That is the very same object until its grounds change. */
export function planReader(
  { database, services: { clock } }: AppContext,
  pause?: Pause,
): (settings: Settings) => Promise<Plan> {
  const lastOver = new Map<number, { forecast: Forecast; timing: string; plan: Plan }>();

  async function forecastOver(length: number, { mutedSubjects, lookAheadDays }: Settings): Promise<Forecast> {
    const subjects = REMINDER_SUBJECTS.filter((subject) => !mutedSubjects.includes(subject));
    // Each subject takes the queue by itself, so a write waits for one at most. The last read finds them remembered.
    for (const subject of subjects) {
      await database.read(readForecast, [subject], { length, lookAheadDays });
      await pause?.();
    }
    return database.read(readForecast, subjects, { length, lookAheadDays });
  }

  async function planOver(length: number, settings: Settings): Promise<Plan> {
    const forecast = await forecastOver(length, settings);
    const now = localTimeAt(clock.now(), clock.timeZone());
    const timing = [now.day, now.time < settings.reminderTime, settings.remindedOn].join();
    const last = lastOver.get(length);
    const stands = last?.timing === timing && isSameForecast(last.forecast, forecast);
    const plan = stands ? last.plan : planFor(forecast, now, settings);
    lastOver.set(length, { forecast, timing, plan });
    return plan;
  }

  return async (settings) => {
    const plan = await planOver(FIRST_LOOK, settings);
    return isFull(plan) ? plan : planOver(YEAR_AHEAD, settings);
  };
}
