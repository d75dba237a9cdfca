import type { Segment } from '../segment';

export const ledgerSegment: Segment = { Body: () => null, add: () => undefined };
