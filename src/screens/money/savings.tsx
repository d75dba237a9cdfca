import type { Segment } from '../segment';

export const savingsSegment: Segment = { Body: () => null, add: () => undefined };
