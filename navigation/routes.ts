import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { Metric } from '@/domain/metrics';
import type { Day } from '@/domain/time/day';

export type TabRoutes = Record<
  'Activity' | 'Wellbeing' | 'Dashboard' | 'Reports' | 'WeCare',
  undefined
>;

export type SignedOutRoutes = {
  SignIn: undefined;
  SignUp: undefined;
  EmailCode: { email: string };
};

export type SignedInRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  PairDevice: undefined;
  MeasureNow: undefined;
  MetricDetail: { wearerId: string; metric: Metric; day?: Day };
  FollowedDashboard: { wearerId: string };
  FollowedReports: { wearerId: string };
  FollowedSos: { wearerId: string; sosEventId: string };
  Notifications: undefined;
  Settings: undefined;
  Profile: undefined;
  Password: undefined;
  ConfirmEmail: undefined;
  Limits: undefined;
  Scheduler: undefined;
  SosSetup: undefined;
};

type Routes = SignedOutRoutes & SignedInRoutes;

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export function useStackNavigation(): NativeStackNavigationProp<SignedInRoutes> {
  return useNavigation();
}
