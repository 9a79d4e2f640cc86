import type { ReactElement } from 'react';

import { Chip } from '@/components/feedback/Chip';
import { Row } from '@/components/layout/Row';
import { Stack } from '@/components/layout/Stack';
import { AppText } from '@/components/text/AppText';
import { Stats } from '@/components/text/Stats';
import { Value } from '@/components/text/Value';
import { figuresOf } from '@/domain/insights/figures';
import { isDaily, type Metric, METRIC_FACTS } from '@/domain/metrics';
import { countOf, formatNumber } from '@/domain/numberText';
import type { DaySummary } from '@/domain/readings/daySummary';
import { describeValue, formatValue, unitOf } from '@/domain/readings/format';
import type { Period } from '@/domain/time/period';
import { useUnits } from '@/hooks/account/useSettings';
import { Caveat } from '@/screens/readings/Caveat';
import { EmptyPeriod } from '@/screens/readings/EmptyPeriod';
import { TrendChart } from '@/screens/readings/TrendChart';

interface TrendProps {
  wearerId: string;
  metric: Metric;
  period: Period;
  summaries: DaySummary[];
}

/** A metric's average, chart and figures for a period, inside a card. */
export function Trend(props: TrendProps): ReactElement {
  const { metric, period, summaries } = props;
  const units = useUnits();
  const figures = figuresOf(summaries, metric);
  if (!figures) return <EmptyPeriod />;

  const { count, outOfRange } = figures;
  const min = formatValue(figures.min, units);
  const mean = formatValue(figures.mean, units);
  const max = formatValue(figures.max, units);
  const summary = `${METRIC_FACTS[metric].label} chart: ${countOf(count, 'reading')} from ${min} to ${max}, average ${describeValue(figures.mean, units)}`;
  const isOneValue = isDaily(metric) && period.span === 'day';
  const headline = isOneValue ? 'For the day' : 'Average';

  return (
    <>
      <Row justify="space-between">
        <Stack
          accessible
          aria-label={`${headline}: ${mean}`}
          accessibilityHint={unitOf(metric, units)}
        >
          <AppText variant="caption" tone="supporting">
            {headline}
          </AppText>
          <Value value={mean} unit={unitOf(metric, units)} />
        </Stack>
        {outOfRange > 0 && <Chip tone="low" icon="warning" label={`${outOfRange} out of range`} />}
      </Row>
      {!isOneValue && (
        <>
          <TrendChart {...props} summary={summary} />
          <Stats
            items={[
              { label: 'Minimum', value: min },
              { label: 'Maximum', value: max },
              {
                label: isDaily(metric) ? 'Days' : 'Readings',
                value: formatNumber(count),
              },
            ]}
          />
        </>
      )}
      <Caveat metric={metric} />
    </>
  );
}
