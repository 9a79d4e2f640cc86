import type { ReactElement } from 'react';

import { StatusBadge } from '@/components/feedback/StatusBadge';
import { Avatar } from '@/components/icons/Avatar';
import { METRIC_ICONS } from '@/components/icons/metricIcons';
import { Card } from '@/components/layout/Card';
import { ListRow } from '@/components/layout/ListRow';
import { type Metric, METRIC_FACTS } from '@/domain/metrics';
import { BP_CAVEAT, formatWithUnit } from '@/domain/readings/format';
import { useUnits } from '@/hooks/account/useSettings';
import {
  useHasGoneQuiet,
  useLastSynced,
  useLatestReading,
  useWearerName,
} from '@/hooks/readings/useWearer';
import { useAge } from '@/hooks/useClock';
import { useStackNavigation } from '@/navigation/routes';
import { FollowedBadges } from '@/screens/care/FollowedBadges';
import { FollowedSosNotice } from '@/screens/care/FollowedSosNotice';

const AT_A_GLANCE: Metric[] = ['hr', 'spo2', 'bp'];

export function FollowedCard({ wearerId }: { wearerId: string }): ReactElement {
  const navigation = useStackNavigation();
  const name = useWearerName(wearerId);
  const isOld = useHasGoneQuiet(wearerId);

  return (
    <Card wash={isOld ? 'quiet' : 'accent'}>
      <ListRow
        leading={<Avatar name={name} />}
        title={name}
        detail={useLastSynced(wearerId)}
        onPress={() => navigation.navigate('FollowedDashboard', { wearerId })}
      />
      <FollowedSosNotice wearerId={wearerId} />
      <FollowedBadges wearerId={wearerId} />
      {AT_A_GLANCE.map((metric) => (
        <GlanceRow key={metric} wearerId={wearerId} metric={metric} isOld={isOld} />
      ))}
    </Card>
  );
}

function GlanceRow({
  wearerId,
  metric,
  isOld,
}: {
  wearerId: string;
  metric: Metric;
  isOld: boolean;
}): ReactElement | null {
  const reading = useLatestReading(wearerId, metric);
  const age = useAge(reading?.takenAt);
  const units = useUnits();
  if (!reading) return null;

  const detail = `${METRIC_FACTS[metric].label}, ${age}`;
  return (
    <ListRow
      icon={METRIC_ICONS[metric]}
      tone={isOld ? 'quiet' : reading.status}
      title={formatWithUnit(reading, units)}
      detail={metric === 'bp' ? `${detail}\n${BP_CAVEAT}` : detail}
      trailing={<StatusBadge status={reading.status} isOld={isOld} />}
    />
  );
}
