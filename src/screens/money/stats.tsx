import type { Segment } from '../segment';

export const statsSegment: Segment = { Body: () => null, add: () => undefined };
