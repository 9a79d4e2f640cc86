import { memo, type ReactElement } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { Card } from '@/components/layout/Card';
import { Columns } from '@/components/layout/Columns';
import { Disclaimer } from '@/components/text/Disclaimer';
import { SectionHeading } from '@/components/text/SectionHeading';
import { type Metric } from '@/domain/metrics';
import { useLatest } from '@/hooks/readings/useWearer';
import { useStackNavigation } from '@/navigation/routes';
import { HeartCheckCard } from '@/screens/readings/HeartCheckCard';
import { HeartRateWeek } from '@/screens/readings/HeartRateWeek';
import { MetricCard } from '@/screens/readings/MetricCard';
import { OutOfRangeNotice } from '@/screens/readings/OutOfRangeNotice';

const MIN_CARD_WIDTH = 170;

interface OverviewProps {
  wearerId: string;
  emptyTitle: string;
  emptyText: string;
}

/** The body of a dashboard, the wearer's own or one that a carer follows. */
export const Overview = memo(function Overview({
  wearerId,
  emptyTitle,
  emptyText,
}: OverviewProps): ReactElement {
  const navigation = useStackNavigation();
  const hasReadings = useLatest(wearerId, (readings) => Object.keys(readings).length > 0);

  function propsFor(metric: Metric): { wearerId: string; metric: Metric; onPress: () => void } {
    return {
      wearerId,
      metric,
      onPress: () => navigation.navigate('MetricDetail', { wearerId, metric }),
    };
  }

  if (!hasReadings) {
    return (
      <Card wash="accent">
        <EmptyState icon="pulse" title={emptyTitle} text={emptyText} />
      </Card>
    );
  }

  return (
    <>
      <OutOfRangeNotice wearerId={wearerId} />
      <MetricCard size="hero" {...propsFor('hr')} aside={<HeartRateWeek wearerId={wearerId} />} />
      <HeartCheckCard wearerId={wearerId} />
      <MetricCard size="wide" {...propsFor('spo2')} />
      <MetricCard size="wide" {...propsFor('bp')} />
      <MetricCard size="wide" {...propsFor('rr')} />

      <SectionHeading>Out and about</SectionHeading>
      <MetricCard size="wide" {...propsFor('steps')} />
      <Columns minWidth={MIN_CARD_WIDTH}>
        <MetricCard size="half" {...propsFor('distance')} />
        <MetricCard size="half" {...propsFor('kcal')} />
      </Columns>
      <MetricCard size="wide" {...propsFor('uv')} />

      <SectionHeading>Rest and mood</SectionHeading>
      <MetricCard size="wide" {...propsFor('sleep')} />
      <Columns minWidth={MIN_CARD_WIDTH}>
        <MetricCard size="half" {...propsFor('mood')} />
        <MetricCard size="half" {...propsFor('fatigue')} />
      </Columns>
      <Disclaimer />
    </>
  );
});
