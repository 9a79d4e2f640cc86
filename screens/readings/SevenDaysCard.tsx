import { type ReactElement, useState } from 'react';

import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { Card } from '@/components/layout/Card';
import { type Metric, METRIC_FACTS } from '@/domain/metrics';
import { daysEndingOn } from '@/domain/time/period';
import { useSummaries } from '@/hooks/readings/useSummaries';
import { useToday } from '@/hooks/readings/useWearer';
import { DailyBars } from '@/screens/readings/DailyBars';
import { Loaded } from '@/screens/status/Loaded';
import { OfflineNotice } from '@/screens/status/OfflineNotice';

interface SevenDaysCardProps {
  wearerId: string;
  /** With more than one, a switch chooses between them. */
  metrics: [Metric, ...Metric[]];
  label: string;
}

export function SevenDaysCard({ wearerId, metrics, label }: SevenDaysCardProps): ReactElement {
  const [metric, setMetric] = useState(metrics[0]);
  const period = daysEndingOn(useToday(wearerId), 7);
  const summaries = useSummaries(wearerId, period);
  const options = metrics.map((value) => ({ value, label: METRIC_FACTS[value].label }));

  return (
    <>
      <OfflineNotice of={[summaries]} />
      <Card order={1} label={label} icon="bar-chart">
        {options.length > 1 && (
          <SegmentedControl label="Chart" options={options} value={metric} onChange={setMetric} />
        )}
        <Loaded from={summaries}>
          {(days) => (
            <DailyBars wearerId={wearerId} metric={metric} period={period} summaries={days} />
          )}
        </Loaded>
      </Card>
    </>
  );
}
