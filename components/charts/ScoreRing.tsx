import { clamp } from 'es-toolkit/math/clamp';
import type { ReactElement, ReactNode } from 'react';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import { Circle, G } from 'react-native-svg';

import { RingFrame } from '@/components/charts/RingFrame';
import { Value } from '@/components/text/Value';
import { useColors, type Tone } from '@/theme/colors';
import { durationMs, useEased } from '@/theme/motion';

interface ScoreRingProps {
  /** Null leaves the ring empty around a dash. */
  value: number | null;
  max?: number;
  tone?: Tone;
  size?: number;
  /** What a screen reader says in place of the ring and its centre. */
  summary: string;
  /** Replaces the value at the centre. */
  children?: ReactNode;
}

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const STROKE = 10;

export function ScoreRing({
  value,
  max = 100,
  tone = 'accent',
  size = 152,
  summary,
  children,
}: ScoreRingProps): ReactElement {
  const colors = useColors();
  const radius = (size - STROKE) / 2;
  const circumference = 2 * Math.PI * radius;
  const share = clamp((value ?? 0) / max, 0, 1);
  const filled = useEased(share, durationMs.ring, 0);
  const sweep = useAnimatedProps(() => ({ strokeDashoffset: circumference * (1 - filled.get()) }));

  const ring = (
    <G transform="rotate(-90)" fill="none" stroke={colors.ink[tone]} strokeWidth={STROKE}>
      <Circle r={radius} strokeOpacity={0.16} />
      {share > 0 && (
        <AnimatedCircle
          r={radius}
          strokeLinecap="round"
          strokeDasharray={[circumference, circumference]}
          animatedProps={sweep}
        />
      )}
    </G>
  );

  return (
    <RingFrame size={size} summary={summary} ring={ring}>
      {children ?? <Value hero tone={tone} value={value === null ? null : String(value)} />}
    </RingFrame>
  );
}
