import { type ReactElement, useMemo } from 'react';

import { type ChartSeries, LineChart } from '@/components/charts/LineChart';
import type { Units } from '@/domain/account/user';
import { type Metric, METRIC_FACTS, type MetricValue } from '@/domain/metrics';
import { formatWithUnit, toShownUnit } from '@/domain/readings/format';
import { useUnits } from '@/hooks/account/useSettings';
import { useLimits } from '@/hooks/readings/useWearer';

interface MetricPoint {
  x: number;
  value: MetricValue;
  min?: MetricValue;
  max?: MetricValue;
}

interface MetricChartProps {
  wearerId: string;
  metric: Metric;
  points: MetricPoint[];
  xDomain: [number, number];
  maxGap: number;
  formatX: (x: number) => string;
  summary: string;
}

function seriesOf(metric: Metric, points: MetricPoint[], units: Units): ChartSeries[] {
  function line(label: string, number: 'value' | 'value2'): ChartSeries {
    const y = (value: MetricValue): number => toShownUnit(metric, value[number] ?? 0, units);
    return {
      label,
      points: points.map(({ x, value, min, max }) => ({
        x,
        y: y(value),
        min: min && y(min),
        max: max && y(max),
      })),
    };
  }

  if (metric === 'bp') return [line('Top number', 'value'), line('Bottom number', 'value2')];
  return [line(METRIC_FACTS[metric].label, 'value')];
}

/** A line chart that knows a metric's units, limits and, for blood pressure, its two numbers. */
export function MetricChart({ wearerId, metric, points, ...axis }: MetricChartProps): ReactElement {
  const units = useUnits();
  const limits = useLimits(wearerId, metric);
  const series = useMemo(() => seriesOf(metric, points, units), [metric, points, units]);

  function describePoint({ x }: { x: number }): string {
    const point = points.find((each) => each.x === x);
    return point ? `${axis.formatX(x)} · ${formatWithUnit(point.value, units)}` : '';
  }

  return <LineChart {...axis} series={series} limits={limits} describePoint={describePoint} />;
}
