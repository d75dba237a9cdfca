import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createContext, type ReactElement, type ReactNode, use } from 'react';

import { type TabRoutes } from '@/constants/routes';
import { HomeScreen } from '@/screens/home/home';

import { Pane } from './pane';
import { SegmentedTabScreen } from './segmented-tab';
import { TabBar } from './tab-bar';

const Tab = createBottomTabNavigator<TabRoutes>();

const ChosenTab = createContext<string | undefined>(undefined);

export function Tabs(): ReactElement {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      layout={({ state, children }) => (
        <ChosenTab value={state.routeNames[state.index]}>{children}</ChosenTab>
      )}
      screenLayout={({ route, children }) => <TabPane name={route.name}>{children}</TabPane>}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Items" component={SegmentedTabScreen} />
      <Tab.Screen name="Records" component={SegmentedTabScreen} />
      <Tab.Screen name="Money" component={SegmentedTabScreen} />
    </Tab.Navigator>
  );
}

function TabPane({ name, children }: { name: string; children: ReactNode }): ReactElement {
  return <Pane shown={use(ChosenTab) === name}>{children}</Pane>;
}
