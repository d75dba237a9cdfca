export const isNotADatabase = (error: unknown): boolean => /not a database/.test(String(error));

/** Whether SQLite blames the file itself, rather than the statement or the disk. */
export const isDamage = (error: unknown): boolean =>
  isNotADatabase(error) ||
  /image is malformed|malformed database|unsupported file format/.test(String(error));
