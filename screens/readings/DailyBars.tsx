import type { ReactElement } from 'react';

import { BarChart } from '@/components/charts/BarChart';
import { AppText } from '@/components/text/AppText';
import { figuresByDay } from '@/domain/insights/figures';
import { type Metric, METRIC_FACTS } from '@/domain/metrics';
import type { DaySummary } from '@/domain/readings/daySummary';
import { formatWithUnit, toShownUnit } from '@/domain/readings/format';
import { type Day, formatDay } from '@/domain/time/day';
import { type DayRange, daysIn } from '@/domain/time/period';
import { useUnits } from '@/hooks/account/useSettings';
import { useLimits } from '@/hooks/readings/useWearer';

interface DailyBarsProps {
  wearerId: string;
  metric: Metric;
  period: DayRange;
  summaries: DaySummary[];
  /** Without it, a screen reader reads out every bar. */
  summary?: string;
}

/** A week has room to name each day, and a month only the middle of every seven. */
function axisLabel(day: Day, index: number, dayCount: number): string | undefined {
  if (dayCount <= 7) return formatDay(day, 'EEE');
  return index % 7 === 3 ? formatDay(day, 'd MMM') : undefined;
}

/** A bar for each day's total or mean. */
export function DailyBars({
  wearerId,
  metric,
  period,
  summaries,
  summary,
}: DailyBarsProps): ReactElement {
  const units = useUnits();
  const limits = useLimits(wearerId, metric);
  const figures = figuresByDay(summaries, metric);
  const days = daysIn(period);
  if (figures.length === 0) {
    return <AppText tone="supporting">Each day gets a bar here once it has a reading.</AppText>;
  }

  const bars = days.map((day, index) => {
    const mean = figures.find((each) => each.day === day)?.mean;
    const name = formatDay(day, days.length <= 7 ? 'EEEE' : 'd MMM');
    return {
      label: axisLabel(day, index, days.length),
      value: mean ? toShownUnit(metric, mean.value, units) : null,
      callout: `${name}: ${mean ? formatWithUnit(mean, units) : 'no reading'}`,
    };
  });
  const everyBar = bars.map(({ callout }) => callout).join('. ');

  return (
    <BarChart
      bars={bars}
      limits={limits}
      summary={summary ?? `${METRIC_FACTS[metric].label} chart. ${everyBar}`}
    />
  );
}
