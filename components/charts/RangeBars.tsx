import { scaleLinear } from 'd3-scale';
import type { ReactElement } from 'react';
import Svg, { Line } from 'react-native-svg';

import { type ChartPoint, valueDomain } from '@/components/charts/geometry';
import { type Tone, useColors } from '@/theme/colors';

interface RangeBarsProps {
  /** Each point's x is its slot, counted from zero. */
  points: ChartPoint[];
  slotCount: number;
  tone: Tone;
}

const HEIGHT = 64;
const SLOT_WIDTH = 16;
const BAR_WIDTH = 8;

/** A small picture of ranges, without axes, in which the last slot stands out. */
export function RangeBars({ points, slotCount, tone }: RangeBarsProps): ReactElement {
  const color = useColors().ink[tone];
  const yScale = scaleLinear(valueDomain(points, []), [HEIGHT - BAR_WIDTH / 2, BAR_WIDTH / 2]);

  return (
    <Svg aria-hidden width={slotCount * SLOT_WIDTH} height={HEIGHT}>
      {points.map(({ x, y, min = y, max = y }) => (
        <Line
          key={x}
          x1={(x + 0.5) * SLOT_WIDTH}
          x2={(x + 0.5) * SLOT_WIDTH}
          y1={yScale(min)}
          y2={yScale(max)}
          stroke={color}
          strokeWidth={BAR_WIDTH}
          strokeLinecap="round"
          strokeOpacity={x === slotCount - 1 ? 1 : 0.35}
        />
      ))}
    </Svg>
  );
}
