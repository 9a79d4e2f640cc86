import { scaleLinear } from 'd3-scale';
import { useState, type ReactElement } from 'react';
import { Rect } from 'react-native-svg';

import { ChartFrame } from '@/components/charts/ChartFrame';
import { Legend } from '@/components/charts/Legend';
import { usePlot } from '@/components/charts/usePlot';
import { useColors } from '@/theme/colors';

interface Bar {
  /** Left out where bars stand too close to name each one. */
  label?: string;
  /** Null draws a dash, since nothing recorded is not the same as zero. */
  value: number | null;
  /** Shown when the bar is tapped. */
  callout: string;
}

interface BarChartProps {
  bars: readonly Bar[];
  /** Values to mark with a dashed line. */
  limits?: readonly number[];
  /** What a screen reader says in place of the picture. */
  summary: string;
}

const MAX_BAR_WIDTH = 16;
const DASH_RISE = 8;

export function BarChart({ bars, limits = [], summary }: BarChartProps): ReactElement {
  const colors = useColors();
  const [selectedIndex, setSelectedIndex] = useState<number>();
  const plot = usePlot([0, Math.max(1, ...bars.map(({ value }) => value ?? 0), ...limits)]);
  const xScale = scaleLinear([-0.5, bars.length - 0.5], [plot.left, plot.right]);
  const barWidth = Math.min(MAX_BAR_WIDTH, 0.65 * (xScale(1) - xScale(0)));
  const callouts = bars.map(({ callout }, index) => ({ x: xScale(index), text: callout }));

  function toggleCallout(tapX: number): void {
    const index = Math.round(xScale.invert(tapX));
    setSelectedIndex(index === selectedIndex ? undefined : index);
  }

  return (
    <>
      <ChartFrame
        plot={plot}
        xLabels={bars.flatMap(({ label }, index) =>
          label ? { x: xScale(index), text: label, anchor: 'middle' } : [],
        )}
        limits={limits}
        summary={summary}
        callout={selectedIndex === undefined ? undefined : callouts[selectedIndex]}
        onTap={toggleCallout}
      >
        {bars.map(({ value }, index) =>
          value === null ? (
            <Rect
              key={index}
              testID="chart-dash"
              x={xScale(index) - barWidth / 4}
              y={plot.bottom - DASH_RISE}
              width={barWidth / 2}
              height={2}
              fill={colors.ink.quiet}
            />
          ) : (
            <Rect
              key={index}
              testID="chart-bar"
              x={xScale(index) - barWidth / 2}
              y={plot.yScale(value)}
              width={barWidth}
              height={plot.bottom - plot.yScale(value)}
              rx={2}
              fill={colors.ink.accent}
            />
          ),
        )}
      </ChartFrame>
      <Legend hasLimits={limits.length > 0} />
    </>
  );
}
