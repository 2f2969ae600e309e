import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import type { TabParamList } from '@/lib/navigation/routes';
import { FriendsScreen } from '@/screens/friends/FriendsScreen';
import { GlobeScreen } from '@/screens/globe/GlobeScreen';
import { CalendarScreen } from '@/screens/history/CalendarScreen';
import { TodayScreen } from '@/screens/today/TodayScreen';

import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar({ state }: BottomTabBarProps): ReactNode {
  return <TabBar selectedIndex={state.index} />;
}

/** The screens are in the order of `TABS`. */
export function TabNavigator(): ReactNode {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Today" getComponent={() => TodayScreen} />
      <Tab.Screen name="Calendar" getComponent={() => CalendarScreen} />
      <Tab.Screen name="Friends" getComponent={() => FriendsScreen} />
      <Tab.Screen name="Globe" getComponent={() => GlobeScreen} />
    </Tab.Navigator>
  );
}
