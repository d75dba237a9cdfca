import type { Segment } from '../segment';

export const budgetsSegment: Segment = { Body: () => null, add: () => undefined };
