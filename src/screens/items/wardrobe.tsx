import type { Segment } from '../segment';

export const wardrobeSegment: Segment = { Body: () => null, add: () => undefined };
