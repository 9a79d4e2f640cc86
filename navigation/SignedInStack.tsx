import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { useSettings } from '@/hooks/account/useSettings';
import type { SignedInRoutes } from '@/navigation/routes';
import { Tabs } from '@/navigation/Tabs';
import { ThemedNavigation } from '@/navigation/ThemedNavigation';
import { WearerGate } from '@/navigation/WearerGate';
import { NotificationsScreen } from '@/screens/alerts/NotificationsScreen';
import { MeasureNowScreen } from '@/screens/bracelet/MeasureNowScreen';
import { PairDeviceScreen } from '@/screens/bracelet/PairDeviceScreen';
import { FollowedDashboardScreen } from '@/screens/care/FollowedDashboardScreen';
import { FollowedReportsScreen } from '@/screens/care/FollowedReportsScreen';
import { FollowedSosScreen } from '@/screens/care/FollowedSosScreen';
import { MetricDetailScreen } from '@/screens/readings/MetricDetailScreen';
import { ConfirmEmailScreen } from '@/screens/settings/ConfirmEmailScreen';
import { LimitsScreen } from '@/screens/settings/LimitsScreen';
import { PasswordScreen } from '@/screens/settings/PasswordScreen';
import { ProfileScreen } from '@/screens/settings/ProfileScreen';
import { SchedulerScreen } from '@/screens/settings/SchedulerScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { SosSetupScreen } from '@/screens/sos/SosSetupScreen';
import { CrashBoundary } from '@/screens/status/CrashBoundary';

const Stack = createNativeStackNavigator<SignedInRoutes>();

export function SignedInStack(): ReactElement {
  const isSetUp = useSettings(
    ({ isPairedAnywhere, preferences }) => isPairedAnywhere || preferences.followsOnly,
  );

  return (
    <ThemedNavigation>
      <Stack.Navigator
        initialRouteName={isSetUp ? 'Tabs' : 'PairDevice'}
        screenOptions={{ headerShown: false }}
        screenLayout={({ children, navigation, route: { params } }) => (
          <CrashBoundary onBack={navigation.canGoBack() ? navigation.goBack : undefined}>
            {params && 'wearerId' in params ? (
              <WearerGate wearerId={params.wearerId}>{children}</WearerGate>
            ) : (
              children
            )}
          </CrashBoundary>
        )}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="PairDevice" component={PairDeviceScreen} />
        <Stack.Screen name="MeasureNow" component={MeasureNowScreen} />
        <Stack.Screen name="MetricDetail" component={MetricDetailScreen} />
        <Stack.Screen name="FollowedDashboard" component={FollowedDashboardScreen} />
        <Stack.Screen name="FollowedReports" component={FollowedReportsScreen} />
        <Stack.Screen name="FollowedSos" component={FollowedSosScreen} />
        <Stack.Screen name="Notifications" component={NotificationsScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Profile" component={ProfileScreen} />
        <Stack.Screen name="Password" component={PasswordScreen} />
        <Stack.Screen name="ConfirmEmail" component={ConfirmEmailScreen} />
        <Stack.Screen name="Limits" component={LimitsScreen} />
        <Stack.Screen name="Scheduler" component={SchedulerScreen} />
        <Stack.Screen name="SosSetup" component={SosSetupScreen} />
      </Stack.Navigator>
    </ThemedNavigation>
  );
}
