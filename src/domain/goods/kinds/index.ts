import { CUPBOARD } from './cupboard';
import { FRESH } from './fresh';
import { HOUSEHOLD } from './household';

/** The facts of each kind of good. Every language files its own names under these kinds. */
export const KINDS = { ...FRESH, ...CUPBOARD, ...HOUSEHOLD };
export type Kind = keyof typeof KINDS;
