import type { Writer } from '@/db/database';
import { findCraving } from '@/db/savings/craving-queries';
import { addThoughts, decideCraving, saveCraving } from '@/db/savings/cravings';
import { saveJar } from '@/db/savings/jars';
import { saveMove } from '@/db/savings/moves';
import type { Money } from '@/domain/money';
import { found } from '@/domain/rule-error';
import { type CravingStatus, type CravingTag, DEFAULT_THRESHOLD } from '@/domain/savings/craving';
import { NEST_EGG_ID, REWARD_FUND_ID } from '@/domain/savings/jar';
import { addDays } from '@/utils/days';

import { daysAgo } from './history';

type SampleCraving = [
  name: string,
  price: Money | null,
  thoughts: number,
  CravingStatus,
  age: number,
  ...CravingTag[],
];

const CRAVINGS: SampleCraving[] = [
  ['Suede Chelsea boots', 129_00, 4, 'active', 3, 'wait_sale', 'not_needed'],
  ['Robot vacuum', 349_00, 2, 'active', 9, 'over_budget'],
  ['Pottery class', null, 1, 'active', 16, 'never_tried'],
  ['Desk lamp', 45_00, 1, 'resisted', 0],
  ['Board game', 39_90, 3, 'resisted', 5],
  ['Smart watch', 199_00, 6, 'resisted', 24, 'not_needed'],
  ['Cast-iron pan', 54_00, 5, 'bought', 41],
  ['Scented candles', 28_50, 1, 'resisted', 52],
  ['Drone', 159_00, 4, 'resisted', 83, 'never_tried'],
  ['Linen sheets', 89_00, 2, 'resisted', 112, 'wait_sale'],
  ['Ice-cream maker', 64_00, 3, 'resisted', 144],
];

type SampleMove = [age: number, amount: Money, note?: string];

const GOALS: [name: string, goal: Money, moves: SampleMove[]][] = [
  [
    'Summer holiday',
    2400_00,
    [
      [127, 300_00],
      [97, 300_00],
      [66, 300_00],
      [50, -180_00, 'Deposit for the cabin'],
      [36, 450_00, 'Bonus'],
      [5, 300_00],
    ],
  ],
  [
    'New bike for Mia',
    380_00,
    [
      [70, 100_00, 'From Grandma'],
      [12, 60_00],
    ],
  ],
  [
    'Dishwasher',
    500_00,
    [
      [120, 250_00],
      [30, 250_00],
    ],
  ],
];

const REWARDS: SampleMove[] = [
  [90, 50_00],
  [60, 50_00],
  [33, -42_00, 'Cinema and popcorn'],
  [6, 50_00],
];

function addMove(
  writer: Writer,
  jarId: string,
  [age, amount, note]: SampleMove,
  otherJarId?: string,
): Promise<void> {
  const then = daysAgo(writer, age);
  return saveMove(
    then,
    { id: writer.newId(), jarId, amount, date: then.today, note: note ?? null },
    otherJarId,
  );
}

export async function addSampleSavings(writer: Writer): Promise<void> {
  for (const [name, price, thoughts, status, age, ...tags] of CRAVINGS) {
    const [id, then] = [writer.newId(), daysAgo(writer, age)];
    await saveCraving(then, { id, name, price, threshold: DEFAULT_THRESHOLD, tags });
    await addThoughts(then, id, thoughts);
    if (status !== 'active') await decideCraving(then, found(await findCraving(then, id)), status);
  }

  for (const [index, [name, goal, moves]] of GOALS.entries()) {
    const id = writer.newId();
    const targetDate = index === 0 ? addDays(writer.today, 180) : null;
    await saveJar(daysAgo(writer, 130 - index), { id, name, goal, targetDate });
    for (const move of moves) await addMove(writer, id, move);
    if (index === 0) await addMove(writer, id, [20, 200_00], NEST_EGG_ID);
  }
  for (const move of REWARDS) await addMove(writer, REWARD_FUND_ID, move);
}
