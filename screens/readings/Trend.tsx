import type { ReactElement } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { METRIC_ICONS } from '@/components/icons/metricIcons';
import { Stats } from '@/components/text/Stats';
import { countOf } from '@/domain/countOf';
import { figuresOf } from '@/domain/insights/figures';
import { isDaily, type Metric, METRIC_FACTS } from '@/domain/metrics';
import type { DaySummary } from '@/domain/readings/daySummary';
import { describeValue, formatValue } from '@/domain/readings/format';
import type { Period } from '@/domain/time/period';
import { useUnits } from '@/hooks/account/useSettings';
import { Caveat } from '@/screens/readings/Caveat';
import { DayChart, DaysChart } from '@/screens/readings/TrendCharts';

interface TrendProps {
  wearerId: string;
  metric: Metric;
  period: Period;
  summaries: DaySummary[];
}

/** A metric's chart and figures for a period, inside a card. */
export function Trend({ summaries, ...subject }: TrendProps): ReactElement {
  const { metric, period } = subject;
  const units = useUnits();
  const figures = figuresOf(summaries, metric);

  if (!figures) {
    return (
      <EmptyState
        icon={METRIC_ICONS[metric]}
        title="No readings in this period"
        text="The arrows lead to other periods."
      />
    );
  }

  const { count, mean } = figures;
  const [min, max] = [formatValue(figures.min, units), formatValue(figures.max, units)];
  const summary = `${METRIC_FACTS[metric].label} chart: ${countOf(count, 'reading')} from ${min} to ${max}, average ${describeValue(mean, units)}`;

  return (
    <>
      {period.span !== 'day' && <DaysChart {...subject} summary={summary} summaries={summaries} />}
      {period.span === 'day' && !isDaily(metric) && <DayChart {...subject} summary={summary} />}
      <Stats
        items={[
          { label: 'Minimum', value: min },
          { label: 'Maximum', value: max },
          { label: 'Average', value: formatValue(mean, units) },
          { label: isDaily(metric) ? 'Days' : 'Readings', value: count.toLocaleString('en-GB') },
        ]}
      />
      <Caveat metric={metric} />
    </>
  );
}
