import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { useColors, type Tone } from '@/theme/colors';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Hidden from screen readers: the text or control beside it carries the meaning. */
export function Icon({ name, size = 22, tone = 'supporting' }: IconProps): ReactElement {
  const colors = useColors();

  return <Ionicons aria-hidden name={name} size={size} color={colors.ink[tone]} />;
}
