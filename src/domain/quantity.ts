import { foldKey } from '@/utils/text';

/** A quantity in integer thousandths, so that sums are exact: 1.5 kg is 1500. */
export type Quantity = number;

export const QUANTITY_DECIMALS = 3;
export const ONE: Quantity = 1000;

const SMALL_UNITS = new Set(['g', 'gr', 'ml', '克', '公克', '毫升', 'グラム', '그램']);

/** Whether the unit is counted in hundreds, as grams and millilitres are. */
export const isSmallUnit = (unit: string): boolean => SMALL_UNITS.has(foldKey(unit));

/** How far one tap of a stepper moves. */
export const stepFor = (unit: string): Quantity => (isSmallUnit(unit) ? 50 * ONE : ONE);
