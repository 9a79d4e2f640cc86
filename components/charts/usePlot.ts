import { scaleLinear, type ScaleLinear } from 'd3-scale';
import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

import { formatNumber } from '@/domain/numberText';
import { space } from '@/theme/layout';

/** The area inside a chart's axes. */
export interface Plot {
  left: number;
  right: number;
  top: number;
  bottom: number;
  yScale: ScaleLinear<number, number>;
  yTicks: { y: number; text: string }[];
  onLayout: (event: LayoutChangeEvent) => void;
}

export const CHART_HEIGHT = 180;
const TICK_COUNT = 4;
const TICK_CHARACTER_WIDTH = 7.5;

export function usePlot(yDomain: [number, number]): Plot {
  // Until it is measured, a chart takes the width of a card's content.
  const [width, setWidth] = useState(useWindowDimensions().width - 4 * space.lg);
  const top = space.sm;
  const bottom = CHART_HEIGHT - space.xl;
  const yScale = scaleLinear(yDomain, [bottom, top]).nice(TICK_COUNT);
  const yTicks = yScale
    .ticks(TICK_COUNT)
    .map((tick) => ({ y: yScale(tick), text: formatNumber(tick) }));
  const longestTick = Math.max(...yTicks.map(({ text }) => text.length));
  const left = longestTick * TICK_CHARACTER_WIDTH + space.md;

  return {
    left,
    // On a hidden screen the chart has no width.
    right: Math.max(left, width - space.sm),
    top,
    bottom,
    yScale,
    yTicks,
    onLayout: (event) => setWidth(event.nativeEvent.layout.width),
  };
}
