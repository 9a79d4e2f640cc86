import type { ReactElement } from 'react';

import { Notice } from '@/components/feedback/Notice';
import { useWearerName } from '@/hooks/readings/useWearer';
import { useFollowedUnresolvedSosId } from '@/hooks/useSos';
import { useStackNavigation } from '@/navigation/routes';

/** Stays until the wearer says they are OK, even once its alert has been read. */
export function FollowedSosNotice({ wearerId }: { wearerId: string }): ReactElement | null {
  const navigation = useStackNavigation();
  const name = useWearerName(wearerId);
  const sosEventId = useFollowedUnresolvedSosId(wearerId);
  if (!sosEventId) return null;

  return (
    <Notice
      tone="high"
      text={`${name} has called for help.`}
      action={{
        label: 'Open SOS',
        onPress: () => navigation.navigate('FollowedSos', { wearerId, sosEventId }),
      }}
    />
  );
}
