import type { ReactElement, ReactNode } from 'react';

import { BarChart } from '@/components/charts/BarChart';
import { Card } from '@/components/layout/Card';
import { figuresOf } from '@/domain/insights/figures';
import { type Metric, METRIC_FACTS } from '@/domain/metrics';
import type { DaySummary } from '@/domain/readings/daySummary';
import { formatWithUnit, toShownUnit } from '@/domain/readings/format';
import { formatDay } from '@/domain/time/day';
import { daysEndingOn } from '@/domain/time/period';
import { useUnits } from '@/hooks/account/useSettings';
import { useSummaries } from '@/hooks/readings/useSummaries';
import { useToday } from '@/hooks/readings/useWearer';
import { Loaded, OfflineNotice } from '@/screens/status/Loaded';

interface SevenDaysCardProps {
  wearerId: string;
  metric: Metric;
  label: string;
  children?: ReactNode;
}

export function SevenDaysCard({
  wearerId,
  metric,
  label,
  children,
}: SevenDaysCardProps): ReactElement {
  const units = useUnits();
  const summaries = useSummaries(wearerId, daysEndingOn(useToday(wearerId), 7));

  function chartOf(days: DaySummary[]): ReactElement {
    const bars = days.map((summary) => {
      const total = figuresOf([summary], metric)?.mean;
      return {
        label: formatDay(summary.day, 'EEE'),
        value: total ? toShownUnit(metric, total.value, units) : null,
        callout: `${formatDay(summary.day, 'EEEE')}: ${total ? formatWithUnit(total, units) : 'no reading'}`,
      };
    });
    const spoken = `${METRIC_FACTS[metric].label} chart. ${bars.map(({ callout }) => callout).join('. ')}`;
    return <BarChart bars={bars} formatY={(y) => y.toLocaleString('en-GB')} summary={spoken} />;
  }

  return (
    <>
      <OfflineNotice of={[summaries]} />
      <Card order={1} label={label} icon="bar-chart">
        {children}
        <Loaded from={summaries}>{chartOf}</Loaded>
      </Card>
    </>
  );
}
