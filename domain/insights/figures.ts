import type { Metric, MetricValue } from '@/domain/metrics';
import { type DaySummary, tallyFor } from '@/domain/readings/daySummary';
import { addTallies, type Stats, statsOf } from '@/domain/readings/tally';
import type { Day } from '@/domain/time/day';

/** One metric over some days. Blood pressure's two numbers are worked out apart. */
export interface Figures extends Record<'min' | 'mean' | 'max', MetricValue> {
  metric: Metric;
  count: number;
  outOfRange: number;
}

/** The mean is over readings, not over days. Nothing if there are no readings. */
export function figuresOf(summaries: DaySummary[], metric: Metric): Figures | undefined {
  const { values, values2, outOfRange } = addTallies(summaries.map((day) => tallyFor(day, metric)));
  const first = statsOf(values);
  const second = statsOf(values2);
  if (!first) return undefined;

  const figure = (name: keyof Stats): MetricValue => ({
    metric,
    value: first[name],
    value2: second?.[name],
  });
  return {
    metric,
    count: first.count,
    outOfRange,
    min: figure('min'),
    mean: figure('mean'),
    max: figure('max'),
  };
}

export interface DayFigures extends Figures {
  day: Day;
}

/** Days without readings are left out. */
export function figuresByDay(summaries: DaySummary[], metric: Metric): DayFigures[] {
  return summaries.flatMap((summary) => {
    const figures = figuresOf([summary], metric);
    return figures ? [{ ...figures, day: summary.day }] : [];
  });
}
