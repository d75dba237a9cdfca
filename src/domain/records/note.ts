export const NOTE_KINDS = ['note', 'wishlist', 'moment'] as const;
export type NoteKind = (typeof NOTE_KINDS)[number];
