import { scaleLinear } from 'd3-scale';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Line } from 'react-native-svg';

import { ChartFrame, type AxisLabel } from '@/components/charts/ChartFrame';
import {
  nearestPoint,
  splitAtGaps,
  thin,
  valueDomain,
  type ChartPoint,
} from '@/components/charts/geometry';
import { SeriesLine } from '@/components/charts/SeriesLine';
import { usePlot } from '@/components/charts/usePlot';
import { Swatch } from '@/components/icons/Swatch';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/text/AppText';
import { useColors } from '@/theme/colors';
import { space } from '@/theme/layout';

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
  /** Values to mark with a dashed line. */
  limits?: readonly number[];
  formatX: (x: number) => string;
  formatY?: (y: number) => string;
  /** The call-out for a tapped point, with the second series' point at the same x. */
  describePoint: (point: ChartPoint, second: ChartPoint | undefined) => string;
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
  formatY = String,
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
      series.map(({ label, points }) => ({
        label,
        segments: splitAtGaps(points, maxGap).map((segment) => thin(segment, sliceWidth)),
      })),
    [series, maxGap, sliceWidth],
  );
  const drawnPoints = lines.flatMap(({ segments }) => segments.flat());
  const plot = usePlot(valueDomain(drawnPoints, limits), formatY);
  const xScale = scaleLinear(xDomain, [plot.left, plot.right]);
  const xLabels: AxisLabel[] = [
    { x: plot.left, text: formatX(start), anchor: 'start' },
    { x: xScale(middle), text: formatX(middle), anchor: 'middle' },
    { x: plot.right, text: formatX(end), anchor: 'end' },
  ];
  const [selected, second] = series.map(({ points }) => points.find(({ x }) => x === selectedX));

  function colorOf(seriesIndex: number): string {
    return seriesIndex === 0 ? colors.ink.accent : colors.secondSeries;
  }

  function toggleCallout(tapX: number): void {
    setSelectedX(selected ? undefined : nearestPoint(drawnPoints, xScale.invert(tapX))?.x);
  }

  return (
    <View style={styles.chart}>
      <ChartFrame
        plot={plot}
        xLabels={xLabels}
        summary={summary}
        callout={selected && { x: xScale(selected.x), text: describePoint(selected, second) }}
        onTap={toggleCallout}
      >
        {limits.map((limit) => (
          <Line
            key={limit}
            x1={plot.left}
            x2={plot.right}
            y1={plot.yScale(limit)}
            y2={plot.yScale(limit)}
            stroke={colors.ink.low}
            strokeDasharray="4 3"
          />
        ))}
        {lines.map(({ label, segments }, index) => (
          <SeriesLine
            key={label}
            segments={segments}
            color={colorOf(index)}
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
            strokeWidth={2.5}
          />
        )}
      </ChartFrame>
      {lines.length > 1 && (
        <View style={styles.legend}>
          {lines.map(({ label }, index) => (
            <Row key={label}>
              <Swatch color={colorOf(index)} />
              <AppText variant="caption" tone="supporting">
                {label}
              </AppText>
            </Row>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: space.sm },
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: space.lg },
});
