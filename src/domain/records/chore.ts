export const CHORE_CYCLES = ['daily', 'weekly', 'monthly', 'after_done'] as const;
export const TASK_STATUSES = ['open', 'done', 'skipped'] as const;
