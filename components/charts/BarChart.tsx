import { scaleLinear } from 'd3-scale';
import { useState, type ReactElement } from 'react';
import { Rect } from 'react-native-svg';

import { ChartFrame } from '@/components/charts/ChartFrame';
import { usePlot } from '@/components/charts/usePlot';
import { useColors } from '@/theme/colors';

export interface Bar {
  label: string;
  /** Null draws a dash, since nothing recorded is not the same as zero. */
  value: number | null;
  /** Shown when the bar is tapped. */
  callout: string;
}

interface BarChartProps {
  bars: readonly Bar[];
  formatY?: (y: number) => string;
  /** What a screen reader says in place of the picture. */
  summary: string;
}

const BAR_WIDTH = 16;
const DASH_WIDTH = 8;

export function BarChart({ bars, formatY = String, summary }: BarChartProps): ReactElement {
  const colors = useColors();
  const [selectedIndex, setSelectedIndex] = useState<number>();
  const plot = usePlot([0, Math.max(1, ...bars.map(({ value }) => value ?? 0))], formatY);
  const xScale = scaleLinear([-0.5, bars.length - 0.5], [plot.left, plot.right]);
  const callouts = bars.map(({ callout }, index) => ({ x: xScale(index), text: callout }));

  function toggleCallout(tapX: number): void {
    const index = Math.round(xScale.invert(tapX));
    setSelectedIndex(index === selectedIndex ? undefined : index);
  }

  return (
    <ChartFrame
      plot={plot}
      xLabels={bars.map(({ label }, index) => ({
        x: xScale(index),
        text: label,
        anchor: 'middle',
      }))}
      summary={summary}
      callout={selectedIndex === undefined ? undefined : callouts[selectedIndex]}
      onTap={toggleCallout}
    >
      {bars.map(({ value }, index) =>
        value === null ? (
          <Rect
            key={index}
            testID="chart-dash"
            x={xScale(index) - DASH_WIDTH / 2}
            y={plot.bottom - DASH_WIDTH}
            width={DASH_WIDTH}
            height={2}
            fill={colors.ink.quiet}
          />
        ) : (
          <Rect
            key={index}
            testID="chart-bar"
            x={xScale(index) - BAR_WIDTH / 2}
            y={plot.yScale(value)}
            width={BAR_WIDTH}
            height={plot.bottom - plot.yScale(value)}
            rx={2}
            fill={colors.ink.accent}
          />
        ),
      )}
    </ChartFrame>
  );
}
