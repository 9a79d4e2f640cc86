import type { ReactElement } from 'react';

import { Chip } from '@/components/feedback/Chip';
import { Row } from '@/components/layout/Row';
import { countOf } from '@/domain/numberText';
import { useFollowing } from '@/hooks/account/useCare';
import { useHasGoneQuiet } from '@/hooks/readings/useWearer';
import { useUnread } from '@/hooks/useAlerts';
import { BatteryChip } from '@/screens/bracelet/BraceletChips';

export function FollowedBadges({ wearerId }: { wearerId: string }): ReactElement | null {
  const hasGoneQuiet = useHasGoneQuiet(wearerId);
  const battery = useFollowing(({ latest }) => latest[wearerId]?.battery);
  const alertCount = useUnread(
    (unread) => unread.filter((alert) => alert.aboutUserId === wearerId).length,
  );
  if (!hasGoneQuiet && alertCount === 0 && battery === undefined) return null;

  return (
    <Row>
      {hasGoneQuiet && <Chip tone="low" icon="time" label="Gone quiet" />}
      {alertCount > 0 && (
        <Chip tone="high" icon="notifications" label={countOf(alertCount, 'new alert')} />
      )}
      <BatteryChip percent={battery} />
    </Row>
  );
}
