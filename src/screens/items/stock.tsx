import type { Segment } from '../segment';

export const stockSegment: Segment = { Body: () => null, add: () => undefined };
