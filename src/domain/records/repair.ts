export const REPAIR_STATUSES = ['open', 'in_progress', 'done'] as const;
