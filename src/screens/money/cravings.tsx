import type { Segment } from '../segment';

export const cravingsSegment: Segment = { Body: () => null, add: () => undefined };
