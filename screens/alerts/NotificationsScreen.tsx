import type { ReactElement } from 'react';

import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Loading } from '@/components/feedback/Loading';
import { Card } from '@/components/layout/Card';
import { PushedHeader } from '@/components/layout/Header';
import { ListPage } from '@/components/layout/ListPage';
import { useAlerts, useMarkAlerts, useUnread } from '@/hooks/useAlerts';
import type { ScreenProps } from '@/navigation/routes';
import { useOpenAlert } from '@/navigation/useOpenAlert';
import { AlertRow } from '@/screens/alerts/AlertRow';
import { CutOffNotice } from '@/screens/status/CutOffNotice';

export function NotificationsScreen({ navigation }: ScreenProps<'Notifications'>): ReactElement {
  const { alerts, isLoading, isCutOff, loadMore } = useAlerts();
  const hasUnread = useUnread((unread) => unread.length > 0);
  const { markAllRead } = useMarkAlerts();
  const openAlert = useOpenAlert();

  const whileEmpty = (
    <Card>
      {isLoading ? (
        <Loading label="Loading alerts" />
      ) : (
        <EmptyState
          icon="notifications-outline"
          title="No alerts yet"
          text="Out-of-range readings and calls for help appear here."
        />
      )}
    </Card>
  );

  return (
    <ListPage
      header={<PushedHeader title="Notifications" onBack={navigation.goBack} />}
      ListHeaderComponent={
        <>
          {isCutOff && <CutOffNotice />}
          {hasUnread && (
            <Button
              variant="secondary"
              icon="checkmark-done"
              label="Mark all read"
              onPress={markAllRead}
            />
          )}
        </>
      }
      data={alerts}
      renderItem={({ item }) => <AlertRow alert={item} onPress={() => openAlert(item)} />}
      onEndReached={loadMore}
      ListEmptyComponent={isCutOff ? null : whileEmpty}
    />
  );
}
