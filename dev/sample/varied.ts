import type { Money } from '@/domain/money';

/** An amount that strays by up to `spread` of itself from one time to the next, the same in every run. */
export const varied = (amount: Money, spread: number, time: number): Money =>
  Math.round(amount * (1 + spread * Math.sin(time * 2.4)));
