import { type Language, resolveLocale } from '@/domain/language';
import { decimalsOf, type Money } from '@/domain/money';
import { type Quantity, QUANTITY_DECIMALS } from '@/domain/quantity';
import type { Settings } from '@/domain/settings';
import { fixedNumber, type NumberMarks, plainNumber } from '@/domain/typed-number';
import type { SystemLocale } from '@/services/locale';
import { addDays, type Day, firstDayOf, type Month, utcDateOf, yearOf } from '@/utils/days';
import type { Time } from '@/utils/local-time';
import { memoize } from '@/utils/memoize';

/** Every number, amount and date on screen goes through one of these. */
export interface Format {
  language: Language;
  currency: string;
  /** The currency's sign: `€`. */
  symbol: string;
  /** The currency's decimals. */
  decimals: number;
  marks: NumberMarks;
  /** 0 is Sunday. */
  firstWeekday: number;
  /** `€1,234.50` */
  money(amount: Money): string;
  /** `€1,235`, for estimates. */
  roundMoney(amount: Money): string;
  /** `1234.50`, to fill a field. Blank for null. */
  typedMoney(amount: Money | null): string;
  /** `1.5 kg`, or `1.5` with no unit. It has no grouping, so it can fill a field. Blank for null. */
  quantity(quantity: Quantity | null, unit?: string): string;
  /** `1,234.5`, with one decimal at most. */
  number(value: number): string;
  /** `12%` for 0.123. */
  percent(ratio: number): string;
  /** `Jan 8`, with the year when it is not this one. */
  day(day: Day): string;
  /** `Fri, Jan 8`, with the year when it is not this one. */
  dayWithWeekday(day: Day): string;
  /** `Dec 25 – Jan 24`, with one year when it does not end in this one. */
  dayRange(from: Day, to: Day): string;
  /** `January 8, 2027` */
  fullDay(day: Day): string;
  /** `January 2027` */
  month(month: Month): string;
  monthName(month: Month, width: 'long' | 'short'): string;
  /** `2027`, or `2027年`. */
  year(year: number): string;
  weekday(weekday: number, width: 'long' | 'short' | 'narrow'): string;
  time(time: Time): string;
}

const A_SUNDAY: Day = '2023-01-01';

// Building a formatter is slow on Hermes, so each is built when first needed and kept.
const dateFormatter = memoize(
  (tag: string, options: string) => new Intl.DateTimeFormat(tag, { ...JSON.parse(options), timeZone: 'UTC' }),
);
const numberFormatter = memoize(
  (tag: string, options: string) => new Intl.NumberFormat(tag, JSON.parse(options)),
);

const buildFormat = memoize(
  (
    language: Language,
    tag: string,
    currency: string,
    firstWeekday: number,
    thisYear: number,
    hourCycle: 'h12' | 'h23' | '',
  ): Format => {
    const decimals = decimalsOf(currency);
    const number = (value: number, options: Intl.NumberFormatOptions): string =>
      numberFormatter(tag, JSON.stringify(options)).format(value);
    const instant = (value: Date, options: Intl.DateTimeFormatOptions): string =>
      dateFormatter(tag, JSON.stringify(options)).format(value);
    const date = (day: Day, options: Intl.DateTimeFormatOptions): string => instant(utcDateOf(day), options);
    const shortDate = (day: Day, weekday?: 'short'): string =>
      date(day, {
        weekday,
        day: 'numeric',
        month: 'short',
        year: yearOf(day) === thisYear ? undefined : 'numeric',
      });
    // Adding zero turns -0, which would be written with a minus, into 0.
    const inCurrency = (value: number, digits: number): string =>
      number(value + 0, {
        style: 'currency',
        currency,
        minimumFractionDigits: digits,
        maximumFractionDigits: digits,
      });

    const sample = number(1234567.5, {});
    const marks: NumberMarks = {
      decimal: sample.includes(',5', sample.length - 2) ? ',' : '.',
      group: sample.replace(/\d/g, '').charAt(0),
    };

    return {
      language,
      currency,
      symbol: inCurrency(0, 0).replace('0', '').trim(),
      decimals,
      marks,
      firstWeekday,
      money: (amount) => inCurrency(amount / 10 ** decimals, decimals),
      roundMoney: (amount) => inCurrency(Math.round(amount / 10 ** decimals), 0),
      typedMoney: (amount) => (amount === null ? '' : fixedNumber(amount, decimals, marks.decimal)),
      quantity: (quantity, unit = '') =>
        quantity === null ? '' : `${plainNumber(quantity, QUANTITY_DECIMALS, marks.decimal)} ${unit}`.trim(),
      number: (value) => number(value, { maximumFractionDigits: 1 }),
      percent: (ratio) => number(Math.round(ratio * 100) / 100 + 0, { style: 'percent' }),
      day: (day) => shortDate(day),
      dayWithWeekday: (day) => shortDate(day, 'short'),
      dayRange: (from, to) => {
        const withYear = yearOf(to) === thisYear ? null : /^(zh|ja|ko)/.test(language) ? from : to;
        return [from, to]
          .map((day) =>
            date(day, { day: 'numeric', month: 'short', year: day === withYear ? 'numeric' : undefined }),
          )
          .join(' – ');
      },
      fullDay: (day) => date(day, { day: 'numeric', month: 'long', year: 'numeric' }),
      month: (month) => date(firstDayOf(month), { month: 'long', year: 'numeric' }),
      monthName: (month, width) => date(firstDayOf(month), { month: width }),
      year: (year) => date(`${year}-01-01`, { year: 'numeric' }),
      weekday: (weekday, width) => date(addDays(A_SUNDAY, weekday), { weekday: width }),
      time: (time) =>
        instant(new Date(`${A_SUNDAY}T${time}:00Z`), {
          hour: 'numeric',
          minute: '2-digit',
          hourCycle: hourCycle || undefined,
        }),
    };
  },
);

/** The same inputs give the same object, so it can be compared by identity. */
export function formatFor(
  settings: Pick<Settings, 'locale' | 'currency'>,
  system: SystemLocale,
  today: Day,
): Format {
  const { language, tag } = resolveLocale(settings.locale, system.tags);
  const { firstWeekday, uses24HourClock } = system;
  const hourCycle = uses24HourClock === undefined ? '' : uses24HourClock ? 'h23' : 'h12';
  return buildFormat(language, tag, settings.currency, firstWeekday, yearOf(today), hourCycle);
}
