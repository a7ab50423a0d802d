import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { DiariesScreen } from '../screens/diaries/DiariesScreen';
import { TodayScreen } from '../screens/home/TodayScreen';
import { LearnScreen } from '../screens/learn/LearnScreen';
import { PlanScreen } from '../screens/plan/PlanScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import type { TabParamList } from './routeParams';
import { TabBar } from './TabBar';
import { usePendingTarget } from './usePendingTarget';

const Tab = createBottomTabNavigator<TabParamList>();

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export function TabNavigator() {
  usePendingTarget();
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Coach" component={TodayScreen} />
      <Tab.Screen name="Diaries" component={DiariesScreen} />
      <Tab.Screen name="Plan" component={PlanScreen} />
      <Tab.Screen name="Learn" component={LearnScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
