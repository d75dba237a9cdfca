export const BILL_KINDS = ['water', 'electricity', 'gas', 'internet', 'rent', 'other'] as const;
export const BILL_INTERVALS = [1, 2, 3, 6, 12] as const;
export const BILL_STATUSES = ['pending', 'confirmed', 'skipped'] as const;
