import KoreanLunarCalendar from 'korean-lunar-calendar';
import solarLunar from 'solarlunar';

import { addDays, type Day, dayOfMonth, yearOf } from '@/utils/days';
import { memoize } from '@/utils/memoize';
import { twoDigits } from '@/utils/text';

import { LUNAR_YEARS, type LunarCalendar, type LunarDay } from './lunar-day';

interface Parts {
  year: number;
  month: number;
  day: number;
}

interface Converter {
  toLunar(solar: Parts): (Parts & { leap: boolean }) | null;
  firstOfMonth(year: number, month: number, leap: boolean): Parts | null;
}

const korean = memoize(() => new KoreanLunarCalendar());

const CONVERTERS: Record<LunarCalendar, Converter> = {
  chinese: {
    toLunar({ year, month, day }) {
      const found = solarLunar.solar2lunar(year, month, day);
      return found === -1
        ? null
        : { year: found.lYear, month: found.lMonth, day: found.lDay, leap: found.isLeap };
    },
    firstOfMonth(year, month, leap) {
      const found = solarLunar.lunar2solar(year, month, 1, leap);
      return found === -1 ? null : { year: found.cYear, month: found.cMonth, day: found.cDay };
    },
  },
  korean: {
    toLunar({ year, month, day }) {
      if (!korean().setSolarDate(year, month, day)) return null;
      const { intercalation = false, ...parts } = korean().getLunarCalendar();
      return { ...parts, leap: intercalation };
    },
    firstOfMonth: (year, month, leap) =>
      korean().setLunarDate(year, month, 1, leap) ? korean().getSolarCalendar() : null,
  },
};

const knows = (calendar: LunarCalendar, year: number): boolean =>
  year >= LUNAR_YEARS[calendar].first && year <= LUNAR_YEARS[calendar].last;

/** A solar day by the moon. Null outside the years that the calendar knows. */
export const lunarOf = memoize(
  (solar: Day, calendar: LunarCalendar): { year: number; lunar: LunarDay } | null => {
    const parts = { year: yearOf(solar), month: Number(solar.slice(5, 7)), day: dayOfMonth(solar) };
    const found = CONVERTERS[calendar].toLunar(parts);
    if (!found || !knows(calendar, found.year)) return null;
    return { year: found.year, lunar: { calendar, month: found.month, leap: found.leap, day: found.day } };
  },
);

const firstOfMonth = memoize(
  (calendar: LunarCalendar, year: number, month: number, kind: 'leap' | 'plain'): Day | null => {
    const first = knows(calendar, year) && CONVERTERS[calendar].firstOfMonth(year, month, kind === 'leap');
    return first ? `${first.year}-${twoDigits(first.month)}-${twoDigits(first.day)}` : null;
  },
);

/** Where a lunar day falls in a lunar year. A leap month falls back to the plain one, and day 30 to day 29. */
export function solarOf({ calendar, month, leap, day }: LunarDay, year: number): Day | null {
  const first =
    (leap && firstOfMonth(calendar, year, month, 'leap')) || firstOfMonth(calendar, year, month, 'plain');
  if (!first) return null;
  const solar = addDays(first, day - 1);
  return day === 30 && lunarOf(solar, calendar)?.lunar.day !== 30 ? addDays(solar, -1) : solar;
}

/** A date's lunar day. The one that was entered stands while it still leads to that date, as day 30 may to a 29th. */
export function lunarDayFor(date: Day, calendar: LunarCalendar, entered: LunarDay | null): LunarDay | null {
  const found = lunarOf(date, calendar);
  if (!found) return null;
  return entered?.calendar === calendar && solarOf(entered, found.year) === date ? entered : found.lunar;
}

/** Where a lunar day next falls, from a solar day on. */
export function nextSolarOf(lunar: LunarDay, from: Day): Day | null {
  const falls = [-1, 0, 1].map((years) => solarOf(lunar, yearOf(from) + years));
  return falls.find((day) => day !== null && day >= from) ?? null;
}
