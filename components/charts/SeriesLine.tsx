import { area, line } from 'd3-shape';
import { useId, type ReactElement } from 'react';
import { Circle, Defs, G, Line, LinearGradient, Path, Stop } from 'react-native-svg';

import type { ChartPoint } from '@/components/charts/geometry';
import { STROKES } from '@/components/charts/strokes';
import type { Plot } from '@/components/charts/usePlot';

interface SeriesLineProps {
  segments: ChartPoint[][];
  color: string;
  isFilled: boolean;
  plot: Plot;
  xScale: (x: number) => number;
}

const MAX_DOTTED_POINTS = 31;

export function SeriesLine({
  segments,
  color,
  isFilled,
  plot,
  xScale,
}: SeriesLineProps): ReactElement {
  const fillId = useId();
  const points = segments.flat();
  const dots =
    points.length <= MAX_DOTTED_POINTS
      ? points
      : segments.filter((segment) => segment.length === 1).flat();
  const toX = (point: ChartPoint): number => xScale(point.x);
  const toY = (point: ChartPoint): number => plot.yScale(point.y);
  const toLine = line(toX, toY);
  const toArea = area(toX, plot.bottom, toY);

  return (
    <G strokeLinecap="round" strokeLinejoin="round">
      <Defs>
        <LinearGradient
          id={fillId}
          gradientUnits="userSpaceOnUse"
          x1={0}
          x2={0}
          y1={plot.top}
          y2={plot.bottom}
        >
          <Stop offset={0} stopColor={color} stopOpacity={0.22} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      {points.map(({ x, min, max }) =>
        min === undefined || max === undefined ? null : (
          <Line
            key={x}
            x1={xScale(x)}
            x2={xScale(x)}
            y1={plot.yScale(min)}
            y2={plot.yScale(max)}
            stroke={color}
            {...STROKES.range}
          />
        ),
      )}
      {segments.map((segment, index) => (
        <G key={index} testID="chart-segment">
          {isFilled && <Path d={toArea(segment) ?? ''} fill={`url(#${fillId})`} />}
          <Path d={toLine(segment) ?? ''} fill="none" stroke={color} {...STROKES.series} />
        </G>
      ))}
      {dots.map((point, index) => (
        <Circle key={index} testID="chart-dot" cx={toX(point)} cy={toY(point)} r={3} fill={color} />
      ))}
    </G>
  );
}
