export const CRAVING_TAGS = ['over_budget', 'not_needed', 'wait_sale', 'never_tried'] as const;
export type CravingTag = (typeof CRAVING_TAGS)[number];

export const CRAVING_STATUSES = ['active', 'resisted', 'bought'] as const;
