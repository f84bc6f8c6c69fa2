import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import Dashboard from '../containers/Dashboard';
import Market from '../containers/Market';
import Tax from '../containers/Tax';
import Trades from '../containers/Trades';
import type { TabParams } from '../models/routes';
import { TabBar } from './TabBar';
import { useReminderTaps } from './useReminderTaps';

const Tab = createBottomTabNavigator<TabParams>();

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export function Tabs() {
  useReminderTaps();
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name='Dashboard' component={Dashboard} />
      <Tab.Screen name='Market' component={Market} />
      <Tab.Screen name='Trades' component={Trades} />
      <Tab.Screen name='Tax' component={Tax} />
    </Tab.Navigator>
  );
}
