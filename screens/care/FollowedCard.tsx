import type { ReactElement } from 'react';

import { Avatar } from '@/components/icons/Avatar';
import { Card } from '@/components/layout/Card';
import { Divider } from '@/components/layout/Divider';
import { ListRow } from '@/components/layout/ListRow';
import { type Metric, METRIC_FACTS, METRICS } from '@/domain/metrics';
import {
  useHasGoneQuiet,
  useLastSynced,
  useLatestReading,
  useWearerName,
} from '@/hooks/readings/useWearer';
import { useAge } from '@/hooks/useClock';
import { useFollowedUnresolvedSosId } from '@/hooks/useSos';
import { useStackNavigation } from '@/navigation/routes';
import { FollowedBadges } from '@/screens/care/FollowedBadges';
import { FollowedSosNotice } from '@/screens/care/FollowedSosNotice';
import { ValueRow } from '@/screens/readings/ValueRow';

// Any other metric joins these while it is out of range.
const ALWAYS_SHOWN: Metric[] = ['hr', 'spo2', 'bp', 'steps'];

export function FollowedCard({ wearerId }: { wearerId: string }): ReactElement {
  const navigation = useStackNavigation();
  const name = useWearerName(wearerId);
  const isOld = useHasGoneQuiet(wearerId);
  const needsHelp = useFollowedUnresolvedSosId(wearerId) !== undefined;
  const usualWash = isOld ? 'quiet' : 'accent';

  return (
    <Card wash={needsHelp ? 'high' : usualWash}>
      <ListRow
        variant="headline"
        leading={<Avatar name={name} />}
        title={name}
        detail={useLastSynced(wearerId)}
        onPress={() => navigation.navigate('FollowedDashboard', { wearerId })}
      />
      <FollowedSosNotice wearerId={wearerId} />
      <FollowedBadges wearerId={wearerId} />
      {METRICS.map((metric) => (
        <GlanceRow key={metric} wearerId={wearerId} metric={metric} isOld={isOld} />
      ))}
    </Card>
  );
}

interface GlanceRowProps {
  wearerId: string;
  metric: Metric;
  isOld: boolean;
}

function GlanceRow({ wearerId, metric, isOld }: GlanceRowProps): ReactElement | null {
  const reading = useLatestReading(wearerId, metric);
  const age = useAge(reading?.takenAt);
  if (!reading) return null;
  if (reading.status === 'normal' && !ALWAYS_SHOWN.includes(metric)) return null;

  return (
    <>
      <Divider />
      <ValueRow value={reading} detail={`${METRIC_FACTS[metric].label}, ${age}`} isOld={isOld} />
    </>
  );
}
