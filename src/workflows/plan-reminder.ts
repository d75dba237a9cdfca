import { Mutex } from 'async-mutex';
import type { ParseKeys, TFunction } from 'i18next';

import { tabOf } from '@/constants/routes';
import { noteNextReminder, noteReminderGiven } from '@/db/reminder/markers';
import { getSettings, updateSettings } from '@/db/settings';
import { isSamePlan, type Plan } from '@/domain/reminder/plan';
import type { DaySummary } from '@/domain/reminder/summary';
import { targetOf } from '@/domain/reminder/target';
import type { Settings } from '@/domain/settings';
import { i18n } from '@/i18n/i18n';
import { reminderText } from '@/i18n/reminder-text';
import type { DatedReminder, ReminderPermission } from '@/services/reminders';
import type { Services } from '@/services/services';
import { addDays, type Day } from '@/utils/days';
import { instantOf } from '@/utils/instant';
import { localTimeAt, type Time } from '@/utils/local-time';
import { memoize } from '@/utils/memoize';

import type { AppContext } from './context';
import { type Pause, planReader } from './read-plan';

const TURNED_OFF: Plan = { repeats: false, summaries: [] };

const WORDED_AT_ONCE = 10;

/** The settings, once a planned reminder whose time has passed is noted as given. */
async function settledSettings({ database, services: { clock } }: AppContext): Promise<Settings> {
  const settings = await database.read(getSettings);
  if (settings.nextReminderAt === null || settings.nextReminderAt > clock.now()) return settings;

  const { time } = localTimeAt(settings.nextReminderAt, clock.timeZone());
  const now = localTimeAt(clock.now(), clock.timeZone());
  await database.write(noteReminderGiven, now.time >= time ? now.day : addDays(now.day, -1));
  return database.read(getSettings);
}

const translate = memoize((lng: string, key: ParseKeys, values: string): string =>
  i18n.t(key, { ...(JSON.parse(values) as { count?: number }), lng }),
);

/** Translating would be half of a plan's work, and its phrases recur from day to day and from plan to plan. */
const rememberingT = ((key: ParseKeys, values: object = {}) =>
  translate(i18n.language, key, JSON.stringify(values))) as TFunction;

/** The same days recur from plan to plan too, and each asks the system's calendar twice. */
const instantAt = memoize((day: Day, time: Time, timeZone: string) => instantOf({ day, time }, timeZone));

function reminderFor({ clock, shell }: Services, settings: Settings, summary: DaySummary): DatedReminder {
  const { day } = summary;
  const { section, filter } = targetOf(summary, settings.expiryWindow);
  return {
    day,
    at: instantAt(day, settings.reminderTime, clock.timeZone()),
    ...reminderText(rememberingT, summary),
    link: shell.linkTo(`/${tabOf(section).toLowerCase()}/${section}${filter ? `?filter=${filter}` : ''}`),
  };
}

/** Hands the plan to the system, and gives the instant of its first reminder. */
async function carryOut(
  { database, services }: AppContext,
  settings: Settings,
  plan: Plan,
  pause?: Pause,
): Promise<number | null> {
  const { repeats, summaries } = plan;
  const dated: DatedReminder[] = [];
  for (const summary of summaries) {
    if (dated.length % WORDED_AT_ONCE === 0) await pause?.();
    dated.push(reminderFor(services, settings, summary));
  }
  const [next] = dated;
  // Even an empty plan is scheduled, as cancelling all would take a reminder that is only late.
  if (plan === TURNED_OFF) await services.reminders.cancelAll();
  else
    await services.reminders.schedule(settings.reminderTime, repeats && next ? { daily: next } : { dated });

  const nextAt = next?.at ?? null;
  if (next || settings.nextReminderAt !== null) {
    await database.write(noteNextReminder, nextAt, summaries[0]?.leads ?? []);
  }
  return nextAt;
}

/**
 * Gives the function that brings the system's notifications in line with the data. Its runs take
 * turns. The first always schedules, and later ones only when something has changed.
 */
export function reminderPlanner(app: AppContext, pause?: Pause): () => Promise<void> {
  const { clock, reminders } = app.services;
  const turns = new Mutex();
  const readPlan = planReader(app, pause);
  let scheduled: { plan: Plan; terms: string; nextAt: number | null } | undefined;

  async function replan(): Promise<void> {
    const settings = await settledSettings(app);
    const { reminderOn, reminderTime, expiryWindow, nextReminderAt } = settings;
    const isOn = reminderOn && (await reminders.getPermission()) === 'granted';
    const plan = isOn ? await readPlan(settings) : TURNED_OFF;

    const terms = [isOn, reminderTime, expiryWindow, clock.timeZone(), i18n.language].join();
    if (scheduled?.terms === terms && scheduled.nextAt === nextReminderAt && isSamePlan(scheduled.plan, plan))
      return;

    // If this fails halfway, the system holds neither the old plan nor the new.
    scheduled = undefined;
    scheduled = { plan, terms, nextAt: await carryOut(app, settings, plan, pause) };
  }

  return () => turns.runExclusive(replan);
}

/** The reminder is on whatever the answer, so that allowing it later in the system's settings is enough. */
export async function turnReminderOn({ database, services }: AppContext): Promise<ReminderPermission> {
  const permission = await services.reminders.requestPermission();
  await database.write(updateSettings, { reminderOn: true, reminderOffered: true });
  return permission;
}
