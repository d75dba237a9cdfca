import type { Segment } from '../segment';

export const billsSegment: Segment = { Body: () => null, add: () => undefined };
