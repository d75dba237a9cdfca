import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { CategoryScope } from '@/domain/category';
import type { NoteKind } from '@/domain/records/note';
import type { StockFilter } from '@/domain/stock/item';
import type { Day, Month } from '@/utils/days';

export const SEGMENTS = {
  Items: ['shopping', 'stock', 'wardrobe'],
  Records: ['dates', 'chores', 'notes', 'repairs'],
  Money: ['ledger', 'stats', 'budgets', 'bills', 'savings', 'cravings'],
} as const;

export type SegmentedTab = keyof typeof SEGMENTS;
export type SegmentName = (typeof SEGMENTS)[SegmentedTab][number];

export interface SegmentParams {
  segment?: SegmentName;
  filter?: StockFilter;
}

export type TabRoutes = { Home: undefined } & Record<SegmentedTab, SegmentParams | undefined>;

/** An editor with no id adds a record. */
type Editing<Extra = unknown> = ({ id?: string } & Extra) | undefined;

/** Parameters can come from a link, so a screen checks them before it trusts them. */
export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Search: undefined;
  Upcoming: undefined;
  FinishTrip: undefined;
  PasteList: { text?: string } | undefined;
  Item: { id: string };
  ItemEditor: Editing;
  StockCheck: { placeId?: string } | undefined;
  Categories: { scope: CategoryScope };
  Piece: { id: string };
  PieceEditor: Editing;
  OutfitEditor: Editing<{ pieceId?: string }>;
  DateEditor: Editing;
  DateFiles: undefined;
  ChoreEditor: Editing;
  NoteEditor: Editing<{ kind?: NoteKind }>;
  RepairEditor: Editing<{ itemId?: string }>;
  Entries: { day?: Day; month?: Month; year?: string; categoryId?: string; tag?: string };
  Trash: undefined;
  Bill: { id: string };
  BillEditor: Editing;
  Jar: { id: string };
  Balances: undefined;
  Person: { id: string };
  Settings: undefined;
  People: undefined;
  Currency: undefined;
  Backup: undefined;
  Import: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export const tabOf = (segment: SegmentName): SegmentedTab =>
  (['Items', 'Records'] as const).find((tab) => SEGMENTS[tab].some((name) => name === segment)) ?? 'Money';

/** The segment that a tab shows: the one named, if it has it, or else its first. */
export const segmentOf = (tab: SegmentedTab, params: SegmentParams | undefined): SegmentName =>
  SEGMENTS[tab].find((name) => name === params?.segment) ?? SEGMENTS[tab][0];
