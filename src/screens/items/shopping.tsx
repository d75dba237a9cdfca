import type { Segment } from '../segment';

export const shoppingSegment: Segment = { Body: () => null, add: () => undefined };
