import { Fragment, type ReactElement, type ReactNode } from 'react';

import { TodaysChoresCard } from '@/components/chores/todays-chores-card';
import { NextDateCard } from '@/components/dates/next-date-card';
import { HomeNotesCard } from '@/components/notes/home-notes-card';
import { SpendingHero } from '@/components/stats/spending-hero';
import { StockTiles } from '@/components/stock/stock-tiles';
import { type HomeCard, orderedCards } from '@/domain/home';
import { useSettings } from '@/hooks/use-settings';

import { RecentEntriesCard } from './recent-entries-card';

/** As functions, so that a hidden card's code is never loaded. */
const CARDS: Record<HomeCard, () => ReactElement> = {
  spending: () => <SpendingHero />,
  stock: () => <StockTiles />,
  chores: () => <TodaysChoresCard />,
  dates: () => <NextDateCard />,
  notes: () => <HomeNotesCard />,
  entries: () => <RecentEntriesCard />,
};

/** The cards that the user keeps, in their order. */
export function HomeCards(): ReactNode {
  const { cardOrder, hiddenCards } = useSettings();
  return orderedCards(cardOrder)
    .filter((card) => !hiddenCards.includes(card))
    .map((card) => <Fragment key={card}>{CARDS[card]()}</Fragment>);
}
