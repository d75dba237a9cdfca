import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import type { StackRoutes } from '@/constants/routes';
import { SearchScreen } from '@/screens/home/search';
import { UpcomingScreen } from '@/screens/home/upcoming';
import { FinishTripScreen } from '@/screens/items/finish-trip';
import { ItemScreen } from '@/screens/items/item';
import { ItemEditorScreen } from '@/screens/items/item-editor';
import { OutfitEditorScreen } from '@/screens/items/outfit-editor';
import { PasteListScreen } from '@/screens/items/paste-list';
import { PieceScreen } from '@/screens/items/piece';
import { PieceEditorScreen } from '@/screens/items/piece-editor';
import { StockCheckScreen } from '@/screens/items/stock-check';
import { BalancesScreen } from '@/screens/money/balances';
import { BillScreen } from '@/screens/money/bill';
import { BillEditorScreen } from '@/screens/money/bill-editor';
import { EntriesScreen } from '@/screens/money/entries';
import { JarScreen } from '@/screens/money/jar';
import { PersonScreen } from '@/screens/money/person';
import { TrashScreen } from '@/screens/money/trash';
import { ChoreEditorScreen } from '@/screens/records/chore-editor';
import { DateEditorScreen } from '@/screens/records/date-editor';
import { DateFilesScreen } from '@/screens/records/date-files';
import { NoteEditorScreen } from '@/screens/records/note-editor';
import { RepairEditorScreen } from '@/screens/records/repair-editor';
import { AboutScreen } from '@/screens/settings/about';
import { BackupScreen } from '@/screens/settings/backup';
import { CategoriesScreen } from '@/screens/settings/categories';
import { CurrencyScreen } from '@/screens/settings/currency';
import { ImportScreen } from '@/screens/settings/import';
import { PeopleScreen } from '@/screens/settings/people';
import { SettingsScreen } from '@/screens/settings/settings';

import { Tabs } from './tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

/** With `getComponent`, a screen's code is evaluated when it is first opened. */
export function RootStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="Search" getComponent={() => SearchScreen} />
      <Stack.Screen name="Upcoming" getComponent={() => UpcomingScreen} />
      <Stack.Screen name="FinishTrip" getComponent={() => FinishTripScreen} />
      <Stack.Screen name="PasteList" getComponent={() => PasteListScreen} />
      <Stack.Screen name="Item" getComponent={() => ItemScreen} />
      <Stack.Screen name="ItemEditor" getComponent={() => ItemEditorScreen} />
      <Stack.Screen name="StockCheck" getComponent={() => StockCheckScreen} />
      <Stack.Screen name="Piece" getComponent={() => PieceScreen} />
      <Stack.Screen name="PieceEditor" getComponent={() => PieceEditorScreen} />
      <Stack.Screen name="OutfitEditor" getComponent={() => OutfitEditorScreen} />
      <Stack.Screen name="DateEditor" getComponent={() => DateEditorScreen} />
      <Stack.Screen name="DateFiles" getComponent={() => DateFilesScreen} />
      <Stack.Screen name="ChoreEditor" getComponent={() => ChoreEditorScreen} />
      <Stack.Screen name="NoteEditor" getComponent={() => NoteEditorScreen} />
      <Stack.Screen name="RepairEditor" getComponent={() => RepairEditorScreen} />
      <Stack.Screen name="Entries" getComponent={() => EntriesScreen} />
      <Stack.Screen name="Trash" getComponent={() => TrashScreen} />
      <Stack.Screen name="Bill" getComponent={() => BillScreen} />
      <Stack.Screen name="BillEditor" getComponent={() => BillEditorScreen} />
      <Stack.Screen name="Jar" getComponent={() => JarScreen} />
      <Stack.Screen name="Balances" getComponent={() => BalancesScreen} />
      <Stack.Screen name="Person" getComponent={() => PersonScreen} />
      <Stack.Screen name="People" getComponent={() => PeopleScreen} />
      <Stack.Screen name="Categories" getComponent={() => CategoriesScreen} />
      <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
      <Stack.Screen name="Currency" getComponent={() => CurrencyScreen} />
      <Stack.Screen name="Backup" getComponent={() => BackupScreen} />
      <Stack.Screen name="Import" getComponent={() => ImportScreen} />
      <Stack.Screen name="About" getComponent={() => AboutScreen} />
    </Stack.Navigator>
  );
}
