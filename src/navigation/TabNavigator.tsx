import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { Fragment, type PropsWithChildren, type ReactNode } from 'react';
import { CalculateScreen } from '../screens/calculate/CalculateScreen';
import { ListScreen } from '../screens/list/ListScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { useScreenReset } from '../store/ScreenResetContext';
import type { TabParamList } from '../types/navigation';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

function ResettableScreen({ children }: PropsWithChildren): ReactNode {
  return <Fragment key={useScreenReset().resetCount}>{children}</Fragment>;
}

export function TabNavigator(): ReactNode {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={props => <TabBar {...props} />}>
      <Tab.Group screenLayout={({ children }) => <ResettableScreen>{children}</ResettableScreen>}>
        <Tab.Screen name="calculate" component={CalculateScreen} />
        <Tab.Screen name="search" component={SearchScreen} />
        <Tab.Screen name="list" component={ListScreen} />
      </Tab.Group>
      <Tab.Screen name="settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
