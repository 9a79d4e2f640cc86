import type { ReactElement } from 'react';

import { PushedHeader } from '@/components/layout/Header';
import { useWearerName } from '@/hooks/readings/useWearer';
import type { ScreenProps } from '@/navigation/routes';
import { ReportPage } from '@/screens/reports/ReportPage';

export function FollowedReportsScreen({
  navigation,
  route,
}: ScreenProps<'FollowedReports'>): ReactElement {
  const { wearerId } = route.params;
  const name = useWearerName(wearerId);
  return (
    <ReportPage
      wearerId={wearerId}
      header={<PushedHeader title="Reports" subtitle={name} onBack={navigation.goBack} />}
    />
  );
}
