import { arc, pie } from 'd3-shape';
import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { RingFrame } from '@/components/charts/RingFrame';
import { AppText } from '@/components/text/AppText';
import { Value } from '@/components/text/Value';
import { useColors } from '@/theme/colors';
import { FIXED_TEXT_MAX_SCALE } from '@/theme/typography';

interface Stage {
  minutes: number;
  color: string;
}

interface SleepDonutProps {
  score: number;
  stages: readonly Stage[];
  /** What a screen reader says in place of the picture. */
  summary: string;
}

const SIZE = 144;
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
      <AppText variant="small" tone="supporting" maxFontSizeMultiplier={FIXED_TEXT_MAX_SCALE}>
        Score
      </AppText>
      <Value value={String(score)} />
      <AppText variant="small" tone="supporting" maxFontSizeMultiplier={FIXED_TEXT_MAX_SCALE}>
        of 100
      </AppText>
    </RingFrame>
  );
}
