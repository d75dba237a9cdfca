import type { Segment } from '../segment';

export const choresSegment: Segment = { Body: () => null, add: () => undefined };
