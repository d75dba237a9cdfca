import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import type { TabRoutes } from '@/constants/routes';
import { HomeScreen } from '@/screens/home/home';

import { SegmentedTabScreen } from './segmented-tab';
import { TabBar } from './tab-bar';
import { usePreloading } from './use-preloading';

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs(): ReactElement {
  const preloaded = usePreloading();
  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({ headerShown: false, lazy: !preloaded.includes(route.name) })}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Items" component={SegmentedTabScreen} />
      <Tab.Screen name="Records" component={SegmentedTabScreen} />
      <Tab.Screen name="Money" component={SegmentedTabScreen} />
    </Tab.Navigator>
  );
}
