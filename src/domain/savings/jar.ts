export const JAR_KINDS = ['goal', 'nest_egg', 'reward'] as const;

/** The household has exactly one of each, under these ids. */
export const NEST_EGG_ID = 'nest_egg';
export const REWARD_FUND_ID = 'reward';
