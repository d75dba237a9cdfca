import type { Segment } from '../segment';

export const notesSegment: Segment = { Body: () => null, add: () => undefined };
