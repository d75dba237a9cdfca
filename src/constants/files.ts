/** The household's database. */
export const LIVE_FILE = 'cubbybook.db';

/** A backup on its way in, being checked and previewed. */
export const STAGED_FILE = 'staged.db';

/** A database being written: an export, or the replacement for one that will not open. */
export const DRAFT_FILE = 'draft.db';

// Both are in the app's document folder. app.config.ts keeps them out of iOS's backup.
export const DATABASE_FOLDER = 'SQLite';
export const PHOTO_FOLDER = 'photos';

/** In the cache folder, since a thumbnail can be made again. */
export const THUMBNAIL_FOLDER = 'thumbnails';
