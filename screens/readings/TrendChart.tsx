import { type ReactElement, useMemo } from 'react';

import { Loading } from '@/components/feedback/Loading';
import { dayAxis } from '@/domain/insights/dayAxis';
import { figuresByDay } from '@/domain/insights/figures';
import { isDaily, type Metric } from '@/domain/metrics';
import type { DaySummary } from '@/domain/readings/daySummary';
import type { Reading } from '@/domain/readings/reading';
import { formatDay, shiftDay } from '@/domain/time/day';
import { daysIn, type Period } from '@/domain/time/period';
import { clockTimeAt } from '@/domain/time/wallClock';
import { useReadings } from '@/hooks/readings/useReadings';
import { DailyBars } from '@/screens/readings/DailyBars';
import { MetricChart } from '@/screens/readings/MetricChart';
import { Loaded } from '@/screens/status/Loaded';

interface ChartProps {
  wearerId: string;
  metric: Metric;
  period: Period;
  summaries: DaySummary[];
  summary: string;
}

export function TrendChart(props: ChartProps): ReactElement {
  if (props.period.span === 'day') return <DayChart {...props} />;
  return isDaily(props.metric) ? <DailyBars {...props} /> : <DailyMeansChart {...props} />;
}

/** A week or month: each day's mean and range. */
function DailyMeansChart({ period, summaries, ...chart }: ChartProps): ReactElement {
  const days = daysIn(period);
  const points = figuresByDay(summaries, chart.metric).map(({ day, mean, min, max }) => ({
    x: days.indexOf(day),
    value: mean,
    min,
    max,
  }));

  return (
    <MetricChart
      {...chart}
      points={points}
      xDomain={[0, days.length - 1]}
      maxGap={1}
      formatX={(x) => formatDay(shiftDay(period.first, x), 'd MMM')}
    />
  );
}

/** One day: every reading, at its time. */
function DayChart(props: ChartProps): ReactElement {
  const { readings } = useReadings(props.wearerId, props.metric, props.period);
  // The few readings that the phone holds would be drawn as if they were the whole day.
  if (readings.status === 'ready' && readings.server === 'awaited') {
    return <Loading label="Loading readings" />;
  }
  return (
    <Loaded from={readings}>
      {(newestFirst) => <ReadingsChart {...props} newestFirst={newestFirst} />}
    </Loaded>
  );
}

function ReadingsChart({
  period,
  newestFirst,
  ...chart
}: ChartProps & { newestFirst: Reading[] }): ReactElement {
  const { points, start, end, maxGapMs } = useMemo(() => {
    const oldestFirst = [...newestFirst].reverse();
    const timed = oldestFirst.map((reading) => ({ x: reading.takenAt, value: reading }));
    return { points: timed, ...dayAxis(period.first, oldestFirst) };
  }, [period.first, newestFirst]);

  function formatTime(at: number): string {
    if (at === end) return '24:00';
    const nearest = newestFirst.find(({ takenAt }) => takenAt <= at) ?? points[0]?.value;
    return clockTimeAt(at, nearest?.utcOffsetMin ?? 0);
  }

  return (
    <MetricChart
      {...chart}
      points={points}
      xDomain={[start, end]}
      maxGap={maxGapMs}
      formatX={formatTime}
    />
  );
}
