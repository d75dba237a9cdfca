import type { Segment } from '../segment';

export const datesSegment: Segment = { Body: () => null, add: () => undefined };
