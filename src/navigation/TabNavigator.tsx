import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactElement } from 'react';

import { CommunitiesScreen } from '../screens/Communities/CommunitiesScreen';
import { FeedScreen } from '../screens/Feed/FeedScreen';
import { MessagesScreen } from '../screens/Messages/MessagesScreen';
import { ProfileScreen } from '../screens/Profile/ProfileScreen';
import { TodayScreen } from '../screens/Today/TodayScreen';
import type { RouteName, TabParamList } from './routes';
import { sharedScreens } from './sharedScreens';
import { NO_HEADER, Stack } from './Stack';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(tabBarProps: BottomTabBarProps): ReactElement {
  return <TabBar {...tabBarProps} />;
}

function renderStack(rootName: RouteName, RootScreen: ComponentType): ReactElement {
  return (
    <Stack.Navigator screenOptions={NO_HEADER}>
      <Stack.Screen name={rootName} component={RootScreen} />
      {sharedScreens}
    </Stack.Navigator>
  );
}

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator screenOptions={NO_HEADER} tabBar={renderTabBar}>
      <Tab.Screen name="TodayTab">{() => renderStack('Today', TodayScreen)}</Tab.Screen>
      <Tab.Screen name="FeedTab">{() => renderStack('Feed', FeedScreen)}</Tab.Screen>
      <Tab.Screen name="CommunitiesTab">
        {() => renderStack('Communities', CommunitiesScreen)}
      </Tab.Screen>
      <Tab.Screen name="MessagesTab">{() => renderStack('Messages', MessagesScreen)}</Tab.Screen>
      <Tab.Screen name="ProfileTab">{() => renderStack('Profile', ProfileScreen)}</Tab.Screen>
    </Tab.Navigator>
  );
}
