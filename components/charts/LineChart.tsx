import { scaleLinear } from 'd3-scale';
import { useMemo, useState, type ReactElement } from 'react';
import { Circle } from 'react-native-svg';

import { ChartFrame, type AxisLabel } from '@/components/charts/ChartFrame';
import {
  nearestPoint,
  splitAtGaps,
  thin,
  valueDomain,
  type ChartPoint,
} from '@/components/charts/geometry';
import { Legend } from '@/components/charts/Legend';
import { SeriesLine } from '@/components/charts/SeriesLine';
import { STROKES } from '@/components/charts/strokes';
import { usePlot } from '@/components/charts/usePlot';
import { useColors } from '@/theme/colors';

export interface ChartSeries {
  label: string;
  points: readonly ChartPoint[];
}

interface LineChartProps {
  /** One series, or two that share their x values. */
  series: readonly ChartSeries[];
  xDomain: readonly [number, number];
  /** The line breaks between points further apart than this. */
  maxGap: number;
  /** Bounds on the first series, marked with dashed lines. */
  limits?: readonly number[];
  formatX: (x: number) => string;
  /** The call-out for a tapped point. */
  describePoint: (point: ChartPoint) => string;
  /** What a screen reader says in place of the picture. */
  summary: string;
}

// About one slice for each stroke's width across a phone.
const SLICE_COUNT = 100;

export function LineChart({
  series,
  xDomain,
  maxGap,
  limits = [],
  formatX,
  describePoint,
  summary,
}: LineChartProps): ReactElement {
  const colors = useColors();
  const [selectedX, setSelectedX] = useState<number>();
  const [start, end] = xDomain;
  const middle = Math.round((start + end) / 2);
  const sliceWidth = (end - start) / SLICE_COUNT;

  const lines = useMemo(
    () =>
      series.map(({ label, points }, index) => ({
        label,
        color: index === 0 ? colors.ink.accent : colors.secondSeries,
        segments: splitAtGaps(points, maxGap).map((segment) => thin(segment, sliceWidth)),
      })),
    [series, colors, maxGap, sliceWidth],
  );
  const drawnPoints = lines.flatMap(({ segments }) => segments.flat());
  const plot = usePlot(valueDomain(drawnPoints, limits));
  const xScale = scaleLinear(xDomain, [plot.left, plot.right]);
  const xLabels: AxisLabel[] = [
    { x: plot.left, text: formatX(start), anchor: 'start' },
    { x: xScale(middle), text: formatX(middle), anchor: 'middle' },
    { x: plot.right, text: formatX(end), anchor: 'end' },
  ];
  const selected = series[0]?.points.find(({ x }) => x === selectedX);

  function toggleCallout(tapX: number): void {
    setSelectedX(selected ? undefined : nearestPoint(drawnPoints, xScale.invert(tapX))?.x);
  }

  return (
    <>
      <ChartFrame
        plot={plot}
        xLabels={xLabels}
        limits={limits}
        summary={summary}
        callout={selected && { x: xScale(selected.x), text: describePoint(selected) }}
        onTap={toggleCallout}
      >
        {lines.map(({ label, color, segments }) => (
          <SeriesLine
            key={label}
            segments={segments}
            color={color}
            isFilled={lines.length === 1}
            plot={plot}
            xScale={xScale}
          />
        ))}
        {selected && (
          <Circle
            cx={xScale(selected.x)}
            cy={plot.yScale(selected.y)}
            r={5}
            fill={colors.card}
            stroke={colors.ink.accent}
            {...STROKES.series}
          />
        )}
      </ChartFrame>
      <Legend
        lines={lines}
        hasRanges={drawnPoints.some(({ min }) => min !== undefined)}
        hasLimits={limits.length > 0}
      />
    </>
  );
}
