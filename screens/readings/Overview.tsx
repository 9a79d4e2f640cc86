import { memo, type ReactElement } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { Card } from '@/components/layout/Card';
import { Columns } from '@/components/layout/Columns';
import { Disclaimer } from '@/components/text/Disclaimer';
import { type Metric, METRICS } from '@/domain/metrics';
import { useLatest } from '@/hooks/readings/useWearer';
import { useStackNavigation } from '@/navigation/routes';
import { HeartCheckCard } from '@/screens/readings/HeartCheckCard';
import { MetricCard } from '@/screens/readings/MetricCard';

const MIN_CARD_WIDTH = 150;
const SMALL_CARDS = METRICS.filter((metric) => metric !== 'hr');

interface OverviewProps {
  wearerId: string;
  emptyTitle: string;
}

/** The body of a dashboard, the wearer's own or one that a carer follows. */
export const Overview = memo(function Overview({
  wearerId,
  emptyTitle,
}: OverviewProps): ReactElement {
  const navigation = useStackNavigation();
  const hasReadings = useLatest(wearerId, (readings) => Object.keys(readings).length > 0);
  const open = (metric: Metric): void => navigation.navigate('MetricDetail', { wearerId, metric });

  if (!hasReadings) {
    return (
      <Card wash="accent">
        <EmptyState icon="pulse" title={emptyTitle} />
      </Card>
    );
  }

  return (
    <>
      <MetricCard isLarge wearerId={wearerId} metric="hr" onPress={() => open('hr')} />
      <HeartCheckCard wearerId={wearerId} />
      <Columns minWidth={MIN_CARD_WIDTH}>
        {SMALL_CARDS.map((metric) => (
          <MetricCard
            key={metric}
            wearerId={wearerId}
            metric={metric}
            onPress={() => open(metric)}
          />
        ))}
      </Columns>
      <Disclaimer />
    </>
  );
});
