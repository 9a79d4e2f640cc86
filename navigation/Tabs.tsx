import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useSettings } from '@/hooks/account/useSettings';
import { usePressedNotification } from '@/hooks/useAlerts';
import { useAskForNotifications } from '@/hooks/useWarnings';
import type { TabRoutes } from '@/navigation/routes';
import { TabBar } from '@/navigation/TabBar';
import { useOpenAlert } from '@/navigation/useOpenAlert';
import { CrashBoundary } from '@/screens/status/CrashBoundary';
import { ActivityScreen } from '@/screens/tabs/ActivityScreen';
import { DashboardScreen } from '@/screens/tabs/DashboardScreen';
import { ReportsScreen } from '@/screens/tabs/ReportsScreen';
import { WeCareScreen } from '@/screens/tabs/WeCareScreen';
import { WellbeingScreen } from '@/screens/tabs/WellbeingScreen';

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs(): ReactElement {
  const followsOnly = useSettings(({ device, preferences }) => !device && preferences.followsOnly);
  const animation = useReducedMotion() ? 'none' : 'fade';
  useAskForNotifications();
  usePressedNotification(useOpenAlert());

  return (
    <Tab.Navigator
      initialRouteName={followsOnly ? 'WeCare' : 'Dashboard'}
      backBehavior="initialRoute"
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, animation }}
      screenLayout={({ children }) => <CrashBoundary>{children}</CrashBoundary>}
    >
      <Tab.Screen name="Activity" component={ActivityScreen} />
      <Tab.Screen name="Wellbeing" component={WellbeingScreen} />
      <Tab.Screen name="Dashboard" component={DashboardScreen} />
      <Tab.Screen name="Reports" component={ReportsScreen} />
      <Tab.Screen name="WeCare" component={WeCareScreen} />
    </Tab.Navigator>
  );
}
