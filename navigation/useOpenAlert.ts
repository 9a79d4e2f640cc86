import type { Alert } from '@/domain/alerts/alert';
import { useMarkAlerts } from '@/hooks/useAlerts';
import { useSos } from '@/hooks/useSos';
import { useStackNavigation } from '@/navigation/routes';

/** Marks an alert read and opens what it is about. */
export function useOpenAlert(): (alert: Alert) => void {
  const navigation = useStackNavigation();
  const { markRead } = useMarkAlerts();
  const sos = useSos();

  return (alert) => {
    const wearerId = alert.aboutUserId;
    markRead([alert]);
    switch (alert.kind) {
      case 'outOfRange':
        return navigation.push('MetricDetail', { wearerId, metric: alert.metric, day: alert.day });
      case 'sos':
      case 'sosUpdate':
        if (wearerId === alert.userId) return sos.show(alert.sosEventId);
        return navigation.push('FollowedSos', { wearerId, sosEventId: alert.sosEventId });
      case 'scheduleFail':
        return navigation.navigate('Scheduler');
      case 'goneQuiet':
        return navigation.push('FollowedDashboard', { wearerId });
    }
  };
}
