import type { ReactElement } from 'react';

import { IconButton } from '@/components/controls/IconButton';
import { TabHeader } from '@/components/layout/Header';
import { formatDay } from '@/domain/time/day';
import { useToday, useWearerName } from '@/hooks/readings/useWearer';
import { useUnread } from '@/hooks/useAlerts';
import { useLogin } from '@/hooks/useSession';
import { useStackNavigation } from '@/navigation/routes';

export function AccountHeader({ title }: { title: string }): ReactElement {
  const navigation = useStackNavigation();
  const { userId } = useLogin();
  const unreadCount = useUnread((unread) => unread.length);

  return (
    <TabHeader
      title={title}
      subtitle={formatDay(useToday(userId), 'EEEE d MMMM')}
      userName={useWearerName(userId)}
      onOpenSettings={() => navigation.navigate('Settings')}
      action={
        <IconButton
          icon="notifications-outline"
          label="Notifications"
          unreadCount={unreadCount}
          onPress={() => navigation.navigate('Notifications')}
        />
      }
    />
  );
}
