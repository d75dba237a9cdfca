import { findFocusedRoute, getStateFromPath, type LinkingOptions } from '@react-navigation/native';

import {
  type SegmentedTab,
  type SegmentName,
  segmentOf,
  SEGMENTS,
  type StackRoutes,
} from '@/constants/routes';
import type { Services } from '@/services/services';

/** The paths after `cubbybook://`, which are also the browser's addresses. A link never writes. */
const config: LinkingOptions<StackRoutes>['config'] = {
  initialRouteName: 'Tabs',
  screens: {
    Tabs: {
      screens: { Home: '', Items: 'items/:segment?', Records: 'records/:segment?', Money: 'money/:segment?' },
    },
    Search: 'search',
    Upcoming: 'upcoming',
    FinishTrip: 'trip',
    PasteList: 'paste',
    Item: 'item/:id',
    ItemEditor: 'edit/item/:id?',
    StockCheck: 'check/:placeId?',
    Categories: 'categories/:scope',
    Piece: 'piece/:id',
    PieceEditor: 'edit/piece/:id?',
    OutfitEditor: 'edit/outfit/:id?',
    DateEditor: 'edit/date/:id?',
    DateFiles: 'dates/files',
    ChoreEditor: 'edit/chore/:id?',
    NoteEditor: 'edit/note/:id?',
    RepairEditor: 'edit/repair/:id?',
    Entries: 'entries',
    Trash: 'trash',
    Bill: 'bill/:id',
    BillEditor: 'edit/bill/:id?',
    Jar: 'jar/:id',
    Balances: 'balances',
    Person: 'balances/:id',
    Settings: 'settings',
    People: 'settings/people',
    Currency: 'settings/currency',
    Backup: 'settings/backup',
    Import: 'settings/import',
    About: 'settings/about',
  },
};

/** A repeated key would reach a screen as an array, and a bare one as null. Each keeps its last value. */
function withPlainParams(path: string): string {
  const [route, query] = path.split('?');
  const given = [...new URLSearchParams(query)].filter(([, value]) => value !== '');
  return [route, String(new URLSearchParams(Object.fromEntries(given)))].filter(Boolean).join('?');
}

export const linkingFor = ({ shell }: Services): LinkingOptions<StackRoutes> => ({
  prefixes: [shell.linkTo('/')],
  config,
  getStateFromPath: (path, options) => getStateFromPath(withPlainParams(path), options),
});

/** The segment that a path opens, if any. */
export function segmentAt(path: string): SegmentName | null {
  const state = getStateFromPath(withPlainParams(path), config);
  const route = state && findFocusedRoute(state);
  return route && route.name in SEGMENTS ? segmentOf(route.name as SegmentedTab, route.params) : null;
}
