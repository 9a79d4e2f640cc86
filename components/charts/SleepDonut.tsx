import { arc, pie } from 'd3-shape';
import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { RingFrame } from '@/components/charts/RingFrame';
import { Value } from '@/components/text/Value';
import { useColors } from '@/theme/colors';

interface Stage {
  minutes: number;
  color: string;
}

interface SleepDonutProps {
  score: number | null;
  stages: readonly Stage[];
  /** What a screen reader says in place of the picture. */
  summary: string;
}

const SIZE = 120;
const STROKE = 14;
const RADII = { innerRadius: SIZE / 2 - STROKE, outerRadius: SIZE / 2 };

// The gaps tell neighbouring stages apart for someone who cannot by their colours.
const toSlices = pie<Stage>()
  .value(({ minutes }) => minutes)
  .sort(null)
  .padAngle(0.05);
const toPath = arc().cornerRadius(3);

export function SleepDonut({ score, stages, summary }: SleepDonutProps): ReactElement {
  const colors = useColors();
  const slices = toSlices(stages.filter(({ minutes }) => minutes > 0)).map((slice) => (
    <Path key={slice.index} d={toPath({ ...slice, ...RADII }) ?? ''} fill={slice.data.color} />
  ));
  const emptyRing = (
    <Circle r={(SIZE - STROKE) / 2} fill="none" stroke={colors.hairline} strokeWidth={STROKE} />
  );

  return (
    <RingFrame size={SIZE} summary={summary} ring={slices.length > 0 ? slices : emptyRing}>
      <Value value={score === null ? null : String(score)} />
    </RingFrame>
  );
}
