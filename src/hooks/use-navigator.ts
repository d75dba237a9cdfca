import { type NavigationProp, useNavigation } from '@react-navigation/native';

import { type SegmentName, type StackRoutes, tabOf } from '@/constants/routes';
import type { StockFilter } from '@/domain/stock/item';
import { restartSegment } from '@/store/segments.store';

export type Navigator = NavigationProp<StackRoutes>;

/** Typed navigation. It works in sheets too. */
export const useNavigator = (): Navigator => useNavigation<Navigator>();

/** Opens a segment afresh from anywhere, closing the screens above the tabs. */
export function useOpenSegment(): (segment: SegmentName, filter?: StockFilter) => void {
  const navigator = useNavigator();
  return (segment, filter) => {
    restartSegment(segment);
    navigator.navigate('Tabs', { screen: tabOf(segment), params: { segment, filter } }, { pop: true });
  };
}
