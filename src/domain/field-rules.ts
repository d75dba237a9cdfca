import { z } from 'zod';

import { type Day, isDay } from '@/utils/days';
import { foldKey, lengthOf, tidy } from '@/utils/text';

import { type Exchange, type Paid, readPaid } from './ledger/exchange';
import { LIMITS } from './limits';
import type { Money } from './money';
import type { Quantity } from './quantity';
import { RuleError } from './rule-error';
import { type NumberMarks, parseMoney, parseQuantity, parseRate, parseSum } from './typed-number';

type Rule<Value, Typed = string> = z.ZodType<Value, Typed>;

/** Each kind of input, declared once: from what was typed to what is stored. */
export interface FieldRules {
  name: Rule<string>;
  optionalName: Rule<string | null>;
  /** May be blank, which is a unit like any other. */
  unit: Rule<string>;
  memo: Rule<string | null>;
  /** Keeps its lines and spacing. */
  noteBody: Rule<string>;
  /** Above zero. */
  amount: Rule<Money>;
  optionalAmount: Rule<Money | null>;
  optionalAmountOrZero: Rule<Money | null>;
  /** An amount above zero, which may be typed as `12+3.50`. */
  sum: Rule<Money>;
  optionalSum: Rule<Money | null>;
  /** Such a sum in a foreign currency, or with null in the household's. */
  paid: (exchange: Exchange | null, allowsZero?: boolean) => Rule<Paid>;
  /** Of exchange, as an exact decimal. */
  rate: Rule<string>;
  /** Zero or more. */
  quantity: Rule<Quantity>;
  optionalQuantity: Rule<Quantity | null>;
  positiveQuantity: Rule<Quantity>;
  optionalPositiveQuantity: Rule<Quantity | null>;
  wholeNumber: (min: number, max: number) => Rule<number>;
  day: Rule<Day, Day | null>;
  optionalDay: Rule<Day | null, Day | null>;
  tags: Rule<string[], string[]>;
}

function required(typed: string): string {
  if (tidy(typed) === '') throw new RuleError('errors.required');
  return tidy(typed);
}

function within(limit: number, text: string): string {
  if (lengthOf(text) > limit) throw new RuleError('errors.tooLong', { values: { limit } });
  return text;
}

function positive(value: number): number {
  if (value === 0) throw new RuleError('errors.notPositive');
  return value;
}

const optional =
  <Value>(read: (typed: string) => Value) =>
  (typed: string | null): Value | null =>
    typed === null || tidy(typed) === '' ? null : read(typed);

export const readName = (typed: string): string => within(LIMITS.name, required(typed));

/** A shared line is split at its last free-standing number, so a unit cannot hold one. */
export function readUnit(typed: string): string {
  if (/(^| )\d+([.,]\d+)*( |$)/.test(foldKey(typed))) throw new RuleError('errors.numberInUnit');
  return within(LIMITS.unit, tidy(typed));
}

function readDay(day: Day | null): Day {
  if (day === null || !isDay(day)) throw new RuleError('errors.chooseDate');
  return day;
}

function readWholeNumber(typed: string, min: number, max: number): number {
  const digits = required(typed).normalize('NFKC');
  if (!/^\d+$/.test(digits) || Number(digits) < min || Number(digits) > max) {
    throw new RuleError('errors.wholeNumber', { values: { min, max } });
  }
  return Number(digits);
}

/** Splits at commas and at each `#` that starts a word, drops the `#`, and keeps the first spelling of each tag. */
export function tidyTags(typed: readonly string[]): string[] {
  const tags = typed
    .flatMap((text) => text.split(/[,，、]|\s[#＃]|[#＃](?=\p{L})/u))
    .map((tag) => tidy(tag).replace(/^[#＃] ?/, ''));
  const keys = tags.map(foldKey);
  return tags.filter((tag, index) => tag !== '' && keys.indexOf(foldKey(tag)) === index);
}

export function readTags(typed: string[]): string[] {
  const tags = tidyTags(typed).map((tag) => within(LIMITS.tag, tag));
  if (tags.length > LIMITS.tags)
    throw new RuleError('errors.tooManyTags', { values: { limit: LIMITS.tags } });
  return tags;
}

/** The rules for one language and currency. `describe` turns a refusal into the user's words. */
export function fieldRules(
  marks: NumberMarks,
  decimals: number,
  describe: (error: RuleError) => string,
): FieldRules {
  const rule = <Typed, Value>(read: (typed: Typed) => Value): Rule<Value, Typed> =>
    z.transform<Typed, Value>((typed, context) => {
      try {
        return read(typed);
      } catch (error) {
        if (!(error instanceof RuleError)) throw error;
        context.issues.push({ code: 'custom', message: describe(error), input: typed });
        return z.NEVER;
      }
    }) as Rule<Value, Typed>;

  const amountOrZero = (typed: string): Money => parseMoney(required(typed), marks, decimals);
  const amount = (typed: string): Money => positive(amountOrZero(typed));
  const sum = (typed: string): Money => positive(parseSum(typed, marks, decimals));
  const quantity = (typed: string): Quantity => parseQuantity(required(typed), marks);
  const positiveQuantity = (typed: string): Quantity => positive(quantity(typed));

  return {
    name: rule(readName),
    optionalName: rule<string, string | null>(optional(readName)),
    unit: rule(readUnit),
    memo: rule<string, string | null>(optional((typed) => within(LIMITS.memo, tidy(typed)))),
    noteBody: rule((typed: string) => within(LIMITS.noteBody, typed)),
    amount: rule(amount),
    optionalAmount: rule<string, Money | null>(optional(amount)),
    optionalAmountOrZero: rule<string, Money | null>(optional(amountOrZero)),
    sum: rule(sum),
    optionalSum: rule<string, Money | null>(optional(sum)),
    paid: (exchange, allowsZero) =>
      rule((typed: string) => {
        const paid = readPaid(typed, exchange, marks, decimals);
        return allowsZero ? paid : { ...paid, amount: positive(paid.amount) };
      }),
    rate: rule((typed: string) => parseRate(required(typed), marks)),
    quantity: rule(quantity),
    optionalQuantity: rule<string, Quantity | null>(optional(quantity)),
    positiveQuantity: rule(positiveQuantity),
    optionalPositiveQuantity: rule<string, Quantity | null>(optional(positiveQuantity)),
    wholeNumber: (min, max) => rule((typed: string) => readWholeNumber(typed, min, max)),
    day: rule(readDay),
    optionalDay: rule(optional(readDay)),
    tags: rule(readTags),
  };
}
