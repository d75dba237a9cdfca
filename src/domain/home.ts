/** Home's cards, in their first order. */
export const HOME_CARDS = ['spending', 'stock', 'chores', 'dates', 'notes', 'entries'] as const;
export type HomeCard = (typeof HOME_CARDS)[number];

/** Every card: those that the user has put in order, then the rest. */
export const orderedCards = (order: readonly HomeCard[]): HomeCard[] => [
  ...new Set([...order, ...HOME_CARDS]),
];
