export const CSV_LIMITS = { megabytes: 5, rows: 100_000 } as const;
