import type { Segment } from '../segment';

export const repairsSegment: Segment = { Body: () => null, add: () => undefined };
