import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useUnreadTotal } from '@api/services/chat';
import { ChatsTab } from '@screens/chat';
import { FinancesTab } from '@screens/finances';
import { PatientsTab } from '@screens/patients';
import { ScheduleTab } from '@screens/schedule';
import { TodayTab } from '@screens/today';
import { FloatingTabBar } from './FloatingTabBar';
import { HomeHeader } from './HomeHeader';

const Tabs = createBottomTabNavigator();

const renderTabBar = props => <FloatingTabBar {...props} />;
const OPTIONS = { header: () => <HomeHeader /> };

export function HomeTabs() {
  const unread = useUnreadTotal();
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={OPTIONS}>
      <Tabs.Screen name="Today" component={TodayTab} />
      <Tabs.Screen name="Schedule" component={ScheduleTab} />
      <Tabs.Screen name="Chats" component={ChatsTab} options={{ tabBarBadge: unread }} />
      <Tabs.Screen name="Patients" component={PatientsTab} />
      <Tabs.Screen name="Finances" component={FinancesTab} />
    </Tabs.Navigator>
  );
}
